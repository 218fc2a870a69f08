/** The one place that rebuilds what shows outside the app: reminders, the lock screen and the widgets. */
import { dequal } from 'dequal';

import { parkedCar } from '@/domain/parkedCar';
import { remindersFor, scheduleOnce } from '@/domain/reminders';
import type { SessionRecord } from '@/domain/sessions';

import { changeAppState } from './appState';
import { inBackground, type Runtime } from './runtime';

/** Android's prompts send the app to the background, which would end a search for the car's position. */
const mayPrompt = ({ device, state }: Runtime): boolean => !state.get().search && device.lifecycle.isInForeground();

async function refreshReminders(runtime: Runtime): Promise<void> {
  const { device, state } = runtime;
  const { active, appState } = state.get();
  const lead = appState.reminderLeadMin;
  const wanted = active && lead !== null ? remindersFor(parkedCar(active), Date.now(), lead) : [];
  const showsGlance = device.glancesNotify && active !== null && active.session.locationStatus !== 'pending';
  const permission = (wanted.length > 0 || showsGlance) && (await device.reminders.permission());

  const allowed = permission === 'granted' ? wanted : [];
  const waiting = Object.keys(appState.reminderLog).length > 0 ? await device.reminders.waiting() : [];
  const { reminders, log } = scheduleOnce(allowed, appState.reminderLog, waiting, Date.now());
  await device.reminders.replaceAll(reminders);
  if (mayPrompt(runtime)) {
    if (permission === 'undetermined' && !runtime.askedToNotify) inBackground(askToNotify(runtime));
    if (reminders.length > 0) inBackground(device.exactAlarms.askOnce());
  }
  if (!dequal(log, appState.reminderLog)) await changeAppState(runtime, () => ({ reminderLog: log }));
}

async function showCar({ device, state }: Runtime): Promise<void> {
  const { active } = state.get();
  await device.glances.show(active && parkedCar(active), Date.now());
}

export function refreshGlances(runtime: Runtime): void {
  inBackground(runtime.glanceQueue(() => refreshReminders(runtime)));
  inBackground(runtime.glanceQueue(() => showCar(runtime)));
}

export async function askToNotify(runtime: Runtime): Promise<void> {
  runtime.askedToNotify = true;
  await runtime.device.reminders.requestPermission();
  refreshGlances(runtime);
}

/** Gives the widget a picture of the native map, drawn for `record`. */
export function keepMapSnapshot(runtime: Runtime, record: SessionRecord, pngBase64: string): void {
  inBackground(runtime.glanceQueue(() => runtime.device.glances.keepMapSnapshot(parkedCar(record), pngBase64)));
}
