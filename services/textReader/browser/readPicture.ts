import type { TextBox, TextLine } from '@/domain/text/lines';
import { clamp } from '@/utils/clamp';

import { type Candidate, findCandidates, isOnPlainGround, keepWriting } from './sign/candidates';
import { findEdges } from './outlines/edges';
import type { Engine } from './reading/engine';
import { heightOf, holds, type Picture, type Rect, toPlanes, widthOf } from './raster';
import { readView, settle } from './reading/settle';

const UNREADABLE = '〓';

/** In heights of the writing: how near a lost character counts against a line, and how near the picture's side. */
const REACH = { lostInk: 1.2, side: 0.4 };
const PROGRESS = { found: 0.2, firstRead: 0.5 };

function toTextBox(box: Rect, { width, height }: Picture): TextBox {
  const [x, y] = [clamp(box.left / width, 0, 1), clamp(box.top / height, 0, 1)];
  return { x, y, width: clamp(box.right / width, x, 1) - x, height: clamp(box.bottom / height, y, 1) - y };
}

async function toTextLine(
  candidate: Candidate,
  writing: Candidate[],
  picture: Picture,
  engine: Engine,
): Promise<TextLine> {
  const { strip, phrase, box, firstReading } = candidate;
  const { text, doubtful } = await settle(engine, strip.ink, phrase, firstReading);
  const reach = REACH.lostInk * heightOf(phrase);
  const lostInk = strip.holes.some((x) => x > phrase.left - reach && x < phrase.right + reach);
  const room = Math.min(box.left, picture.width - box.right);
  const mayBeCutOff = room < (REACH.side * heightOf(phrase) * widthOf(box)) / widthOf(phrase);
  const isTangled = writing.some((other) => other.strip !== strip && holds(box, other.box));
  const line = { text: text || UNREADABLE, box: toTextBox(box, picture) };
  return doubtful || lostInk || mayBeCutOff || isTangled ? { ...line, doubtful: true } : line;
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
  const plain = candidates.filter(isOnPlainGround);

  await inStage(
    PROGRESS.found,
    PROGRESS.firstRead,
    plain.map(async (each) => (each.firstReading = await readView(engine, each.strip.ink, each.phrase))),
  );
  const writing = keepWriting(candidates, edges);
  return inStage(
    PROGRESS.firstRead,
    1,
    writing.map((each) => toTextLine(each, writing, picture, engine)),
  );
}
