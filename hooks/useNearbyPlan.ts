import { useCallback } from 'react';

import { findNearbyPlan } from '@/actions/queries';
import { useRuntime, useSnapshot } from '@/context/runtime';
import type { FeePlan } from '@/domain/fees/rules';
import { GOOD_ACCURACY_M } from '@/domain/fixes';
import { pinOf, type Session } from '@/domain/sessions';

import { useLoaded } from './useLoaded';

/** The plan last used near the session's pin. A rough pin could be beside any car park, so it gets none. */
export function useNearbyPlan({ lat, lng, accuracyM }: Session): FeePlan | null {
  const runtime = useRuntime();
  const version = useSnapshot(({ plansVersion }) => plansVersion);
  const load = useCallback(async () => {
    const pin = pinOf({ lat, lng });
    return pin && (accuracyM ?? 0) <= GOOD_ACCURACY_M ? findNearbyPlan(runtime, pin) : null;
  }, [runtime, lat, lng, accuracyM]);
  return useLoaded(load, version) ?? null;
}
