import { useDeferredValue } from 'react';

import { useRuntime, useSnapshot } from '@/context/runtime';
import type { SessionRecord } from '@/domain/sessions';

import { useRoutes } from './useRoutes';

/** The active session for Home. Park covers Home at once, so it is redrawn behind; End uncovers it, so that cannot wait. */
export function useHomeRecord(): SessionRecord | null {
  const active = useSnapshot((state) => state.active);
  const deferred = useDeferredValue(active);
  return active && deferred;
}

/** Opens the camera for a sign, which is to price the running stay if that has no plan yet. */
export function useScanFromHome(): () => void {
  const { state } = useRuntime();
  const routes = useRoutes();
  return () => routes.navigate('Capture', { purpose: 'sign', attach: state.get().active?.plan === null });
}
