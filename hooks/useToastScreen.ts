import { useEffect } from 'react';

import { useDialogs } from '@/context/dialogs';

import type { RootNavigation } from './endQuestion';

/** Takes a toast away once the screen on which it appeared has been left, unless it is `lasting`. */
export function useToastScreen(navigation: RootNavigation): void {
  const { state } = useDialogs();
  useEffect(() => {
    let shown: { key: number; screen: string | undefined } | undefined;
    const check = (): void => {
      const { toast } = state.get();
      if (!toast || toast.lasting || !navigation.isReady()) return;
      const screen = navigation.getCurrentRoute()?.key;
      if (shown?.key !== toast.key) shown = { key: toast.key, screen };
      if (shown.screen !== screen) state.update({ toast: null });
    };
    const stops = [state.subscribe(check), navigation.addListener('state', check)];
    return () => stops.forEach((stop) => stop());
  }, [state, navigation]);
}
