import { useState } from 'react';

import { useRuntime } from '@/context/runtime';

/** Whether a session was active when the caller was first drawn. */
export function useOpenedParked(): boolean {
  const { state } = useRuntime();
  return useState(() => state.get().active !== null)[0];
}
