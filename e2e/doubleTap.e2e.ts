/** Two copies of the app make the same journey, one by single taps and one by double taps, and must look the same. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { DOUBLE_TAP_MS } from '@/utils/taps';

import { serveApp } from './support/app';

const openApp = serveApp(() => ['--use-fake-device-for-media-stream']);
const START = Date.parse('2027-01-06T14:00:00+09:00');
const HOUR = 3_600_000;
const GAP_MS = 250;

/** Lets the test hold the clock that times taps, so that a slow machine cannot stretch a double tap into two. */
const HOLD_CLOCK = `{
  const now = performance.now.bind(performance);
  performance.now = () => window.heldAt ?? now();
}`;

async function openOne(t, viewport) {
  const prepare = async (page) => {
    await page.clock.setFixedTime(START);
    await page.addInitScript(HOLD_CLOCK);
  };
  const app = await openApp(t, { viewport, prepare, permissions: ['geolocation', 'camera'] });
  const tapTimes = async (control, times) => {
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    for (let count = 0; count < times; count++) {
      await app.page.evaluate(`window.heldAt = performance.now() + ${count === 0 ? 0 : GAP_MS}`);
      await app.page.mouse.click(x + width / 2 + count * 4, y + height / 2);
      await sleep(GAP_MS);
    }
    await app.page.evaluate('window.heldAt = undefined');
    await sleep(DOUBLE_TAP_MS - GAP_MS);
  };
  return { ...app, tapTimes };
}

async function openPair(t, viewport) {
  const apps = await Promise.all([openOne(t, viewport), openOne(t, viewport)]);
  const both = (act) => Promise.all(apps.map(act));
  const looks = () => both(({ page }) => page.locator('body').ariaSnapshot());
  const tapOn = async (find) => {
    await both((app, index) => app.tapTimes(find(app), index + 1));
    let [single, double] = await looks();
    for (let tries = 0; single !== double && tries < 40; tries++) {
      await sleep(GAP_MS);
      [single, double] = await looks();
    }
    assert.equal(double, single);
  };
  return {
    both,
    tapOn,
    tap: (name) => tapOn((app) => app.button(name).last()),
    tab: (name) => tapOn(({ page }) => page.getByRole('tab', { name })),
    fill: (name, value) => both((app) => app.fill(name, value)),
    hoursOn: (hours) => both(({ page }) => page.clock.setFixedTime(START + hours * HOUR)),
  };
}

for (const viewport of [
  { width: 375, height: 667 },
  { width: 320, height: 568 },
]) {
  test(`a double tap does one thing through a stay, at ${viewport.width} px`, async (t) => {
    const { both, tap, fill, hoursOn } = await openPair(t, viewport);
    await tap('ここに駐車');
    await tap('料金を設定');
    await fill('単位時間', '30');
    await fill('料金', '200');
    await tap('この料金で計算');
    await tap(/開始 .* を直す/);
    await tap('この時刻にする');
    await tap('この先の料金・内訳');
    await tap(/を出庫時刻にする/);
    await tap('戻る');
    await tap('車の方向');
    await tap('戻る');
    await tap('ピンを直す');
    await tap('ここに決定');
    await tap(/階・車室番号/);
    await tap(/写真を撮る/);
    await tap('撮影');
    await tap('写真1を開く');
    await tap('この写真を削除');
    await tap('削除する');
    await tap('完了');
    await tap('駐車券を読み取る');
    await tap('手で入力');
    await fill('日付', '1/6');
    await fill('時刻', '13:30');
    await tap('開始時刻にする');

    await hoursOn(13);
    await tap('戻る');
    await tap('ここに駐車');
    await tap('出庫時刻を直して終了');
    await tap('この時刻で終了して新しく駐車');
    await tap('戻る');
    await tap('ここに駐車');
    await tap('終了して新しく駐車');
    await tap('駐車を終了');
    await tap('終了する');
    await tap('駐車を再開');
    await tap('駐車を終了');
    await tap('終了する');
    await tap('ここに駐車');
    await tap('駐車を終了');
    await tap('終了する');
    await tap('広告を閉じる');
    await both((app) => app.see('駐車を終了しました'));
  });

  test(`a double tap does one thing on plans, signs, History and Settings, at ${viewport.width} px`, async (t) => {
    const { both, tap, tapOn, tab, fill } = await openPair(t, viewport);
    await tab('料金プラン');
    await tap('プランを作る');
    await fill('単位時間', '60');
    await fill('料金', '300');
    await tap('保存');

    await tap('看板を読み取る');
    const sign = ['普通車 30分 200円', '軽自動車 30分 100円', '1日最大 1,000円', '※イベント開催日は特別料金となります'];
    await both(async (app) => app.choosePicture(await app.printed(sign)));
    const [question] = await both((app) => app.group('質問'));
    await both((app) => app.group('質問').waitFor({ timeout: 90_000 }));
    while (await question.isVisible()) await tapOn((app) => app.group('質問').getByRole('button').first());
    await tap('この料金でここに駐車');
    await tap('駐車を終了');
    await tap('終了する');

    await tab('履歴');
    await tapOn((app) => app.byId('history-entry').last());
    await tap('この履歴を削除');
    await tap('削除する');
    await tab('設定');
    await tap(/^広告の非表示を購入/);
    await both((app) => app.see('購入済み'));
  });
}

test('quick repeats on one control, and a quick tap on its neighbour, all count', async (t) => {
  const app = await openOne(t, { width: 375, height: 667 });
  await app.tapTimes(app.button('ここに駐車'), 1);
  await app.tapTimes(app.button(/開始 .* を直す/), 1);
  await app.tapTimes(app.button('5分前'), 3);
  await app.button('5分前').click();
  await app.button('10分前').click();
  assert.equal(await app.field('時刻').inputValue(), '13:30');
});
