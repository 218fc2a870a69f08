import { createContext, use, useSyncExternalStore } from 'react';

import type { Runtime, Snapshot } from '@/actions/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext above it');
  return runtime;
}

/** One part of the app's state. The caller is drawn again only when that part changes. */
export function useSnapshot<Part>(select: (snapshot: Snapshot) => Part): Part {
  const { state } = useRuntime();
  return useSyncExternalStore(state.subscribe, () => select(state.get()));
}
