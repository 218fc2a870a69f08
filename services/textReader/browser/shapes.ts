/** Signs use marks that the model has never seen, and reads as kana or kanji: ◆ comes out as 金. They are known by shape. */
import { above, connectedPixels, enclose, heightOf, type Plane, quantile, type Rect, sample, widthOf } from './raster';

export interface Shaped extends Rect {
  shape?: 'wave' | 'slash' | 'colon' | 'dot' | 'bullet';
}

/** The top and bottom of the ink in each column of a box; empty columns have no height. */
function columnsOf({ width, values }: Plane, box: Rect): Rect[] {
  return Array.from({ length: widthOf(box) }, (_, offset) => {
    const left = box.left + offset;
    let [top, bottom] = [box.top, box.bottom];
    while (top < bottom && values[top * width + left]! < 0.45) top++;
    while (bottom > top && values[(bottom - 1) * width + left]! < 0.45) bottom--;
    return { left, right: left + 1, top, bottom };
  });
}

function strokeShape(stroke: Rect[], size: number): Shaped['shape'] {
  const box = enclose(stroke);
  const middleAt = (share: number) => {
    const column = stroke[Math.round(share * (stroke.length - 1))]!;
    return (column.top + column.bottom) / 2;
  };
  const rises = (from: number, to: number, by: number) => middleAt(from) - middleAt(to) > by * widthOf(box);
  if (widthOf(box) < 0.45 * size) return undefined;
  if (
    heightOf(box) < 0.5 * widthOf(box) &&
    rises(0.7, 0.3, 0.07) &&
    rises(0.05, 0.3, 0.015) &&
    rises(0.7, 0.95, 0.015)
  ) {
    return 'wave';
  }
  const straight = [0.1, 0.3, 0.5, 0.7].every((at) => rises(at, at + 0.2, 0.14) && !rises(at, at + 0.2, 0.27));
  return straight && heightOf(box) > 0.6 * size ? 'slash' : undefined;
}

/** Cuts waves and slashes out of a run of ink, since blur may have joined them to their neighbours. */
function splitStrokes(ink: Plane, run: Rect, size: number): Shaped[] {
  const stretches: { thin: boolean; columns: Rect[] }[] = [];
  for (const column of columnsOf(ink, run).filter((each) => heightOf(each) > 0)) {
    const last = stretches.at(-1);
    const before = last?.columns.at(-1);
    const thin = heightOf(column) < 0.3 * size;
    const carriesOn = before && (!thin || (column.top <= before.bottom + 1 && column.bottom >= before.top - 1));
    if (last?.thin === thin && carriesOn) last.columns.push(column);
    else stretches.push({ thin, columns: [column] });
  }
  const parts: Shaped[] = [];
  let left = run.left;
  const keepUpTo = (right: number) => {
    if (right - left > 2 || right - left === widthOf(run)) {
      const columns = columnsOf(ink, { ...run, left, right }).filter((each) => heightOf(each) > 0);
      if (columns.length > 0) parts.push({ ...enclose(columns), left, right });
    }
  };
  for (const { thin, columns } of stretches) {
    const shape = thin ? strokeShape(columns, size) : undefined;
    if (!shape) continue;
    const box = enclose(columns);
    keepUpTo(box.left);
    parts.push({ ...box, shape });
    left = box.right;
  }
  keepUpTo(run.right);
  return parts;
}

/** ●, ■, ◆, ★ and their kin are solid in the middle, as no character is. */
function isBullet(ink: Plane, box: Rect, size: number): boolean {
  if (Math.abs(widthOf(box) / heightOf(box) - 1) > 0.25 || heightOf(box) < 0.6 * size) return false;
  const spots = [-0.12, -0.06, 0, 0.06, 0.12];
  const inkAt = (x: number, y: number) =>
    sample(ink, box.left + (0.5 + x) * widthOf(box), box.top + (0.53 + y) * heightOf(box));
  return spots.every((x) => spots.every((y) => inkAt(x, y) > 0.88));
}

function smallShape({ width, values }: Plane, box: Rect, around: Rect): Shaped['shape'] {
  const size = heightOf(around);
  if (widthOf(box) > 0.36 * size) return undefined;
  const rows = Array.from({ length: heightOf(box) }, (_, y) => (box.top + y) * width);
  const rowPeaks = rows.map((row) => Math.max(...values.subarray(row + box.left, row + box.right)));
  const blobs = connectedPixels(above(rowPeaks, 0.4), rows.length);
  if (!blobs.every(({ length }) => Math.abs(length / widthOf(box) - 1) < 0.4)) return undefined;
  if (blobs.length === 2 && heightOf(box) > 0.5 * size) return 'colon';
  const isCentred = Math.abs(box.top + box.bottom - around.top - around.bottom) < 0.3 * size;
  const isClear = Math.min(box.left - around.left, around.right - box.right) > 0.25 * size;
  return blobs.length === 1 && isCentred && isClear ? 'dot' : undefined;
}

/** A strip's runs of ink, with those shapes cut out and named. */
export function findShapes(ink: Plane, runs: Rect[]): Shaped[] {
  const usualSize = quantile(runs.map(heightOf), 0.6);
  return runs.flatMap((run, at) => {
    const [before, after] = [runs[at - 1], runs[at + 1]];
    const near = runs.slice(Math.max(0, at - 1), at + 2);
    const size = Math.min(Math.max(...near.map(heightOf)), 1.3 * usualSize);
    if (isBullet(ink, run, Math.max(size, usualSize)) && (!before || run.left - before.right > 0.25 * size))
      return [{ ...run, shape: 'bullet' }];
    const shape = before && after && smallShape(ink, run, { ...enclose(near), left: before.right, right: after.left });
    return shape ? [{ ...run, shape }] : splitStrokes(ink, run, size);
  });
}
