import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useRuntime } from '@/context/runtime';

export function useInForeground(): boolean {
  const { lifecycle } = useRuntime().device;
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isInForeground);
}

/** Whether the driver can see this screen. Timers and sensors run only then. */
export function useVisible(): boolean {
  const focused = useIsFocused();
  return useInForeground() && focused;
}
