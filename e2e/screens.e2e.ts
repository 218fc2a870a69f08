/** Visits every screen in each condition, checks it, and leaves its picture in e2e/shots/. */
import assert from 'node:assert/strict';
import { test } from 'node:test';

import axe from 'axe-core';

import { STATION, serveApp } from './support/app';

const openApp = serveApp(() => ['--use-fake-device-for-media-stream']);

const CONDITIONS = {
  usual: {},
  small: { viewport: { width: 320, height: 568 } },
  'large-text': { viewport: { width: 320, height: 640 }, rootFontSize: '200%' },
  dark: { colorScheme: 'dark' },
};
/** Latin letters that belong in Japanese text: names, floors, bays and metres. */
const ALLOWED_LATIN = /Google|iPhone|\dk?m|\dF|B\d|C-12/g;

/** Text that reaches past the side of the screen, and controls too small for a thumb. */
function findLayoutFaults() {
  const faults = [];
  for (const element of document.querySelectorAll('div[dir], input, textarea, button, [role=radio], [role=tab]')) {
    const box = element.getBoundingClientRect();
    if (box.width === 0 || element.closest('[aria-hidden=true], [data-testid=grid-map]')) continue;
    const name = element.getAttribute('aria-label') ?? element.textContent;
    if (box.right > innerWidth + 1 || box.left < -1) faults.push(`off screen: ${name}`);
    if (!element.matches('div[dir]') && Math.min(box.width, box.height) < 44) faults.push(`too small: ${name}`);
  }
  return faults;
}

for (const [condition, { rootFontSize, ...options }] of Object.entries(CONDITIONS)) {
  test(`every screen is sound: ${condition}`, async (t) => {
    const app = await openApp(t, { ...options, permissions: ['geolocation', 'camera'] });
    const { page } = app;
    if (rootFontSize) await page.addStyleTag({ content: `html { font-size: ${rootFontSize} }` });
    await page.evaluate(axe.source);
    const faults = [];
    let count = 0;
    const check = async (screen, words) => {
      await app.see(words);
      await page.waitForTimeout(500);
      await page.screenshot({ path: `e2e/shots/${condition}/${String(++count).padStart(2, '0')}-${screen}.png` });
      const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
      const english = (await page.innerText('body')).replace(ALLOWED_LATIN, '').match(/[a-z]+/gi) ?? [];
      const found = [
        ...violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
        ...(await page.evaluate(findLayoutFaults)),
        ...english.map((word) => `English: ${word}`),
      ];
      faults.push(...found.map((fault) => `${screen}: ${fault}`));
    };

    await check('home-empty', 'まだ記録がありません');
    await app.tab('履歴');
    await check('history-empty', '履歴はまだありません');
    await app.tab('料金プラン');
    await check('plans-empty', '駐車場の料金を登録');
    await app.tab('設定');
    await check('settings', '許可済み');
    await app.tab('ホーム');
    await app.park();
    await check('session-no-plan', '35.6812, 139.7671');
    await app.tap('料金を設定');
    await check('choose-plan', '保存したプランはまだありません');
    await app.tap('詳しく入力');
    await app.fill('開始', '8');
    await app.fill('終了', '20');
    await app.tap('保存');
    await check('editor-errors', /入力してください/);
    await app.button('無料にする').scrollIntoViewIfNeeded();
    await check('editor-gap', '料金が未設定');
    await app.tap('戻る');
    await check('dialog', '入力した内容を破棄しますか？');
    await app.answer('破棄して戻る');
    await app.wait(1);
    await app.tap('看板を読み取る');
    await check('camera', '料金看板を撮る');
    await app.choosePicture('tests/cases/photos/sign-34.jpg');
    await check('sign-question', '質問があと');
    await app.tap('戻る');
    await app.tap('看板を読み取る');
    await app.choosePicture('tests/cases/photos/sign-27.jpg');
    await check('sign-review', '保存して計算');
    await app.press(app.group('時間料金2').getByRole('button').first());
    await check('sign-row', '単位時間');
    await app.tap('保存して計算');
    await app.amountIs('¥300');
    await app.wait(47);
    await page.context().setGeolocation({ ...STATION, latitude: 35.6814, longitude: 139.7675 });
    await check('session', '15:00から ¥1,200');
    await app.tap('この先の料金・内訳');
    await check('fee-details', 'いつまでに出る？');
    await app.tap('戻る');
    await app.tap('割引・サービス券');
    await app.tap('＋30分');
    await check('discount', '割引を取り消す');
    await app.tap('割引を取り消す');
    await app.press(app.byId('spot'));
    await app.choose('3F');
    await app.fill('車室番号', 'C-12');
    await app.fill('メモ', '赤い柱');
    await app.tap('写真を撮る');
    await app.tap('撮影');
    await app.tap('写真1を開く');
    await check('photo', 'とめた場所の写真');
    await app.tap('戻る');
    await check('spot-editor', '場所のメモ');
    await app.tap('完了');
    await check('session-memo', '3F C-12');
    await app.tap('車の方向');
    await check('direction', '距離だけを表示しています');
    await page.evaluate('dispatchEvent(new DeviceOrientationEvent("deviceorientationabsolute", { alpha: 160 }))');
    await page.waitForTimeout(1500);
    await check('direction-arrow', '矢印の方向に車があります');
    await app.tap('戻る');
    await app.button('地図を全画面で表示').press('Enter');
    await check('full-map', '車の位置');
    await app.tap('ピンを直す');
    await check('move-pin', 'ここに決定');
    await app.tap('戻る');
    await app.tap('駐車券を読み取る');
    await app.tap('手で入力');
    await check('ticket-review', '入庫の日時');
    await app.tap('戻る');
    await app.tap('戻る');
    await check('home-parked', '駐車中');
    await app.tap('料金と場所を見る');
    await app.tap('駐車を終了');
    await check('end', '出庫時刻を直して終了');
    await app.answer('終了する');
    await check('home', '¥900');
    await app.tab('料金プラン');
    await check('plans', '20分 ¥300');
    await app.tab('履歴');
    await check('history', '¥900');
    await app.press(app.byId('history-entry'));
    await check('details', '内訳');
    await app.tap(/^開始 /);
    await check('edit-time', '変更後');
    await app.tap('戻る');
    await app.tap('戻る');
    await page.context().clearPermissions();
    await app.tab('ホーム');
    await app.park();
    await check('session-no-location', '位置情報を取得できません');

    assert.deepEqual(faults, []);
  });
}
