import { useEffect, useState } from 'react';

import { launch } from '@/actions/launch';
import { type OpenFailure, setRecordsAside, whyNotOpen } from '@/actions/records';
import type { Device, Runtime } from '@/actions/runtime';

export type LaunchFailure = OpenFailure;

interface Launch {
  runtime?: Runtime;
  failure?: LaunchFailure;
  retry: () => void;
  /** Keeps the damaged records as they are, and launches on new ones. */
  setAside: () => void;
}

/** A phone mounts the root again when, say, the text size changes. The app that is already running goes on. */
const launches = new WeakMap<Device, Promise<Runtime>>();

export function useLaunch(device: Device): Launch {
  const [outcome, setOutcome] = useState<Pick<Launch, 'runtime' | 'failure'> | null>(null);
  const pending = outcome === null;
  useEffect(() => {
    if (!pending) return;
    const launching = launches.get(device) ?? launch(device);
    launches.set(device, launching);
    launching.then(
      (runtime) => setOutcome({ runtime }),
      (error: unknown) => {
        console.warn(error);
        launches.delete(device);
        setOutcome({ failure: whyNotOpen(error) });
      },
    );
  }, [device, pending]);
  return {
    ...outcome,
    retry: () => setOutcome(null),
    setAside() {
      launches.set(
        device,
        setRecordsAside(device).then(() => launch(device)),
      );
      setOutcome(null);
    },
  };
}
