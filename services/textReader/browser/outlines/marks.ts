import { DIAGONAL, type Edges, LEVEL, UPRIGHT } from './edges';
import {
  above,
  boundsOf,
  type Colour,
  connectedPixels,
  gapBetween,
  heightOf,
  holds,
  medianColour,
  type Plane,
  quantile,
  type Rect,
  samePaint,
  sample,
  widthOf,
} from '../raster';

interface Outline extends Rect {
  pixels: number[];
  /** Its length against the way round its box: about 1 for a dot, a dash, a bolt or the hole in a character. */
  winding: number;
  intricate: boolean;
}

/** One connected outline: a character, a part of one, or a few that touch. */
export interface Mark extends Outline {
  ground: Colour;
}

const FEWEST_PIXELS = 5;
const DIAGONAL_STEP = 0.85;
/** One side of a shadow or of a broken rule winds less than `closed`, unlike the thinnest stroke. */
const WINDING = { closed: 0.62, intricate: 1.1 };
/** In pixels: the least heights of a part of a character, a character, the usual character and a frame. */
const LEAST = { part: 6, letter: 9, usual: 16, frame: 20 };
const USUAL_QUANTILE = 0.6;
/** In usual characters' heights. */
const LETTERS = { heldInFrame: 0.6, offcut: 1.5, large: 2.5, rule: 3 };
/** A rule's longest run against its height, or its height against its width. */
const RULE = { flat: 1.6, upright: 10 };
/** A run of `run` of an outline's shorter side is straight. The rest are shares of the outline in such runs. */
const STRAIGHT = { run: 0.6, partly: 0.4, mostly: 0.75 };
/** What a frame holds: outlines of at least `least` of its height; a `crowd`, a `few` or one `small` letter. */
const HELD = { least: 0.2, crowd: 40, few: 4, timesSmaller: 4, small: 0.45 };
const WIDE_FRAME = 1.4;
/** No character is this share of the picture's height, and no stroke of one that touches a frame this share of it. */
const TALLEST = 0.6;
/** Of points on a character: the share around it that is ground, that is ink, and of the ink that is one colour. */
const PAINTED = { ground: 0.55, ink: 0.1, onePaint: 0.55 };

function outlinesIn(mask: Uint8Array, { width, kinds }: Edges): Outline[] {
  return connectedPixels(mask, width)
    .filter((pixels) => pixels.length >= FEWEST_PIXELS)
    .map((pixels) => {
      const { left, right, top, bottom } = boundsOf(pixels, width);
      const length = pixels.reduce((sum, pixel) => sum + (kinds[pixel] === DIAGONAL ? DIAGONAL_STEP : 1), 0);
      const winding = length / (2 * (right - left + bottom - top));
      return {
        left,
        right,
        top,
        bottom,
        pixels,
        winding,
        intricate: bottom - top >= LEAST.part && winding > WINDING.intricate,
      };
    });
}

/** For each edge pixel, the length of the level or upright run that it lies on. */
function runLengths({ width, kinds }: Edges): Uint16Array {
  const lengths = new Uint16Array(kinds.length);
  for (const run of connectedPixels(kinds, width)) {
    const kind = kinds[run[0]!];
    if (kind !== LEVEL && kind !== UPRIGHT) continue;
    const length = (kind === LEVEL ? widthOf : heightOf)(boundsOf(run, width));
    for (const pixel of run) lengths[pixel] = length;
  }
  return lengths;
}

