import { bestFix, isGoodFix, missingPlace, placeAt, STILL_AT_CAR_MS } from '@/domain/fixes';
import type { Press } from '@/domain/press';
import { newSession, pinOf, type Place, type Session } from '@/domain/sessions';
import { isPressTaken, markPressTaken } from '@/storage/presses';
import { getActiveRecord, insertSession } from '@/storage/sessions';
import { SECOND_MS } from '@/utils/jst';

import { commit } from './commit';
import { cancelSearch, labelled } from './locate';
import { lookForCar, type Lookout } from './lookout';
import { closeActive, countCompleted } from './parking';
import type { Runtime } from './runtime';

/** A press this close to the start of the active session is the same act of parking. */
const DOUBLE_PRESS_MS = 5 * SECOND_MS;

const isRecent = (press: Press): boolean => Math.abs(Date.now() - press.pressedAt) <= STILL_AT_CAR_MS;

function hasGoodFix({ fixes, pressedAt }: Press): boolean {
  const best = bestFix(fixes, pressedAt);
  return best !== null && isGoodFix(best);
}

/** The app's own search, if the shortcut has no good position and the driver is still at the car. */
export const lookForPress = (runtime: Runtime, press: Press): Lookout | null =>
  !hasGoodFix(press) && isRecent(press) && runtime.device.lifecycle.isInForeground()
    ? lookForCar(runtime, press.pressedAt, press.fixes)
    : null;

/** The shortcut's best position, or why it has none. */
function placeOfPress(runtime: Runtime, press: Press): Place {
  const best = bestFix(press.fixes, press.pressedAt);
  return labelled(runtime, best ? placeAt(best) : missingPlace(press.search === 'denied' ? 'denied' : 'noFix'));
}

/** The active session, if `press` began it and it has neither a pin nor a search for one. */
function unplacedSessionOf(runtime: Runtime, press: Press): Session | null {
  const { active, search } = runtime.state.get();
  if (!active || search || pinOf(active.session)) return null;
  const { startSource, startedAt } = active.session;
  return startSource === 'shortcut' && startedAt === Math.round(press.pressedAt) ? active.session : null;
}

type Answer = 'replace' | 'ignore';

/** Records the press as taken in the transaction that acts on it, so a file that outlives a crash does nothing more. */
async function takeIn(
  runtime: Runtime,
  press: Press,
  lookout: Lookout | null,
  answer?: Answer,
): Promise<'started' | 'dropped' | 'waiting'> {
  const place = lookout?.place() ?? placeOfPress(runtime, press);
  const session = { ...newSession(runtime.device.newId(), Math.round(press.pressedAt), 'shortcut'), ...place };
  if (answer === 'replace') cancelSearch(runtime);
  let ended = false;
  const outcome = await commit(
    runtime,
    async (sql) => {
      if (await isPressTaken(sql, press.id)) return 'dropped';
      const active = await getActiveRecord(sql);
      const repeat = active && Math.abs(press.pressedAt - active.session.startedAt) <= DOUBLE_PRESS_MS;
      if (active && !repeat && !answer) return 'waiting';
      await markPressTaken(sql, press.id);
      if (repeat || answer === 'ignore') return 'dropped';
      ended = await closeActive(sql, session.startedAt);
      await insertSession(sql, session);
      return 'started';
    },
    ...(answer === 'replace' ? (['historyVersion'] as const) : []),
  );
  const toLocate = outcome === 'started' ? session : unplacedSessionOf(runtime, press);
  if (toLocate) lookout?.attach(toLocate);
  else lookout?.cancel();
  if (ended) await countCompleted(runtime);
  // A press that found no position stays, so that a driver who now opens the app at the car still gets a pin.
  const mayYetLocate = !lookout && isRecent(press) && unplacedSessionOf(runtime, press) !== null;
  if (outcome !== 'waiting' && !mayYetLocate) await runtime.device.pressInbox.remove(press.id).catch(() => undefined);
  return outcome;
}

/** Takes in the shortcut's presses, oldest first, as far as the first that needs the driver's answer. */
export async function takeInPresses(runtime: Runtime): Promise<void> {
  for (const press of await runtime.device.pressInbox.list()) {
    // The app cannot locate from the background. The shortcut is still looking, or is about to bring the app forward.
    if (press.search === 'pending' && isRecent(press) && !runtime.device.lifecycle.isInForeground()) return;
    if ((await takeIn(runtime, press, lookForPress(runtime, press))) !== 'waiting') continue;
    if (runtime.state.get().waitingPress?.id !== press.id) runtime.state.update({ waitingPress: press });
    return;
  }
}

/** `lookout` is the search that has run since the question was put. */
export async function answerPress(
  runtime: Runtime,
  asked: Press,
  answer: Answer,
  lookout = lookForPress(runtime, asked),
): Promise<void> {
  // The shortcut may have added its position since the question was put.
  const press = (await runtime.device.pressInbox.list()).find(({ id }) => id === asked.id) ?? asked;
  if (hasGoodFix(press)) lookout?.cancel();
  await takeIn(runtime, press, hasGoodFix(press) ? null : lookout, answer);
  runtime.state.update({ waitingPress: null });
  await takeInPresses(runtime);
}
