import { enclose, heightOf, type Plane, quantile, type Rect, widthOf } from './raster';

/** Glyphs that read as one stretch of text, such as a table's cell. */
export interface Phrase extends Rect {
  glyphs: Glyph[];
}

export interface Glyph extends Rect {
  /** The model has no 〜 and no full-width ／, so these are known by their shape. */
  shape?: 'wave' | 'slash';
  spaceBefore: boolean;
  /** The extent of the writing of this glyph's own size. Signs set prices larger than the words around them. */
  band: Rect;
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

function shapeOf(stroke: Rect[], size: number): Glyph['shape'] {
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
function splitShapes(ink: Plane, run: Rect, size: number): Pick<Glyph, keyof Rect | 'shape'>[] {
  const stretches: { thin: boolean; columns: Rect[] }[] = [];
  for (const column of columnsOf(ink, run).filter((each) => heightOf(each) > 0)) {
    const last = stretches.at(-1);
    const before = last?.columns.at(-1);
    const thin = heightOf(column) < 0.3 * size;
    const carriesOn = before && (!thin || (column.top <= before.bottom + 1 && column.bottom >= before.top - 1));
    if (last?.thin === thin && carriesOn) last.columns.push(column);
    else stretches.push({ thin, columns: [column] });
  }
  const parts: Pick<Glyph, keyof Rect | 'shape'>[] = [];
  let left = run.left;
  const keepUpTo = (right: number) => {
    if (right - left > 2 || right - left === widthOf(run)) {
      const columns = columnsOf(ink, { ...run, left, right }).filter((each) => heightOf(each) > 0);
      if (columns.length > 0) parts.push({ ...enclose(columns), left, right });
    }
  };
  for (const { thin, columns } of stretches) {
    const shape = thin ? shapeOf(columns, size) : undefined;
    if (!shape) continue;
    const box = enclose(columns);
    keepUpTo(box.left);
    parts.push({ ...box, shape });
    left = box.right;
  }
  keepUpTo(run.right);
  return parts;
}

const gapBefore = (glyphs: Rect[], at: number) =>
  at > 0 && at < glyphs.length ? glyphs[at]!.left - glyphs[at - 1]!.right : 0;

/** The height of the writing on each side of the gap before a glyph, whichever is less. */
function sizeAround(glyphs: Rect[], at: number): number {
  const tallest = (from: number, to: number) => Math.max(...glyphs.slice(Math.max(0, from), to).map(heightOf));
  return Math.min(tallest(at - 3, at), tallest(at, at + 3));
}

const isNarrow = (glyph: Rect) => widthOf(glyph) < 0.85 * heightOf(glyph);

/** A space stands out from the gaps beside it, and from the loose set of full-width digits. */
function isSpace(glyphs: Rect[], at: number): boolean {
  const size = sizeAround(glyphs, at);
  const gap = gapBefore(glyphs, at);
  const pairAt = (index: number) => [glyphs[index - 1]!, glyphs[index]!];
  const betweenDigits = (index: number) =>
    index > 0 && pairAt(index).every((glyph) => isNarrow(glyph) && heightOf(glyph) > 0.6 * size);
  const digitGaps = glyphs.flatMap((_, index) =>
    index !== at && betweenDigits(index) ? [gapBefore(glyphs, index)] : [],
  );
  const usual = Math.max(
    gapBefore(glyphs, at - 1),
    gapBefore(glyphs, at + 1),
    betweenDigits(at) ? quantile(digitGaps.length > 0 ? digitGaps : [0.55 * size], 0.5) : 0,
  );
  // A bare 1 sits in the middle of a cell as wide as any other digit's.
  const bearings = pairAt(at).reduce((sum, glyph) => sum + Math.max(0, 0.5 * heightOf(glyph) - widthOf(glyph)) / 2, 0);
  return gap > 1.2 * size || gap - bearings > Math.max(0.22 * size, usual + 0.1 * size);
}

function startsCell(glyphs: Rect[], at: number): boolean {
  const size = sizeAround(glyphs, at);
  const gap = gapBefore(glyphs, at);
  const usualGap = quantile(glyphs.map((_, index) => gapBefore(glyphs, index)).slice(1), 0.6);
  const isLetter = (glyph: Rect) => heightOf(glyph) > 0.6 * size && widthOf(glyph) > 0.45 * heightOf(glyph);
  const roomOnBothSides = at >= 2 && at <= glyphs.length - 2;
  return (
    roomOnBothSides && isLetter(glyphs[at - 1]!) && isLetter(glyphs[at]!) && gap > Math.max(0.55 * size, 3 * usualGap)
  );
}

/** True of 円, 分 and most kanji; false of a dot, a dash, m and n. */
function hasCrossStrokes({ width, values }: Plane, glyph: Rect): boolean {
  return [0.3, 0.5, 0.7].some((share) => {
    const x = Math.floor(glyph.left + share * widthOf(glyph));
    const column = Array.from({ length: heightOf(glyph) }, (_, y) => values[(glyph.top + y) * width + x]!);
    let peak = 0;
    let dipped = false;
    return column.some((level) => {
      dipped ||= peak > 0.4 && level < 0.7 * peak;
      peak = Math.max(peak, level);
      return dipped && level > 0.85 * peak;
    });
  });
}

/** The band that kanji would fill beside digits of this extent. */
const bandAroundDigits = (digits: Rect): Rect => ({
  ...digits,
  top: digits.top - 0.13 * heightOf(digits),
  bottom: digits.bottom + 0.1 * heightOf(digits),
});

/** Prices that are set large get a band of their own, and so do the words between them. */
function bandsOf(ink: Plane, glyphs: Rect[]): Rect[] {
  const whole = enclose(glyphs);
  const bands = glyphs.map(() => whole);
  const solid = glyphs.filter((glyph) => widthOf(glyph) > 0.4 * heightOf(glyph));
  const tall = quantile(solid.map(heightOf), 1);
  const ceiling = enclose(solid).top + 0.07 * tall;
  const isLarge = (glyph?: Rect) => !!glyph && glyph.top <= ceiling && heightOf(glyph) > 0.8 * tall;
  const isSquare = (glyph: Rect) => !isNarrow(glyph) && heightOf(glyph) > 0.33 * tall && hasCrossStrokes(ink, glyph);
  const large = glyphs.filter(isLarge);
  const isDigits = large.length >= 2 && large.filter(isNarrow).length >= large.length / 2;
  if (!isDigits || !glyphs.some((glyph) => !isLarge(glyph) && isSquare(glyph))) return bands;

  const isComma = (at: number) => isLarge(glyphs[at - 1]) && isLarge(glyphs[at + 1]) && !isSquare(glyphs[at]!);
  const inPrice = glyphs.map((glyph, at) => isLarge(glyph) || isComma(at));
  for (let from = 0, to = 1; to <= glyphs.length; to++) {
    if (inPrice[to] === inPrice[from]) continue;
    const stretch = glyphs.slice(from, to);
    const tallest = quantile(stretch.map(heightOf), 1);
    const full = stretch.filter((glyph) => heightOf(glyph) > 0.75 * tallest);
    if (!inPrice[from] && full.some(isSquare)) bands.fill(enclose(full), from, to);
    else if (tallest > 0.33 * tall) bands.fill(bandAroundDigits(enclose(full)), from, to);
    from = to;
  }
  return bands;
}

/** Splits a strip's ink at the gutters between cells. */
export function findPhrases(ink: Plane, runs: Rect[]): Phrase[] {
  const parts = runs.flatMap((run, at) => {
    const size = Math.max(...runs.slice(Math.max(0, at - 1), at + 2).map(heightOf));
    return splitShapes(ink, run, Math.min(size, 1.3 * quantile(runs.map(heightOf), 0.6)));
  });
  const starts = parts.map((_, at) => at).filter((at) => at === 0 || startsCell(parts, at));
  return starts.map((start, index) => {
    const cell = parts.slice(start, starts[index + 1]);
    const bands = bandsOf(ink, cell);
    const glyphs = cell.map((part, at) => ({ ...part, band: bands[at]!, spaceBefore: at > 0 && isSpace(cell, at) }));
    return { ...enclose(cell), glyphs };
  });
}
