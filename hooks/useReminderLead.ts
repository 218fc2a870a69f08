import { setReminderLead } from '@/actions/settings';
import { useRuntime, useSnapshot } from '@/context/runtime';

import { useAttempt } from './useAttempt';

/** How many minutes ahead a reminder rings, or null for none, and the way to change it. */
export function useReminderLead(): [number | null, (minutes: number | null) => void] {
  const runtime = useRuntime();
  const attempt = useAttempt();
  const lead = useSnapshot(({ appState }) => appState.reminderLeadMin);
  return [lead, (minutes) => void attempt(() => setReminderLead(runtime, minutes))];
}
