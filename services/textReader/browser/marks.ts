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
} from './raster';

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

function outlinesIn(mask: Uint8Array, { width, kinds }: Edges): Outline[] {
  return connectedPixels(mask, width)
    .filter((pixels) => pixels.length >= 5)
    .map((pixels) => {
      const { left, right, top, bottom } = boundsOf(pixels, width);
      const length = pixels.reduce((sum, pixel) => sum + (kinds[pixel] === DIAGONAL ? 0.85 : 1), 0);
      const winding = length / (2 * (right - left + bottom - top));
      return { left, right, top, bottom, pixels, winding, intricate: bottom - top >= 6 && winding > 1.1 };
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
  if (longestRun > 3 * letterHeight && (longestRun > 1.6 * height || height > 10 * width)) return true;
  const straight =
    outline.pixels.filter((pixel) => runs[pixel]! > 0.6 * Math.min(width, height)).length / outline.pixels.length;
  if (height < 20 || (straight <= 0.4 && height < 2.5 * letterHeight)) return false;

  // The holes in a character are simple and few. What a frame holds is intricate, or spread out in a line.
  const least = Math.min(0.2 * height, 0.6 * letterHeight);
  const held = others.filter((other) => holds(outline, other) && heightOf(other) > least);
  if (held.length > 40) return true;
  const letters = held.filter((other) => other.intricate || held.some((hole) => holds(other, hole)));
  if (letters.length >= 4 && height > 4 * quantile(letters.map(heightOf), 0.75)) return true;
  if (width > 1.4 * height) return straight > 0.4 && (letters.length > 0 || held.length >= 4);
  if (letters.some((a) => letters.some((b) => gapBetween(a, b) >= 0))) return straight > 0.4;
  return straight > 0.75 && letters.some((letter) => heightOf(letter) < 0.45 * height);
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
    around.filter(isGround).length > 0.55 * around.length &&
    ink.length > 0.1 * steps.length ** 2 &&
    ink.filter((colour) => samePaint(colour, paint)).length > 0.55 * ink.length
  );
}

/** The outlines that may be writing. Frames are left out, but a character that touches one is cut free and kept. */
export function findMarks(planes: Plane[], edges: Edges): Mark[] {
  const outlines = outlinesIn(above(edges.kinds, 0), edges);
  const letters = outlines.filter((outline) => outline.intricate && heightOf(outline) >= 9);
  const letterHeight = Math.max(16, quantile(letters.map(heightOf), 0.6));
  const runs = runLengths(edges);
  const sizeable = outlines.filter((outline) => heightOf(outline) > 6);

  const offcuts = new Uint8Array(runs.length);
  const whole = outlines.filter((outline) => {
    if (heightOf(outline) < 0.6 * edges.height && !isFrame(outline, runs, sizeable, letterHeight)) return true;
    const rule = Math.min(1.5 * letterHeight, 0.6 * heightOf(outline));
    for (const pixel of outline.pixels) if (runs[pixel]! < rule) offcuts[pixel] = 1;
    return false;
  });
  const freed = outlinesIn(offcuts, edges).filter((cut) => cut.intricate && heightOf(cut) < 3 * letterHeight);
  // One side of a shadow or of a broken rule has no thickness, unlike the thinnest stroke.
  const isClosed = (outline: Outline) => outline.winding > 0.62;
  return [...whole.filter(isClosed), ...freed]
    .map((outline) => ({ ...outline, ground: colourAround(planes, outline) }))
    .filter((mark) => heightOf(mark) < 2.5 * letterHeight || isPainted(planes, mark));
}
