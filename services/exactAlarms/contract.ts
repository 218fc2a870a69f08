/** Android's permission to ring on time. Without it a reminder can be an hour late. */
export interface ExactAlarms {
  status(): Promise<'allowed' | 'denied' | 'notNeeded'>;
  openSettings(): Promise<void>;
  /**
   * Where the permission is missing, says why it matters and offers its page in the system's settings. The driver is
   * asked once for each install. Call it with the app in front and no search under way, since it may leave the app.
   */
  askOnce(): Promise<void>;
}
