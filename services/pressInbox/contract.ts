import type { Press } from '@/domain/press';

/** Where the native shortcuts leave their presses for the app. */
export interface PressInbox {
  /** Oldest first. A file that is not yet whole is left out. */
  list(): Promise<Press[]>;
  remove(id: string): Promise<void>;
  /**
   * Calls `listener` at once, and when a press is written or removed, also while the app is in the background.
   * The action button rewrites its press with each fix, even after `remove`. Returns the way to stop listening.
   */
  onChange(listener: () => void): () => void;
}
