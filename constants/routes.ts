import type { NavigatorScreenParams } from '@react-navigation/native';

import type { QuickForm } from './quickForm';

export type TabRoutes = {
  ParkHere: undefined;
  PastSessions: undefined;
  FeePlans: undefined;
  Preferences: undefined;
};

/** What a picture is taken for. `attach` also puts the confirmed plan on the active session. */
export type CapturePurpose = { purpose: 'sign'; attach: boolean } | { purpose: 'ticket' | 'memo'; sessionId: string };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ActiveSession: undefined;
  CarDirection: undefined;
  FullMap: { sessionId: string; moving?: boolean };
  SpotEditor: { sessionId: string };
  ChoosePlan: { sessionId: string };
  FeeDetails: undefined;
  PlanEditor: { planId?: string; sessionId?: string; atGap?: boolean; quick?: QuickForm };
  Capture: CapturePurpose;
  /** A null `uri` opens the review with blank fields. */
  SignReview: { uri: string | null; attach: boolean };
  TicketReview: { uri: string | null; sessionId: string };
  PastSession: { sessionId: string };
  EditTime: {
    sessionId: string;
    field: 'startedAt' | 'endedAt';
    /** When the next session starts, if the active one is ended to make way for it. */
    nextStart?: number;
  };
  MemoPhoto: { sessionId: string; photoId: string };
  Interstitial: { title: string; body: string };
};
