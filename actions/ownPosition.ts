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

/** The fix that a screen last showed. */
const lastShown = new WeakMap<Runtime, Fix>();

/** What a screen that comes into view can show in its first frame, before its own watch has answered. */
export function whereaboutsInHand(runtime: Runtime): Whereabouts {
  const fix = [runtime.fixesInHand.at(-1), lastShown.get(runtime)].find((each) => each && isPresent(each));
  return fix ? { signal: 'live', fix } : AWAITING_FIX;
}

/** Reports at most once a second. Returns the way to stop. */
export function followDriver(runtime: Runtime, show: (whereabouts: Whereabouts) => void): () => void {
  const { location } = runtime.device;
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
        lastShown.set(runtime, fix);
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
