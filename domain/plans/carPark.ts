/** Whether a saved plan is this car park's own. Neighbours and strangers often charge alike, and later differ. */
import { pinOf, type Session } from '@/domain/sessions';
import { course } from '@/utils/geo';

/** Two pins this close may be in one car park, which is enough to offer its plan. */
export const SAME_CAR_PARK_M = 100;
/** To share or overwrite a plan unasked they must be this close, and this sharp: the next car park is often 50 m on. */
const SURELY_SAME_M = 30;

export type Spot = Pick<Session, 'lat' | 'lng' | 'accuracyM'>;

/** Where other stays have used a plan, seen from one stay. */
export type PlanUse = 'nowhere' | 'here' | 'unknown' | 'elsewhere';

function compareSpots(a: Spot, b: Spot): PlanUse {
  const [from, to] = [pinOf(a), pinOf(b)];
  if (!from || !to) return 'unknown';
  const [doubtA, doubtB] = [a.accuracyM ?? 0, b.accuracyM ?? 0];
  const { metres } = course(from, to);
  if (metres > SAME_CAR_PARK_M + doubtA + doubtB) return 'elsewhere';
  return Math.max(metres, doubtA, doubtB) <= SURELY_SAME_M ? 'here' : 'unknown';
}

/** One stay that was surely elsewhere outweighs any here, and one here outweighs any that cannot be placed. */
export function whereUsed(here: Spot, others: readonly Spot[]): PlanUse {
  const uses = others.map((other) => compareSpots(here, other));
  return (['elsewhere', 'here', 'unknown'] as const).find((use) => uses.includes(use)) ?? 'nowhere';
}

/** A typed name says which car park a plan is for, unless the pins say otherwise. Figures alone never do. */
export const isThisCarParks = (plan: { autoNamed: boolean }, use: PlanUse): boolean =>
  use === 'here' || (!plan.autoNamed && use !== 'elsewhere');
