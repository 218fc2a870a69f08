export interface Lifecycle {
  /** False once the phone is locked or another app is in front; a system prompt on iOS does not count. */
  isInForeground: () => boolean;
  /** Calls `listener` when `isInForeground` changes. Returns the way to stop. */
  subscribe: (listener: () => void) => () => void;
}
