import assert from 'node:assert/strict';
import { copyFileSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { serveApp } from './support/app';

const openApp = serveApp(() => {
  const feed = path.join(mkdtempSync(path.join(tmpdir(), 'parking-memo-')), 'sign.mjpeg');
  copyFileSync('tests/cases/photos/sign-26.jpg', feed);
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${feed}`];
});
const WITH_CAMERA = { permissions: ['geolocation', 'camera'] };

test('check 7: a sign before the camera becomes a draft, and nothing is saved until it is confirmed', async (t) => {
  const requests = [];
  const app = await openApp(t, {
    ...WITH_CAMERA,
    prepare: (page) => page.on('request', (each) => requests.push(each.url())),
  });
  await app.tab('料金プラン');
  assert.deepEqual(
    requests.filter((url) => url.includes('/reader/')),
    [],
  );
  await app.tap('看板を読み取る');
  await app.tap('撮影');
  await app.press(app.button(/平日.*当日24時まで.*最大¥600/).first());
  await app.byId('highlight').first().waitFor();
  await app.tap('戻る');
  await app.page.reload();
  await app.tab('料金プラン');
  await app.see('駐車場の料金を登録');

  await app.tab('ホーム');
  await app.tap('看板を読み取る');
  await app.tap('撮影');
  await app.tap('この料金でここに駐車');
  await app.amountIs('¥200');
  await app.wait(5 * 60);
  await app.amountIs('¥600');
});

test('on a small phone the table and the sample fees are in view under the photo, which zooms where it is pinched', async (t) => {
  const app = await openApp(t, { viewport: { width: 375, height: 667 }, hasTouch: true });
  await app.tap('看板を読み取る');
  await app.choosePicture('tests/cases/photos/sign-26.jpg');
  const [samples, park] = [
    await app.group('料金の例').boundingBox(),
    await app.button('この料金でここに駐車').boundingBox(),
  ];
  assert.ok(samples.y + 80 < park.y, `The samples begin at ${samples.y}`);

  const photo = app.page.getByRole('img', { name: '撮影した写真' });
  const focus = { x: 187, y: 110 };
  const under = async () => {
    const { y, height } = await photo.boundingBox();
    return { height, share: (focus.y - y) / height };
  };
  await app.page.waitForTimeout(500);
  const before = await under();
  const touch = await app.page.context().newCDPSession(app.page);
  const spread = (type, by) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-by, by].map((dx, id) => ({ ...focus, x: focus.x + dx, id })),
    });
  await spread('touchStart', 30);
  for (let by = 35; by <= 90; by += 5) await spread('touchMove', by);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await app.page.waitForTimeout(500);
  const after = await under();
  assert.ok(after.height > 1.5 * before.height, `${before.height} became ${after.height}`);
  assert.ok(Math.abs(after.share - before.share) < 0.02, `${before.share} became ${after.share}`);
});

test('a memo file that is no picture is refused', async (t) => {
  const app = await openApp(t);
  await app.park();
  await app.tap(/階・車室番号をメモ/);
  await app.tap('写真を撮る');
  await app.choosePicture({ name: 'memo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') });
  await app.see('画像として開けないファイルです');
  await app.choosePicture('tests/cases/photos/sign-26.jpg');
  await app.button('写真1を開く').waitFor();
  assert.equal(await app.button('写真2を開く').count(), 0);
});

test('a condition that cannot be computed can be set aside', async (t) => {
  const app = await openApp(t);
  await app.park();
  await app.tap(/看板/);
  await app.see('カメラの利用が許可されていません');
  await app.choosePicture(await app.printed(['30分 300円', '※料金は税別です']));
  await app.tap('この条件を除いて計算する');
  await app.tap('保存して計算');
  await app.amountIs('¥300');
});

test('a file that is no picture leads to blank fields', async (t) => {
  const app = await openApp(t);
  await app.tap('看板を読み取る');
  await app.choosePicture({ name: 'sign.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') });
  await app.see('料金を読み取れませんでした');
  assert.equal(await app.field('料金').inputValue(), '');
});

test('check 8: a ticket moves the start', async (t) => {
  const app = await openApp(t);
  await app.park();
  await app.tap(/駐車券/);
  await app.choosePicture(await app.printed(['駐車券', '入庫 2027/01/06 13:20', 'No.004512']));
  assert.equal(await app.field('時刻').inputValue(), '13:20');
  await app.tap('開始時刻にする');
  await app.see(/^0:40:\d\d$/);
});
