/** The one place that rebuilds what lives outside the app: cap reminders, the lock screen and the widgets. */
import type { ParkedCar } from '@/domain/parkedCar';
import { capReminders } from '@/domain/reminders';
import { pinOf, type SessionRecord, spotOf, stayOf } from '@/domain/sessions';

import { inBackground, type Runtime } from './runtime';

const parkedCar = ({ session, plan }: SessionRecord): ParkedCar => ({
  sessionId: session.id,
  startedAt: session.startedAt,
  pin: pinOf(session),
  spot: spotOf(session),
  stay: stayOf({ session, plan }),
});

async function refreshReminders(runtime: Runtime): Promise<void> {
  const { reminders, lifecycle, glancesNotify } = runtime.device;
  const { active, appState, search } = runtime.state.get();
  const lead = appState.reminderLeadMin;
  const stay = active && stayOf(active);
  const due = stay && lead !== null ? capReminders(stay, Date.now(), lead) : [];
  const needed = due.length > 0 || (glancesNotify && active !== null && active.session.locationStatus !== 'pending');
  const permission = needed && (await reminders.permission());
  await reminders.replaceAll(permission === 'granted' ? due : []);
  // Android's prompt sends the app to the background, which would end a search for the car's position.
  if (permission === 'undetermined' && !runtime.askedToNotify && !search && lifecycle.isInForeground()) {
    inBackground(askToNotify(runtime));
  }
}

async function refreshGlances({ device, state }: Runtime): Promise<void> {
  const { active } = state.get();
  await device.glances.show(active && parkedCar(active), Date.now());
}

export function refreshSurfaces(runtime: Runtime): void {
  inBackground(runtime.surfaceQueue(() => refreshReminders(runtime)));
  inBackground(runtime.surfaceQueue(() => refreshGlances(runtime)));
}

export async function askToNotify(runtime: Runtime): Promise<void> {
  runtime.askedToNotify = true;
  await runtime.device.reminders.requestPermission();
  refreshSurfaces(runtime);
}

/** Gives the widget a picture of the native map, drawn for `record`. */
export function keepMapSnapshot(runtime: Runtime, record: SessionRecord, pngBase64: string): void {
  inBackground(runtime.surfaceQueue(() => runtime.device.glances.keepMapSnapshot(parkedCar(record), pngBase64)));
}
