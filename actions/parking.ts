import { planContentOf } from '@/domain/fees/rules';
import { missingPlace } from '@/domain/fixes';
import { finalEstimate, newSession, stayOf } from '@/domain/sessions';
import type { Sql } from '@/storage/database';
import { getActiveRecord, insertSession, updateSession } from '@/storage/sessions';

import { changeAppState, commit } from './commit';
import { cancelSearch, locate } from './locate';
import { inBackground, type Runtime } from './runtime';
import { refreshSurfaces } from './surfaces';

/** Starts a session at `tappedAt`, writing it before anything else. False if one is already active. */
export async function park(runtime: Runtime, tappedAt: number): Promise<boolean> {
  const session = newSession(runtime.device.newId(), tappedAt, 'tap');
  // One statement and no read-back: this is the tap that must answer at once.
  if (!(await runtime.db.use((sql) => insertSession(sql, session)))) return false;
  runtime.state.update({ active: { session, plan: null, photos: [] } });
  refreshSurfaces(runtime);
  inBackground(locate(runtime, session.id, tappedAt));
  return true;
}

/** Ends the active session and freezes its estimate with the plan behind it. False if there is none. */
export async function closeActive(sql: Sql, at: number): Promise<boolean> {
  const active = await getActiveRecord(sql);
  if (!active) return false;
  const { session, plan } = active;
  // A clock that was set back must not put the end before the start.
  const endedAt = Math.max(at, session.startedAt);
  await updateSession(sql, session.id, {
    endedAt,
    frozenPlan: plan && planContentOf(plan),
    ...finalEstimate(stayOf(active), endedAt),
    ...(session.locationStatus === 'pending' && missingPlace('interrupted')),
  });
  return true;
}

/** The count only paces ads, so failing to store it does not fail the End. */
export const countCompleted = (runtime: Runtime): Promise<void> =>
  changeAppState(runtime, (state) => ({ completedSessions: state.completedSessions + 1 })).catch(() => undefined);

/** False if no session was active. */
export async function endParking(runtime: Runtime, at: number): Promise<boolean> {
  cancelSearch(runtime);
  const ended = await commit(runtime, (sql) => closeActive(sql, at), 'historyVersion');
  if (ended) await countCompleted(runtime);
  return ended;
}

/** Ends the active session and starts another, both or neither. */
export async function parkAgain(runtime: Runtime, tappedAt: number): Promise<void> {
  cancelSearch(runtime);
  const session = newSession(runtime.device.newId(), tappedAt, 'tap');
  const ended = await commit(
    runtime,
    async (sql) => {
      const closed = await closeActive(sql, tappedAt);
      await insertSession(sql, session);
      return closed;
    },
    'historyVersion',
  );
  inBackground(locate(runtime, session.id, tappedAt));
  if (ended) await countCompleted(runtime);
}
