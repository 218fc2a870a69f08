import { useCallback, useState } from 'react';

import { findJustSavedPlan, findNearbyPlan, knownNearbyPlan } from '@/actions/planOffers';
import { useRuntime } from '@/context/runtime';
import type { FeePlan } from '@/domain/fees/rules';
import { GOOD_ACCURACY_M } from '@/domain/fixes';
import { pinOf, type Session } from '@/domain/sessions';
import type { LatLng } from '@/utils/geo';

import { useLoaded } from './useLoaded';
import { usePlansVersion } from './usePlans';

export interface OfferedPlan {
  plan: FeePlan;
  why: 'justSaved' | 'usedNearby';
}

/** A rough pin could be beside any car park. */
const goodPinOf = (place: Pick<Session, 'lat' | 'lng' | 'accuracyM'>): LatLng | null =>
  (place.accuracyM ?? 0) <= GOOD_ACCURACY_M ? pinOf(place) : null;

function useNearbyPlan({ lat, lng, accuracyM }: Session): FeePlan | null {
  const runtime = useRuntime();
  const [known = null] = useState(() => {
    const pin = goodPinOf({ lat, lng, accuracyM });
    return pin && knownNearbyPlan(runtime, pin);
  });
  const load = useCallback(async () => {
    const pin = goodPinOf({ lat, lng, accuracyM });
    return pin && findNearbyPlan(runtime, pin);
  }, [runtime, lat, lng, accuracyM]);
  const found = useLoaded(load, usePlansVersion());
  return found === undefined ? known : found;
}

/** The plan that a session most likely wants: one saved just before it began, or else the one last used near its pin. */
export function usePlanOffer(session: Session): OfferedPlan | null {
  const runtime = useRuntime();
  const { startedAt } = session;
  const nearby = useNearbyPlan(session);
  const load = useCallback(() => findJustSavedPlan(runtime, startedAt), [runtime, startedAt]);
  const justSaved = useLoaded(load, usePlansVersion());
  if (justSaved) return { plan: justSaved, why: 'justSaved' };
  return nearby && { plan: nearby, why: 'usedNearby' };
}
