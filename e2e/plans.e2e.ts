import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DOUBLE_TAP_MS } from '@/utils/taps';

import { serveApp, STATION } from './support/app';

const open = serveApp();
const SMALL_PHONE = { viewport: { width: 375, height: 667 } };

const typeIn = (app, text) => app.page.keyboard.type(text);
const openRow = (app, title) => app.press(app.group(title).getByRole('button').first());
const cards = (app) => app.button(/終日|8:00〜20:00/);
const words = async (locator) => (await locator.innerText()).replace(/[\s\p{Co}]+/gu, ' ').trim();

async function newPlan(app) {
  await app.tab('料金プラン');
  await app.tap('プランを作る');
}

async function fillAll(app, fields, within = undefined) {
  for (const [label, text] of Object.entries(fields)) await app.fill(label, text, within);
}

async function addRare(app, wording) {
  await app.tap('その他を追加');
  await app.tap(wording);
}

async function editInFull(app) {
  await app.park();
  await app.tap('料金を設定');
  await app.tap('詳しく入力');
}

/** Waits until the element is what a tap at its centre would hit, so neither scrolled away nor under the footer. */
const inView = async (app, locator) =>
  app.page.waitForFunction(
    (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    },
    await locator.elementHandle(),
  );

test('a day and night tariff with weekday, holiday and night caps takes 13 taps', async (t) => {
  const app = await open(t, SMALL_PHONE);
  await app.tab('料金プラン');
  await app.page.evaluate(`taps = 0, addEventListener('pointerdown', () => taps++, true)`);
  const tapAndType = async (label, text) => {
    await app.field(label).click();
    await typeIn(app, text);
  };
  await app.tap('プランを作る');
  await tapAndType('開始', '8');
  await tapAndType('終了', '20');
  await tapAndType('単位時間', '30');
  await tapAndType('料金', '200');
  await app.tap('料金を入力');
  await typeIn(app, '60');
  await tapAndType('料金', '100');
  await app.tap('最大料金を追加');
  await typeIn(app, '1500');
  await app.choose('8:00〜20:00');
  await app.choose('平日');
  await app.tap('土日祝 8:00〜20:00の最大料金を追加');
  await typeIn(app, '1000');
  await app.tap('全日 20:00〜8:00の最大料金を追加');
  await typeIn(app, '400');
  await app.tap('保存');

  const table = (await words(cards(app).filter({ hasText: '最大¥1,500' }).filter({ hasText: '・' }))).replaceAll(
    ' 繰り返しは未確認',
    '',
  );
  assert.equal(
    table,
    '30分 ¥200・最大¥1,500ほか 1/6 全日 8:00〜20:00 30分 ¥200 全日 20:00〜8:00 60分 ¥100 ' +
      '平日 8:00〜20:00 最大¥1,500 土日祝 8:00〜20:00 最大¥1,000 全日 20:00〜8:00 最大¥400',
  );
  assert.equal(await app.page.evaluate('taps'), 13);
});

test("a hospital's tiers", async (t) => {
  const app = await open(t, SMALL_PHONE);
  await editInFull(app);
  await addRare(app, /3時間まで 500円/);
  for (const [index, [hours, yen]] of [
    ['1', '200'],
    ['3', '500'],
    ['6', '700'],
  ].entries()) {
    if (index > 0) await app.tap('＋ ○時間まで ○円');
    await typeIn(app, hours);
    await app.fill('合計料金', yen, app.group(`段階${index + 1}`));
  }
  await app.tap('料金を入力');
  await typeIn(app, '1');
  await app.tap('単位時間の単位：分');
  await app.fill('料金', '100');
  assert.match(await words(app.group('料金の例')), /1時間 ¥200 3時間 ¥500 ひと晩 ¥1,300 24時間 ¥2,500/);
  await app.tap('保存');
  for (const [minutes, amount] of [
    [50, '¥200'],
    [11, '¥500'],
    [140, '¥700'],
    [170, '¥800'],
  ]) {
    await app.wait(minutes);
    await app.amountIs(amount);
  }
});

test('five days at an airport, begun in the quick form', async (t) => {
  const app = await open(t, SMALL_PHONE);
  await app.park();
  await app.tap('料金を設定');
  await fillAll(app, { 単位時間: '60', 料金: '200', '最大料金（あれば）': '1400' });
  await app.tap('詳しく入力');
  await addRare(app, /4日目以降/);
  await typeIn(app, '4');
  await app.fill('最大料金', '700');
  await app.tap('保存');
  await app.see('現在の料金');
  await app.wait(5 * 1440 - 60);
  await app.amountIs('¥5,600');
});

