import type { FeePlan } from '@/domain/fees/rules';
import type { SessionRecord } from '@/domain/sessions';
import { getPlan } from '@/storage/plans';
import { getRecord } from '@/storage/sessions';

import type { Runtime } from './runtime';

export const loadRecord = ({ db }: Runtime, id: string): Promise<SessionRecord | null> =>
  db.use((sql) => getRecord(sql, id));

export const loadPlan = ({ db }: Runtime, id: string): Promise<FeePlan | null> => db.use((sql) => getPlan(sql, id));
