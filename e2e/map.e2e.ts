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

const SMALL_PHONE = { width: 375, height: 667 };
const METRES_PER_DEGREE = 110_953;
const northOfStation = (metres) => ({
  ...STATION,
  latitude: STATION.latitude + metres / METRES_PER_DEGREE,
  accuracy: 5,
});

/** Both markers are on top at their own middles, so nothing covers them and neither is off the screen. */
async function assertBothInView({ page }) {
  for (const name of ['現在地', '車の位置']) {
    const marker = page.getByRole('img', { name, exact: true }).filter({ visible: true });
    const [x, y] = await middleOf(marker);
    const map = await page.getByTestId('grid-map').filter({ visible: true }).elementHandle();
    assert.ok(await map.evaluate((node, at) => node.contains(document.elementFromPoint(...at)), [x, y]), name);
  }
}

test('the pin stays put as the driver walks off, and its circle is to scale', async (t) => {
  const app = await openApp(t, { geolocation: { ...STATION, accuracy: 40 } });
  await app.park();
  await app.see('誤差 約40m');
  const metresOfBar = Number(/\d+/.exec(await app.text('↑北').innerText()));
  const [circle, bar] = await Promise.all(['accuracy-circle', 'scale-bar'].map((id) => app.byId(id).boundingBox()));
  assert.ok(Math.abs((circle.width / 2 / bar.width) * metresOfBar - 40) < 1);

  await app.page.context().setGeolocation(WALKED_OFF);
  await app.see('南西へ 398m・徒歩5分');
  await app.page.reload();
  await app.see(AT_STATION);
});

test('300 m from a good pin, after a reload, both maps frame both ends and lead to Car direction', async (t) => {
  const app = await openApp(t, { viewport: SMALL_PHONE });
  await app.park();
  await app.see('車はこの近くです');
  await app.page.context().setGeolocation(northOfStation(300));
  await app.page.reload();
  await app.see('南へ 300m・徒歩4分');
  await assertBothInView(app);
  await app.tap('地図を全画面で表示');
  await app.button('ピンを直す').waitFor();
  await app.see('南へ 300m・徒歩4分');
  await assertBothInView(app);
  await app.tap('南へ 300m・徒歩4分');
  await app.see('距離だけを表示しています');
});

test('550 m from a rough pin the arrow points; standing still keeps it, and a lost signal is told', async (t) => {
  const app = await openApp(t, { viewport: SMALL_PHONE, geolocation: { ...STATION, accuracy: 600 } });
  await app.park();
  await app.see('車まで 850m以内');
  await app.wait(0.25);
  await app.button('再取得').waitFor();
  await app.page.context().setGeolocation(northOfStation(550));
  await app.tap('南へ 約550m・徒歩7分');
  await app.see('ピンは誤差 約600mです。');
  // Chromium reports once that it has no compass, so the stand-in keeps reporting, as a real one does.
  await app.page.evaluate(
    `setInterval(() => dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', { alpha: 20 })), 200)`,
  );
  const arrow = app.page.getByRole('img', { name: '車の方向を指す矢印' });
  await arrow.waitFor();
  await app.page.waitForTimeout(8000);
  assert.deepEqual([await arrow.count(), await app.text('この近く').count()], [1, 0]);
  await app.page.context().setGeolocation(null);
  await app.see('空の見える場所へ');
});

/** A receiver that takes 2 s to start and then reports each second. `watches` holds those that are running. */
const SLOW_RECEIVER = `{
  window.watches = new Set();
  navigator.geolocation.watchPosition = (report) => {
    let seconds = 0;
    const id = setInterval(() => ++seconds >= 2 && report({ coords: ${JSON.stringify(STATION)} }), 1000);
    watches.add(id);
    return id;
  };
  navigator.geolocation.clearWatch = (id) => (clearInterval(id), watches.delete(id));
}`;

