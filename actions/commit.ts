import { dequal } from 'dequal';

import { leaveByAfterChange } from '@/domain/ladder';
import { type SessionRecord, stayOf } from '@/domain/sessions';
import type { Sql } from '@/storage/database';
import { getActiveRecord, getLastEnded, updateSession } from '@/storage/sessions';

import { refreshGlances } from './glances';
import type { Runtime } from './runtime';

/** A list that a write changes, and that must load again. */
type Version = 'historyVersion' | 'plansVersion';

/** Keeps the old object when nothing in it changed, so that screens showing it are not drawn again. */
const keepIfSame = <Value>(old: Value, next: Value): Value => (dequal(old, next) ? old : next);

/** Whichever write changed the active stay's fee, its leave-by time goes on meaning the amount that it was chosen for. */
async function withLeaveByKept(
  sql: Sql,
  before: SessionRecord | null,
  after: SessionRecord | null,
): Promise<SessionRecord | null> {
  const chosen = before?.session.leaveBy;
  if (!before || !after || chosen == null || after.session.id !== before.session.id || after.session.leaveBy !== chosen)
    return after;
  const leaveBy = leaveByAfterChange(chosen, stayOf(before), stayOf(after));
  if (leaveBy === chosen) return after;
  await updateSession(sql, after.session.id, { leaveBy });
  return { ...after, session: { ...after.session, leaveBy } };
}

/** Writes in one transaction, then brings the screens, the reminders and the widgets in line with the result. */
export async function commit<Result>(
  runtime: Runtime,
  work: (sql: Sql) => Promise<Result>,
  ...changes: Version[]
): Promise<Result> {
  const { result, active, lastEnded } = await runtime.db.transaction(async (sql) => ({
    result: await work(sql),
    active: await withLeaveByKept(sql, runtime.state.get().active, await getActiveRecord(sql)),
    lastEnded: changes.includes('historyVersion') ? await getLastEnded(sql) : undefined,
  }));
  const before = runtime.state.get();
  const sameSession = active && active.session.id === before.active?.session.id ? before.active : null;
  runtime.state.update({
    active: active && keepIfSame(sameSession, { ...active, plan: keepIfSame(sameSession?.plan ?? null, active.plan) }),
    ...(lastEnded !== undefined && { lastEnded: keepIfSame(before.lastEnded, lastEnded) }),
    ...(!sameSession && { placeToRestore: null }),
    ...Object.fromEntries(changes.map((version) => [version, before[version] + 1])),
  });
  if (runtime.state.get().active !== before.active) refreshGlances(runtime);
  return result;
}

/** Commits a change to one session. History hears of it unless that is the active one. */
export const commitToSession = <Result>(
  runtime: Runtime,
  id: string,
  work: (sql: Sql) => Promise<Result>,
  ...changes: Version[]
): Promise<Result> =>
  runtime.state.get().active?.session.id === id
    ? commit(runtime, work, ...changes)
    : commit(runtime, work, 'historyVersion', ...changes);
