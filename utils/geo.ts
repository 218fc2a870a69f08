import { Geodesic } from 'geographiclib-geodesic';

import { modulo } from './jst';

export interface LatLng {
  lat: number;
  lng: number;
}

/** Metres east and north. */
export interface Offset {
  east: number;
  north: number;
}

const RADIANS = Math.PI / 180;

/** The shortest way between two places on the WGS 84 ellipsoid; `bearing` is degrees clockwise from true north. */
export function course(from: LatLng, to: LatLng): { metres: number; bearing: number } {
  const { s12 = 0, azi1 = 0 } = Geodesic.WGS84.Inverse(from.lat, from.lng, to.lat, to.lng);
  return { metres: s12, bearing: modulo(azi1, 360) };
}

export function offsetBetween(from: LatLng, to: LatLng): Offset {
  const { metres, bearing } = course(from, to);
  return { east: metres * Math.sin(bearing * RADIANS), north: metres * Math.cos(bearing * RADIANS) };
}

export function moveBy(from: LatLng, { east, north }: Offset): LatLng {
  const moved = Geodesic.WGS84.Direct(from.lat, from.lng, Math.atan2(east, north) / RADIANS, Math.hypot(east, north));
  return { lat: moved.lat2 ?? from.lat, lng: moved.lon2 ?? from.lng };
}

/** How many degrees of latitude and longitude `metres` spans at a place. */
export const degreesAcross = (place: LatLng, metres: number): LatLng => ({
  lat: Math.abs(moveBy(place, { east: 0, north: metres }).lat - place.lat),
  lng: Math.abs(shortestTurn(place.lng, moveBy(place, { east: metres, north: 0 }).lng)),
});

/** The turn, from -180 up to 180 degrees, that takes `from` to `to`. */
export const shortestTurn = (from: number, to: number): number => modulo(to - from + 180, 360) - 180;

export const isOnEarth = ({ lat, lng }: LatLng): boolean => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
