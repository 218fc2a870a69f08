export interface AppState {
  completedSessions: number;
  /** A JST date. */
  lastInterstitialDate: string | null;
  adsRemoved: boolean;
  /** Null turns reminders off. */
  reminderLeadMin: number | null;
  /** The session last ended and when End was tapped, so that it can be resumed and still counts once. */
  lastEnd: { sessionId: string; at: number } | null;
  /** When each reminder rings or rang, by its id, so that none is sent twice. */
  reminderLog: Record<string, number>;
}

export const FIRST_APP_STATE: AppState = {
  completedSessions: 0,
  lastInterstitialDate: null,
  adsRemoved: false,
  reminderLeadMin: 10,
  lastEnd: null,
  reminderLog: {},
};
