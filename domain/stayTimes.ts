import { fromJstMinute, jstMinute } from '@/utils/jst';

/** The moment as a clock shows it, without its seconds. */
export const wholeMinute = (ms: number): number => fromJstMinute(jstMinute(ms));
