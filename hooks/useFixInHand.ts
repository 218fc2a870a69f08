import { useEffect } from 'react';

import { keepFixInHand } from '@/actions/search';
import { useRuntime } from '@/context/runtime';

import { useVisible } from './useVisible';

/** For a screen that offers Park: runs the receiver ahead of the tap, so that a phone locked straight after it has its pin. */
export function useFixInHand(wanted = true): void {
  const runtime = useRuntime();
  const watching = useVisible() && wanted;
  useEffect(() => (watching ? keepFixInHand(runtime) : undefined), [runtime, watching]);
}
