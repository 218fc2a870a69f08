import { HISTORY } from '@/actions/lists';
import type { HistoryEntry } from '@/domain/sessions';

import { type PagedItems, usePagedList } from './usePagedList';

/** Ended sessions, newest first. */
export const useHistory = (): PagedItems<HistoryEntry> => usePagedList(HISTORY);