test('a typo is corrected in the same plan, whose name follows', async (t) => {
  const app = await open(t);
  await app.park();
  await app.quickPlan('30', '2000');
  await app.tap('プランを変更');
  await app.page.waitForFunction(() => [...document.querySelectorAll('input')].some(({ value }) => value === '2000'));
  await app.fill('料金', '200');
  await app.tap('この料金で計算');
  await app.wait(1);
  await app.amountIs('¥200');
  await app.end();
  await app.tab('料金プラン');
  assert.equal(await words(cards(app)), '30分 ¥200 1/6 全日 終日 30分 ¥200');
});

test('a double tap on a bin removes one row, which can be brought back', async (t) => {
  const app = await open(t, SMALL_PHONE);
  await newPlan(app);
  await fillAll(app, { 単位時間: '30', 料金: '200' });
  for (const yen of ['1200', '900']) {
    await app.tap('最大料金を追加');
    await typeIn(app, yen);
  }
  await app.choose('当日24時まで');
  for (const title of ['時間料金1', '最大料金1', '最大料金2']) {
    await openRow(app, title);
    await app.page.waitForTimeout(DOUBLE_TAP_MS);
    await app.button(`${title}を削除`).dblclick({ delay: 60 });
    assert.equal(await app.text('削除しました').count(), 1);
    await app.tap('元に戻す');
  }
  await app.tap('保存');
  assert.match(await words(cards(app).filter({ hasText: '・' })), /30分 ¥200 .*最大¥1,200 .*最大¥900$/);
});

test('a failed save brings its error into view, from a closed row or a closed 詳細', async (t) => {
  const app = await open(t, SMALL_PHONE);
  await newPlan(app);
  await fillAll(app, { 単位時間: '30', 料金: '200' });
  await app.tap('時間料金を追加');
  await fillAll(app, { 開始: '20', 終了: '8', 単位時間: '60', 料金: '100' });
  await app.tap('最大料金を追加');
  await typeIn(app, '1200');
  await app.tap('詳細');
  await app.press(app.page.getByRole('switch', { name: '計算できない条件がある' }));
  await app.fill('条件のメモ', 'あ'.repeat(1001));
  await app.tap('詳細');

  await app.tap('保存');
  await inView(app, app.text('「終日」と時間帯が重なっています'));
  await app.tap('時間料金2を削除');
  await app.tap('保存');
  await inView(app, app.text('1,000文字以内で入力してください'));
});

test('a gap is named with its span, and its button opens the editor at it', async (t) => {
  const app = await open(t, SMALL_PHONE);
  await editInFull(app);
  await fillAll(app, { 開始: '8', 終了: '20', 単位時間: '30', 料金: '200' });
  await app.tap('保存');
  await app.gone('新しいプラン');
  await app.see('20:00〜8:00の料金が未設定です');
  await app.tap('足りない時間帯を入力');
  await inView(app, app.field('単位時間'));
  assert.deepEqual([await app.field('開始').inputValue(), await app.field('終了').inputValue()], ['20:00', '8:00']);
  await typeIn(app, '60');
  await app.fill('料金', '100');
  await app.tap('保存');
  await app.wait(1);
  await app.amountIs('¥200');
});

test('the same figures at two car parks are two plans, and the first is offered unchanged on return', async (t) => {
  const app = await open(t);
  const parkAt = async (place) => {
    await app.page.context().setGeolocation(place);
    await app.park();
  };
  await parkAt(STATION);
  await app.quickPlan('30', '200', '1200');
  await app.end();
  await parkAt({ ...STATION, latitude: STATION.latitude + 0.045 });
  await app.quickPlan('30', '200', '1200');
  await app.tap('プランを変更');
  await app.tap('使用中を編集');
  await openRow(app, '時間料金1');
  await app.fill('料金', '300');
  await app.tap('保存');
  await app.see('30分 ¥300・最大¥1,200');
  await app.end();
  await parkAt(STATION);
  await app.tap('このプランを使う');
  await app.wait(1);
  await app.amountIs('¥200');
});

test('a past stay is given a plan, which reopens as it was last saved', async (t) => {
  const app = await open(t);
  await app.park();
  await app.wait(45);
  await app.end();
  await app.tab('履歴');
  await app.press(app.byId('history-entry'));
  await app.tap('料金を設定');
  await fillAll(app, { 単位時間: '30', 料金: '200', '無料時間（あれば）': '20', 'プラン名（なくても可）': '駅前' });
  await app.tap('この料金で計算');
  await app.amountIs('¥200');
  await app.tap('戻る');
  await app.tab('料金プラン');
  for (const [before, after] of [
    ['200', '250'],
    ['250', '300'],
  ]) {
    await app.tap(new RegExp(`^駅前.*¥${before}`));
    await openRow(app, '時間料金1');
    assert.equal(await app.field('料金').inputValue(), before);
    await app.fill('料金', after);
    await app.tap('保存');
  }
  await app.button(/^駅前.*¥300/).waitFor();
});
