import { useEffect, useState } from 'react';

import { followDriver, whereaboutsInHand } from '@/actions/ownPosition';
import { inBackground } from '@/actions/runtime';
import { useRuntime } from '@/context/runtime';
import { AWAITING_FIX, type Whereabouts } from '@/domain/direction';
import { oncePerSecond } from '@/utils/oncePerSecond';

import { useVisible } from './useVisible';

/** A driver standing still redraws nothing. */
const looksSame = ({ signal, fix }: Whereabouts, next: Whereabouts): boolean =>
  signal === next.signal &&
  fix?.lat === next.fix?.lat &&
  fix?.lng === next.fix?.lng &&
  fix?.accuracyM === next.fix?.accuracyM;

/** Where the driver is, while the screen is in view, and the way to ask for the permission. */
export function useWhereabouts(wanted = true): [Whereabouts, requestAccess: () => void] {
  const runtime = useRuntime();
  const watching = useVisible() && wanted;
  const [whereabouts, setWhereabouts] = useState(AWAITING_FIX);
  // A covered screen is left as it was drawn, and starts afresh as it comes back into view.
  const [wasWatching, setWasWatching] = useState(false);
  if (watching !== wasWatching) {
    setWasWatching(watching);
    if (watching) setWhereabouts(whereaboutsInHand(runtime));
  }
  const [prompts, setPrompts] = useState(0);
  useEffect(() => {
    if (watching)
      return followDriver(runtime, (next) => setWhereabouts((last) => (looksSame(last, next) ? last : next)));
  }, [runtime, watching, prompts]);
  return [
    wanted ? whereabouts : AWAITING_FIX,
    () => inBackground(runtime.device.location.requestAccess().then(() => setPrompts((count) => count + 1))),
  ];
}

/** Degrees clockwise from true north, or null with no compass. */
export function useHeading(wanted: boolean): number | null {
  const { compass } = useRuntime().device;
  const watching = useVisible() && wanted;
  const [heading, setHeading] = useState<number | null>(null);
  useEffect(() => {
    if (!watching) return;
    const stop = oncePerSecond<number | null>(compass.watch, setHeading);
    return () => {
      stop();
      setHeading(null);
    };
  }, [compass, watching]);
  return heading;
}
