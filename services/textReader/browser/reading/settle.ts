import { type Engine, type Letter, SURE } from './engine';
import type { Glyph, Phrase } from '../phrases/phrases';
import { heightOf, type Plane, widthOf } from '../raster';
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

/** Below this certainty the model is guessing. */
const GUESSED = 0.93;
/** Shares of the vote: a `firm` letter has more, and a shaky one less than `letter`, `gap` or, between figures, `rivals`. */
const SHARE = { firm: 0.8, letter: 0.6, gap: 0.7, rivals: 0.7 };
const MOST_SHAKY = 0.34;
const AGREEING = { words: 2, figures: 3 };
/** Width against height. */
const THIN = 0.7;
/** Letters on which a fee or a time turns. */
const DECISIVE = /[\d平休祝土日月金全終昼夜前後APa-z]/;

export const readView = async (engine: Engine, ink: Plane, phrase: Phrase, view = VIEWS[0]!): Promise<Letter[]> =>
  respell(await engine(typeset(ink, phrase, view)));

const isFirm = (slot: Slot) => slot.share > SHARE.firm && slot.certainty >= SURE;

function isDoubtful(slots: Slot[]): boolean {
  const kept = slots.filter((slot) => slot.text !== '');
  const shaky = slots.filter((slot) => slot.share < (slot.text ? SHARE.letter : SHARE.gap) || slot.certainty < GUESSED);
  const contested = (slot: Slot) => {
    const decisive = [slot.text, ...slot.rivals].filter((text) => DECISIVE.test(text)).length;
    return decisive > 0 && (slot.share < (decisive > 1 ? SHARE.rivals : SHARE.letter) || slot.certainty < GUESSED);
  };
  const isNoise = kept.every((slot) => !isFirm(slot)) && slots.length > 2 * kept.length;
  return kept.length === 0 || isNoise || shaky.length > MOST_SHAKY * kept.length || slots.some(contested);
}

/** If not, a space after a 1 is only the room that it was given. */
const hasSpaceAfterThin = ({ glyphs }: Phrase) =>
  glyphs.some((glyph, at) => glyphs[at + 1]?.spaceBefore && widthOf(glyph) < THIN * heightOf(glyph));

/** Reads a phrase in further views until two readings agree (three, for figures) or the views run out. */
export async function settle(
  engine: Engine,
  ink: Plane,
  phrase: Phrase,
  firstReading?: Letter[],
): Promise<{ text: string; doubtful: boolean }> {
  const readings = [firstReading ?? (await readView(engine, ink, phrase))];
  let slots: Slot[] = [];
  for (const view of VIEWS.slice(1)) {
    readings.push(await readView(engine, ink, phrase, view));
    slots = vote(readings);
    const enough = slots.some((slot) => /\d/.test(slot.text)) ? AGREEING.figures : AGREEING.words;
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
