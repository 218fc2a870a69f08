import { toJstDate } from '@/utils/jst';

import type { AppState } from './appState';

const SESSIONS_WITHOUT_INTERSTITIAL = 3;

export type AdSlot = 'home' | 'history';

export interface Ad {
  title: string;
  body: string;
}

/** For the moment straight after End, with the session just ended already counted. */
export const mayShowInterstitial = (state: AppState, now: number): boolean =>
  !state.adsRemoved &&
  state.completedSessions > SESSIONS_WITHOUT_INTERSTITIAL &&
  state.lastInterstitialDate !== toJstDate(now);
