import { resumeParking } from '@/actions/parking';
import { useRuntime, useSnapshot } from '@/context/runtime';
import { isResumable } from '@/domain/ending';
import type { HistoryEntry } from '@/domain/sessions';

import { useAttempt } from './useAttempt';
import { useFeeClock } from './useClock';
import { useRoutes } from './useRoutes';

/** The stay last ended, for the short while in which its End can be taken back. */
export function useJustEnded(): HistoryEntry | null {
  const entry = useSnapshot(({ active, lastEnded }) => (active ? null : lastEnded));
  const lastEnd = useSnapshot(({ appState }) => appState.lastEnd);
  const now = useFeeClock(lastEnd?.at ?? 0);
  return entry && isResumable(entry, lastEnd, now) ? entry : null;
}

export function useResume(): (sessionId: string) => Promise<void> {
  const runtime = useRuntime();
  const routes = useRoutes();
  const attempt = useAttempt();
  return async (sessionId) => {
    if (await attempt(() => resumeParking(runtime, sessionId))) routes.navigate('ActiveSession');
  };
}
