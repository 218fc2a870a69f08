import assert from 'node:assert/strict';
import { test } from 'node:test';

import { serveApp, STATION } from './support/app';

const openApp = serveApp();

test('a forgotten End takes a time typed key by key, on the day that fits the stay', async (t) => {
  const app = await openApp(t, { at: '2027-01-06T19:00:00+09:00' });
  await app.park();
  await app.quickPlan('30', '200');
  await app.wait(14 * 60);
  await app.tap('駐車を終了');
  await app.answer('出庫時刻を直して終了');
  for (const [time, date] of [
    ['2130', '2027/01/06'],
    ['830', '2027/01/07'],
    ['21:30', '2027/01/06'],
  ]) {
    await app.fill('時刻', '');
    await app.field('時刻').pressSequentially(time, { delay: 50 });
    assert.deepEqual([await app.field('日付').inputValue(), await app.field('時刻').inputValue()], [date, time]);
  }
  await app.tap('この時刻で終了');
  await app.see('昨日 19:00〜21:30（2時間30分）');
});

test('parking again, answered hours later and 5 km on, asks where the car is', async (t) => {
  const app = await openApp(t);
  await app.park();
  await app.tap('戻る');
  await app.tap('ここに駐車');
  await app.see('駐車中の記録があります');
  await app.wait(180);
  await app.page.context().setGeolocation({ ...STATION, latitude: 35.7263 });
  await app.answer('終了して新しく駐車');
  await app.see('ピンは未設定');
  await app.answer('いまいる場所');
  await app.see('35.7263, 139.7671');
});
