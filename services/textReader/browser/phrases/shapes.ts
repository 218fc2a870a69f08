/** Signs use marks that the model has never seen, and reads as kana or kanji: ◆ comes out as 金. They are known by shape. */
import { above, connectedPixels, enclose, heightOf, type Plane, quantile, type Rect, sample, widthOf } from '../raster';

export interface Shaped extends Rect {
  shape?: 'wave' | 'slash' | 'colon' | 'dot' | 'bullet';
}

/** Ink levels: a stroke's edge, the faintest dot, and the middle of a bullet. */
const INK = { edge: 0.45, dot: 0.4, solid: 0.88 };
/** In heights of the writing. */
const STROKE = { thickest: 0.3, shortest: 0.45 };
/** In its own widths: how high a wave is, how far its middle falls, and how far its ends rise. */
const WAVE = { highest: 0.5, fall: 0.07, rise: 0.015 };
/** How far a slash rises in each fifth of its width, and its least height against the writing's. */
const SLASH = { leastRise: 0.14, mostRise: 0.27, height: 0.6 };
const BULLET = { offSquare: 0.25, height: 0.6, gapBefore: 0.25 };
/** In heights of the writing, but for `offRound`. */
const DOT = { widest: 0.36, offRound: 0.4, colonHeight: 0.5, offCentre: 0.3, room: 0.25 };
/** The usual size is the height at `quantile`, and no writing counts as more than `most` times that. */
const SIZE = { quantile: 0.6, most: 1.3 };

/** The top and bottom of the ink in each column of a box; empty columns have no height. */
function columnsOf({ width, values }: Plane, box: Rect): Rect[] {
  return Array.from({ length: widthOf(box) }, (_, offset) => {
    const left = box.left + offset;
    let [top, bottom] = [box.top, box.bottom];
    while (top < bottom && values[top * width + left]! < INK.edge) top++;
    while (bottom > top && values[(bottom - 1) * width + left]! < INK.edge) bottom--;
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
  if (widthOf(box) < STROKE.shortest * size) return undefined;
  if (
    heightOf(box) < WAVE.highest * widthOf(box) &&
    rises(0.7, 0.3, WAVE.fall) &&
    rises(0.05, 0.3, WAVE.rise) &&
    rises(0.7, 0.95, WAVE.rise)
  ) {
    return 'wave';
  }
  const straight = [0.1, 0.3, 0.5, 0.7].every(
    (at) => rises(at, at + 0.2, SLASH.leastRise) && !rises(at, at + 0.2, SLASH.mostRise),
  );
  return straight && heightOf(box) > SLASH.height * size ? 'slash' : undefined;
}

/** Cuts waves and slashes out of a run of ink, since blur may have joined them to their neighbours. */
function splitStrokes(ink: Plane, run: Rect, size: number): Shaped[] {
  const stretches: { thin: boolean; columns: Rect[] }[] = [];
  for (const column of columnsOf(ink, run).filter((each) => heightOf(each) > 0)) {
    const last = stretches.at(-1);
    const before = last?.columns.at(-1);
    const thin = heightOf(column) < STROKE.thickest * size;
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
  if (Math.abs(widthOf(box) / heightOf(box) - 1) > BULLET.offSquare || heightOf(box) < BULLET.height * size)
    return false;
  const spots = [-0.12, -0.06, 0, 0.06, 0.12];
  const inkAt = (x: number, y: number) =>
    sample(ink, box.left + (0.5 + x) * widthOf(box), box.top + (0.53 + y) * heightOf(box));
  return spots.every((x) => spots.every((y) => inkAt(x, y) > INK.solid));
}

function smallShape({ width, values }: Plane, box: Rect, around: Rect): Shaped['shape'] {
  const size = heightOf(around);
  if (widthOf(box) > DOT.widest * size) return undefined;
  const rows = Array.from({ length: heightOf(box) }, (_, y) => (box.top + y) * width);
  const rowPeaks = rows.map((row) => Math.max(...values.subarray(row + box.left, row + box.right)));
  const blobs = connectedPixels(above(rowPeaks, INK.dot), rows.length);
  if (!blobs.every(({ length }) => Math.abs(length / widthOf(box) - 1) < DOT.offRound)) return undefined;
  if (blobs.length === 2 && heightOf(box) > DOT.colonHeight * size) return 'colon';
  const isCentred = Math.abs(box.top + box.bottom - around.top - around.bottom) < DOT.offCentre * size;
  const isClear = Math.min(box.left - around.left, around.right - box.right) > DOT.room * size;
  return blobs.length === 1 && isCentred && isClear ? 'dot' : undefined;
}

/** A strip's runs of ink, with those shapes cut out and named. */
export function findShapes(ink: Plane, runs: Rect[]): Shaped[] {
  const usualSize = quantile(runs.map(heightOf), SIZE.quantile);
  return runs.flatMap((run, at) => {
    const [before, after] = [runs[at - 1], runs[at + 1]];
    const near = runs.slice(Math.max(0, at - 1), at + 2);
    const size = Math.min(Math.max(...near.map(heightOf)), SIZE.most * usualSize);
    if (isBullet(ink, run, Math.max(size, usualSize)) && (!before || run.left - before.right > BULLET.gapBefore * size))
      return [{ ...run, shape: 'bullet' }];
    const shape = before && after && smallShape(ink, run, { ...enclose(near), left: before.right, right: after.left });
    return shape ? [{ ...run, shape }] : splitStrokes(ink, run, size);
  });
}
