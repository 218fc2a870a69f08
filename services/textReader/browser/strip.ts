import { clamp } from '@/utils/clamp';

import { type CutOut, cutOut, HEIGHT, MARGIN, WRITING_HEIGHT } from './cutOut';
import {
  above,
  blankPlane,
  boundsOf,
  type Colour,
  colourGap,
  connectedPixels,
  everyNth,
  gapBetween,
  heightOf,
  medianColour,
  type Plane,
  quantile,
  type Rect,
  widthOf,
} from './raster';
import type { Row } from './rows';

/** A row's cut-out as ink from 0 to 1 whatever its colours. */
export interface Strip {
  ink: Plane;
  /** Runs of columns that hold ink, left to right: characters, their parts, or a few that touch. */
  glyphs: Rect[];
  ground: Colour;
  /** How uneven the ground is, against the ink's contrast. Near 0 on a sign; high in foliage. */
  clutter: number;
  /** The share of its width that intricate outlines span. */
  intricacy: number;
  /** Where a character's outline was seen in the picture but no ink is left for it: columns of the strip. */
  holes: number[];
  locate: CutOut['locate'];
}

const ROWS_ABOVE = [3, 5, 7, 10, 13].map((away) => MARGIN - away);
const ROWS_BELOW = ROWS_ABOVE.map((y) => HEIGHT - 1 - y);
const GROUND_STEP = 6;
/** Against the strongest ink of the row. */
const FAINTEST_INK = 0.28;

/** The colour of some rows of the margin, every few columns. It follows glare and changes of panel. */
function colourAlong(cuts: Plane[], rows: number[]): Colour[] {
  const { width } = cuts[0]!;
  const columns = Array.from({ length: Math.ceil(width / GROUND_STEP) }, (_, step) =>
    medianColour(rows.map((y) => cuts.map((cut) => cut.values[y * width + step * GROUND_STEP]!))),
  );
  return columns.map((_, step) => medianColour(columns.slice(Math.max(0, step - 2), step + 3)));
}

/**
 * How far each pixel is from being ground: the colour above the writing, the colour below it, or any between, as under
 * the edge of a shadow. Where the two are far apart, one is a rule or a rim, and only the other counts.
 */
function contrastWithGround(cuts: Plane[], ground: Colour): Plane {
  const [over, under] = [colourAlong(cuts, ROWS_ABOVE), colourAlong(cuts, ROWS_BELOW)];
  const contrast = blankPlane(cuts[0]!.width, HEIGHT);
  const { width, values } = contrast;
  for (let x = 0; x < width; x++) {
    let [top, bottom] = [over[Math.floor(x / GROUND_STEP)]!, under[Math.floor(x / GROUND_STEP)]!];
    const isShadow = colourGap(top, bottom) < 8 + 0.2 * Math.max(top[0]!, bottom[0]!);
    if (!isShadow) top = bottom = colourGap(top, ground) < colourGap(bottom, ground) ? top : bottom;
    cuts.forEach((cut, n) => {
      const [low, high] = [Math.min(top[n]!, bottom[n]!), Math.max(top[n]!, bottom[n]!)];
      for (let i = x; i < values.length; i += width)
        values[i]! += (cut.values[i]! - clamp(cut.values[i]!, low, high)) ** 2;
    });
  }
  for (let i = 0; i < values.length; i++) values[i] = Math.sqrt(values[i]!);
  return contrast;
}

/** Blanks underlines and the rules between cells, which may touch the writing. */
function eraseRules({ width, values }: Plane, threshold: number) {
  const inked = above(values, threshold);
  for (let y = 0; y < HEIGHT; y++) {
    if (Math.abs(y - HEIGHT / 2) < 0.3 * WRITING_HEIGHT) continue;
    for (const run of connectedPixels(inked.subarray(y * width, (y + 1) * width), width)) {
      if (run.length > 2 * WRITING_HEIGHT) for (const x of run) values[y * width + x] = 0;
    }
  }
  for (let x = 0; x < width; x++) {
    let length = 0;
    for (let i = x; i < inked.length; i += width) length += inked[i]!;
    if (length < WRITING_HEIGHT + MARGIN) continue;
    for (let y = 0; y < HEIGHT; y++) values.fill(0, y * width + Math.max(0, x - 2), y * width + Math.min(width, x + 3));
  }
}

