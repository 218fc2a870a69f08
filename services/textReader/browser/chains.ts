import type { Mark } from './marks';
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
} from './raster';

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

function inLine(small: Link, large: Link): boolean {
  return (
    gapBetween(small, large) <= WIDEST_GAP * heightOf(large.band) &&
    overlapOf(small.band, large.band) >= 0.6 * heightOf(small.band) &&
    samePaint(small.ground, large.ground)
  );
}

/** A comma hangs below its digits, and the top stroke of 分 or う floats above the rest. */
function clingsTo(small: Link, large: Link): boolean {
  const [low, high] = [heightOf(small.band), heightOf(large.band)];
  const touches =
    gapBetween(small, large) < 0.3 * high &&
    overlapOf(small.band, large.band) >= Math.min(0.3 * low, low - 0.15 * high);
  return touches && large.chain.length > 1 && heightOf(large) > 0.5 * high;
}

/** A small 円 beside huge digits is no loose piece: it is read by itself, at its own size. */
function isLoose(small: Link, large: Link): boolean {
  if (small.standsAlone) return false;
  const isTiny = heightOf(small.band) < 0.37 * heightOf(large.band) && heightOf(small.band) > SMALLEST_WRITING;
  const isInside =
    gapBetween(small.band, large) < -0.5 * widthOf(small.band) && heightOf(small.band) > 0.2 * heightOf(large.band);
  return !isTiny || isInside || !small.chain.some(({ mark }) => mark.winding > 1.2);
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
  const full = chain.filter((link) => heightOf(link) > 0.45 * tallest);
  const outline = full.reduce((sum, { mark }) => sum + mark.pixels.length, 0);
  // A dash, or the bars of に and こ.
  const bars = full.filter((link) => widthOf(link) > 1.6 * heightOf(link) && link.mark.winding < 1.3);
  const isBars = bars.reduce((sum, bar) => sum + widthOf(bar), 0) > 0.5 * widthOf(enclose(full));
  const standsAlone =
    !isBars && tallest >= SMALLEST_WRITING && widthOf(enclose(full)) > 1.7 * tallest && outline > 9 * tallest;
  for (const link of chain) {
    const near = chain.filter((other) => gapBetween(link, other) < 1.5 * heightOf(other));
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
    const reach = a.band.bottom + 0.2 * heightOf(a.band) + 4;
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
  for (let pass = 0; pass < 4; pass++) {
    joinNeighbours(links, pass > 0);
    chains().forEach(measure);
  }
  return chains().map((chain) => chain.map((link) => link.mark));
}