/** A border, a table's grid, an underline, a wire or the rim of a coloured band. */
function isFrame(outline: Outline, runs: Uint16Array, others: Outline[], letterHeight: number): boolean {
  const [width, height] = [widthOf(outline), heightOf(outline)];
  const longestRun = outline.pixels.reduce((longest, pixel) => Math.max(longest, runs[pixel]!), 0);
  if (longestRun > LETTERS.rule * letterHeight && (longestRun > RULE.flat * height || height > RULE.upright * width))
    return true;
  const straight =
    outline.pixels.filter((pixel) => runs[pixel]! > STRAIGHT.run * Math.min(width, height)).length /
    outline.pixels.length;
  if (height < LEAST.frame || (straight <= STRAIGHT.partly && height < LETTERS.large * letterHeight)) return false;

  // The holes in a character are simple and few. What a frame holds is intricate, or spread out in a line.
  const least = Math.min(HELD.least * height, LETTERS.heldInFrame * letterHeight);
  const held = others.filter((other) => holds(outline, other) && heightOf(other) > least);
  if (held.length > HELD.crowd) return true;
  const letters = held.filter((other) => other.intricate || held.some((hole) => holds(other, hole)));
  if (letters.length >= HELD.few && height > HELD.timesSmaller * quantile(letters.map(heightOf), 0.75)) return true;
  if (width > WIDE_FRAME * height) return straight > STRAIGHT.partly && (letters.length > 0 || held.length >= HELD.few);
  if (letters.some((a) => letters.some((b) => gapBetween(a, b) >= 0))) return straight > STRAIGHT.partly;
  return straight > STRAIGHT.mostly && letters.some((letter) => heightOf(letter) < HELD.small * height);
}

function colourAround(planes: Plane[], box: Rect): Colour {
  const away = 2 + 0.06 * heightOf(box);
  const points = [0.1, 0.3, 0.5, 0.7, 0.9].flatMap((share) => [
    [box.left + share * widthOf(box), box.top - away],
    [box.left + share * widthOf(box), box.bottom + away],
    [share < 0.5 ? box.left - away : box.right + away, box.top + ((2 * share) % 1) * heightOf(box)],
  ]);
  return medianColour(points.map(([x, y]) => planes.map((plane) => sample(plane, x!, y!))));
}

/** Wires and foliage span large boxes too, but a character is one paint on a ground of one other. */
function isPainted(planes: Plane[], mark: Mark): boolean {
  const steps = Array.from({ length: 12 }, (_, step) => (step + 0.5) / 12);
  const colourAt = (x: number, y: number) =>
    planes.map((plane) => sample(plane, mark.left + x * widthOf(mark), mark.top + y * heightOf(mark)));
  const isGround = (colour: Colour) => samePaint(colour, mark.ground);
  const around = steps.flatMap((x) => [colourAt(x, -0.05), colourAt(x, 1.05)]);
  const ink = steps.flatMap((x) => steps.map((y) => colourAt(x, y))).filter((colour) => !isGround(colour));
  const paint = medianColour(ink);
  return (
    around.filter(isGround).length > PAINTED.ground * around.length &&
    ink.length > PAINTED.ink * steps.length ** 2 &&
    ink.filter((colour) => samePaint(colour, paint)).length > PAINTED.onePaint * ink.length
  );
}

/** The outlines that may be writing. Frames are left out, but a character that touches one is cut free and kept. */
export function findMarks(planes: Plane[], edges: Edges): Mark[] {
  const outlines = outlinesIn(above(edges.kinds, 0), edges);
  const letters = outlines.filter((outline) => outline.intricate && heightOf(outline) >= LEAST.letter);
  const letterHeight = Math.max(LEAST.usual, quantile(letters.map(heightOf), USUAL_QUANTILE));
  const runs = runLengths(edges);
  const sizeable = outlines.filter((outline) => heightOf(outline) > LEAST.part);

  const offcuts = new Uint8Array(runs.length);
  const whole = outlines.filter((outline) => {
    if (heightOf(outline) < TALLEST * edges.height && !isFrame(outline, runs, sizeable, letterHeight)) return true;
    const rule = Math.min(LETTERS.offcut * letterHeight, TALLEST * heightOf(outline));
    for (const pixel of outline.pixels) if (runs[pixel]! < rule) offcuts[pixel] = 1;
    return false;
  });
  const freed = outlinesIn(offcuts, edges).filter(
    (cut) => cut.intricate && heightOf(cut) < LETTERS.rule * letterHeight,
  );
  const isClosed = (outline: Outline) => outline.winding > WINDING.closed;
  return [...whole.filter(isClosed), ...freed]
    .map((outline) => ({ ...outline, ground: colourAround(planes, outline) }))
    .filter((mark) => heightOf(mark) < LETTERS.large * letterHeight || isPainted(planes, mark));
}
