import { clamp } from '@/utils/clamp';
import { course, degreesAcross, type LatLng, moveBy, offsetBetween } from '@/utils/geo';

/** What a map shows: its centre, and the metres across its shorter side. */
export interface Viewport {
  centre: LatLng;
  spanM: number;
}

export interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

const NEAREST_SPAN_M = 15;
const USUAL_SPAN_M = 100;
const WIDEST_SPAN_M = 3_000_000;

/** Shown until the map has anything to centre on. */
export const ALL_JAPAN: Viewport = { centre: { lat: 36.2, lng: 138.25 }, spanM: 1_500_000 };

/** A pin set from further out than this would be a guess. */
export const isCloseEnoughToPin = ({ spanM }: Viewport): boolean => spanM <= 5000;

export const viewAround = (centre: LatLng, accuracyM: number | null): Viewport => ({
  centre,
  spanM: clamp((accuracyM ?? 0) * 2.5, USUAL_SPAN_M, WIDEST_SPAN_M),
});

export function viewOfBoth(a: LatLng, b: LatLng): Viewport {
  const { east, north } = offsetBetween(a, b);
  return viewAround(moveBy(a, { east: east / 2, north: north / 2 }), course(a, b).metres * 0.6);
}

export const zoomed = (viewport: Viewport, factor: number): Viewport => ({
  ...viewport,
  spanM: clamp(viewport.spanM / factor, NEAREST_SPAN_M, WIDEST_SPAN_M),
});

/** The largest of 1, 2, 5, 10, 20… metres that is no longer than `metres`. */
export function roundLength(metres: number): number {
  const power = 10 ** Math.floor(Math.log10(metres));
  return power * (metres >= 5 * power ? 5 : metres >= 2 * power ? 2 : 1);
}

export function toRegion({ centre, spanM }: Viewport): Region {
  const across = degreesAcross(centre, spanM);
  return { latitude: centre.lat, longitude: centre.lng, latitudeDelta: across.lat, longitudeDelta: across.lng };
}

export function fromRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Viewport {
  const centre = { lat: latitude, lng: longitude };
  const perMetre = degreesAcross(centre, 1);
  return { centre, spanM: Math.min(latitudeDelta / perMetre.lat, longitudeDelta / perMetre.lng) };
}
