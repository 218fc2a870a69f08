import { useCallback, useState } from 'react';

import { askToNotify } from '@/actions/glances';
import { useRuntime } from '@/context/runtime';
import type { LocationAccess } from '@/services/location/contract';
import type { ReminderPermission } from '@/services/reminders/contract';

import { useLoaded } from './useLoaded';
import { useVisible } from './useVisible';

interface Permissions {
  /** Undefined until known. */
  status: [LocationAccess, ReminderPermission, 'allowed' | 'denied' | 'notNeeded'] | undefined;
  askForLocation: () => void;
  askForNotifications: () => void;
  openAlarmSettings: () => void;
}

/** What the system allows, read again whenever the driver comes back from its settings. */
export function usePermissions(): Permissions {
  const runtime = useRuntime();
  const { location, reminders, exactAlarms } = runtime.device;
  const [answers, setAnswers] = useState(0);
  const load = useCallback(
    () => Promise.all([location.access(), reminders.permission(), exactAlarms.status()]),
    [location, reminders, exactAlarms],
  );
  const reload = (): void => setAnswers((count) => count + 1);
  return {
    status: useLoaded(useVisible() ? load : null, answers),
    askForLocation: () => void location.requestAccess().then(reload),
    askForNotifications: () => void askToNotify(runtime).then(reload),
    openAlarmSettings: () => void exactAlarms.openSettings(),
  };
}
