import { clamp } from '@/utils/clamp';

import type { Glyph, Phrase } from '../phrases/phrases';
import { blankPlane, heightOf, type Plane, sample, widthOf } from '../raster';

/** One way of showing a phrase to the model. Its mistakes differ from one way to the next. */
export interface View {
  /** Of the writing, in pixels. */
  height: number;
  stretch: number;
  /** The widest gap between letters, in heights. */
  gap: number;
  /** The ink level that becomes mid grey: higher is thinner. */
  weight: number;
  /** Whether small writing is enlarged to match large writing beside it. */
  evenSizes: boolean;
}

const MARGIN = 12;
/** In heights of the writing. */
const SPACE = 0.35;
const GAP_BESIDE_SHAPE = 0.13;
/** A glyph narrower than `width` gets `bearing` of what it lacks on each side. */
const THIN = { width: 0.32, bearing: 0.8 };
const CONTRAST = 1.7;

/** In heights of the writing. `ink` is positive inside the shape, with x and y from its top left. */
interface StandIn {
  width: number;
  bearing: number;
  ink(x: number, y: number): number;
}

/** The half-width forms that the model knows. */
const STAND_INS: Partial<Record<NonNullable<Glyph['shape']>, StandIn>> = {
  wave: { width: 0.36, bearing: 0, ink: (_, y) => 0.05 - Math.abs(y - 0.58) },
  slash: { width: 0.36, bearing: 0, ink: (x, y) => Math.min(0.05 - Math.abs(x - 0.324 + 0.288 * y), y, 1 - y) },
  colon: { width: 0.2, bearing: 0.08, ink: (x, y) => 0.085 - Math.hypot(x - 0.1, Math.abs(y - 0.62) - 0.24) },
  dot: { width: 0.24, bearing: 0.22, ink: (x, y) => 0.11 - Math.hypot(x - 0.12, y - 0.5) },
};
const standInFor = (glyph: Glyph) => glyph.shape && STAND_INS[glyph.shape];

/** Room around a bare 1, which the model skips when it stands close to its neighbours. */
const bearingOf = (glyph: Glyph) =>
  standInFor(glyph)?.bearing ?? Math.max(0, THIN.width - widthOf(glyph) / heightOf(glyph.band)) * THIN.bearing;

function paint(page: Plane, left: number, width: number, inkAt: (across: number, y: number) => number) {
  for (let y = 0; y < page.height; y++) {
    for (let x = 0; x < width; x++) page.values[y * page.width + left + x] = inkAt((x + 0.5) / width, y + 0.5 - MARGIN);
  }
}

function place(phrase: Phrase, glyph: Glyph, before: Glyph | undefined, view: View) {
  const band = view.evenSizes ? glyph.band : phrase;
  const scale = view.height / heightOf(band);
  const seenGap = ((glyph.left - (before?.right ?? 0)) * scale) / view.height;
  const gap = glyph.shape || before?.shape ? GAP_BESIDE_SHAPE : clamp(seenGap, view.gap / 3, view.gap);
  const spacing = glyph.spaceBefore ? SPACE + view.gap : gap + bearingOf(glyph) + (before ? bearingOf(before) : 0);
  const standIn = standInFor(glyph);
  const width = standIn ? standIn.width * view.height : (widthOf(glyph) + 2) * scale;
  return {
    glyph,
    scale,
    middle: (band.top + band.bottom) / 2,
    gap: before ? Math.max(0, Math.round((spacing * view.height - 2 * scale) * view.stretch)) : 0,
    width: Math.max(1, Math.round(width * view.stretch)),
  };
}

/** Sets a phrase afresh as the body text that the model was trained on: one size, close gaps and plain spaces. */
export function typeset(ink: Plane, phrase: Phrase, view: View): Plane {
  const placed = phrase.glyphs.map((glyph, at) => place(phrase, glyph, phrase.glyphs[at - 1], view));
  const length = placed.reduce((sum, { gap, width }) => sum + gap + width, 0);
  const page = blankPlane(length + 2 * MARGIN, view.height + 2 * MARGIN);
  let left = MARGIN;
  for (const { glyph, scale, middle, gap, width } of placed) {
    paint(page, left + gap, width, (across, y) => {
      const standIn = standInFor(glyph);
      if (standIn) return clamp(0.5 + standIn.ink(across * standIn.width, y / view.height) * view.height, 0, 1);
      const level = sample(ink, glyph.left - 1 + across * (widthOf(glyph) + 2), middle + (y - view.height / 2) / scale);
      return clamp(0.5 + (level - view.weight) * CONTRAST, 0, 1);
    });
    left += gap + width;
  }
  return page;
}
