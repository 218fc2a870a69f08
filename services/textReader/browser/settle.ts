import type { Engine, Letter } from './engine';
import type { Phrase } from './phrases';
import type { Plane } from './raster';
import { respell, spellOut } from './spelling';
import { typeset, type View } from './typeset';
import { type Slot, vote } from './vote';

const VIEWS: View[] = [
  { height: 36, stretch: 1, weight: 0.45, evenSizes: true },
  { height: 30, stretch: 1.1, weight: 0.55, evenSizes: false },
  { height: 44, stretch: 1.2, weight: 0.38, evenSizes: true },
  { height: 28, stretch: 0.92, weight: 0.5, evenSizes: true },
  { height: 40, stretch: 1.05, weight: 0.64, evenSizes: true },
];

const SURE = 0.96;
/** Letters on which a fee or a time turns. */
const DECISIVE = /[\d平休祝土日月金全終昼夜前後AP]/;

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
  return kept.length === 0 || isNoise || shaky.length > 0.3 * kept.length || slots.some(contested);
}

/** Reads a phrase in further views until the readings agree, or the views run out. */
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
    if (slots.length > 0 && slots.every(isFirm)) break;
  }
  const text = spellOut(slots);
  // Waves were shown to the model as hyphens.
  const waves = phrase.glyphs.filter((glyph) => glyph.shape === 'wave').length;
  const hyphens = text.split('-').length - 1;
  return {
    text: hyphens === waves ? text.replaceAll('-', '〜') : text,
    doubtful: hyphens < waves || isDoubtful(slots),
  };
}
