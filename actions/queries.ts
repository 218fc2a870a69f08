import type { FeePlan } from '@/domain/fees/rules';
import { SAME_CAR_PARK_M } from '@/domain/plans/carPark';
import type { HistoryEntry, SessionRecord } from '@/domain/sessions';
import { getPlan, listPlans, planLastUsedNear } from '@/storage/plans';
import { getRecord, listHistory } from '@/storage/sessions';
import type { LatLng } from '@/utils/geo';

import type { Runtime } from './runtime';

/** Up to `limit` items of a list that follow `after`. */
export type PageLoader<Item> = (runtime: Runtime, after: Item | undefined, limit: number) => Promise<Item[]>;

export const loadHistoryPage: PageLoader<HistoryEntry> = ({ db }, after, limit) =>
  db.use((sql) => listHistory(sql, after, limit));

export const loadPlansPage: PageLoader<FeePlan> = ({ db }, after, limit) =>
  db.use((sql) => listPlans(sql, after, limit));

export const loadRecord = ({ db }: Runtime, id: string): Promise<SessionRecord | null> =>
  db.use((sql) => getRecord(sql, id));

export const loadPlan = ({ db }: Runtime, id: string): Promise<FeePlan | null> => db.use((sql) => getPlan(sql, id));

export const findNearbyPlan = ({ db }: Runtime, pin: LatLng): Promise<FeePlan | null> =>
  db.use((sql) => planLastUsedNear(sql, pin, SAME_CAR_PARK_M));
