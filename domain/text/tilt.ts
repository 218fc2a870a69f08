import type { TextBox } from './lines';

/** A box by its centre. */
export interface Place {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Two boxes that may belong on one straight line. */
interface Pair {
  along: number;
  across: number;
  tolerance: number;
  /** How far from the middle of the picture the pair lies, for perspective. */
  offset: number;
}

const STEEPEST = 0.24;
const STEP = 0.01;
const LEVEL = 0.015;
/** How much the slope may change from the top of the picture to the bottom. */
const FANS = [0, -0.06, 0.06, -0.12, 0.12, -0.2, 0.2];
/** More boxes add time and no accuracy. */
const SAMPLE = 30;
const COLUMN_TOLERANCE = 0.02;

function pairsOf(places: readonly Place[], toleranceOf: (a: Place, b: Place) => number): Pair[] {
  const pairs: Pair[] = [];
  for (const a of places) {
    for (const b of places) {
      const along = b.x - a.x;
      const across = b.y - a.y;
      if (along < (a.width + b.width) * 0.4 || Math.abs(across) > along * STEEPEST) continue;
      pairs.push({ along, across, tolerance: toleranceOf(a, b), offset: (a.y + b.y) / 2 - 0.5 });
    }
  }
  return pairs;
}

/** How well a slope lines the pairs up. A gentler slope wins a tie. */
function fit(pairs: readonly Pair[], slope: number, fan = 0): number {
  let sum = 0;
  for (const { along, across, tolerance, offset } of pairs) {
    const miss = (across - (slope + fan * offset) * along) / tolerance;
    if (miss > -1 && miss < 1) sum += 1 - miss * miss;
  }
  return sum * (1 - Math.abs(slope) / 2 - Math.abs(fan) / 2);
}

function bestSlope(pairs: readonly Pair[], limit: number): number {
  const [up, down] = [1, -1].map((sign) => {
    let best = { slope: 0, score: fit(pairs, 0) };
    for (let size = STEP; size <= limit; size += STEP) {
      const score = fit(pairs, sign * size);
      if (score > best.score) best = { slope: sign * size, score };
    }
    return best;
  });
  if (!up || !down) return 0;
  // A label midway between two rows lines up equally well with either; the truth lies between.
  const tied = Math.min(up.score, down.score) > 0.9 * Math.max(up.score, down.score);
  if (tied && up.slope > 0 && down.slope < 0) return (up.slope + down.slope) / 2;
  return up.score > down.score ? up.slope : down.slope;
}

/** The boxes as they would lie had the picture been taken level and square on. */
export function straighten(boxes: readonly TextBox[]): Place[] {
  const places = boxes.map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2, width, height }));
  const sample = [...places].sort((a, b) => a.y - b.y || a.x - b.x).slice(0, SAMPLE);
  const level = pairsOf(sample, (a, b) => Math.min(a.height, b.height) * 0.4);
  const slope = bestSlope(level, STEEPEST);
  const fan = FANS.reduce((best, next) => (fit(level, slope, next) > 1.1 * fit(level, slope, best) ? next : best));
  if (Math.abs(slope) < LEVEL && fan === 0) return places;

  const turned = sample.map(({ x, y, width, height }) => ({ x: y, y: x, width: height, height: width }));
  const lean = bestSlope(
    pairsOf(turned, () => COLUMN_TOLERANCE),
    Math.min(STEEPEST, 2 * Math.abs(slope)),
  );
  return places.map(({ x, y, width, height }) => {
    const rise = slope + fan * (y - 0.5);
    return {
      x: x - lean * (y - 0.5),
      y: y - rise * (x - 0.5),
      width,
      // An upright box around a slanted line is taller than its writing.
      height: Math.max(height / 2, height - Math.abs(rise) * width),
    };
  });
}
