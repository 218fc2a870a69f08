import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';

import { knownRecord, loadRecord, readRecordAhead } from '@/actions/queries';
import { inBackground } from '@/actions/runtime';
import { useRuntime, useSnapshot } from '@/context/runtime';
import type { SessionRecord } from '@/domain/sessions';

import { useLoaded } from './useLoaded';

/** A screen that is covered catches up behind the one that the driver is looking at. */
export function useActiveRecord(): SessionRecord | null {
  const active = useSnapshot((state) => state.active);
  const deferred = useDeferredValue(active);
  return useIsFocused() ? active : deferred;
}

/** A session, active or ended, kept up to date. Null while it loads and once it is deleted. */
export function useSessionRecord(id: string): SessionRecord | null {
  const runtime = useRuntime();
  const active = useSnapshot((state) => (state.active?.session.id === id ? state.active : null));
  const version = useSnapshot(({ historyVersion }) => historyVersion);
  const load = useCallback(() => loadRecord(runtime, id), [runtime, id]);
  const [known] = useState(() => knownRecord(runtime, id));
  const stored = useLoaded(active ? null : load, version);
  return active ?? (stored === undefined ? known : stored);
}

/** For the moment that a finger lands on an ended session, so that its details open whole. */
export function useRecordReadAhead(id: string): () => void {
  const runtime = useRuntime();
  return () => inBackground(readRecordAhead(runtime, id));
}
