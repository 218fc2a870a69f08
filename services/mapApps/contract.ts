import type { LatLng } from '@/utils/geo';

export type MapApp = 'system' | 'google';

export interface MapApps {
  /** Hands the pin to another app for walking directions, or to the web if that app is missing. */
  walkTo(pin: LatLng, app: MapApp): Promise<void>;
}
