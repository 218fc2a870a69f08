import type { Fix } from './fixes';

/** One press of the action button or launcher shortcut, recorded while the app was not running. */
export interface Press {
  id: string;
  pressedAt: number;
  /** Every position that the shortcut was given, unjudged, in order of arrival. */
  fixes: Fix[];
  /** `pending` while the shortcut is still looking, or if it was stopped before it finished. */
  search: 'pending' | 'finished' | 'denied';
}
