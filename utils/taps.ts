export interface Tap {
  x: number;
  y: number;
  at: number;
}

/** Too short for a driver to have read what the first tap brought up. */
export const DOUBLE_TAP_MS = 500;
/** As far as a thumb slips between two taps, and less than from one control's middle to the next one's. */
const SLIP = 32;

export function isSecondTap(first: Tap, second: Tap): boolean {
  const gap = second.at - first.at;
  return gap >= 0 && gap < DOUBLE_TAP_MS && Math.hypot(second.x - first.x, second.y - first.y) <= SLIP;
}
