import { type Edges, LEVEL, UPRIGHT } from '../outlines/edges';
import { everyNth } from '../raster';

const STEPS = 50;
const MOST_POINTS = 3000;
/** In leeways to each side: how far gradients are tried, and what one that is a leeway off loses. */
const AWAY = { most: 1.5, cost: 0.1 };

/** A few characters line up by chance too, so a gradient counts for less the more `leeway`s it lies from `expected`. */
function sharpestGradient(along: number[], across: number[], expected: number, leeway: number): number {
  const offsets = new Float32Array(along.length);
  let best = { gradient: expected, sharpness: 0 };
  for (let step = -STEPS; step <= STEPS && along.length > 0; step++) {
    const away = (AWAY.most * step) / STEPS;
    const gradient = expected + away * leeway;
    let [least, most] = [Infinity, -Infinity];
    for (let i = 0; i < offsets.length; i++) {
      offsets[i] = across[i]! - gradient * along[i]!;
      least = Math.min(least, offsets[i]!);
      most = Math.max(most, offsets[i]!);
    }
    const counts = new Float32Array(Math.ceil(most - least) + 6);
    for (let i = 0; i < offsets.length; i++) {
      const at = offsets[i]! - least + 2;
      const bin = Math.floor(at);
      counts[bin]! += 1 - (at - bin);
      counts[bin + 1]! += at - bin;
    }
    let sharpness = 0;
    // Smoothed, or a gradient of exactly 0 would win by falling on whole pixels.
    for (let bin = 2; bin < counts.length; bin++)
      sharpness += (counts[bin - 2]! + 2 * counts[bin - 1]! + counts[bin]!) ** 2;
    sharpness *= 1 - AWAY.cost * away ** 2;
    if (sharpness > best.sharpness) best = { gradient, sharpness };
  }
  return best.gradient;
}

function pointsOf({ kinds, width }: Edges, pixels: readonly number[], kind: number) {
  const points = everyNth(
    pixels.filter((pixel) => kinds[pixel] === kind),
    MOST_POINTS,
  );
  return { xs: points.map((pixel) => pixel % width), ys: points.map((pixel) => Math.floor(pixel / width)) };
}

/** The fall for each pixel to the right along which the level edges among these pixels line up best. */
export function sharpestSlope(edges: Edges, pixels: readonly number[], expected: number, leeway: number): number {
  const { xs, ys } = pointsOf(edges, pixels, LEVEL);
  return sharpestGradient(xs, ys, expected, leeway);
}

/** The same for upright edges, as a shift to the right for each pixel down. */
export function sharpestSlant(edges: Edges, pixels: readonly number[], expected: number, leeway: number): number {
  const { xs, ys } = pointsOf(edges, pixels, UPRIGHT);
  return sharpestGradient(ys, xs, expected, leeway);
}
