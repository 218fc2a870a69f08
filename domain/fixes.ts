/** Which positions may be saved as the car. */
import { formatDistance } from '@/utils/format';
import { isOnEarth, type LatLng } from '@/utils/geo';
import { SECOND_MS } from '@/utils/jst';

import { type LocationProblem, PENDING_PLACE, type Place } from './sessions';

export interface Fix extends LatLng {
  accuracyM: number;
  takenAt: number;
}

export const FIX_WAIT_MS = 15 * SECOND_MS;
export const GOOD_ACCURACY_M = 100;
/** After this long from the tap, the driver may have left the car, so no search starts by itself. */
export const STILL_AT_CAR_MS = 30 * SECOND_MS;
/** A fix from just before the search is as good as a new one; an older one is a cached place on the way here. */
const FRESH_BEFORE_MS = 3 * SECOND_MS;
/** Rougher than this, a pin no longer tells one row of bays from the next. */
const ROUGH_ACCURACY_M = 50;

export const isValidFix = (fix: Fix): boolean =>
  isOnEarth(fix) && !(fix.lat === 0 && fix.lng === 0) && Number.isFinite(fix.accuracyM) && fix.accuracyM >= 0;

export const isGoodFix = (fix: Fix): boolean => fix.accuracyM <= GOOD_ACCURACY_M;

/** Whether `fix` should replace `best` in a search that began at `since`. Nothing replaces a good fix. */
export const improves = (fix: Fix, best: Fix | null, since: number): boolean =>
  isValidFix(fix) &&
  fix.takenAt >= since - FRESH_BEFORE_MS &&
  fix.takenAt <= since + FIX_WAIT_MS &&
  (!best || (!isGoodFix(best) && fix.accuracyM < best.accuracyM));

export const placeFromFix = ({ lat, lng, accuracyM }: Fix): Place => ({
  ...PENDING_PLACE,
  lat,
  lng,
  accuracyM,
  locationStatus: 'ok',
});

export const placeByHand = ({ lat, lng }: LatLng): Place => ({
  ...PENDING_PLACE,
  lat,
  lng,
  locationStatus: 'ok',
  pinByHand: true,
});

export const missingPlace = (locationProblem: LocationProblem): Place => ({
  ...PENDING_PLACE,
  locationStatus: locationProblem === 'denied' ? 'denied' : 'unavailable',
  locationProblem,
});

export const isRough = ({ accuracyM }: Place): boolean => accuracyM !== null && accuracyM > ROUGH_ACCURACY_M;

export const describeAccuracy = ({ accuracyM }: Place): string =>
  accuracyM === null ? '手動で設定' : `誤差 約${formatDistance(Math.max(1, accuracyM))}`;
