import type { Fix } from './fixes';

/** One press of the action button or launcher shortcut, recorded while the app was not running. */
export interface Press {
  id: string;
  pressedAt: number;
  /** Every position that the shortcut was given, unjudged, in order of arrival. */
  fixes: Fix[];
  /** `pending` while the shortcut is looking, if it was stopped, or if it leaves the looking to the app that it opens. */
  search: 'pending' | 'finished' | 'denied';
}
