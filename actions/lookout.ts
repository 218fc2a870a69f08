/** The search that a tap on Park starts. It runs from the tap, however long its session takes to be written. */
import { dequal } from 'dequal';

import { type Fix, missingPlace } from '@/domain/fixes';
import { PENDING_PLACE, pinOf, type Place, placeOf, type Session } from '@/domain/sessions';
import { isAllowed } from '@/services/location/contract';

import { cancelSearch, dismissSearch, labelled, savePlace } from './locate';
import type { Runtime, Search } from './runtime';
import { search } from './search';

export interface Lookout {
  /** What is known so far, for the write that starts the session. */
  place: () => Place;
  /** Makes this the search of a session that has been written. Only then may it prompt, and it saves what it finds. */
  attach: (session: Session) => void;
  cancel: () => void;
}

/** For a session whose driver is not known to be at the car. */
export const NOT_AT_CAR: Lookout = {
  place: () => missingPlace('notAtCar'),
  attach: () => undefined,
  cancel: () => undefined,
};

/** Looks for where the phone is at `tappedAt`, beginning with the `earlier` fixes and those in hand. */
export function lookForCar(runtime: Runtime, tappedAt: number, earlier: readonly Fix[] = []): Lookout {
  const { location } = runtime.device;
  let place = PENDING_PLACE;
  let stage: Search | null = null;
  let sessionId: string | undefined;
  let stored: Place | undefined;
  let saving: Promise<void> | undefined;
  let allowPrompt: () => void;
  const mayPrompt = new Promise<void>((resolve) => (allowPrompt = resolve));

  const settle = (found: Place): void => {
    place = labelled(runtime, found);
    if (sessionId === undefined || dequal(place, stored)) return;
    stored = place;
    saving = savePlace(runtime, sessionId, place).catch((error: unknown) => {
      console.warn(error);
      stored = undefined;
    });
  };

  void search(runtime, {
    tappedAt,
    fixes: [...earlier, ...runtime.fixesInHand],
    roughestM: Infinity,
    access: location
      .access()
      .then((known) => (isAllowed(known) ? known : mayPrompt.then(() => location.requestAccess()))),
    onBetter: settle,
    onStage(next) {
      stage = next;
      if (sessionId !== undefined) runtime.state.update({ search: stage });
    },
  }).then(async (end) => {
    const last = stage;
    stage = null;
    // With no fix, the reason is queued at once, ahead of any pin that the driver sets next.
    if (end !== 'cancelled')
      settle(pinOf(place) || end === 'settled' || end === 'tooRough' ? place : missingPlace(end));
    await saving;
    if (sessionId !== undefined) dismissSearch(runtime, last);
  });

  return {
    place: () => place,
    attach(session) {
      cancelSearch(runtime);
      sessionId = session.id;
      stored = placeOf(session);
      settle(place);
      if (!stage) return;
      runtime.state.update({ search: stage });
      allowPrompt();
    },
    cancel: () => stage?.cancel(),
  };
}
