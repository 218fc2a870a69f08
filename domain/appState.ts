export interface AppState {
  completedSessions: number;
  /** A JST date. */
  lastInterstitialDate: string | null;
  adsRemoved: boolean;
  /** Null turns reminders off. */
  reminderLeadMin: number | null;
}

export const FIRST_APP_STATE: AppState = {
  completedSessions: 0,
  lastInterstitialDate: null,
  adsRemoved: false,
  reminderLeadMin: 10,
};
