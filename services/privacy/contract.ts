export interface Privacy {
  /** Marks the app's records and photos as not for backup. The mark can be lost, so it is set at each launch. */
  excludeFromBackup(): Promise<void>;
}
