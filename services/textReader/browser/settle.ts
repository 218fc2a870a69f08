import type { Engine, Letter } from './engine';
import type { Glyph, Phrase } from './phrases';
import { heightOf, type Plane, widthOf } from './raster';
import { respell, spellOut } from './spelling';
import { typeset, type View } from './typeset';
import { type Slot, vote } from './vote';

const VIEWS: View[] = [
  { height: 36, stretch: 0.9, gap: 0.17, weight: 0.45, evenSizes: true },
  { height: 40, stretch: 1, gap: 0.28, weight: 0.6, evenSizes: true },
  { height: 42, stretch: 0.97, gap: 0.2, weight: 0.52, evenSizes: false },
  { height: 28, stretch: 1, gap: 0.17, weight: 0.45, evenSizes: true },
  { height: 32, stretch: 1.06, gap: 0.12, weight: 0.35, evenSizes: true },
];

const SURE = 0.96;
/** Letters on which a fee or a time turns. */
const DECISIVE = /[\d平休祝土日月金全終昼夜前後APa-z]/;

export const readView = async (engine: Engine, ink: Plane, phrase: Phrase, view = VIEWS[0]!): Promise<Letter[]> =>
  respell(await engine(typeset(ink, phrase, view)));

const isFirm = (slot: Slot) => slot.share > 0.8 && slot.certainty >= SURE;

function isDoubtful(slots: Slot[]): boolean {
  const kept = slots.filter((slot) => slot.text !== '');
  const shaky = slots.filter((slot) => slot.share < (slot.text ? 0.6 : 0.7) || slot.certainty < 0.93);
  const contested = (slot: Slot) => {
    const decisive = [slot.text, ...slot.rivals].filter((text) => DECISIVE.test(text)).length;
    return decisive > 0 && (slot.share < (decisive > 1 ? 0.7 : 0.6) || slot.certainty < 0.93);
  };
  const isNoise = kept.every((slot) => !isFirm(slot)) && slots.length > 2 * kept.length;
  return kept.length === 0 || isNoise || shaky.length > 0.34 * kept.length || slots.some(contested);
}

/** If not, a space after a 1 is only the room that it was given. */
const hasSpaceAfterThin = ({ glyphs }: Phrase) =>
  glyphs.some((glyph, at) => glyphs[at + 1]?.spaceBefore && widthOf(glyph) < 0.7 * heightOf(glyph));

/** Reads a phrase in further views until two readings agree (three, for figures) or the views run out. */
export async function settle(
  engine: Engine,
  ink: Plane,
  phrase: Phrase,
  glance?: Letter[],
): Promise<{ text: string; doubtful: boolean }> {
  const readings = [glance ?? (await readView(engine, ink, phrase))];
  let slots: Slot[] = [];
  for (const view of VIEWS.slice(1)) {
    readings.push(await readView(engine, ink, phrase, view));
    slots = vote(readings);
    const enough = slots.some((slot) => /\d/.test(slot.text)) ? 3 : 2;
    if (readings.length >= enough && slots.length > 0 && slots.every(isFirm)) break;
  }
  const text = hasSpaceAfterThin(phrase) ? spellOut(slots) : spellOut(slots).replace(/(?<=1) (?=\d)/g, '');
  const seen = (shape: Glyph['shape']) => phrase.glyphs.filter((glyph) => glyph.shape === shape).length;
  const written = (sign: string) => text.split(sign).length - 1;
  return {
    // Waves were shown to the model as hyphens.
    text: (phrase.bulleted ? '●' : '') + (written('-') === seen('wave') ? text.replaceAll('-', '〜') : text),
    doubtful: written('-') < seen('wave') || written(':') < seen('colon') || isDoubtful(slots),
  };
}
