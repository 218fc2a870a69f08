/** What can truthfully be said of the way from the driver to the car. */
import { formatDistance } from '@/utils/format';
import { course, shortestTurn } from '@/utils/geo';

import { type Fix, isRough, type Position } from './fixes';

/** Where the driver is, or why that is not known. With the signal `lost`, `fix` is the last that came. */
export type Whereabouts =
  | { signal: 'live'; fix: Fix }
  | { signal: 'lost'; fix: Fix | null }
  | { signal: 'awaited' | 'denied' | 'servicesOff' | 'undetermined'; fix: null };

export const AWAITING_FIX: Whereabouts = { signal: 'awaited', fix: null };

/** Closer than this, no phone's position is good enough to point. */
const NEAREST_POINTING_M = 5;
/** "Near" promises a car that can be found by looking round, even with both ends as far off as they may be. */
const WITHIN_SIGHT_M = 60;
/** The pace behind 徒歩○分 on Japanese signs and listings. */
const WALK_M_PER_MINUTE = 80;
/** Nobody walks back from further than this. */
const LONGEST_WALK_M = 5000;
const COMPASS_POINTS = ['北', '北東', '東', '南東', '南', '南西', '西', '北西'];

export type WayToCar =
  | { kind: 'near'; metres: number }
  /** `bearing` is degrees clockwise from true north. `rough` says that either end is. */
  | { kind: 'pointed'; metres: number; bearing: number; rough: boolean }
  /** The pin lies inside the driver's own error, so only how far off the car may be is known. */
  | { kind: 'within'; metres: number };

function roundUpToTwoFigures(metres: number): number {
  const unit = 10 ** Math.max(1, Math.floor(Math.log10(metres)) - 1);
  return Math.ceil(metres / unit) * unit;
}

export function wayToCar(own: Fix, pin: Position): WayToCar {
  const { metres, bearing } = course(own, pin);
  const errorM = Math.max(NEAREST_POINTING_M, Math.hypot(own.accuracyM, pin.accuracyM ?? 0));
  if (metres <= errorM && metres + errorM <= WITHIN_SIGHT_M) return { kind: 'near', metres };
  if (metres > Math.max(NEAREST_POINTING_M, own.accuracyM)) {
    return { kind: 'pointed', metres, bearing, rough: isRough(own) || isRough(pin) };
  }
  return { kind: 'within', metres: roundUpToTwoFigures(metres + errorM) };
}

/** `南西へ 388m・徒歩5分`. */
export function describeWay(way: WayToCar): string {
  if (way.kind === 'near') return '車はこの近くです';
  const distance = formatDistance(way.metres);
  if (way.kind === 'within') return `車まで ${distance}以内`;
  const point = COMPASS_POINTS[Math.round(way.bearing / 45) % COMPASS_POINTS.length];
  const walk = way.metres <= LONGEST_WALK_M ? `・徒歩${Math.ceil(Math.round(way.metres) / WALK_M_PER_MINUTE)}分` : '';
  return `${point}へ ${way.rough ? '約' : ''}${distance}${walk}`;
}

/** The arrow's next angle. It is not wrapped, so going from 359° to 1° turns by two degrees and not back round. */
export const turnArrow = (angle: number, bearing: number, heading: number): number =>
  angle + shortestTurn(angle, bearing - heading);
