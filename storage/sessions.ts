import { planContentSchema } from '@/domain/fees/schema';
import type { HistoryEntry, Photo, Session, SessionRecord } from '@/domain/sessions';
import { noteLineOf } from '@/domain/spot';

import { insertRow, type Sql, type SqlValue } from './database';
import { parseStored } from './parseStored';
import { PLAN_JSON, planFromJson } from './plans';

type SessionRow = Omit<Session, 'pinByHand' | 'frozenPlan' | 'planDamaged' | 'discount'> & {
  discountMinutes: number;
  discountYen: number;
  pinByHand: number;
  frozenPlan: string | null;
  livePlan: string | null;
  photos: string;
};

const toRow = ({ frozenPlan, discount, planDamaged, ...columns }: Partial<Session>): Record<string, SqlValue> => ({
  ...columns,
  ...(frozenPlan !== undefined && { frozenPlan: frozenPlan && JSON.stringify(frozenPlan) }),
  ...(discount && { discountMinutes: discount.minutes, discountYen: discount.yen }),
});

function thaw(stored: string | null): Pick<Session, 'frozenPlan' | 'planDamaged'> {
  const frozenPlan = stored === null ? null : parseStored(planContentSchema, stored);
  return { frozenPlan, planDamaged: stored !== null && frozenPlan === null };
}

async function selectRecord(sql: Sql, clauses: string, params: SqlValue[]): Promise<SessionRecord | null> {
  const [found] = await sql.getAllAsync<SessionRow>(
    `SELECT *,
       (SELECT ${PLAN_JSON} FROM feePlans WHERE feePlans.id = feePlanId AND endedAt IS NULL) AS livePlan,
       (SELECT json_group_array(json_object('id', id, 'sessionId', sessionId, 'kind', kind, 'filePath', filePath,
          'createdAt', createdAt))
        FROM (SELECT * FROM photos WHERE sessionId = sessions.id ORDER BY createdAt)) AS photos
     FROM sessions ${clauses}`,
    params,
  );
  if (!found) return null;
  const { livePlan, photos, discountMinutes, discountYen, ...row } = found;
  const session: Session = {
    ...row,
    pinByHand: row.pinByHand === 1,
    discount: { minutes: discountMinutes, yen: discountYen },
    ...thaw(row.frozenPlan),
  };
  const plan = livePlan === null ? session.frozenPlan : planFromJson(livePlan);
  return { session, plan, photos: JSON.parse(photos) as Photo[] };
}

export const getActiveRecord = (sql: Sql): Promise<SessionRecord | null> =>
  selectRecord(sql, 'INDEXED BY oneActiveSession WHERE endedAt IS NULL', []);

export const getRecord = (sql: Sql, id: string): Promise<SessionRecord | null> =>
  selectRecord(sql, 'WHERE id = ?', [id]);

/** Null for the active session. */
export const getEndedRecord = (sql: Sql, id: string): Promise<SessionRecord | null> =>
  selectRecord(sql, 'WHERE id = ? AND endedAt IS NOT NULL', [id]);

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

type EntryRow = Omit<HistoryEntry, 'planName' | 'planDamaged' | 'noteLine'> & Pick<SessionRow, 'frozenPlan' | 'note'>;

/** More than a card has room for. */
const NOTE_START = 200;

async function selectEntries(sql: Sql, clauses: string, params: SqlValue[]): Promise<HistoryEntry[]> {
  const rows = await sql.getAllAsync<EntryRow>(
    `SELECT id, startedAt, endedAt, addressLabel, floor, bay, finalEstimateYen, finalOnceYen, finalEstimateReason,
       frozenPlan, substr(note, 1, ${NOTE_START}) AS note
     FROM sessions WHERE endedAt IS NOT NULL ${clauses}`,
    params,
  );
  return rows.map(({ frozenPlan: stored, note, ...entry }) => {
    const { frozenPlan, planDamaged } = thaw(stored);
    return { ...entry, planName: frozenPlan?.name ?? null, planDamaged, noteLine: noteLineOf({ note }) };
  });
}

/** Ended sessions, newest first. Each page starts from the last entry of the one before, so depth costs nothing. */
export const listHistory = (sql: Sql, after: HistoryEntry | undefined, limit: number): Promise<HistoryEntry[]> =>
  selectEntries(sql, 'AND (startedAt, id) < (?, ?) ORDER BY startedAt DESC, id DESC LIMIT ?', [
    after?.startedAt ?? Number.MAX_SAFE_INTEGER,
    after?.id ?? '',
    limit,
  ]);

/** Sessions end in the order in which they were added, whatever their times are changed to. */
export const getLastEnded = async (sql: Sql): Promise<HistoryEntry | null> =>
  (await selectEntries(sql, 'ORDER BY rowid DESC LIMIT 1', []))[0] ?? null;
