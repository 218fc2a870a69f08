/** Which positions may be saved as the car. */
import { formatDistance } from '@/utils/format';
import { course, isOnEarth, type LatLng } from '@/utils/geo';
import { SECOND_MS } from '@/utils/jst';

import { type LocationProblem, PENDING_PLACE, pinOf, type Place } from './sessions';

/** A place and how far off it may be. */
export interface Position extends LatLng {
  /** Null for a place chosen by hand. */
  accuracyM: number | null;
}

export interface Fix extends Position {
  accuracyM: number;
  takenAt: number;
  /** Metres a second, where the receiver tells. */
  speed?: number | null;
}

export const FIX_WAIT_MS = 15 * SECOND_MS;
export const GOOD_ACCURACY_M = 100;
/** A phone's first good fix is often a 65 m one from Wi-Fi, so the search goes on until one is this sharp. */
const SHARP_ACCURACY_M = 20;
/** Rougher than this, a pin no longer tells one row of bays from the next. */
const ROUGH_ACCURACY_M = 50;
/** After this long from the tap, the driver may have left the car, so no search starts by itself. */
export const STILL_AT_CAR_MS = 30 * SECOND_MS;
/** After this long from the tap, the car may have been driven on, so the tap's place is not taken for it unasked. */
export const STILL_PARKED_MS = 60 * SECOND_MS;
/** A fix from just before the tap is as good as a new one; an older one is a cached place on the way here. */
const FRESH_BEFORE_MS = 3 * SECOND_MS;
/** Metres a second at which the driver may have walked off since the tap. */
const WALKING_SPEED = 1.5;
/** Metres a second at which the car may have rolled into its bay before the tap. Any faster, it was still driving. */
const ROLLING_SPEED = 3;
/** An accuracy is the radius that holds about two fixes in three. Twice that holds nearly all. */
const SURE_RADII = 2;

export const isValidFix = (fix: Fix): boolean =>
  isOnEarth(fix) && !(fix.lat === 0 && fix.lng === 0) && Number.isFinite(fix.accuracyM) && fix.accuracyM >= 0;

export const isGoodFix = (fix: Fix): boolean => fix.accuracyM <= GOOD_ACCURACY_M;

/** Whether a fix can be of the parked car at all. The wait runs from `since`, when the permission became known. */
export function isOfParkedCar(fix: Fix, tappedAt: number, since = tappedAt): boolean {
  if (!isValidFix(fix)) return false;
  if (fix.takenAt >= tappedAt) return fix.takenAt <= since + FIX_WAIT_MS;
  return fix.takenAt >= tappedAt - FRESH_BEFORE_MS && (fix.speed ?? 0) <= ROLLING_SPEED;
}

/** How far from the car a fix may be: its own error, and the way that the phone may have gone between it and the tap. */
function doubtM({ accuracyM, takenAt }: Fix, tappedAt: number): number {
  const seconds = (takenAt - tappedAt) / SECOND_MS;
  return accuracyM + (seconds < 0 ? -seconds * ROLLING_SPEED : seconds * WALKING_SPEED);
}

/** Two good fixes too far apart to be of one place: the phone moved between them. */
const movedBetween = (a: Fix, b: Fix): boolean =>
  isGoodFix(a) && isGoodFix(b) && course(a, b).metres > SURE_RADII * (a.accuracyM + b.accuracyM);

/** Whether `fix` should replace `held`, which came before it. */
export function improves(fix: Fix, held: Fix | null, tappedAt: number, since = tappedAt): boolean {
  if (!isOfParkedCar(fix, tappedAt, since)) return false;
  if (!held) return true;
  // A move that began before the tap is the car arriving; a later one is the driver leaving.
  if (movedBetween(held, fix)) return held.takenAt < tappedAt && fix.takenAt <= tappedAt + FRESH_BEFORE_MS;
  return doubtM(fix, tappedAt) < doubtM(held, tappedAt);
}

/** The one to keep of `fixes`, which are in order of arrival. */
export const bestFix = (fixes: readonly Fix[], tappedAt: number): Fix | null =>
  fixes.reduce<Fix | null>((held, fix) => (improves(fix, held, tappedAt) ? fix : held), null);

/** Whether nothing is left to wait for. A fix from before the tap never shows that, since the car may have rolled on. */
export const endsSearch = (latest: Fix, held: Fix, tappedAt: number): boolean =>
  latest.takenAt >= tappedAt && Math.max(latest.accuracyM, held.accuracyM) <= SHARP_ACCURACY_M;

export const placeAt = ({ lat, lng, accuracyM }: Position): Place => ({
  ...PENDING_PLACE,
  lat,
  lng,
  accuracyM,
  locationStatus: 'ok',
  pinByHand: accuracyM === null,
});

export const missingPlace = (locationProblem: LocationProblem): Place => ({
  ...PENDING_PLACE,
  locationStatus: locationProblem === 'denied' ? 'denied' : 'unavailable',
  locationProblem,
});

export function positionOf(place: Pick<Place, 'lat' | 'lng' | 'accuracyM'>): Position | null {
  const pin = pinOf(place);
  return pin && { ...pin, accuracyM: place.accuracyM };
}

type Accuracy = Pick<Position, 'accuracyM'>;

export const isRough = ({ accuracyM }: Accuracy): boolean => accuracyM !== null && accuracyM > ROUGH_ACCURACY_M;

export const describeAccuracy = ({ accuracyM }: Accuracy): string =>
  accuracyM === null ? '手動で設定' : `誤差 約${formatDistance(Math.max(1, accuracyM))}`;
