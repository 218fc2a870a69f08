/** The driver's own position, for the way back. It is only shown, and never asks for the permission. */
import { type Fix, isValidFix } from '@/domain/fixes';
import { AWAITING_FIX, type Whereabouts } from '@/domain/direction';
import { isAllowed, type LocationAccess } from '@/services/location/contract';
import { SECOND_MS } from '@/utils/jst';
import { oncePerSecond } from '@/utils/oncePerSecond';

import type { Runtime } from './runtime';

/** A receiver reports every second or so. After this long without a fix, the last one is no longer where the driver is. */
const SIGNAL_LOST_MS = 7 * SECOND_MS;

const isPresent = (fix: Fix): boolean => isValidFix(fix) && Date.now() - fix.takenAt < SIGNAL_LOST_MS;

/** What a screen opened from Home can show in its first frame, before its own watch has answered. */
export function whereaboutsInHand({ fixesInHand }: Runtime): Whereabouts {
  const fix = fixesInHand.at(-1);
  return fix && isPresent(fix) ? { signal: 'live', fix } : AWAITING_FIX;
}

/** Reports at most once a second. Returns the way to stop. */
export function followDriver({ device: { location } }: Runtime, show: (whereabouts: Whereabouts) => void): () => void {
  let stopped = false;
  let stopWatch: (() => void) | undefined;
  let silence: ReturnType<typeof setTimeout> | undefined;
  const expectAfter = (fix: Fix | null): void => {
    clearTimeout(silence);
    silence = setTimeout(() => show({ signal: 'lost', fix }), SIGNAL_LOST_MS);
  };
  const begin = (access: LocationAccess): void => {
    if (stopped) return;
    if (!isAllowed(access)) return show({ signal: access, fix: null });
    expectAfter(null);
    stopWatch = oncePerSecond<Fix>(
      (report) => location.watch((fix) => isPresent(fix) && report(fix)),
      (fix) => {
        expectAfter(fix);
        show({ signal: 'live', fix });
      },
    );
  };
  location.access().then(begin, () => begin('denied'));
  return () => {
    stopped = true;
    clearTimeout(silence);
    stopWatch?.();
  };
}
