/**
 * `npx tsx tests/reader/measure.ts CASES STYLE [SEED...]`: reads a picture of each case in Chromium and scores its draft.
 * CASES is a file in tests/cases. STYLE is a style of scripts/pictures, or `photos` for those in tests/cases/photos.
 */
import { execFileSync } from 'node:child_process';

import { launchChromium } from '@/scripts/lib/browser';
import { openPhotoReader } from '@/scripts/lib/photoReader';
import { FONT_FAMILIES } from '@/scripts/pictures/board';
import { drawPicture } from '@/scripts/pictures/draw';
import { STYLES } from '@/scripts/pictures/scene';

import { expandCase } from '../signs/cases';
import { readCases } from '../support/cases';
import { givenPhotos, scorePictures } from './scorePictures';

async function drawAll(file, style, seeds) {
  const installed = execFileSync('fc-list', [':', 'family'], { encoding: 'utf8' });
  const missing = FONT_FAMILIES.filter((family) => !installed.includes(family));
  if (missing.length > 0) throw new Error(`Install these fonts first: ${missing.join(', ')}`);
  const browser = await launchChromium();
  const pictures = [];
  for (const seed of seeds) {
    for (const sign of readCases(file).map((each) => (each.lines ? each : expandCase(each)))) {
      const id = `${seed}/${sign.id}`;
      pictures.push({ ...sign, id, photo: await drawPicture(browser, sign.lines, style, id) });
    }
  }
  await browser.close();
  return pictures;
}

async function main([file, style, ...seeds]) {
  if (![...STYLES, 'photos'].includes(style)) throw new Error(`STYLE is one of: ${STYLES.join(', ')}, photos`);
  const pictures = style === 'photos' ? givenPhotos() : await drawAll(file, style, seeds.length > 0 ? seeds : ['1']);
  const reader = await openPhotoReader();
  const results = await scorePictures(reader, pictures);
  await reader.close();

  for (const { id, score, scoreFromText, text } of results.filter((result) => result.score !== 'right')) {
    console.log(`${score} (${scoreFromText} from text) ${id}: ${text}`);
  }
  const count = (key, score) => results.filter((result) => result[key] === score).length;
  const times = results.map(({ ms }) => Math.round(ms)).sort((a, b) => a - b);
  console.log({
    pictures: results.length,
    signs: new Set(results.map(({ id }) => id.split('/').at(-1))).size,
    pricedRight: results.filter(({ score, hasPlan }) => score === 'right' && hasPlan).length,
    rightlyStopped: results.filter(({ score, hasPlan }) => score === 'right' && !hasPlan).length,
    asked: count('score', 'asked'),
    wrong: count('score', 'wrong'),
    rightFromText: count('scoreFromText', 'right'),
    medianMs: times[Math.floor(times.length / 2)],
    slowestMs: times.at(-1),
  });
}

main(process.argv.slice(2));
