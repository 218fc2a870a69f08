import { useEffect, useState } from 'react';

import { useRuntime, useSnapshot } from '@/context/runtime';
import { type Fix, isValidFix } from '@/domain/fixes';
import type { LocationAccess } from '@/services/location/contract';
import { SECOND_MS } from '@/utils/jst';

import { useVisible } from './useVisible';

/** An older fix, cached or the last before the signal went, is not where the driver is. */
const OWN_FIX_AGE_MS = 30 * SECOND_MS;

/** Passes on a sensor's latest reading at most once a second. Returns the way to stop. */
function oncePerSecond<Reading>(
  watch: (report: (reading: Reading) => void) => () => void,
  show: (reading: Reading | null) => void,
): () => void {
  let waiting: { reading: Reading } | null = null;
  let timer: ReturnType<typeof setTimeout> | null = null;
  const flush = (): void => {
    timer = waiting && setTimeout(flush, SECOND_MS);
    if (waiting) show(waiting.reading);
    waiting = null;
  };
  const stop = watch((reading) => {
    waiting = { reading };
    if (timer === null) flush();
  });
  return () => {
    stop();
    if (timer !== null) clearTimeout(timer);
    show(null);
  };
}

export interface OwnPosition {
  fix: Fix | null;
  access: LocationAccess | undefined;
  requestAccess: () => void;
}

/** The driver's own position while the screen is in view. It is only shown, never saved, and never prompts by itself. */
export function useOwnPosition(wanted = true): OwnPosition {
  const { location } = useRuntime().device;
  const watching = useVisible() && wanted;
  // The search for the car may have just been given the permission.
  const searchPhase = useSnapshot(({ search }) => search?.since);
  const [access, setAccess] = useState<LocationAccess>();
  const [fix, setFix] = useState<Fix | null>(null);

  useEffect(() => {
    if (watching) location.access().then(setAccess, () => setAccess('denied'));
  }, [location, watching, searchPhase]);

  // Starting again drops the old fix. It also gets a new one from a browser, which is silent while the driver stands still.
  const [restarts, setRestarts] = useState(0);
  useEffect(() => {
    if (!fix) return;
    const timer = setTimeout(() => setRestarts((count) => count + 1), OWN_FIX_AGE_MS);
    return () => clearTimeout(timer);
  }, [fix]);

  const allowed = access === 'precise' || access === 'approximate';
  useEffect(() => {
    if (!watching || !allowed) return;
    return oncePerSecond<Fix>(
      (report) =>
        location.watch((next) => isValidFix(next) && Date.now() - next.takenAt < OWN_FIX_AGE_MS && report(next)),
      setFix,
    );
  }, [location, watching, allowed, restarts]);

  return { fix, access, requestAccess: () => void location.requestAccess().then(setAccess) };
}

/** Degrees clockwise from true north, or null with no compass. */
export function useHeading(wanted: boolean): number | null {
  const { compass } = useRuntime().device;
  const watching = useVisible() && wanted;
  const [heading, setHeading] = useState<number | null>(null);
  useEffect(
    () => (watching ? oncePerSecond<number | null>(compass.watch, setHeading) : undefined),
    [compass, watching],
  );
  return heading;
}
