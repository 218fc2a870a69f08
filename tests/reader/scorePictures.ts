import { existsSync, readFileSync } from 'node:fs';

import { readSign } from '@/domain/signs/readSign';

import { scoreDraft } from '../signs/score';
import { casesPath, readCases } from '../support/cases';

export const givenPhotos = () =>
  readCases('signs.jsonl').flatMap((sign) => {
    const file = casesPath(`photos/${sign.id}.jpg`);
    return existsSync(file) ? [{ ...sign, photo: readFileSync(file) }] : [];
  });

/** `scoreFromText` is what a perfect reader would have scored. */
export async function scorePictures(reader, pictures) {
  const results = [];
  for (const { id, photo, lines, expect } of pictures) {
    const start = performance.now();
    const read = await reader.read(photo);
    results.push({
      id,
      hasPlan: Boolean(expect.plan),
      ms: performance.now() - start,
      text: read.map(({ text, doubtful }) => (doubtful ? `${text}(?)` : text)).join(' | '),
      score: scoreDraft(expect, readSign(read)),
      scoreFromText: scoreDraft(expect, readSign(lines)),
    });
  }
  return results;
}
