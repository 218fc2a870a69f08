import type { TextBox, TextLine } from '@/domain/text/lines';

import { type Edges, findEdges } from './edges';
import type { Engine, Letter } from './engine';
import { findFace } from './face';
import { findMarks } from './marks';
import { ReaderError } from './messages';
import { findPhrases, type Phrase } from './phrases';
import { clamp, colourGap, heightOf, type Picture, type Plane, type Rect, toPlanes, widthOf } from './raster';
import { findRows } from './rows';
import { readView, settle } from './settle';
import { familiarLetters } from './spelling';
import { type Strip, toStrip } from './strip';

/** Something in the picture that may be writing. */
interface Candidate {
  strip: Strip;
  phrase: Phrase;
  /** In the picture's pixels. */
  box: Rect;
  /** A first reading, if it lies on plain ground. */
  glance?: Letter[];
}

const MOST_CLUTTER = 0.25;
/** Several times the wordiest sign. */
const MOST_GLYPHS = 3000;
const BOXY = /[口ロ回日目田国画圏園男間LITl1!|[\]「」ー一_.,:-]/;
const UNREADABLE = '〓';

function findCandidates(planes: Plane[], edges: Edges): Candidate[] {
  return findRows(edges, findMarks(planes, edges)).flatMap((row) => {
    const strip = toStrip(planes, row);
    return findPhrases(strip.ink, strip.glyphs).map((phrase) => ({ strip, phrase, box: strip.locate(phrase) }));
  });
}

function isClear({ glance = [] }: Candidate): boolean {
  const sure = glance.filter((letter) => letter.certainty > 0.97);
  const hiragana = new Set(sure.map((letter) => letter.text).filter((text) => /[ぁ-ん]/.test(text)));
  return sure.length >= 0.7 * glance.length && (hiragana.size >= 3 || familiarLetters(sure).includes(true));
}

/** Windows, bricks and leaves line up too, but they are simple or all alike. */
function looksWritten({ strip, phrase, glance = [] }: Candidate): boolean {
  const kinds = new Set(glance.map((letter) => letter.text).filter((text) => !BOXY.test(text)));
  return (
    strip.intricacy > 0.5 && widthOf(phrase) > 3 * heightOf(phrase) && kinds.size > Math.max(2, 0.5 * glance.length)
  );
}

/** Clear writing, and whatever else shares its board. */
function onTheSign(candidates: Candidate[], edges: Edges): Candidate[] {
  const clear = candidates.filter(isClear);
  const face = findFace(
    edges,
    clear.map(({ box }) => box),
  );
  return candidates.filter((each) => {
    if (clear.includes(each) || face.isAmidWriting(each.box)) return true;
    const sameGround = clear.some(({ strip }) => colourGap(strip.ground, each.strip.ground) < 14);
    const intricate = each.glance !== undefined && each.strip.intricacy > 0.3;
    if (face.covers(each.box)) return sameGround || intricate;
    return face.adjoins(each.box) && (looksWritten(each) || (sameGround && intricate));
  });
}

function toTextBox(box: Rect, { width, height }: Picture): TextBox {
  const [x, y] = [clamp(box.left / width, 0, 1), clamp(box.top / height, 0, 1)];
  return { x, y, width: clamp(box.right / width, x, 1) - x, height: clamp(box.bottom / height, y, 1) - y };
}

async function toTextLine(candidate: Candidate, picture: Picture, engine: Engine): Promise<TextLine> {
  const { strip, phrase, box, glance } = candidate;
  const { text, doubtful } = await settle(engine, strip.ink, phrase, glance);
  const reach = 1.2 * heightOf(phrase);
  const lostInk = strip.holes.some((x) => x > phrase.left - reach && x < phrase.right + reach);
  return { text: text || UNREADABLE, box: toTextBox(box, picture), ...((doubtful || lostInk) && { doubtful: true }) };
}

/** Finds the writing in an upright picture and reads it. Writing on the sign that cannot be read comes back doubtful. */
export async function readPicture(
  picture: Picture,
  engine: Engine,
  onProgress: (fraction: number) => void,
): Promise<TextLine[]> {
  const inStage = <Result>(from: number, to: number, jobs: Promise<Result>[]) => {
    let done = 0;
    onProgress(from);
    return Promise.all(jobs.map((job) => job.finally(() => onProgress(from + ((to - from) * ++done) / jobs.length))));
  };
  const planes = toPlanes(picture);
  const edges = findEdges(planes);
  const candidates = findCandidates(planes, edges);
  const plain = candidates.filter(({ strip }) => strip.clutter < MOST_CLUTTER);
  if (plain.reduce((sum, { phrase }) => sum + phrase.glyphs.length, 0) > MOST_GLYPHS)
    throw new ReaderError('tooMuchText');

  await inStage(
    0.2,
    0.5,
    plain.map(async (each) => (each.glance = await readView(engine, each.strip.ink, each.phrase))),
  );
  const writing = onTheSign(candidates, edges);
  return inStage(
    0.5,
    1,
    writing.map((each) => toTextLine(each, picture, engine)),
  );
}
