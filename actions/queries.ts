import type { FeePlan } from '@/domain/fees/rules';
import type { SessionRecord } from '@/domain/sessions';
import { getPlan } from '@/storage/plans';
import { getRecord } from '@/storage/sessions';

import { createReadAhead } from './readAhead';
import type { Runtime } from './runtime';

export const loadRecord = ({ db }: Runtime, id: string): Promise<SessionRecord | null> =>
  db.use((sql) => getRecord(sql, id));

const lastRecord = createReadAhead<SessionRecord | null>(({ historyVersion }) => historyVersion);

export const readRecordAhead = (runtime: Runtime, id: string): Promise<unknown> =>
  lastRecord.keep(runtime, () => loadRecord(runtime, id));

/** An ended session, if it has been read ahead since History last changed. */
export function knownRecord(runtime: Runtime, id: string): SessionRecord | null {
  const record = lastRecord.peek(runtime);
  return record?.session.id === id ? record : null;
}

export const loadPlan = ({ db }: Runtime, id: string): Promise<FeePlan | null> => db.use((sql) => getPlan(sql, id));
