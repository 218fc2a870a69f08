import type { Glyph, Phrase } from './phrases';
import { blankPlane, clamp, heightOf, type Plane, sample, widthOf } from './raster';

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
const SPACE = 0.35;

/** Room around a bare 1, a dot or a colon, which the model skips when they stand close to their neighbours. */
const bearingOf = (glyph: Glyph) => Math.max(0, 0.32 - widthOf(glyph) / heightOf(glyph.band)) * 0.8;

function paint(page: Plane, left: number, width: number, inkAt: (across: number, y: number) => number) {
  for (let y = 0; y < page.height; y++) {
    for (let x = 0; x < width; x++) page.values[y * page.width + left + x] = inkAt((x + 0.5) / width, y + 0.5 - MARGIN);
  }
}

function place(phrase: Phrase, glyph: Glyph, before: Glyph | undefined, view: View) {
  const band = view.evenSizes ? glyph.band : phrase;
  const scale = view.height / heightOf(band);
  const gap =
    clamp(((glyph.left - (before?.right ?? 0)) * scale) / view.height, view.gap / 3, view.gap) +
    bearingOf(glyph) +
    (before ? bearingOf(before) : 0);
  const width = glyph.shape ? 0.36 * view.height : (widthOf(glyph) + 2) * scale;
  const spacing = glyph.spaceBefore ? SPACE + view.gap : glyph.shape || before?.shape ? 0.13 : gap;
  return {
    glyph,
    scale,
    middle: (band.top + band.bottom) / 2,
    gap: before ? Math.max(0, Math.round((spacing * view.height - 2 * scale) * view.stretch)) : 0,
    width: Math.max(1, Math.round(width * view.stretch)),
  };
}

/**
 * Sets a phrase afresh as the body text that the model was trained on: one size, close gaps, plain spaces,
 * a hyphen for a wave dash and a narrow slash for a wide one.
 */
export function typeset(ink: Plane, phrase: Phrase, view: View): Plane {
  const placed = phrase.glyphs.map((glyph, at) => place(phrase, glyph, phrase.glyphs[at - 1], view));
  const length = placed.reduce((sum, { gap, width }) => sum + gap + width, 0);
  const page = blankPlane(length + 2 * MARGIN, view.height + 2 * MARGIN);
  const stroke = (distance: number) => clamp(0.05 * view.height + 0.5 - Math.abs(distance), 0, 1);
  let left = MARGIN;
  for (const { glyph, scale, middle, gap, width } of placed) {
    paint(page, left + gap, width, (across, y) => {
      if (glyph.shape === 'wave') return stroke(y - 0.58 * view.height);
      if (glyph.shape === 'slash')
        return y < 0 || y > view.height ? 0 : stroke((across - 0.9 + (0.8 * y) / view.height) * width);
      const level = sample(ink, glyph.left - 1 + across * (widthOf(glyph) + 2), middle + (y - view.height / 2) / scale);
      return clamp(0.5 + (level - view.weight) * 1.7, 0, 1);
    });
    left += gap + width;
  }
  return page;
}
