import { changeAppState } from './appState';
import type { Runtime } from './runtime';
import { refreshGlances } from './glances';

/** Null turns reminders off. */
export async function setReminderLead(runtime: Runtime, reminderLeadMin: number | null): Promise<void> {
  await changeAppState(runtime, () => ({ reminderLeadMin }));
  refreshGlances(runtime);
}
