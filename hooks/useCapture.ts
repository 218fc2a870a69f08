import { useEffect } from 'react';

import { addPhoto } from '@/actions/photos';
import { inBackground } from '@/actions/runtime';
import type { CapturePurpose } from '@/constants/routes';
import { useRuntime } from '@/context/runtime';

import { useAttempt } from './useAttempt';
import { useRoutes } from './useRoutes';

/** Sends a capture on to what it was taken for. Null leads to a review with blank fields. */
export function useCapture(target: CapturePurpose): (uri: string | null) => Promise<void> {
  const runtime = useRuntime();
  const routes = useRoutes();
  const attempt = useAttempt();
  const { textReader, captures } = runtime.device;

  const reads = target.purpose !== 'memo';
  useEffect(() => {
    if (reads) textReader.warmUp();
  }, [reads, textReader]);

  return async (uri) => {
    if (!routes.isFocused()) return uri ? inBackground(captures.discard(uri)) : undefined;
    if (target.purpose === 'sign') return routes.replace('SignReview', { uri, attach: target.attach });
    if (target.purpose === 'ticket') return routes.replace('TicketReview', { uri, sessionId: target.sessionId });
    if (!uri) return;
    const added = await attempt(() => addPhoto(runtime, target.sessionId, uri));
    inBackground(captures.discard(uri));
    if (added) routes.goBack();
  };
}
