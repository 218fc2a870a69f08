import { modulo } from '@/utils/jst';

/** Magnetic north lies 5° to 11° west of true north across Japan, and about 8° in Honshu. */
const JAPAN_DECLINATION = -8;

export const fromMagnetic = (heading: number): number => modulo(heading + JAPAN_DECLINATION, 360);
