import type { AppState } from '@/domain/appState';
import { saveAppState } from '@/storage/appState';

import type { Runtime } from './runtime';

/** Stores a change of the settings and counts, then shows it. */
export const changeAppState = (runtime: Runtime, change: (state: AppState) => Partial<AppState>): Promise<void> =>
  runtime.appStateQueue(async () => {
    const before = runtime.state.get().appState;
    const appState = { ...before, ...change(before) };
    await saveAppState(runtime.device.keyValues, appState);
    runtime.state.update({ appState });
  });
