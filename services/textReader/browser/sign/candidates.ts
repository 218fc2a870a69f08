import type { Edges } from '../outlines/edges';
import { type Letter, SURE } from '../reading/engine';
import { findFace } from './face';
import { findMarks } from '../outlines/marks';
import { ReaderError } from '../messages';
import { findPhrases, type Phrase } from '../phrases/phrases';
import { colourGap, heightOf, holds, type Plane, type Rect, widthOf } from '../raster';
import { findRows, lengthOf } from '../rows/rows';
import { familiarLetters, textOf } from '../reading/spelling';
import { type Strip, toStrip } from '../ink/strip';

/** Something in the picture that may be writing. */
export interface Candidate {
  strip: Strip;
  phrase: Phrase;
  /** In the picture's pixels. */
  box: Rect;
  /** For those on plain ground. */
  firstReading?: Letter[];
}

/** Several times the wordiest sign. */
const MOST_CHARACTERS = 1500;
/** What windows, bricks and fence posts read as. */
const BOXY = /[口ロ回日目田国画圏園男間則旧昌上LITl1!|[\]「」ー一_.,。、:-]/g;

const MOST_CLUTTER = 0.25;
/** Clear writing has this share of sure letters, and a familiar word or this many kinds of hiragana. */
const CLEAR = { sureShare: 0.7, hiragana: 3 };
/** Off the board, writing has this many kinds of letter, all this certain; or it is a long, intricate line. */
const OFF_BOARD = { kinds: 3, certainty: 0.97, intricacy: 0.5, length: 5, variety: 0.5 };
const ON_BOARD = { intricacy: 0.3, groundGap: 14 };

export const isOnPlainGround = ({ strip }: Candidate): boolean => strip.clutter < MOST_CLUTTER;

export function findCandidates(planes: Plane[], edges: Edges): Candidate[] {
  const rows = findRows(edges, findMarks(planes, edges));
  if (rows.reduce((sum, row) => sum + lengthOf(row), 0) > MOST_CHARACTERS) throw new ReaderError('tooMuchText');
  return rows.flatMap((row) => {
    const strip = toStrip(planes, row);
    return findPhrases(strip.ink, strip.glyphs).map((phrase) => ({ strip, phrase, box: strip.locate(phrase) }));
  });
}

function isClear({ firstReading = [] }: Candidate): boolean {
  const sure = firstReading.filter((letter) => letter.certainty > SURE);
  const hiragana = new Set(textOf(sure).match(/[ぁ-ん]/g));
  return (
    sure.length >= CLEAR.sureShare * firstReading.length &&
    (hiragana.size >= CLEAR.hiragana || familiarLetters(sure).includes(true))
  );
}

const kindsOfLetter = ({ firstReading = [] }: Candidate) => new Set(textOf(firstReading).replace(BOXY, '')).size;
const isScenery = (each: Candidate) =>
  each.phrase.glyphs.length >= 2 && (each.firstReading?.length ?? 0) >= 2 && kindsOfLetter(each) === 0;

function looksWritten(each: Candidate): boolean {
  const { strip, phrase, firstReading = [] } = each;
  if (kindsOfLetter(each) >= OFF_BOARD.kinds && firstReading.every((letter) => letter.certainty > OFF_BOARD.certainty))
    return true;
  const isLine = strip.intricacy > OFF_BOARD.intricacy && widthOf(phrase) > OFF_BOARD.length * heightOf(phrase);
  return isLine && kindsOfLetter(each) > Math.max(2, OFF_BOARD.variety * firstReading.length);
}

const showsFigure = ({ firstReading = [] }: Candidate) => /\d[円分時]|¥\d|\d:\d\d/.test(textOf(firstReading));

/** Clear writing, and whatever else shares its board, readable or not. The further off, the more it must look the part. */
export function keepWriting(candidates: Candidate[], edges: Edges): Candidate[] {
  const clear = candidates.filter(isClear);
  const face = findFace(
    edges,
    clear.map(({ box }) => box),
  );
  return candidates.filter((each) => {
    if (clear.includes(each)) return true;
    // Around clear writing is either a tangle of borders and leaves, or a line that has run into its neighbour.
    if (clear.some(({ box }) => holds(each.box, box))) return showsFigure(each) || looksWritten(each);
    if (face.isAmidWriting(each.box)) return true;
    if (isScenery(each) || !face.adjoins(each.box)) return false;
    const sameGround = clear.some(({ strip }) => colourGap(strip.ground, each.strip.ground) < ON_BOARD.groundGap);
    const intricate = each.strip.intricacy > ON_BOARD.intricacy;
    if (face.covers(each.box)) return sameGround || (isOnPlainGround(each) && (intricate || kindsOfLetter(each) >= 2));
    return looksWritten(each) || (sameGround && intricate);
  });
}
