import { formatCoordinates } from '@/utils/format';

import type { ParkedCar } from '../parkedCar';

/** Anyone can read a locked screen, so it never says where the car is. */
export const LOCKED_HEADING = '駐車中';

/** For a home widget: `駐車中`, or `駐車中 3F C-12`. */
export const widgetHeading = ({ spot }: ParkedCar): string => `${LOCKED_HEADING} ${spot}`.trim();

/** The pin in words, for a home widget. */
export const pinLabel = ({ pin }: ParkedCar): string => (pin ? formatCoordinates(pin) : '位置情報なし');
