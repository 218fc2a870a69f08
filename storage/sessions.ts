import type { PlanContent } from '@/domain/fees/rules';
import type { HistoryEntry, Session, SessionRecord } from '@/domain/sessions';

import { insertRow, type Sql, type SqlValue } from './database';
import { photosOf } from './photos';
import { getPlan } from './plans';

type SessionRow = Omit<Session, 'pinByHand' | 'frozenPlan'> & { pinByHand: number; frozenPlan: string | null };

const toRow = ({ frozenPlan, ...columns }: Partial<Session>): Record<string, SqlValue> =>
  frozenPlan === undefined ? columns : { ...columns, frozenPlan: frozenPlan && JSON.stringify(frozenPlan) };

async function selectRecord(sql: Sql, clauses: string, params: SqlValue[]): Promise<SessionRecord | null> {
  const [row] = await sql.getAllAsync<SessionRow>(`SELECT * FROM sessions ${clauses}`, params);
  if (!row) return null;
  const frozenPlan = row.frozenPlan === null ? null : (JSON.parse(row.frozenPlan) as PlanContent);
  const session = { ...row, pinByHand: row.pinByHand === 1, frozenPlan };
  const plan = session.endedAt === null && session.feePlanId ? await getPlan(sql, session.feePlanId) : frozenPlan;
  return { session, plan, photos: await photosOf(sql, session.id) };
}

export const getActiveRecord = (sql: Sql): Promise<SessionRecord | null> =>
  selectRecord(sql, 'INDEXED BY oneActiveSession WHERE endedAt IS NULL', []);

export const getRecord = (sql: Sql, id: string): Promise<SessionRecord | null> =>
  selectRecord(sql, 'WHERE id = ?', [id]);

/** False, with nothing written, when another session is active. */
export const insertSession = async (sql: Sql, session: Session): Promise<boolean> =>
  (await insertRow(sql, 'sessions', toRow(session), 'ON CONFLICT DO NOTHING')).changes === 1;

export async function updateSession(
  sql: Sql,
  id: string,
  change: Partial<Session>,
  { onlyIfActive = false } = {},
): Promise<void> {
  const row = toRow(change);
  const columns = Object.keys(row).map((column) => `${column} = ?`);
  const guard = onlyIfActive ? 'AND endedAt IS NULL' : '';
  await sql.runAsync(`UPDATE sessions SET ${columns.join()} WHERE id = ? ${guard}`, [...Object.values(row), id]);
}

export async function removeSession(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM sessions WHERE id = ?', [id]);
}

/** Ended sessions, newest first. Each page starts from the last entry of the one before, so depth costs nothing. */
export const listHistory = (sql: Sql, after: HistoryEntry | undefined, limit: number): Promise<HistoryEntry[]> =>
  sql.getAllAsync<HistoryEntry>(
    `SELECT id, startedAt, endedAt, addressLabel, finalEstimateYen, finalEstimateReason,
       json_extract(frozenPlan, '$.name') AS planName
     FROM sessions WHERE endedAt IS NOT NULL AND (startedAt, id) < (?, ?)
     ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [after?.startedAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? '', limit],
  );
