import type { LatLng } from '@/utils/geo';

import type { MapApp } from './contract';

/** Nothing but the coordinates goes into these. Google's web URL opens its app when that is installed. */
export function directionsUrls(pin: LatLng, app: MapApp, system: string): { preferred: string; web: string } {
  const place = `${pin.lat.toFixed(6)},${pin.lng.toFixed(6)}`;
  const web = `https://www.google.com/maps/dir/?api=1&destination=${place}&travelmode=walking`;
  if (app === 'google') return { preferred: web, web };
  const preferred =
    system === 'android' ? `geo:${place}?q=${place}` : `https://maps.apple.com/?daddr=${place}&dirflg=w`;
  return { preferred, web };
}
