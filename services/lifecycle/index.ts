import { AppState } from 'react-native';

import type { Lifecycle } from './contract';

const isInForeground = (): boolean => AppState.currentState !== 'background';

export const lifecycle: Lifecycle = {
  isInForeground,
  subscribe(listener) {
    let was = isInForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (was === isInForeground()) return;
      was = !was;
      listener();
    });
    return () => subscription.remove();
  },
};
