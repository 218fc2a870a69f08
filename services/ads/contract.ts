import type { Ad, AdSlot } from '@/domain/ads';

/** No method rejects: on failure there is no ad, and its place stays empty. */
export interface AdService {
  showBanner(slot: AdSlot): Promise<Ad | null>;
  loadInterstitial(): Promise<boolean>;
  /** The loaded ad, for the app to present. */
  showInterstitial(): Promise<Ad | null>;
}
