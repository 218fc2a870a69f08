import { clamp } from '@/utils/clamp';

/** RGBA pixels, as in `ImageData`. */
export interface Picture {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/** One number a pixel, row by row. */
export interface Plane {
  width: number;
  height: number;
  values: Float32Array;
}

export interface Rect {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export const widthOf = (rect: Rect): number => rect.right - rect.left;
export const heightOf = (rect: Rect): number => rect.bottom - rect.top;
export const gapBetween = (a: Rect, b: Rect): number => Math.max(a.left, b.left) - Math.min(a.right, b.right);
export const overlapOf = (a: Rect, b: Rect): number => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
export const holds = (outer: Rect, inner: Rect): boolean =>
  outer.left < inner.left && outer.right > inner.right && outer.top < inner.top && outer.bottom > inner.bottom;

export function quantile(values: ArrayLike<number>, share: number): number {
  return new Float32Array(values).sort()[Math.floor((values.length - 1) * share)] ?? 0;
}

/** At most `most` of the values, evenly spread. */
export function everyNth(values: ArrayLike<number>, most: number): number[] {
  const picked = [];
  for (let at = 0; at < values.length; at += Math.max(1, values.length / most)) picked.push(values[Math.floor(at)]!);
  return picked;
}

/** 1 where a value is above the threshold, and 0 elsewhere. */
export function above(values: ArrayLike<number>, threshold: number): Uint8Array {
  const mask = new Uint8Array(values.length);
  for (let i = 0; i < mask.length; i++) mask[i] = values[i]! > threshold ? 1 : 0;
  return mask;
}

export function enclose(rects: readonly Rect[]): Rect {
  const all = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const rect of rects) {
    all.left = Math.min(all.left, rect.left);
    all.right = Math.max(all.right, rect.right);
    all.top = Math.min(all.top, rect.top);
    all.bottom = Math.max(all.bottom, rect.bottom);
  }
  return all;
}

/** The box around pixels, given by their indexes. With a slope, rows are measured along lines of that slope. */
export function boundsOf(pixels: readonly number[], width: number, slope = 0): Rect {
  const rect = enclose([]);
  for (const pixel of pixels) {
    const x = pixel % width;
    const y = (pixel - x) / width - slope * x;
    if (x < rect.left) rect.left = x;
    if (x >= rect.right) rect.right = x + 1;
    if (y < rect.top) rect.top = y;
    if (y + 1 > rect.bottom) rect.bottom = y + 1;
  }
  return rect;
}

export const blankPlane = (width: number, height: number): Plane => ({
  width,
  height,
  values: new Float32Array(width * height),
});

/** Cameras and JPEG blur colour, so it counts for less than brightness. */
const COLOUR_WEIGHT = { blue: 0.35, red: 0.45 };
const SAME_PAINT_GAP = 22;

/** Brightness and two colour differences. */
export function toPlanes({ width, height, data }: Picture): Plane[] {
  const [light, blue, red] = [blankPlane(width, height), blankPlane(width, height), blankPlane(width, height)];
  for (let i = 0; i < width * height; i++) {
    const y = 0.299 * data[i * 4]! + 0.587 * data[i * 4 + 1]! + 0.114 * data[i * 4 + 2]!;
    light.values[i] = y;
    blue.values[i] = COLOUR_WEIGHT.blue * (data[i * 4 + 2]! - y);
    red.values[i] = COLOUR_WEIGHT.red * (data[i * 4]! - y);
  }
  return [light, blue, red];
}

/** A value for each of a picture's planes. */
export type Colour = number[];

export const medianColour = (colours: Colour[]): Colour =>
  [0, 1, 2].map((n) =>
    quantile(
      colours.map((colour) => colour[n]!),
      0.5,
    ),
  );

/** Brightness counts for half, since shade and glare change it. */
export const colourGap = (a: Colour, b: Colour): number =>
  Math.hypot(0.5 * (a[0]! - b[0]!), a[1]! - b[1]!, a[2]! - b[2]!);
export const samePaint = (a: Colour, b: Colour): boolean => colourGap(a, b) < SAME_PAINT_GAP;

/** Interpolates between pixels, whose centres lie at half steps. Outside the plane, its border carries on. */
export function sample({ width, height, values }: Plane, x: number, y: number): number {
  const fx = clamp(x - 0.5, 0, width - 1.001);
  const fy = clamp(y - 0.5, 0, height - 1.001);
  const dx = fx - (fx | 0);
  const dy = fy - (fy | 0);
  const i = (fy | 0) * width + (fx | 0);
  const upper = values[i]! * (1 - dx) + values[i + 1]! * dx;
  const lower = values[i + width]! * (1 - dx) + values[i + width + 1]! * dx;
  return upper * (1 - dy) + lower * dy;
}

/** A 1-2-1 blur, whose taps lie `reach` pixels apart. */
export function blur({ width, height, values }: Plane, reach = 1): Plane {
  const pass = (from: Float32Array, step: number) => {
    const to = from.slice();
    for (let i = step; i < from.length - step; i++) to[i] = (from[i - step]! + 2 * from[i]! + from[i + step]!) / 4;
    return to;
  };
  return { width, height, values: pass(pass(values, reach), reach * width) };
}

/** The 8-connected groups of pixels that share a class other than 0. */
export function connectedPixels(classes: Uint8Array, width: number): number[][] {
  const left = classes.slice();
  const groups: number[][] = [];
  for (let start = 0; start < left.length; start++) {
    const kind = left[start];
    if (!kind) continue;
    const group = [start];
    left[start] = 0;
    for (let next = 0; next < group.length; next++) {
      const pixel = group[next]!;
      const x = pixel % width;
      for (let row = pixel - width; row <= pixel + width; row += width) {
        for (let i = x > 0 ? row - 1 : row; i <= (x < width - 1 ? row + 1 : row); i++) {
          if (i < 0 || left[i] !== kind) continue;
          left[i] = 0;
          group.push(i);
        }
      }
    }
    groups.push(group);
  }
  return groups;
}
