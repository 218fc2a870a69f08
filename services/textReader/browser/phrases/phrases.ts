import { bandsOf, isNarrow } from './bands';
import { enclose, heightOf, type Plane, quantile, type Rect, widthOf } from '../raster';
import { findShapes, type Shaped } from './shapes';

/** Glyphs that read as one stretch of text, such as a table's cell. */
export interface Phrase extends Rect {
  glyphs: Glyph[];
  /** A bullet stands before it, and is not among its glyphs. */
  bulleted: boolean;
}

export interface Glyph extends Shaped {
  spaceBefore: boolean;
  /** The extent of the writing of this glyph's own size. Signs set prices larger than the words around them. */
  band: Rect;
}

/** In heights of the writing: a gap that is `always` a space, the `least` that can be, and its `lead` over the usual. */
const SPACE = { always: 1.2, least: 0.22, lead: 0.1 };
/** In heights: the room that a digit is set in, the gap between full-width ones, and the share of spare room on a side. */
const DIGIT = { cell: 0.5, gap: 0.55, bearing: 0.6 };
/** A letter's least height against the writing's, and its least width against its own height. */
const LETTER = { height: 0.6, width: 0.45 };
/** A gutter between cells: in heights, and against the usual gap. */
const GUTTER = { least: 0.55, timesUsual: 3, usualQuantile: 0.6 };

const gapBefore = (glyphs: Rect[], at: number) =>
  at > 0 && at < glyphs.length ? glyphs[at]!.left - glyphs[at - 1]!.right : 0;

/** The height of the writing on each side of the gap before a glyph, whichever is less. */
function sizeAround(glyphs: Rect[], at: number): number {
  const tallest = (from: number, to: number) => Math.max(...glyphs.slice(Math.max(0, from), to).map(heightOf));
  return Math.min(tallest(at - 3, at), tallest(at, at + 3));
}

/** A space stands out from the gaps beside it, and from the loose set of full-width digits. */
function isSpace(glyphs: Rect[], at: number): boolean {
  const size = sizeAround(glyphs, at);
  const gap = gapBefore(glyphs, at);
  const pairAt = (index: number) => [glyphs[index - 1]!, glyphs[index]!];
  const betweenDigits = (index: number) =>
    index > 0 && pairAt(index).every((glyph) => isNarrow(glyph) && heightOf(glyph) > LETTER.height * size);
  const digitGaps = glyphs.flatMap((_, index) =>
    index !== at && betweenDigits(index) ? [gapBefore(glyphs, index)] : [],
  );
  const usual = Math.max(
    gapBefore(glyphs, at - 1),
    gapBefore(glyphs, at + 1),
    betweenDigits(at) ? quantile(digitGaps.length > 0 ? digitGaps : [DIGIT.gap * size], 0.5) : 0,
  );
  // A bare 1 sits in the middle of a cell as wide as any other digit's.
  const cell = Math.max(DIGIT.cell * size, ...(betweenDigits(at) ? pairAt(at).map(widthOf) : []));
  const bearings = pairAt(at).reduce(
    (sum, glyph) => sum + (isNarrow(glyph) ? Math.max(0, cell - widthOf(glyph)) * DIGIT.bearing : 0),
    0,
  );
  return gap > SPACE.always * size || gap - bearings > Math.max(SPACE.least * size, usual + SPACE.lead * size);
}

function startsCell(glyphs: Rect[], at: number): boolean {
  const size = sizeAround(glyphs, at);
  const gap = gapBefore(glyphs, at);
  const usualGap = quantile(glyphs.map((_, index) => gapBefore(glyphs, index)).slice(1), GUTTER.usualQuantile);
  const isLetter = (glyph: Rect) =>
    heightOf(glyph) > LETTER.height * size && widthOf(glyph) > LETTER.width * heightOf(glyph);
  const roomOnBothSides = at >= 2 && at <= glyphs.length - 2;
  return (
    roomOnBothSides &&
    isLetter(glyphs[at - 1]!) &&
    isLetter(glyphs[at]!) &&
    gap > Math.max(GUTTER.least * size, GUTTER.timesUsual * usualGap)
  );
}

/** Splits a strip's ink at bullets and at the gutters between cells. */
export function findPhrases(ink: Plane, runs: Rect[]): Phrase[] {
  const parts = findShapes(ink, runs);
  const starts = [...parts.keys()].filter((at) => at === 0 || parts[at]!.shape === 'bullet' || startsCell(parts, at));
  return starts.flatMap((start, index) => {
    const bulleted = parts[start]!.shape === 'bullet';
    const cell = parts.slice(bulleted ? start + 1 : start, starts[index + 1]);
    const bands = bandsOf(ink, cell);
    const glyphs = cell.map((part, at) => ({ ...part, band: bands[at]!, spaceBefore: at > 0 && isSpace(cell, at) }));
    return cell.length > 0 ? [{ ...enclose(cell), glyphs, bulleted }] : [];
  });
}
