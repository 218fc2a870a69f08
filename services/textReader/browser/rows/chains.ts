import type { Mark } from '../outlines/marks';
import {
  boundsOf,
  type Colour,
  enclose,
  gapBetween,
  heightOf,
  overlapOf,
  type Rect,
  samePaint,
  widthOf,
} from '../raster';

interface Link extends Rect {
  mark: Mark;
  /** The extent of the writing around this mark, which follows the row where perspective bends it away. */
  band: Rect;
  ground: Colour;
  chain: Link[];
  /** Its chain is writing by itself, and is not to be swallowed by larger writing beside it. */
  standsAlone: boolean;
}

export const SMALLEST_WRITING = 7;
/** In heights of the writing. */
const WIDEST_GAP = 1.25;
const ALIKE_IN_SIZE = 0.58;

/** The share of the smaller writing's height that must be level with the larger. */
const LEVEL_SHARE = 0.6;
/** A piece clings across `gap` to a letter at least `host` high, sharing `overlap` of itself or within `float` of it. */
const CLING = { gap: 0.3, overlap: 0.3, float: 0.15, host: 0.5 };
/** Against the larger writing: under `tiny` it may be a word of its own, unless it is a `detail` inside a character. */
const PIECE = { tiny: 0.37, detail: 0.2 };
/** An outline that winds more than this is a character. */
const LETTER_WINDING = 1.2;
const BAR = { flatness: 1.6, winding: 1.3 };
/** In heights: a word is this long and has this much outline, counting only its letters of `full` height. */
const WORD = { full: 0.45, length: 1.7, outline: 9 };
/** In heights: how far a mark's band reaches sideways, and how far below it a neighbour is looked for. */
const REACH = { sideways: 1.5, below: 0.2, pixels: 4 };
const PASSES = 4;

function inLine(small: Link, large: Link): boolean {
  return (
    gapBetween(small, large) <= WIDEST_GAP * heightOf(large.band) &&
    overlapOf(small.band, large.band) >= LEVEL_SHARE * heightOf(small.band) &&
    samePaint(small.ground, large.ground)
  );
}

/** A comma hangs below its digits, and the top stroke of 分 or う floats above the rest. */
function clingsTo(small: Link, large: Link): boolean {
  const [low, high] = [heightOf(small.band), heightOf(large.band)];
  const touches =
    gapBetween(small, large) < CLING.gap * high &&
    overlapOf(small.band, large.band) >= Math.min(CLING.overlap * low, low - CLING.float * high);
  return touches && large.chain.length > 1 && heightOf(large) > CLING.host * high;
}

/** A small 円 beside huge digits is no loose piece: it is read by itself, at its own size. */
function isLoose(small: Link, large: Link): boolean {
  if (small.standsAlone) return false;
  const isTiny = heightOf(small.band) < PIECE.tiny * heightOf(large.band) && heightOf(small.band) > SMALLEST_WRITING;
  const isInside =
    gapBetween(small.band, large) < -0.5 * widthOf(small.band) &&
    heightOf(small.band) > PIECE.detail * heightOf(large.band);
  return !isTiny || isInside || !small.chain.some(({ mark }) => mark.winding > LETTER_WINDING);
}

function join(a: Link, b: Link) {
  const [from, into] = a.chain.length < b.chain.length ? [a.chain, b.chain] : [b.chain, a.chain];
  for (const link of from) {
    link.chain = into;
    into.push(link);
  }
}

function measure(chain: Link[]) {
  const tallest = Math.max(...chain.map(heightOf));
  const full = chain.filter((link) => heightOf(link) > WORD.full * tallest);
  const outline = full.reduce((sum, { mark }) => sum + mark.pixels.length, 0);
  // A dash, or the bars of に and こ.
  const bars = full.filter((link) => widthOf(link) > BAR.flatness * heightOf(link) && link.mark.winding < BAR.winding);
  const isBars = bars.reduce((sum, bar) => sum + widthOf(bar), 0) > 0.5 * widthOf(enclose(full));
  const standsAlone =
    !isBars &&
    tallest >= SMALLEST_WRITING &&
    widthOf(enclose(full)) > WORD.length * tallest &&
    outline > WORD.outline * tallest;
  for (const link of chain) {
    const near = chain.filter((other) => gapBetween(link, other) < REACH.sideways * heightOf(other));
    link.band = enclose(near);
    link.ground = near.reduce((a, b) => (heightOf(b) > heightOf(a) ? b : a)).mark.ground;
    link.standsAlone = standsAlone;
  }
}

/** Joins neighbours of a size. With `adopt`, a loose piece also joins the smallest writing that it sits in. */
function joinNeighbours(links: Link[], adopt: boolean) {
  const homes = new Map<Link[], Link>();
  links.sort((a, b) => a.band.top - b.band.top);
  links.forEach((a, index) => {
    const reach = a.band.bottom + REACH.below * heightOf(a.band) + REACH.pixels;
    for (let next = index + 1; next < links.length && links[next]!.band.top < reach; next++) {
      const b = links[next]!;
      if (a.chain === b.chain) continue;
      const small = heightOf(a.band) < heightOf(b.band) ? a : b;
      const large = small === a ? b : a;
      if (heightOf(small.band) >= ALIKE_IN_SIZE * heightOf(large.band) && inLine(small, large)) {
        join(a, b);
      } else if (adopt && (inLine(small, large) || clingsTo(small, large)) && isLoose(small, large)) {
        const home = homes.get(small.chain);
        if (!home || heightOf(large.band) < heightOf(home.band)) homes.set(small.chain, large);
      }
    }
  });
  for (const [[piece], home] of homes) {
    if (piece!.chain !== home.chain && !piece!.chain.some((link) => link.standsAlone)) join(piece!, home);
  }
}

/** Links marks that follow each other along lines of about this slope. */
export function chainUp(marks: Mark[], width: number, slope: number): Mark[][] {
  const links = marks.map((mark) => {
    const band = boundsOf(mark.pixels, width, slope);
    const link: Link = { ...band, mark, band, ground: mark.ground, chain: [], standsAlone: false };
    link.chain.push(link);
    return link;
  });
  const chains = () => [...new Set(links.map((link) => link.chain))];
  for (let pass = 0; pass < PASSES; pass++) {
    joinNeighbours(links, pass > 0);
    chains().forEach(measure);
  }
  return chains().map((chain) => chain.map((link) => link.mark));
}
