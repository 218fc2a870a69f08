import { clamp } from '@/utils/clamp';

import { chainUp, SMALLEST_WRITING } from './chains';
import type { Edges } from '../outlines/edges';
import type { Mark } from '../outlines/marks';
import { boundsOf, gapBetween, heightOf, overlapOf, type Rect, samePaint, widthOf } from '../raster';
import { sharpestSlant, sharpestSlope } from './slope';

/** Its `top` and `bottom` hold at x = 0, and fall by `slope` for each pixel to the right. */
interface Run extends Rect {
  slope: number;
  marks: Mark[];
}

/** A run of writing, whose uprights move right by `slant` for each pixel down. */
export interface Row extends Run {
  slant: number;
}

/** A piece of a row: its widest `gap` in its own heights, and its least height as a `word` or a `detail` in the row's. */
const PIECE = { gap: 0.25, word: 0.4, detail: 0.12 };
/** Shares of height in common: more is `inside`, and less is `stacked` above or below. */
const SHARE = { inside: 0.7, stacked: 0.3 };
/** One line has a mark of `tallest` of its height, and few marks to a character. */
const ONE_LINE = { tallest: 0.55, marksPerCharacter: 12 };
/** How far a gradient may lie from the one expected. */
const LEEWAY = { picture: 0.3, row: 0.12, mended: 0.1, steadied: 0.035, slant: 0.17 };
/** In characters: a row that needs steadying, and one whose slope counts in full. */
const LENGTH = { short: 7, sure: 12 };
/** In pixels: a row this far away counts half towards another's slope. */
const NEAR = { across: 360, down: 120 };
const FEWEST_PLAIN_MARKS = 3;

/** How much of `inner`'s height falls inside `outer`, from 0 to 1. */
function shareInside(inner: Run, outer: Run): number {
  const shift = (inner.slope - outer.slope) * clamp((outer.left + outer.right) / 2, inner.left, inner.right);
  return overlapOf({ ...inner, top: inner.top + shift, bottom: inner.bottom + shift }, outer) / heightOf(inner);
}

/** The rows that belong in this one: the holes in its characters, and words that run into it with no space. */
function piecesOf(row: Run, rows: Run[]): Run[] {
  const pieces = rows.filter((other) => {
    if (other === row || heightOf(other) > heightOf(row) || gapBetween(row, other) > PIECE.gap * heightOf(other))
      return false;
    const isWord = heightOf(other) > PIECE.word * heightOf(row);
    const isDetail =
      other.left >= row.left && other.right <= row.right && other.marks.filter((mark) => mark.intricate).length < 2;
    return (
      (isWord || (isDetail && heightOf(other) > PIECE.detail * heightOf(row))) && shareInside(other, row) > SHARE.inside
    );
  });
  const reachesOut = (piece: Run) =>
    piece.left < row.left - heightOf(piece) || piece.right > row.right + heightOf(piece);
  const isStacked = (piece: Run) =>
    pieces.some(
      (other) => reachesOut(other) && gapBetween(piece, other) < 0 && shareInside(piece, other) < SHARE.stacked,
    );
  return pieces.filter((piece) => !(reachesOut(piece) && isStacked(piece)));
}

const tallestOf = (marks: Mark[]) => marks.reduce((a, b) => (heightOf(b) > heightOf(a) ? b : a));
/** In heights, which is about its number of full-width characters. */
export const lengthOf = (row: Run): number => widthOf(row) / heightOf(row);

function toRun(edges: Edges, marks: Mark[], expectedSlope: number, leeway: number): Run {
  const pixels = marks.flatMap((mark) => mark.pixels);
  const slope = sharpestSlope(edges, pixels, expectedSlope, leeway);
  return { ...boundsOf(pixels, edges.width, slope), slope, marks };
}

function mend(edges: Edges, found: Run[]): Run[] {
  const rows: Run[] = [];
  let waiting = [...found].sort((a, b) => heightOf(b) - heightOf(a));
  for (let row = waiting.shift(); row; row = waiting.shift()) {
    // A heap of foliage is not to swallow the writing that its box happens to cover.
    const isOneLine =
      heightOf(tallestOf(row.marks)) > ONE_LINE.tallest * heightOf(row) &&
      row.marks.length < ONE_LINE.marksPerCharacter * lengthOf(row);
    const pieces = isOneLine ? piecesOf(row, waiting) : [];
    waiting = waiting.filter((other) => !pieces.includes(other));
    if (pieces.length === 0) rows.push(row);
    else
      waiting.unshift(
        toRun(
          edges,
          [row, ...pieces].flatMap((piece) => piece.marks),
          row.slope,
          LEEWAY.mended,
        ),
      );
  }
  return rows;
}

/** A short row says little about its own slope, so it leans on the rows near it on the same ground. */
function steady(edges: Edges, row: Run, rows: Run[]): Run {
  const { ground, left, top } = tallestOf(row.marks);
  let [sum, total] = [0, 0];
  for (const other of rows) {
    const mark = tallestOf(other.marks);
    if (!samePaint(ground, mark.ground)) continue;
    const weight =
      Math.min(LENGTH.sure, lengthOf(other)) ** 2 /
      (1 + Math.hypot((mark.left - left) / NEAR.across, (mark.top - top) / NEAR.down) ** 2);
    sum += weight * other.slope;
    total += weight;
  }
  return toRun(edges, row.marks, sum / total, LEEWAY.steadied);
}

/** Gathers marks into rows of writing, each with a slope of its own, since rows converge in perspective. */
export function findRows(edges: Edges, marks: Mark[]): Row[] {
  const tilt = sharpestSlope(
    edges,
    marks.flatMap((mark) => (mark.intricate ? mark.pixels : [])),
    0,
    LEEWAY.picture,
  );
  const chains = chainUp(marks, edges.width, tilt)
    .filter((chain) => heightOf(tallestOf(chain)) >= SMALLEST_WRITING)
    .filter((chain) => chain.length >= FEWEST_PLAIN_MARKS || chain.some((mark) => mark.intricate));
  const rows = mend(
    edges,
    chains.map((chain) => toRun(edges, chain, tilt, LEEWAY.row)),
  );
  const middleOf = (row: Run) => row.top + (row.slope * (row.left + row.right)) / 2;
  return rows
    .map((row) => (lengthOf(row) < LENGTH.short ? steady(edges, row, rows) : row))
    .map((row) => ({
      ...row,
      slant: sharpestSlant(
        edges,
        row.marks.flatMap((mark) => mark.pixels),
        -row.slope,
        LEEWAY.slant,
      ),
    }))
    .sort((a, b) => middleOf(a) - middleOf(b));
}
