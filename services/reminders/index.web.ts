import { SECOND_MS } from '@/utils/jst';

import type { Reminder, ReminderPermission, Reminders } from './contract';

const listeners = new Set<() => void>();
let waiting: readonly Reminder[] = [];
let timer: ReturnType<typeof setInterval> | undefined;

/** Safari on iPhone has no notifications in an ordinary tab. */
const isSupported = (): boolean => 'Notification' in globalThis;

function currentPermission(): ReminderPermission {
  if (!isSupported()) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function ring({ id, title, body }: Reminder): void {
  new Notification(title, { body, tag: id, lang: 'ja' }).onclick = () => {
    globalThis.focus();
    listeners.forEach((listener) => listener());
  };
}

/** Reads the clock, since a long timeout stands still while the computer sleeps. */
function ringDue(): void {
  const now = Date.now();
  const due = waiting.filter(({ at }) => at <= now);
  waiting = waiting.filter(({ at }) => at > now);
  if (waiting.length === 0) clearInterval(timer);
  if (currentPermission() === 'granted') due.forEach(ring);
}

/** A browser reminds only while its page is open. */
export const reminders: Reminders = {
  permission: async () => currentPermission(),
  async requestPermission() {
    if (isSupported()) await Notification.requestPermission();
    return currentPermission();
  },
  waiting: async () => waiting.map(({ id }) => id),
  async replaceAll(next) {
    clearInterval(timer);
    waiting = next;
    if (next.length > 0) timer = setInterval(ringDue, SECOND_MS);
  },
  onOpened(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