/** Blanks borders and the rows above and below, where they reach into the strip. */
function eraseIntruders({ width, values }: Plane, threshold: number) {
  const inBand = (i: number) => i >= (MARGIN - 2) * width && i < (HEIGHT - MARGIN + 2) * width;
  const inked = above(values, threshold);
  for (const blob of connectedPixels(inked, width)) {
    const { left, right, top, bottom } = boundsOf(blob, width);
    const isRule = (top < MARGIN - 7 || bottom > HEIGHT - MARGIN + 7) && right - left < 12;
    const isBorder = (left === 0 || right === width) && right - left < MARGIN;
    if (isRule || isBorder || blob.filter(inBand).length < 0.4 * blob.length) for (const i of blob) values[i] = 0;
  }
  for (let i = 0; i < values.length; i++)
    if (!inBand(i) || i % width < MARGIN - 3 || i % width >= width - MARGIN + 3) values[i] = 0;
}

/** Scales each glyph by its own contrast, so that red, black and glare-washed characters come out alike. */
function evenOut({ width, values }: Plane, peak: number): Rect[] {
  const columnPeaks = new Float32Array(width);
  for (let i = 0; i < values.length; i++) columnPeaks[i % width] = Math.max(columnPeaks[i % width]!, values[i]!);
  const inked = above(columnPeaks, FAINTEST_INK * peak);
  const full = new Float32Array(width).fill(peak);
  const glyphs = connectedPixels(inked, width).map((columns) => {
    const own = Math.max(0.5 * peak, ...columns.map((x) => columnPeaks[x]!));
    const pixels: number[] = [];
    for (const x of columns) {
      full[x] = own;
      for (let i = x; i < values.length; i += width) if (values[i]! > 0.45 * own) pixels.push(i);
    }
    return boundsOf(pixels, width);
  });
  for (let i = 0; i < values.length; i++) values[i] = Math.min(1, values[i]! / full[i % width]!);
  return glyphs.filter((glyph) => widthOf(glyph) > 0);
}

function findHoles(row: Row, cut: CutOut, glyphs: Rect[]): number[] {
  return row.marks
    .filter((mark) => heightOf(mark) > 0.45 * heightOf(row) && widthOf(mark) > 0.15 * heightOf(mark))
    .flatMap((mark) => {
      const span = { ...mark, left: cut.columnOf(mark.left), right: cut.columnOf(mark.right) };
      const inked = glyphs.reduce((sum, glyph) => sum + Math.max(0, -gapBetween(span, glyph)), 0);
      return inked < 0.4 * widthOf(span) ? [(span.left + span.right) / 2] : [];
    });
}

export function toStrip(planes: Plane[], row: Row): Strip {
  const cut = cutOut(planes, row);
  const letters = row.marks.filter((mark) => heightOf(mark) > 0.3 * heightOf(row));
  const ground = medianColour(letters.map((mark) => mark.ground));
  const ink = contrastWithGround(cut.planes, ground);
  const levelIn = (top: number, bottom: number, share: number) =>
    quantile(everyNth(ink.values.subarray(top * ink.width, bottom * ink.width), 3000), share);
  const peak = Math.max(1, levelIn(MARGIN, HEIGHT - MARGIN, 0.97));
  const stray = Math.min(...[MARGIN - 7, HEIGHT - MARGIN + 4].map((y) => levelIn(y, y + 3, 0.8)));
  eraseRules(ink, FAINTEST_INK * peak);
  eraseIntruders(ink, FAINTEST_INK * peak);
  const glyphs = evenOut(ink, peak);
  const intricate = row.marks.filter((mark) => mark.winding > 1.15 && heightOf(mark) > 0.4 * heightOf(row));
  return {
    ink,
    glyphs,
    ground,
    clutter: stray / peak,
    intricacy: intricate.reduce((sum, mark) => sum + widthOf(mark), 0) / widthOf(row),
    holes: findHoles(row, cut, glyphs),
    locate: cut.locate,
  };
}
