import { FIRST_APP_STATE } from '@/domain/appState';
import { missingPlace } from '@/domain/fixes';
import { loadAppState } from '@/storage/appState';
import { getActiveRecord, getLastEnded } from '@/storage/sessions';
import { createQueue } from '@/utils/queue';
import { createStore } from '@/utils/store';

import { checkAdRemoval } from './ads';
import { refreshGlances } from './glances';
import { savePlace } from './locate';
import { sweepPhotos } from './photos';
import { takeInPresses } from './presses';
import { openRecords } from './records';
import { type Device, inBackground, type Runtime, type Snapshot } from './runtime';

/** Catches up with what happened while the app was not in front. */
export async function resume(runtime: Runtime): Promise<void> {
  // A press that cannot be taken in now stays in the inbox for the next time.
  await takeInPresses(runtime).catch((error: unknown) => console.warn(error));
  refreshGlances(runtime);
  inBackground(checkAdRemoval(runtime));
}

/** Opens the records. Rejects only if they cannot be read, so a full disk still lets the driver find the car. */
export async function launch(device: Device): Promise<Runtime> {
  const state = createStore<Snapshot>({
    active: null,
    lastEnded: null,
    appState: FIRST_APP_STATE,
    mishap: null,
    search: null,
    placeToRestore: null,
    waitingPress: null,
    historyVersion: 0,
    plansVersion: 0,
  });
  const [db, appState] = await Promise.all([
    openRecords(device, (mishap) => state.update({ mishap })),
    loadAppState(device.keyValues),
  ]);
  const active = await db.use(getActiveRecord);
  // Damage to an ended stay must not hide a running one.
  state.update({ active, appState, lastEnded: await db.use(getLastEnded).catch(() => null) });
  const runtime: Runtime = {
    device,
    db,
    state,
    glanceQueue: createQueue(),
    appStateQueue: createQueue(),
    askedToNotify: false,
    fixesInHand: [],
  };

  // The app was killed while locating. The driver has moved on since, so it does not look again.
  if (active?.session.locationStatus === 'pending') {
    inBackground(savePlace(runtime, active.session.id, missingPlace('interrupted')));
  }
  await resume(runtime);
  inBackground(device.privacy.excludeFromBackup());
  inBackground(device.captures.discardAll());
  inBackground(sweepPhotos(runtime));
  return runtime;
}
