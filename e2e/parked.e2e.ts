import assert from 'node:assert/strict';
import { test } from 'node:test';

import { serveApp, STATION } from './support/app';

const openApp = serveApp();
const SMALL_PHONE = { width: 375, height: 667 };
const HOURS = 60;

const boxOf = (app, id) => app.byId(id).boundingBox();
const rung = (app, name) => app.page.getByRole('radio', { name });
const scrollBy = async ({ page }, pixels) => {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, pixels);
};

/** Each is whole between the top of the screen and End, one under the other in the order given. */
async function assertAboveEnd(app, ids) {
  let top = 0;
  for (const id of ids) {
    const { y, height } = await boxOf(app, id);
    assert.ok(y >= top, `${id} is out of order`);
    top = y + height;
  }
  assert.ok(top <= (await app.button('駐車を終了').boundingBox()).y - 12, `${ids.at(-1)} ends at ${top}`);
}

/** Attaches a plan typed in the editor. Its first rate's row is open when `fill` runs. */
async function detailedPlan(app, fill) {
  await app.tap('料金を設定');
  await app.tap('詳しく入力');
  await fill();
  await app.tap('保存');
  await app.byId('started-at').waitFor();
}

for (const viewport of [SMALL_PHONE, { width: 320, height: 568 }]) {
  test(`at ${viewport.width} px, a rough pin and a filled memo leave the answers in view and in place`, async (t) => {
    const app = await openApp(t, { viewport, geolocation: { ...STATION, accuracy: 65 } });
    await app.park();
    await app.see('誤差 約65m');
    await assertAboveEnd(app, ['distance', 'spot']);
    await app.quickPlan('15', '330', '3300');
    await app.wait(63);
    await app.amountIs('¥1,650');
    const empty = await boxOf(app, 'spot');

    await app.press(app.byId('spot'));
    await app.choose('4F');
    await app.fill('車室番号', 'C-12');
    await app.fill('メモ', '赤い柱\nエレベーターを出て右');
    await app.tap('完了');
    await app.see('4F C-12');
    await app.see('15:15から ¥1,980');
    await app.see('16:15に最大 ¥3,300');
    await assertAboveEnd(app, ['distance', 'amount', 'prospects-calm', 'spot']);
    assert.deepEqual(await boxOf(app, 'spot'), empty);

    await scrollBy(app, 600);
    assert.equal(await app.byId('bar-amount').textContent(), '¥1,650');

    await app.tap('戻る');
    await app.see('料金と場所を見る');
    await app.amountIs('¥1,650');
    await app.see('15:15から ¥1,980');
    const spot = await boxOf(app, 'spot');
    assert.ok(spot.y + spot.height < viewport.height - 120);
  });
}

test("a mall's vouchers belong to one visit, and the next one leads with the plan", async (t) => {
  const app = await openApp(t, { viewport: SMALL_PHONE });
  await app.park();
  await app.quickPlan('30', '200');
  await app.wait(2 * HOURS + 10);
  await app.amountIs('¥1,000');
  await app.tap('割引・サービス券');
  await app.button('＋30分').dblclick();
  await app.amountIs('¥600');
  await app.tap('割引を取り消す');
  await app.amountIs('¥1,000');

  await app.tap('＋1時間');
  await app.fill('割引額', 'ひゃく');
  await app.tap('追加');
  await app.see('数字で入力してください');
  await app.fill('割引額', '１００円');
  await app.tap('追加');
  await app.amountIs('¥500');
  await app.tap('この先の料金・内訳');
  await app.see('割引・サービス券 1時間');
  assert.deepEqual(await app.byId('line-yen').allTextContents(), ['¥0', '¥600', '−¥100']);
  await app.tap('戻る');
  await app.end();

  await app.wait(7 * 24 * HOURS);
  await app.park();
  await app.tap('このプランを使う');
  await app.wait(2 * HOURS + 10);
  await app.amountIs('¥1,000');
});

test('an unsettled cap is one amount on day one, both on day two, and settled by one tap', async (t) => {
  const app = await openApp(t, { viewport: SMALL_PHONE });
  await app.park();
  await app.quickPlan('30', '200', '1200');
  await app.wait(10 * HOURS);
  await app.amountIs('¥1,200');
  await app.byId('prospects-capped').waitFor();
  assert.equal(await app.text('繰り返し適用されますか').count(), 0);

  await app.wait(19 * HOURS + 50);
  await app.amountIs('¥2,400〜');
  await app.see('1日5時間');
  await app.see('繰り返し ¥2,400');
  const answer = await app.button('1回限り ¥3,600').boundingBox();
  assert.ok(answer.y + answer.height < (await app.button('駐車を終了').boundingBox()).y);
  await app.tap('1回限り ¥3,600');
  await app.amountIs('¥3,600');
  await app.gone('繰り返し適用されますか');
});

test('a rung of the ladder becomes the leave-by time, which counts down and turns red', async (t) => {
  const app = await openApp(t, { at: '2027-01-06T20:00:00+09:00', viewport: SMALL_PHONE });
  await app.park();
  await app.quickPlan('30', '200', '1200');
  await app.wait(5);
  await app.press(app.byId('prospects-calm'));
  await rung(app, /^明日 20:00まで\s*¥1,200（最大）/).waitFor();
  await app.tap('出庫の日時を指定');
  await app.fill('時刻', '9:00');
  await app.see('明日 9:00に出庫すると');

  await app.press(rung(app, /^21:30まで\s*¥600/));
  await app.tap('戻る');
  await app.page.reload();
  await app.see('21:30までに出庫');
  await app.see('（あと1時間25分）');
  await app.wait(90);
  await app.see('出庫時刻 21:30を超過');
  await app.press(app.byId('prospects-overdue'));
  await app.tap('解除');
  await app.gone('を超過');
});

test("a meter's limit sets the leave-by time, and no later price is offered", async (t) => {
  const app = await openApp(t);
  await app.park();
  await detailedPlan(app, async () => {
    await app.fill('単位時間', '60');
    await app.fill('料金', '300');
    await app.tap('その他を追加');
    await app.tap(/制限時間 60分/);
    await app.fill('制限時間', '60分');
  });
  await app.see('制限時間 15:00まで');
  await app.wait(70);
  assert.match(await app.byId('prospects-overdue').textContent(), /^制限時間 15:00を超過（10分）/);
  assert.equal(await app.text(/から ¥/).count(), 0);
});

test('a gap is named, and its button opens the editor there', async (t) => {
  const app = await openApp(t);
  await app.park();
  await detailedPlan(app, async () => {
    await app.fill('開始', '8:00');
    await app.fill('終了', '20:00');
    await app.fill('単位時間', '30');
    await app.fill('料金', '200');
  });
  await app.see('20:00〜8:00の料金が未設定です');
  await app.tap('足りない時間帯を入力');
  assert.deepEqual([await app.field('開始').inputValue(), await app.field('終了').inputValue()], ['20:00', '8:00']);
  await app.fill('単位時間', '60');
  await app.fill('料金', '100');
  await app.tap('保存');
  await app.amountIs('¥200');
});
