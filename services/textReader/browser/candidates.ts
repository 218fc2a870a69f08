import type { Edges } from './edges';
import type { Letter } from './engine';
import { findFace } from './face';
import { findMarks } from './marks';
import { ReaderError } from './messages';
import { findPhrases, type Phrase } from './phrases';
import { colourGap, heightOf, holds, type Plane, type Rect, widthOf } from './raster';
import { findRows, lengthOf } from './rows';
import { familiarLetters, textOf } from './spelling';
import { type Strip, toStrip } from './strip';

/** Something in the picture that may be writing. */
export interface Candidate {
  strip: Strip;
  phrase: Phrase;
  /** In the picture's pixels. */
  box: Rect;
  /** A first reading, for those on plain ground. */
  glance?: Letter[];
}

/** Several times the wordiest sign. */
const MOST_CHARACTERS = 1500;
/** What windows, bricks and fence posts read as. */
const BOXY = /[口ロ回日目田国画圏園男間則旧昌上LITl1!|[\]「」ー一_.,。、:-]/g;

export const isOnPlainGround = ({ strip }: Candidate): boolean => strip.clutter < 0.25;

export function findCandidates(planes: Plane[], edges: Edges): Candidate[] {
  const rows = findRows(edges, findMarks(planes, edges));
  if (rows.reduce((sum, row) => sum + lengthOf(row), 0) > MOST_CHARACTERS) throw new ReaderError('tooMuchText');
  return rows.flatMap((row) => {
    const strip = toStrip(planes, row);
    return findPhrases(strip.ink, strip.glyphs).map((phrase) => ({ strip, phrase, box: strip.locate(phrase) }));
  });
}

function isClear({ glance = [] }: Candidate): boolean {
  const sure = glance.filter((letter) => letter.certainty > 0.96);
  const hiragana = new Set(textOf(sure).match(/[ぁ-ん]/g));
  return sure.length >= 0.7 * glance.length && (hiragana.size >= 3 || familiarLetters(sure).includes(true));
}

const kindsOfLetter = ({ glance = [] }: Candidate) => new Set(textOf(glance).replace(BOXY, '')).size;
const isScenery = (each: Candidate) =>
  each.phrase.glyphs.length >= 2 && (each.glance?.length ?? 0) >= 2 && kindsOfLetter(each) === 0;

function looksWritten(each: Candidate): boolean {
  const { strip, phrase, glance = [] } = each;
  if (kindsOfLetter(each) >= 3 && glance.every((letter) => letter.certainty > 0.97)) return true;
  const isLine = strip.intricacy > 0.5 && widthOf(phrase) > 5 * heightOf(phrase);
  return isLine && kindsOfLetter(each) > Math.max(2, 0.5 * glance.length);
}

/** Clear writing, and whatever else shares its board, readable or not. The further off, the more it must look the part. */
export function keepWriting(candidates: Candidate[], edges: Edges): Candidate[] {
  const clear = candidates.filter(isClear);
  const face = findFace(
    edges,
    clear.map(({ box }) => box),
  );
  return candidates.filter((each) => {
    if (clear.includes(each)) return true;
    if (clear.some(({ box }) => holds(each.box, box))) return false;
    if (face.isAmidWriting(each.box)) return true;
    if (isScenery(each) || !face.adjoins(each.box)) return false;
    const sameGround = clear.some(({ strip }) => colourGap(strip.ground, each.strip.ground) < 14);
    const intricate = each.strip.intricacy > 0.3;
    if (face.covers(each.box)) return sameGround || (isOnPlainGround(each) && (intricate || kindsOfLetter(each) >= 2));
    return looksWritten(each) || (sameGround && intricate);
  });
}
