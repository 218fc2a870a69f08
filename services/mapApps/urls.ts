import type { LatLng } from '@/utils/geo';

import type { MapApp } from './contract';

/** Android's `geo:` link, which any map app may take, can only show a place. */
export const systemMapGivesDirections = (system: string): boolean => system !== 'android';

/** Nothing but the coordinates goes into these. Google's web URL opens its app when that is installed. */
export function directionsUrls(pin: LatLng, app: MapApp, system: string): { preferred: string; web: string } {
  const place = `${pin.lat.toFixed(6)},${pin.lng.toFixed(6)}`;
  const web = `https://www.google.com/maps/dir/?api=1&destination=${place}&travelmode=walking`;
  if (app === 'google') return { preferred: web, web };
  const preferred = systemMapGivesDirections(system)
    ? `https://maps.apple.com/?daddr=${place}&dirflg=w`
    : `geo:${place}?q=${place}`;
  return { preferred, web };
}
