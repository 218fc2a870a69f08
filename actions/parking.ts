import { type Ending, endingAsShown, endingAt } from '@/domain/ending';
import { planContentOf } from '@/domain/fees/rules';
import { missingPlace } from '@/domain/fixes';
import { newSession, NO_FINAL_ESTIMATE, type Session, type SessionRecord } from '@/domain/sessions';
import type { Sql } from '@/storage/database';
import { getPlan } from '@/storage/plans';
import { getActiveRecord, insertSession, updateSession } from '@/storage/sessions';

import { changeAppState } from './appState';
import { commit } from './commit';
import { refreshGlances } from './glances';
import { cancelSearch } from './locate';
import { lookForCar, type Lookout } from './lookout';
import type { Runtime } from './runtime';

/** What is known of a session before it begins. It starts at the tap unless told otherwise. */
export type Known = Partial<Pick<Session, 'startedAt' | 'feePlanId' | 'discount'>>;

export interface Start extends Known {
  /** The driver has left the car, so the phone's position is not taken for it. */
  awayFromCar?: boolean;
}

/** When a session ends: as the clock read, or as the driver corrected it. */
export type End = number | { corrected: number };

const sessionFor = (runtime: Runtime, at: number, known: Known, lookout: Lookout): Session => ({
  ...newSession(runtime.device.newId(), at, 'tap'),
  ...known,
  ...lookout.place(),
});

/** Starts a session, writing it before anything else. False if one is already active. */
export async function park(
  runtime: Runtime,
  at: number,
  known: Known = {},
  lookout = lookForCar(runtime, at),
): Promise<boolean> {
  const session = sessionFor(runtime, at, known, lookout);
  // One write and no read-back: this is the tap that must answer at once.
  const active = await runtime.db.use(async (sql) => {
    const plan = session.feePlanId === null ? null : await getPlan(sql, session.feePlanId);
    return (await insertSession(sql, session)) && { session, plan, photos: [] };
  });
  if (!active) {
    lookout.cancel();
    return false;
  }
  runtime.state.update({ active });
  lookout.attach(session);
  refreshGlances(runtime);
  return true;
}

const endingOf = (record: SessionRecord, end: End): Ending =>
  typeof end === 'number'
    ? endingAt(record, end)
    : endingAsShown(record, { startedAt: record.session.startedAt, endedAt: end.corrected });

/** Ends the active session and freezes its estimate with the plan behind it. False if there is none. */
export async function closeActive(sql: Sql, end: End): Promise<boolean> {
  const active = await getActiveRecord(sql);
  if (!active) return false;
  const { session, plan } = active;
  await updateSession(sql, session.id, {
    ...endingOf(active, end),
    frozenPlan: plan && planContentOf(plan),
    ...(session.locationStatus === 'pending' && missingPlace('interrupted')),
  });
  return true;
}

/**
 * Counts the session just ended, once however often it is resumed. The count only paces ads, so failing to store it
 * does not fail the End.
 */
export async function countCompleted(runtime: Runtime): Promise<void> {
  const sessionId = runtime.state.get().lastEnded?.id;
  if (sessionId === undefined) return;
  await changeAppState(runtime, ({ completedSessions, lastEnd }) => ({
    completedSessions: completedSessions + (lastEnd?.sessionId === sessionId ? 0 : 1),
    lastEnd: { sessionId, at: Date.now() },
  })).catch(() => undefined);
}

/** False if no session was active. */
export async function endParking(runtime: Runtime, end: End): Promise<boolean> {
  cancelSearch(runtime);
  const ended = await commit(runtime, (sql) => closeActive(sql, end), 'historyVersion');
  if (ended) await countCompleted(runtime);
  return ended;
}

/** Ends the active session and starts another, both or neither. */
export async function parkAgain(
  runtime: Runtime,
  at: number,
  known: Known = {},
  lookout = lookForCar(runtime, at),
): Promise<void> {
  cancelSearch(runtime);
  const session = sessionFor(runtime, at, known, lookout);
  const ended = await commit(
    runtime,
    async (sql) => {
      const closed = await closeActive(sql, at);
      await insertSession(sql, session);
      return closed;
    },
    'historyVersion',
  );
  lookout.attach(session);
  if (ended) await countCompleted(runtime);
}

/** Takes back an End, unless another session has begun. The session follows its saved plan again. */
export const resumeParking = (runtime: Runtime, id: string): Promise<void> =>
  commit(
    runtime,
    async (sql) => {
      if (await getActiveRecord(sql)) return;
      await updateSession(sql, id, { endedAt: null, frozenPlan: null, ...NO_FINAL_ESTIMATE });
    },
    'historyVersion',
  );
