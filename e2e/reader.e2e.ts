import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';

import { openPhotoReader } from '@/scripts/lib/photoReader';
import { givenPhotos, scorePictures } from '@/tests/reader/scorePictures';

const SIGN = readFileSync('tests/cases/photos/sign-26.jpg');
const SIGN_URI = `data:image/jpeg;base64,${SIGN.toString('base64')}`;
const SIGN_TEXT = ['60分200円', '当日最大600円', '※土日祝日を除く'];
const FONT = 'node_modules/@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf';

let photos;
before(async () => {
  photos = await openPhotoReader();
  await photos.page.context().route('**/font.ttf', (route) => route.fulfill({ path: FONT }));
});
after(() => photos.close());

const textsOf = (lines) => lines.map(({ text }) => text.replaceAll(' ', ''));

/** A picture from canvas calls, with the context as `c`, the sign's photo as `sign`, and a Japanese font named `jp`. */
async function paint(width, height, calls, type = 'image/jpeg') {
  const uri = await photos.page.evaluate(`(async () => {
    document.fonts.add(await new FontFace('jp', 'url(font.ttf)').load());
    const sign = await createImageBitmap(await (await fetch('${SIGN_URI}')).blob());
    const canvas = Object.assign(document.createElement('canvas'), { width: ${width}, height: ${height} });
    const c = canvas.getContext('2d');
    const fill = (colour, ...box) => { c.fillStyle = colour; c.fillRect(...box); };
    const write = (colour, size, ...words) => { c.fillStyle = colour; c.font = size + 'px jp'; c.fillText(...words); };
    ${calls};
    return canvas.toDataURL('${type}', 0.85);
  })()`);
  return Buffer.from(uri.split(',')[1], 'base64');
}

/** Runs statements in the page, with the reader as `read` and the sign's photo as `uri`. */
const inPage = (statements) =>
  photos.page.evaluate(
    `(async () => { const { read } = reader.textReader; const uri = '${SIGN_URI}'; ${statements} })()`,
  );

