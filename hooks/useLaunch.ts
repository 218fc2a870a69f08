import { useEffect, useState } from 'react';

import { launch } from '@/actions/launch';
import type { Device, Runtime } from '@/actions/runtime';
import { DatabaseRefused } from '@/storage/database';

export type LaunchFailure = DatabaseRefused['why'] | 'unreadable';

interface Launch {
  runtime?: Runtime;
  failure?: LaunchFailure;
  retry: () => void;
}

export function useLaunch(device: Device): Launch {
  const [outcome, setOutcome] = useState<Omit<Launch, 'retry'> | null>(null);
  const pending = outcome === null;
  useEffect(() => {
    if (!pending) return;
    launch(device).then(
      (runtime) => setOutcome({ runtime }),
      (error: unknown) => {
        console.warn(error);
        setOutcome({ failure: error instanceof DatabaseRefused ? error.why : 'unreadable' });
      },
    );
  }, [device, pending]);
  return { ...outcome, retry: () => setOutcome(null) };
}
