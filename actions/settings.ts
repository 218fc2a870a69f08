import { changeAppState } from './appState';
import type { Runtime } from './runtime';
import { refreshSurfaces } from './surfaces';

/** Null turns cap reminders off. */
export async function setReminderLead(runtime: Runtime, reminderLeadMin: number | null): Promise<void> {
  await changeAppState(runtime, () => ({ reminderLeadMin }));
  refreshSurfaces(runtime);
}
