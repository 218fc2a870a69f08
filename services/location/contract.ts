import type { Fix } from '@/domain/fixes';

export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'servicesOff' | 'undetermined';

export interface Locator {
  /** Never prompts. */
  access(): Promise<LocationAccess>;
  /** Prompts if the system still allows it. May never answer. */
  requestAccess(): Promise<LocationAccess>;
  /** Reports positions as they come, unjudged. Returns the way to stop. */
  watch(onFix: (fix: Fix) => void): () => void;
}

export const isAllowed = (access: LocationAccess): access is 'precise' | 'approximate' =>
  access === 'precise' || access === 'approximate';
