import { enclose, heightOf, type Plane, quantile, type Rect, widthOf } from '../raster';

/** A glyph's width against its height: below `digit` it is no kanji, and below `stroke` only a bar or a bracket. */
const WIDTH = { digit: 0.85, stroke: 0.4 };
/** Down a column of a glyph, ink reaches `inked`, dips to a share of that peak, and comes back to another. */
const CROSSING = { inked: 0.4, dip: 0.7, back: 0.85 };
/** How far kanji reach beyond the digits beside them, in the digits' heights. */
const KANJI_REACH = { above: 0.13, below: 0.1 };
/** Against the tallest glyph: a price's digits start within `drop` of the top, and under `speck` is punctuation. */
const SIZE = { price: 0.8, drop: 0.07, full: 0.75, speck: 0.33 };

/** As a digit is, and a kanji is not. */
export const isNarrow = (glyph: Rect): boolean => widthOf(glyph) < WIDTH.digit * heightOf(glyph);

/** True of 円, 分 and most kanji; false of a dot, a dash, m and n. */
function hasCrossStrokes({ width, values }: Plane, glyph: Rect): boolean {
  return [0.3, 0.5, 0.7].some((share) => {
    const x = Math.floor(glyph.left + share * widthOf(glyph));
    const column = Array.from({ length: heightOf(glyph) }, (_, y) => values[(glyph.top + y) * width + x]!);
    let peak = 0;
    let dipped = false;
    return column.some((level) => {
      dipped ||= peak > CROSSING.inked && level < CROSSING.dip * peak;
      peak = Math.max(peak, level);
      return dipped && level > CROSSING.back * peak;
    });
  });
}

/** The band that kanji would fill beside digits of this extent. */
const bandAroundDigits = (digits: Rect): Rect => ({
  ...digits,
  top: digits.top - KANJI_REACH.above * heightOf(digits),
  bottom: digits.bottom + KANJI_REACH.below * heightOf(digits),
});

/** Prices that are set large get a band of their own, and so do the words between them. */
export function bandsOf(ink: Plane, glyphs: Rect[]): Rect[] {
  const whole = enclose(glyphs);
  const bands = glyphs.map(() => whole);
  const solid = glyphs.filter((glyph) => widthOf(glyph) > WIDTH.stroke * heightOf(glyph));
  const tall = quantile(solid.map(heightOf), 1);
  const ceiling = enclose(solid).top + SIZE.drop * tall;
  const isLarge = (glyph?: Rect) => !!glyph && glyph.top <= ceiling && heightOf(glyph) > SIZE.price * tall;
  const isSquare = (glyph: Rect) =>
    !isNarrow(glyph) && heightOf(glyph) > SIZE.speck * tall && hasCrossStrokes(ink, glyph);
  const large = glyphs.filter(isLarge);
  const isDigits = large.length >= 2 && large.filter(isNarrow).length >= large.length / 2;
  if (!isDigits || !glyphs.some((glyph) => !isLarge(glyph) && isSquare(glyph))) return bands;

  const isComma = (at: number) => isLarge(glyphs[at - 1]) && isLarge(glyphs[at + 1]) && !isSquare(glyphs[at]!);
  const inPrice = glyphs.map((glyph, at) => isLarge(glyph) || isComma(at));
  for (let from = 0, to = 1; to <= glyphs.length; to++) {
    if (inPrice[to] === inPrice[from]) continue;
    const stretch = glyphs.slice(from, to);
    const tallest = quantile(stretch.map(heightOf), 1);
    const full = stretch.filter((glyph) => heightOf(glyph) > SIZE.full * tallest);
    if (!inPrice[from] && full.some(isSquare)) bands.fill(enclose(full), from, to);
    else if (tallest > SIZE.speck * tall) bands.fill(bandAroundDigits(enclose(full)), from, to);
    from = to;
  }
  return bands;
}
