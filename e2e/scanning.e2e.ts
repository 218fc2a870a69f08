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
  await app.see('平日 当日24時まで 最大¥600');
  await app.field('最大料金').click();
  await app.byId('highlight').first().waitFor();
  await app.tap('戻る');
  await app.page.reload();
  await app.tab('料金プラン');
  await app.see('駐車場の料金を登録');

  await app.tab('ホーム');
  await app.park();
  await app.tap('看板を読み取る');
  await app.tap('撮影');
  await app.tap('保存して計算');
  await app.wait(5 * 60);
  await app.amountIs('¥600');
});

test('a condition that cannot be computed can be set aside', async (t) => {
  const app = await openApp(t);
  await app.park();
  await app.tap('看板を読み取る');
  await app.see('カメラの利用が許可されていません');
  await app.choosePicture('tests/cases/photos/sign-35.jpg');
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
  await app.tap('駐車券を読み取る');
  await app.choosePicture(await app.printed(['駐車券', '入庫 2027/01/06 13:20', 'No.004512']));
  assert.equal(await app.field('時刻').inputValue(), '13:20');
  await app.tap('開始時刻にする');
  await app.see(/^0:40:\d\d$/);
});
