/** Android's permission to ring on time. Without it a reminder can be an hour late. */
export interface ExactAlarms {
  status(): Promise<'allowed' | 'denied' | 'notNeeded'>;
  openSettings(): Promise<void>;
}