test('nothing is loaded before it is needed, and a model that fails to load is tried again', async () => {
  const loaded = await photos.page.evaluate(`performance.getEntriesByType('resource').map(({ name }) => name).join()`);
  assert.doesNotMatch(loaded, /\/reader\//);
  for (const file of ['worker.js', 'jpn.traineddata']) {
    await photos.page.context().route(`**/reader/${file}`, (route) => route.fulfill({ status: 404 }));
    await assert.rejects(photos.read(SIGN), /文字を読み取れませんでした/);
    await photos.page.context().unroute(`**/reader/${file}`);
  }
  assert.deepEqual(textsOf(await photos.read(SIGN)), SIGN_TEXT);
});

test('of the 39 given photos, at least 37 are drafted right and none is silently wrong', async () => {
  const results = await scorePictures(photos, givenPhotos());
  const misses = results.filter(({ score }) => score !== 'right');
  assert.equal(results.length, 39);
  assert.ok(misses.length <= 2 && misses.every(({ score }) => score === 'asked'), JSON.stringify(misses, null, 1));
});

test('a photo stored on its side is read upright, with boxes across the upright picture', async () => {
  const onItsSide = await paint(1000, 1200, 'c.translate(0, 1200); c.rotate(-Math.PI / 2); c.drawImage(sign, 0, 0)');
  const turnRight = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');
  const lines = await photos.read(Buffer.concat([onItsSide.subarray(0, 2), turnRight, onItsSide.subarray(2)]));
  assert.deepEqual(textsOf(lines), SIGN_TEXT);
  const [{ box }] = await photos.read(SIGN);
  for (const side of Object.keys(box)) assert.ok(Math.abs(lines[0].box[side] - box[side]) < 0.01, side);
});

test('a sign that fills part of a 12-megapixel frame is read', async () => {
  const frame = await paint(4000, 3000, "fill('#789', 0, 0, 4000, 3000); c.drawImage(sign, 2200, 500, 1500, 1250)");
  assert.deepEqual(textsOf(await photos.read(frame)), SIGN_TEXT);
});

test('a small ticket, held askew, is read', async () => {
  const ticket = await paint(
    1280,
    720,
    `fill('#543', 0, 0, 1280, 720); c.translate(480, 120); c.rotate(0.14); fill('#eee', 0, 0, 380, 420);
    write('#334', 40, '駐車券', 130, 80); write('#334', 26, '入庫 2027/01/06 14:20', 40, 190); write('#334', 22, '車室番号 12', 40, 260)`,
  );
  const lines = await photos.read(ticket);
  assert.match(lines.map(({ text }) => text).join(' '), /^駐車券 入庫 ?2027\/01\/06 14:20 車室番号 ?12$/);
});

test('small print that is too blurred to read comes back doubtful', async () => {
  const blurred = await paint(
    1200,
    900,
    `fill('#fff', 0, 0, 1200, 900); write('#111', 90, '30分 200円', 340, 250); write('#111', 70, '当日最大 600円', 340, 450);
    c.filter = 'blur(2px)'; write('#111', 16, '※最大料金は土日祝日を除く', 480, 640)`,
  );
  const lines = await photos.read(blurred);
  assert.deepEqual(textsOf(lines.filter(({ doubtful }) => !doubtful)), ['30分200円', '当日最大600円']);
  assert.ok(lines.some(({ doubtful, box }) => doubtful && box.y > 0.65));
});

test('a price line that runs into the line below it comes back doubtful', async () => {
  const lines = await photos.read(readFileSync('tests/cases/photos/lost-line.jpg'));
  assert.equal(lines.find(({ text }) => text.includes('1,500円'))?.doubtful, true);
});

test('pictures with no writing give no lines, whatever their size', async () => {
  for (const [width, height] of [
    [1, 1],
    [9000, 3],
    [800, 600],
  ]) {
    assert.deepEqual(await photos.read(await paint(width, height, '', 'image/png')), []);
  }
});

test('a huge picture, a page of text and a file that is no picture are refused in plain words', async () => {
  await assert.rejects(photos.read(await paint(9000, 8000, '')), /画像が大きすぎます/);
  await assert.rejects(photos.read(SIGN.subarray(2)), /画像を開けませんでした/);
  const page = `fill('#fff', 0, 0, 1600, 1600); for (let y = 40; y < 1600; y += 34) write('#000', 22, '駐車場の利用約款'.repeat(9), 5, y)`;
  await assert.rejects(photos.read(await paint(1600, 1600, page)), /文字が多すぎて/);
});

test('progress rises to 1, and a blob: URI is read too', async () => {
  const steps = await inPage(`
    const steps = [];
    await read(URL.createObjectURL(await (await fetch(uri)).blob()), { onProgress: (step) => steps.push(step) });
    return steps;`);
  assert.deepEqual(
    steps,
    steps.toSorted((a, b) => a - b),
  );
  assert.ok(steps.length > 3 && steps.at(-1) === 1);
});

test('cancelling one reading leaves another to finish', async () => {
  const [cancelled, lines] = await inPage(`
    const stop = new AbortController();
    const first = read(uri, { signal: stop.signal, onProgress: () => stop.abort() });
    return Promise.all([first.catch((error) => error.message), read(uri)]);`);
  assert.equal(cancelled, '読み取りを中止しました。');
  assert.deepEqual(textsOf(lines), SIGN_TEXT);
});

test('the sign command drafts the same fees from a photo as from its lines', () => {
  const input = [{ photo: 'tests/cases/photos/sign-26.jpg' }, { lines: SIGN_TEXT.map((text) => ({ text })) }];
  const output = execFileSync('npm', ['run', '-s', 'sign'], {
    input: input.map((each) => JSON.stringify(each)).join('\n'),
  });
  const [fromPhoto, fromLines] = String(output)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.deepEqual(fromPhoto.questions, []);
  assert.equal(fromPhoto.plan.caps[0].amountYen, 600);
  assert.deepEqual(fromPhoto.plan, fromLines.plan);
});
