import assert from 'node:assert/strict';
import { test } from 'node:test';

import { STATION, serveApp } from './support/app';

const openApp = serveApp(() => ['--use-fake-device-for-media-stream']);
const AT_STATION = '35.6812, 139.7671';
const WALKED_OFF = { latitude: 35.6838, longitude: 139.7702, accuracy: 5 };

const middleOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
};

test('the pin stays put as the driver walks off, and its circle is to scale', async (t) => {
  const app = await openApp(t, { geolocation: { ...STATION, accuracy: 40 } });
  await app.park();
  await app.see('誤差 約40m');
  const radius = Number(await app.byId('accuracy-circle').getAttribute('r'));
  assert.ok(Math.abs(radius / (await app.byId('scale-bar').boundingBox()).width - 40 / 20) < 0.02);

  await app.tap('車の方向');
  await app.see('車はこの近くです');
  await app.page.context().setGeolocation(WALKED_OFF);
  await app.see('398m');
  await app.tap('戻る');
  await app.tap('車と現在地を表示');
  const [, y] = await middleOf(app.page.getByRole('img', { name: '現在地' }));
  assert.ok(y > 76 && y < 280);
  await app.page.reload();
  await app.see(AT_STATION);
});

test('denied keeps the time; a retry after walking off asks first', async (t) => {
  const app = await openApp(t, { permissions: [] });
  await app.park();
  await app.see('位置情報の利用が許可されていません');
  await app.wait(20);
  await app.page.context().grantPermissions(['geolocation']);
  await app.tap('再取得');
  await app.see('駐車から20分たっています');
  await app.answer('いまいる場所を記録');
  await app.see(AT_STATION);
  assert.equal(await app.byId('started-at').innerText(), '14:00');
});

test('with no fix the wait ends, and the pin can be placed by its coordinates', async (t) => {
  const app = await openApp(t, { geolocation: undefined });
  await app.park();
  await app.see('位置を取得しています');
  await app.wait(0.25);
  await app.see('電波が届きませんでした');
  await app.tap('ピンを置く');
  await app.tap('ここに決定');
  await app.see('座標を入力するか');
  await app.page.getByRole('textbox', { name: 'ピンの座標' }).pressSequentially('34.7025, 135.4959');
  await app.tap('ここに決定');
  await app.see('手動で設定');
  await app.see('34.7025, 135.4959');
});

test('the pin is moved by dragging the map, and the move is undone', async (t) => {
  const app = await openApp(t);
  await app.park();
  await app.tap('ピンを直す');
  const [x, y] = await middleOf(app.page.getByRole('img', { name: '新しいピンの位置' }));
  const { mouse } = app.page;
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x, y + 160, { steps: 16 });
  await mouse.up();
  await app.tap('ここに決定');
  await app.see('手動で設定');
  await app.see(/^35\.681[56], 139\.7671$/);
  assert.equal(await app.byId('accuracy-circle').count(), 0);
  await app.tap('ピンを元に戻す');
  await app.see(AT_STATION);
  await app.see('誤差 約12m');
});

test('a rough pin puts floor, bay and photo first; they outlast a reload and go with their session', async (t) => {
  const app = await openApp(t, { geolocation: { ...STATION, accuracy: 90 }, permissions: ['geolocation', 'camera'] });
  const storedPhotos = () =>
    app.page.evaluate(`new Promise((resolve) => {
      indexedDB.open('parking-memo-photos').onsuccess = ({ target }) => {
        target.result.transaction('files').objectStore('files').count().onsuccess = (event) => resolve(event.target.result);
      };
    })`);
  await app.park();
  await app.see('屋内や地下では位置がずれます');
  assert.ok(
    (await app.text('場所のメモ').boundingBox()).y < (await app.text('料金プランが未設定です').boundingBox()).y,
  );
  await app.choose('B2');
  await app.fill('車室番号', 'Ｃ－１２');
  await app.tap('写真を撮る');
  await app.tap('撮影');
  await app.button('写真1を開く').waitFor();
  await app.page.reload();
  await app.see('B2 C-12');
  await app.page.waitForFunction('document.querySelector("img[src^=blob]")?.naturalWidth > 0');
  assert.equal(await storedPhotos(), 1);

  await app.end();
  await app.tap(/2027年1月6日/);
  await app.tap('この履歴を削除');
  await app.answer('削除する');
  await app.see('まだ記録がありません');
  assert.equal(await storedPhotos(), 0);
});
