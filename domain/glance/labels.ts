import { formatCoordinates } from '@/utils/format';

import type { ParkedCar } from '../parkedCar';

/** `駐車中`, or `駐車中 3F C-12`. */
export const headingOf = ({ spot }: ParkedCar): string => `駐車中 ${spot}`.trim();

/** What a widget shows where it has no map. */
export const placeOf = ({ pin }: ParkedCar): string => (pin ? formatCoordinates(pin) : '位置情報なし');
