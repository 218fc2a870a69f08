export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  id: string;
  at: number;
  title: string;
  body: string;
}

/** Local notifications at set times. */
export interface Reminders {
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** The ids not yet delivered. Without exact alarms, Android can hold one well past its time. */
  waiting(): Promise<string[]>;
  /** Cancels every waiting reminder and schedules these, if permitted. Make one call at a time. */
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
  /** Calls `listener` when the driver taps a reminder. Returns the way to stop listening. */
  onOpened(listener: () => void): () => void;
}
