import { type Edges, LEVEL } from './edges';

const STEPS = 50;
const MOST_POINTS = 6000;

/**
 * The slope along which the level edges among these pixels line up best.
 * A few characters line up by chance too, so a slope counts for less the more `leeway`s it lies from `expected`.
 */
export function sharpestSlope(edges: Edges, pixels: readonly number[], expected: number, leeway: number): number {
  const level = pixels.filter((pixel) => edges.kinds[pixel] === LEVEL);
  const points = level.filter((_, index) => index % Math.ceil(level.length / MOST_POINTS) === 0);
  const xs = points.map((pixel) => pixel % edges.width);
  const ys = points.map((pixel) => Math.floor(pixel / edges.width));
  let best = { slope: expected, sharpness: 0 };
  for (let step = -STEPS; step <= STEPS && points.length > 0; step++) {
    const away = (1.5 * step) / STEPS;
    const slope = expected + away * leeway;
    const heights = ys.map((y, index) => y - slope * xs[index]!);
    const top = Math.min(...heights) - 2;
    const counts = new Float32Array(Math.ceil(Math.max(...heights) - top) + 4);
    for (const height of heights) {
      const row = Math.floor(height - top);
      counts[row]! += 1 - (height - top - row);
      counts[row + 1]! += height - top - row;
    }
    let sharpness = 0;
    // Smoothed, or a slope of exactly 0 would win by falling on whole rows.
    for (let row = 2; row < counts.length; row++)
      sharpness += (counts[row - 2]! + 2 * counts[row - 1]! + counts[row]!) ** 2;
    sharpness *= 1 - 0.1 * away ** 2;
    if (sharpness > best.sharpness) best = { slope, sharpness };
  }
  return best.slope;
}
