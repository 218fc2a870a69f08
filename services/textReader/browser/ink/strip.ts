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
} from '../raster';
import type { Row } from '../rows/rows';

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

/** The grounds above and below are one paint in shadow while they differ by this much, and by this share of the light. */
const SHADOW = { gap: 8, share: 0.2 };
/** In heights: a level rule is this long, and this far from the middle. */
const RULE = { length: 2, offCentre: 0.3 };
/** In pixels: how far into the margin writing may `spill` and only a rule `reach`, and how wide an upright rule is. */
const INTRUDER = { spill: 2, side: 3, reach: 7, ruleWidth: 12 };
/** The share of a blob that lies level with the writing if it is part of it. */
const LEAST_IN_BAND = 0.4;
/** A glyph's own ink counts as at least `faintest` of the row's, and its outline lies at `edge` of that. */
const GLYPH_INK = { faintest: 0.5, edge: 0.45 };
/** A mark of this height in the row's, and width in its own height, is a hole when less than `inked` of it is. */
const HOLE = { height: 0.45, width: 0.15, inked: 0.4 };
/** Against the row's height. */
const LEAST_LETTER = 0.3;
const INTRICATE = { winding: 1.15, height: 0.4 };
/** The quantiles that stand for the writing's ink and for what strays into the margin. */
const LEVELS = { samples: 3000, ink: 0.97, stray: 0.8 };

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
    const isShadow = colourGap(top, bottom) < SHADOW.gap + SHADOW.share * Math.max(top[0]!, bottom[0]!);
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
    if (Math.abs(y - HEIGHT / 2) < RULE.offCentre * WRITING_HEIGHT) continue;
    for (const run of connectedPixels(inked.subarray(y * width, (y + 1) * width), width)) {
      if (run.length > RULE.length * WRITING_HEIGHT) for (const x of run) values[y * width + x] = 0;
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
  const inBand = (i: number) =>
    i >= (MARGIN - INTRUDER.spill) * width && i < (HEIGHT - MARGIN + INTRUDER.spill) * width;
  const inked = above(values, threshold);
  for (const blob of connectedPixels(inked, width)) {
    const { left, right, top, bottom } = boundsOf(blob, width);
    const isRule =
      (top < MARGIN - INTRUDER.reach || bottom > HEIGHT - MARGIN + INTRUDER.reach) && right - left < INTRUDER.ruleWidth;
    const isBorder = (left === 0 || right === width) && right - left < MARGIN;
    if (isRule || isBorder || blob.filter(inBand).length < LEAST_IN_BAND * blob.length)
      for (const i of blob) values[i] = 0;
  }
  for (let i = 0; i < values.length; i++)
    if (!inBand(i) || i % width < MARGIN - INTRUDER.side || i % width >= width - MARGIN + INTRUDER.side) values[i] = 0;
}

/** Scales each glyph by its own contrast, so that red, black and glare-washed characters come out alike. */
function evenOut({ width, values }: Plane, peak: number): Rect[] {
  const columnPeaks = new Float32Array(width);
  for (let i = 0; i < values.length; i++) columnPeaks[i % width] = Math.max(columnPeaks[i % width]!, values[i]!);
  const inked = above(columnPeaks, FAINTEST_INK * peak);
  const full = new Float32Array(width).fill(peak);
  const glyphs = connectedPixels(inked, width).map((columns) => {
    const own = Math.max(GLYPH_INK.faintest * peak, ...columns.map((x) => columnPeaks[x]!));
    const pixels: number[] = [];
    for (const x of columns) {
      full[x] = own;
      for (let i = x; i < values.length; i += width) if (values[i]! > GLYPH_INK.edge * own) pixels.push(i);
    }
    return boundsOf(pixels, width);
  });
  for (let i = 0; i < values.length; i++) values[i] = Math.min(1, values[i]! / full[i % width]!);
  return glyphs.filter((glyph) => widthOf(glyph) > 0);
}

function findHoles(row: Row, cut: CutOut, glyphs: Rect[]): number[] {
  return row.marks
    .filter((mark) => heightOf(mark) > HOLE.height * heightOf(row) && widthOf(mark) > HOLE.width * heightOf(mark))
    .flatMap((mark) => {
      const span = { ...mark, left: cut.columnOf(mark.left), right: cut.columnOf(mark.right) };
      const inked = glyphs.reduce((sum, glyph) => sum + Math.max(0, -gapBetween(span, glyph)), 0);
      return inked < HOLE.inked * widthOf(span) ? [(span.left + span.right) / 2] : [];
    });
}

export function toStrip(planes: Plane[], row: Row): Strip {
  const cut = cutOut(planes, row);
  const letters = row.marks.filter((mark) => heightOf(mark) > LEAST_LETTER * heightOf(row));
  const ground = medianColour(letters.map((mark) => mark.ground));
  const ink = contrastWithGround(cut.planes, ground);
  const levelIn = (top: number, bottom: number, share: number) =>
    quantile(everyNth(ink.values.subarray(top * ink.width, bottom * ink.width), LEVELS.samples), share);
  const peak = Math.max(1, levelIn(MARGIN, HEIGHT - MARGIN, LEVELS.ink));
  const stray = Math.min(...[MARGIN - INTRUDER.reach, HEIGHT - MARGIN + 4].map((y) => levelIn(y, y + 3, LEVELS.stray)));
  eraseRules(ink, FAINTEST_INK * peak);
  eraseIntruders(ink, FAINTEST_INK * peak);
  const glyphs = evenOut(ink, peak);
  const intricate = row.marks.filter(
    (mark) => mark.winding > INTRICATE.winding && heightOf(mark) > INTRICATE.height * heightOf(row),
  );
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