test('a phone locked straight after Park has its pin, and an idle Home stops locating', async (t) => {
  const app = await openApp(t, { prepare: (page) => page.addInitScript(SLOW_RECEIVER) });
  await app.page.waitForFunction('watches.size === 1');
  await app.wait(0.5);
  assert.equal(await app.page.evaluate('watches.size'), 0);

  await app.page.reload();
  await app.page.waitForFunction('watches.size === 1');
  await app.page.waitForTimeout(2500);
  await app.page.evaluate(`addEventListener('click', () => setTimeout(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  }, 500), true)`);
  await app.park();
  await app.see(AT_STATION);
  await app.page.waitForFunction('watches.size === 0');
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
  await app.see('座標を入力してください');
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
  await app.tap('元に戻す');
  await app.see(AT_STATION);
  await app.see('誤差 約12m');
});

test('a tap on the map moves the crosshair, unless it is the second of a double tap on ピンを直す', async (t) => {
  const app = await openApp(t);
  await app.park();
  await app.button('ピンを直す').scrollIntoViewIfNeeded();
  await app.page.waitForTimeout(600);
  const [x, y] = await middleOf(app.button('ピンを直す'));
  await app.page.mouse.dblclick(x, y, { delay: 40 });
  const coordinates = app.page.getByRole('textbox', { name: 'ピンの座標' });
  await app.page.waitForTimeout(600);
  assert.equal(await coordinates.inputValue(), AT_STATION);
  await app.page.mouse.click(40, 200);
  await app.page.waitForTimeout(300);
  assert.notEqual(await coordinates.inputValue(), AT_STATION);
});

test('a pinch zooms about the place between the fingers', async (t) => {
  const app = await openApp(t, { hasTouch: true });
  await app.park();
  await app.tap('ピンを直す');
  const car = app.page.getByRole('img', { name: '車の位置' }).filter({ visible: true });
  await app.button('ここに決定').waitFor();
  const [x, y] = await middleOf(car);
  const browser = await app.page.context().newCDPSession(app.page);
  const fingers = (type, apart) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: apart ? [-1, 1].map((side) => ({ x: x - 60, y: y + side * apart })) : [],
    });
  await fingers('touchStart', 30);
  for (let apart = 35; apart <= 120; apart += 5) await fingers('touchMove', apart);
  await fingers('touchEnd');
  await app.see('↑北');
  const [pinchedX, pinchedY] = await middleOf(car);
  assert.ok(pinchedX > x + 50 && Math.abs(pinchedY - y) < 15, `${pinchedX - x}, ${pinchedY - y}`);
});

test('a rough pin urges a floor, bay and photo, in a card that stays put; they outlast a reload and go with their session', async (t) => {
  const app = await openApp(t, { geolocation: { ...STATION, accuracy: 90 }, permissions: ['geolocation', 'camera'] });
  const storedPhotos = () =>
    app.page.evaluate(`new Promise((resolve) => {
      indexedDB.open('parking-memo-photos').onsuccess = ({ target }) => {
        target.result.transaction('files').objectStore('files').count().onsuccess = (event) => resolve(event.target.result);
      };
    })`);
  await app.park();
  await app.see('階・車室番号を残すと確実');
  const card = await app.byId('spot').boundingBox();
  await app.press(app.byId('spot'));
  await app.choose('B2');
  await app.fill('車室番号', 'Ｃ－１２');
  await app.fill('メモ', '赤い柱');
  await app.tap('写真を撮る');
  await app.tap('撮影');
  await app.button('写真1を開く').waitFor();
  await app.page.reload();
  await app.see('B2 C-12');
  assert.deepEqual(await app.byId('spot').boundingBox(), card);
  await app.page.waitForFunction('document.querySelector("img[src^=blob]")?.naturalWidth > 0');
  assert.equal(await storedPhotos(), 1);

  await app.end();
  await app.tab('履歴');
  await app.tap(/B2 C-12/);
  await app.tap('この履歴を削除');
  await app.answer('削除する');
  await app.see('まだ記録がありません');
  assert.equal(await storedPhotos(), 0);
});
