import { loadHistoryPage } from '@/actions/queries';
import { useSnapshot } from '@/context/runtime';
import type { HistoryEntry } from '@/domain/sessions';

import { type PagedItems, usePagedList } from './usePagedList';

/** Ended sessions, newest first. */
export function useHistory(): PagedItems<HistoryEntry> {
  const version = useSnapshot(({ historyVersion }) => historyVersion);
  return usePagedList(loadHistoryPage, version);
}
