import { blur, connectedPixels, everyNth, type Plane, quantile } from '../raster';

/** Thin outlines. They are the same for dark on light, light on dark and colour on colour. */
export interface Edges {
  width: number;
  height: number;
  /** 0 off an edge; otherwise LEVEL, UPRIGHT or DIAGONAL. */
  kinds: Uint8Array;
  /** In grey levels a pixel. */
  strength: Float32Array;
  /** The strength below which the picture is smooth. */
  floor: number;
}

export const LEVEL = 1;
export const UPRIGHT = 2;
export const DIAGONAL = 3;

const FAINTEST_EDGE = 7;
const TILE = 4;
/** An edge this much weaker than one beside it is JPEG ringing or a sharpening halo. */
const RINGING = 0.25;

/** tan 67.5°, which parts level and upright edges from diagonal ones. */
const STEEP = 2.414;
/** The noise is the gradient at `quantile`. An edge starts at `times` that, and is followed down to `floor` of it. */
const NOISE = { samples: 4999, quantile: 0.25, times: 6, floor: 0.6 };

function gradients(planes: Plane[]) {
  const { width, height } = planes[0]!;
  const strength = new Float32Array(width * height);
  const kinds = new Uint8Array(width * height);
  for (const plane of planes) {
    const { values } = blur(plane);
    for (let i = width + 1; i < values.length - width - 1; i++) {
      const dx = values[i + 1]! - values[i - 1]!;
      const dy = values[i + width]! - values[i - width]!;
      const size = Math.sqrt(dx * dx + dy * dy) / 2;
      if (size <= strength[i]!) continue;
      strength[i] = size;
      if (Math.abs(dy) > STEEP * Math.abs(dx)) kinds[i] = LEVEL;
      else if (Math.abs(dx) > STEEP * Math.abs(dy)) kinds[i] = UPRIGHT;
      else kinds[i] = dx * dy > 0 ? DIAGONAL : DIAGONAL + 1;
    }
  }
  return { width, height, strength, kinds };
}

/** The strongest gradient within a tile or so of each pixel. */
function nearbyPeaks({ width, height, strength }: Omit<Edges, 'floor'>): (x: number, y: number) => number {
  const columns = Math.ceil(width / TILE) + 2;
  const tiles = new Float32Array(columns * (Math.ceil(height / TILE) + 2));
  const tileAt = (x: number, y: number) => (((y / TILE) | 0) + 1) * columns + ((x / TILE) | 0) + 1;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) tiles[tileAt(x, y)] = Math.max(tiles[tileAt(x, y)]!, strength[y * width + x]!);
  }
  const rowPeak = (tile: number) => Math.max(tiles[tile - 1]!, tiles[tile]!, tiles[tile + 1]!);
  return (x, y) => Math.max(rowPeak(tileAt(x, y) - columns), rowPeak(tileAt(x, y)), rowPeak(tileAt(x, y) + columns));
}

/** Canny's detector over all colour planes, with thresholds set by the picture's own noise. */
export function findEdges(planes: Plane[]): Edges {
  const all = gradients(planes);
  const { width, height, strength } = all;
  const strong = Math.max(FAINTEST_EDGE, NOISE.times * quantile(everyNth(strength, NOISE.samples), NOISE.quantile));
  const floor = NOISE.floor * strong;
  const peakNear = nearbyPeaks(all);
  const across = [0, width, 1, width + 1, width - 1];

  const ridges = new Uint8Array(width * height);
  for (let y = 2; y < height - 2; y++) {
    for (let x = 3, i = y * width + x; x < width - 3; x++, i++) {
      const size = strength[i]!;
      if (size < floor) continue;
      const step = across[all.kinds[i]!]!;
      if (size > strength[i - step]! && size >= strength[i + step]! && size > RINGING * peakNear(x, y)) ridges[i] = 1;
    }
  }

  const kinds = new Uint8Array(width * height);
  for (const ridge of connectedPixels(ridges, width)) {
    if (!ridge.some((i) => strength[i]! >= strong)) continue;
    for (const i of ridge) kinds[i] = Math.min(all.kinds[i]!, DIAGONAL);
  }
  return { width, height, kinds, strength, floor };
}
