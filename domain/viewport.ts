/** What a map shows, and where on it a place falls. Points are counted from the map's centre, right and down. */
import { clamp } from '@/utils/clamp';
import { course, degreesAcross, type LatLng, moveBy, type Offset, offsetBetween } from '@/utils/geo';

import type { Position } from './fixes';

export interface Viewport {
  /** Keeps the accuracy of the pin or fix that it was taken from, until the driver moves it. */
  centre: Position;
  metresPerPoint: number;
}

/** The part of a map that nothing covers. */
export interface Room {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A drag and a pinch together: the picture is scaled about its centre, then shifted by `x` and `y`. */
export interface Motion extends Point {
  scale: number;
}

export interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** In metres a point: one bay across a thumb, a car park across the screen, and all Japan. */
const SCALES = { nearest: 0.04, usual: 0.3, widest: 8000 };
/** A pin set from further out than this would be a guess. */
const WIDEST_PINNING_SCALE = 15;
/** Points kept clear at the room's edges: for a marker, which at the sides must also miss the map's buttons, and for a circle. */
const MARKER_MARGIN: Point = { x: 80, y: 18 };
const CIRCLE_MARGIN: Point = { x: 16, y: 4 };
/** However small the room, the two markers are drawn twice this far apart, so that neither hides the other. */
const LEAST_REACH = 14;
export const WIDEST_CELL = 80;
/** A new pin further than this from the old one, or from the driver, is likelier a slip than a correction. */
const FAR_MOVE_M = 1000;

const byHand = ({ lat, lng }: LatLng): Position => ({ lat, lng, accuracyM: null });

/** Shown until the map has anything to centre on. */
export const ALL_JAPAN: Viewport = { centre: byHand({ lat: 36.2, lng: 138.25 }), metresPerPoint: 4000 };
const JAPAN_RADIUS_M = 2_000_000;

export const isCloseEnoughToPin = ({ metresPerPoint }: Viewport): boolean => metresPerPoint <= WIDEST_PINNING_SCALE;

/** How far `to` is from where the car is thought to be, if that is too far to take unasked. Japan stands in for no idea. */
export function suspectMoveM(to: LatLng, from: Position | null): number | null {
  const { metres } = course(from ?? ALL_JAPAN.centre, to);
  return metres > (from ? FAR_MOVE_M + (from.accuracyM ?? 0) : JAPAN_RADIUS_M) ? metres : null;
}

/** The scale at which a place `offset` from the centre stays `margin` points inside the room. */
function scaleToHold({ east, north }: Offset, { width, height }: Room, margin: Point): number {
  const reach = (side: number, kept: number): number => Math.max(LEAST_REACH, side / 2 - kept);
  return Math.max(Math.abs(east) / reach(width, margin.x), Math.abs(north) / reach(height, margin.y), SCALES.usual);
}

/** A place with the whole of its accuracy circle. */
export function viewAround(centre: Position, room: Room): Viewport {
  const radius = centre.accuracyM ?? 0;
  return { centre, metresPerPoint: scaleToHold({ east: radius, north: radius }, room, CIRCLE_MARGIN) };
}

export const viewAt = (place: LatLng): Viewport => ({ centre: byHand(place), metresPerPoint: SCALES.usual });

/** The pin and the driver. The pin stays in the middle while the driver is inside its circle. */
export function viewOfBoth(pin: Position, own: LatLng, room: Room): Viewport {
  const { east, north } = offsetBetween(pin, own);
  const inside = Math.hypot(east, north) <= (pin.accuracyM ?? 0);
  const reach = inside ? { east, north } : { east: east / 2, north: north / 2 };
  return {
    centre: inside ? pin : byHand(moveBy(pin, reach)),
    metresPerPoint: Math.max(scaleToHold(reach, room, MARKER_MARGIN), viewAround(pin, room).metresPerPoint),
  };
}

export function project({ centre, metresPerPoint }: Viewport, place: LatLng): Point {
  const { east, north } = offsetBetween(centre, place);
  return { x: east / metresPerPoint, y: -north / metresPerPoint };
}

/** The least and the most by which a view can still be enlarged. */
export const zoomRange = ({ metresPerPoint }: Viewport): [number, number] => [
  Math.min(1, metresPerPoint / SCALES.widest),
  Math.max(1, metresPerPoint / SCALES.nearest),
];

export function moved(viewport: Viewport, { x = 0, y = 0, scale = 1 }: Partial<Motion>): Viewport {
  const metresPerPoint = viewport.metresPerPoint / clamp(scale, ...zoomRange(viewport));
  if (x === 0 && y === 0) return { ...viewport, metresPerPoint };
  return {
    centre: byHand(moveBy(viewport.centre, { east: -x * metresPerPoint, north: y * metresPerPoint })),
    metresPerPoint,
  };
}

/** The side of a grid's square: the largest of 1, 2, 5, 10, 20… metres that is no more than `WIDEST_CELL` across. */
export function gridCell({ metresPerPoint }: Viewport): { metres: number; points: number } {
  const most = WIDEST_CELL * metresPerPoint;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * (most >= 5 * power ? 5 : most >= 2 * power ? 2 : 1);
  return { metres, points: metres / metresPerPoint };
}

export function toRegion({ centre, metresPerPoint }: Viewport, { width, height }: Room): Region {
  const perMetre = degreesAcross(centre, 1);
  return {
    latitude: centre.lat,
    longitude: centre.lng,
    latitudeDelta: Math.min(120, perMetre.lat * metresPerPoint * height),
    longitudeDelta: Math.min(300, perMetre.lng * metresPerPoint * width),
  };
}

export function fromRegion({ latitude, longitude, longitudeDelta }: Region, { width }: Room): Viewport {
  const centre = byHand({ lat: latitude, lng: longitude });
  return { centre, metresPerPoint: longitudeDelta / degreesAcross(centre, 1).lng / width };
}
