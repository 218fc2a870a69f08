import assert from 'node:assert/strict';
import { test } from 'node:test';

import { serveApp } from './support/app';

const openApp = serveApp();

test('park, plan, estimate, end and reload', async (t) => {
  const app = await openApp(t);
  await app.button('ここに駐車').dblclick();
  await app.see('35.6812, 139.7671');
  await app.quickPlan('３０分', '200', '１，２００円');
  await app.wait(18);
  await app.button(/14:30から ¥400\s*（あと12分）/).waitFor();
  await app.amountIs('¥200');

  await app.tap('開始 14:00 を直す');
  await app.tap('10分前');
  await app.tap('この時刻にする');
  await app.button(/14:20から ¥400\s*（あと2分）/).waitFor();
  await app.page.reload();
  await app.wait(5 * 60);
  await app.amountIs('¥1,200');
  await app.button(/最大料金に到達\s*（明日 13:50まで）/).waitFor();

  await app.tap('この先の料金・内訳');
  await app.tap('出庫の日時を指定');
  await app.fill('日付', '１月７日');
  await app.fill('時刻', '午後2時半');
  await app.amountIs('¥1,600');
  await app.tap('戻る');

  await app.end();
  await app.page.reload();
  await app.see('5時間28分');
  await app.tab('履歴');
  await app.page.getByRole('button', { name: '¥1,200' }).waitFor();
  assert.equal(await app.page.getByRole('button', { name: '¥1,200' }).count(), 1);
});

test('parking again asks first, and offers the plan used here without attaching it', async (t) => {
  const app = await openApp(t);
  await app.park();
  await app.quickPlan('60', '300');
  await app.wait(90);
  await app.tap('戻る');
  await app.tap('ここに駐車');
  await app.answer('終了して新しく駐車');
  await app.see('前回この近くで使用');
  assert.equal(await app.byId('amount').count(), 0);
  await app.tap('このプランを使う');
  await app.amountIs('¥300');

  await app.tap('この記録を破棄');
  await app.answer('破棄する');
  await app.see('¥600');
});

test('a gap gives its reason, and is mended from there', async (t) => {
  const app = await openApp(t);
  await app.park();
  await app.tap('料金を設定');
  await app.tap('詳しく入力');
  await app.fill('プラン名', '<b>"駅前"</b>🚗');
  await app.fill('開始', '800');
  await app.fill('終了', '翌2時');
  await app.fill('単位時間', '30');
  await app.fill('料金', '2.00');
  await app.tap('保存');
  await app.see('小数点は使えません');
  await app.fill('料金', '200');
  await app.tap('保存');
  await app.see('2:00〜8:00の料金が未設定です');
  await app.tap('足りない時間帯を入力');
  await app.fill('料金', '0');
  await app.tap('保存');
  await app.amountIs('¥200');
  await app.see('<b>"駅前"</b>🚗');
});

test('history: a forgotten end is corrected from the frozen rules, after the plan is deleted', async (t) => {
  const app = await openApp(t);
  await app.park();
  await app.quickPlan('60', '300');
  await app.wait(10 * 60 - 30);
  await app.end();
  await app.tab('料金プラン');
  await app.tap(/^60分 ¥300/);
  await app.tap('このプランを削除');
  await app.answer('削除する');
  await app.see('駐車場の料金を登録');

  await app.tab('履歴');
  await app.tap(/¥3,000/);
  await app.tap(/^終了 /);
  await app.fill('時刻', '13:00');
  await app.see(/終了時刻は開始時刻.*より後にしてください/);
  await app.fill('時刻', '15:30');
  assert.match(await app.group('変更前').innerText(), /¥3,000/);
  assert.match(await app.group('変更後').innerText(), /¥600/);
  await app.tap('この時刻にする');
  await app.amountIs('¥600');
  await app.press(app.byId('spot'));
  await app.fill('メモ', '柱の横');
  await app.tap('完了');
  await app.tap('戻る');
  await app.button(/¥600.*柱の横|柱の横.*¥600/).waitFor();
});

test('a reminder comes while the page is open', async (t) => {
  const app = await openApp(t, {
    prepare: (page) =>
      page.addInitScript(`window.shown = [];
        window.Notification = class { static permission = 'granted'; constructor(title) { shown.push(title); } addEventListener() {} };`),
  });
  await app.park();
  await app.quickPlan('60', '300', '1200');
  await app.wait(24 * 60 - 11);
  assert.deepEqual(await app.page.evaluate('shown'), []);
  await app.wait(1);
  assert.deepEqual(await app.page.evaluate('shown'), ['最大料金は14:00までです']);
});

test('the fourth end shows an ad, and a purchase removes the banners for good', async (t) => {
  const app = await openApp(t);
  for (let count = 0; count < 4; count++) {
    await app.park();
    await app.end();
  }
  await app.tap('広告を閉じる');
  await app.byId('ad-banner').waitFor();
  await app.tab('設定');
  await app.tap(/広告の非表示を購入/);
  await app.see('購入済み');
  await app.page.reload();
  await app.see('駐車を終了しました');
  assert.equal(await app.byId('ad-banner').count(), 0);
});

test('a second tab is told why it cannot open, and can once the first is closed', async (t) => {
  const app = await openApp(t);
  await app.park();
  const second = await app.page.context().newPage();
  await second.goto(app.page.url());
  await second.getByText('別のタブで開いています').waitFor();
  await app.page.close();
  await second.getByRole('button', { name: 'もう一度試す' }).click();
  await second.getByText('経過時間').waitFor();
});
