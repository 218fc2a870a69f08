import { enclose, heightOf, type Plane, quantile, type Rect, widthOf } from './raster';

/** As a digit is, and a kanji is not. */
export const isNarrow = (glyph: Rect): boolean => widthOf(glyph) < 0.85 * heightOf(glyph);

/** True of 円, 分 and most kanji; false of a dot, a dash, m and n. */
function hasCrossStrokes({ width, values }: Plane, glyph: Rect): boolean {
  return [0.3, 0.5, 0.7].some((share) => {
    const x = Math.floor(glyph.left + share * widthOf(glyph));
    const column = Array.from({ length: heightOf(glyph) }, (_, y) => values[(glyph.top + y) * width + x]!);
    let peak = 0;
    let dipped = false;
    return column.some((level) => {
      dipped ||= peak > 0.4 && level < 0.7 * peak;
      peak = Math.max(peak, level);
      return dipped && level > 0.85 * peak;
    });
  });
}

/** The band that kanji would fill beside digits of this extent. */
const bandAroundDigits = (digits: Rect): Rect => ({
  ...digits,
  top: digits.top - 0.13 * heightOf(digits),
  bottom: digits.bottom + 0.1 * heightOf(digits),
});

/** Prices that are set large get a band of their own, and so do the words between them. */
export function bandsOf(ink: Plane, glyphs: Rect[]): Rect[] {
  const whole = enclose(glyphs);
  const bands = glyphs.map(() => whole);
  const solid = glyphs.filter((glyph) => widthOf(glyph) > 0.4 * heightOf(glyph));
  const tall = quantile(solid.map(heightOf), 1);
  const ceiling = enclose(solid).top + 0.07 * tall;
  const isLarge = (glyph?: Rect) => !!glyph && glyph.top <= ceiling && heightOf(glyph) > 0.8 * tall;
  const isSquare = (glyph: Rect) => !isNarrow(glyph) && heightOf(glyph) > 0.33 * tall && hasCrossStrokes(ink, glyph);
  const large = glyphs.filter(isLarge);
  const isDigits = large.length >= 2 && large.filter(isNarrow).length >= large.length / 2;
  if (!isDigits || !glyphs.some((glyph) => !isLarge(glyph) && isSquare(glyph))) return bands;

  const isComma = (at: number) => isLarge(glyphs[at - 1]) && isLarge(glyphs[at + 1]) && !isSquare(glyphs[at]!);
  const inPrice = glyphs.map((glyph, at) => isLarge(glyph) || isComma(at));
  for (let from = 0, to = 1; to <= glyphs.length; to++) {
    if (inPrice[to] === inPrice[from]) continue;
    const stretch = glyphs.slice(from, to);
    const tallest = quantile(stretch.map(heightOf), 1);
    const full = stretch.filter((glyph) => heightOf(glyph) > 0.75 * tallest);
    if (!inPrice[from] && full.some(isSquare)) bands.fill(enclose(full), from, to);
    else if (tallest > 0.33 * tall) bands.fill(bandAroundDigits(enclose(full)), from, to);
    from = to;
  }
  return bands;
}
