import type { Press } from '@/domain/press';

/** Where the native shortcuts leave their presses for the app. */
export interface PressInbox {
  /** Oldest first. A file that is not yet whole is left out. */
  list(): Promise<Press[]>;
  remove(id: string): Promise<void>;
}
