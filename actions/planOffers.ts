/** The saved plans that a new stay may want. They are only ever offered. */
import type { FeePlan } from '@/domain/fees/rules';
import { SAME_CAR_PARK_M } from '@/domain/plans/carPark';
import { planLastUsedNear, unusedPlanSavedBetween } from '@/storage/plans';
import { course, type LatLng } from '@/utils/geo';
import { MINUTE_MS } from '@/utils/jst';

import { createReadAhead } from './readAhead';
import type { Runtime } from './runtime';

/** Within this of where it was looked up, an answer serves until the pin's own has come. */
const SAME_PLACE_M = 15;

const JUST_BEFORE_MS = 10 * MINUTE_MS;

const lastFound = createReadAhead<{ place: LatLng; plan: FeePlan | null }>(
  ({ historyVersion, plansVersion }) => historyVersion + plansVersion,
);

/** The plan last used near a place. */
export async function findNearbyPlan(runtime: Runtime, place: LatLng): Promise<FeePlan | null> {
  const { plan } = await lastFound.keep(runtime, async () => ({
    place,
    plan: await runtime.db.use((sql) => planLastUsedNear(sql, place, SAME_CAR_PARK_M)),
  }));
  return plan;
}

/** What was last found for about this place; undefined if it has not been looked up. */
export function knownNearbyPlan(runtime: Runtime, place: LatLng): FeePlan | null | undefined {
  const last = lastFound.peek(runtime);
  return last && course(last.place, place).metres <= SAME_PLACE_M ? last.plan : undefined;
}

/** For a fix in hand, so that Park finds the offer ready. */
export async function readNearbyPlanAhead(runtime: Runtime, place: LatLng): Promise<void> {
  if (knownNearbyPlan(runtime, place) === undefined) await findNearbyPlan(runtime, place);
}

/** A plan that was saved by itself just before a stay began, as by a driver who scans the sign and then parks. */
export const findJustSavedPlan = ({ db }: Runtime, startedAt: number): Promise<FeePlan | null> =>
  db.use((sql) => unusedPlanSavedBetween(sql, startedAt - JUST_BEFORE_MS, startedAt));
