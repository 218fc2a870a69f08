/** The twelve acceptance checks, through the screens. docs/acceptance.md lists them. */
import { act, screen, within } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { createPhone } from '../support/phone';
import { jst } from '../support/plans';
import { amount, endParking, openApp, quickPlan, tap, type, wait } from '../support/screens';

const START = jst('2027-01-06 14:00');
beforeEach(() => jest.useFakeTimers({ now: START }));

async function parked(settings = {}) {
  const phone = await openApp(Object.assign(createPhone(), settings));
  await tap('ここに駐車');
  act(() => phone.fix(12));
  await wait();
  return phone;
}

/** Moves the clock on without playing every second's tick. */
async function later(ms) {
  jest.setSystemTime(Date.now() + ms);
  await wait(1000);
}

async function editPlan(fill) {
  await tap('料金を設定');
  await tap('詳しく入力');
  type('プラン名', '駅前');
  type('単位時間', '30');
  type('料金', '200');
  await fill();
  await tap('保存');
}

test('1: Park with location gives the current time and a pin', async () => {
  const phone = await parked();
  expect(screen.getByText('経過時間')).toBeOnTheScreen();
  expect(screen.getByTestId('started-at')).toHaveTextContent('14:00');
  expect(screen.getByText('35.6812, 139.7671')).toBeOnTheScreen();
  expect(phone.query('SELECT locationStatus FROM sessions')).toEqual([['ok']]);
});

test('2: Park with location denied still saves the start time', async () => {
  const phone = await parked({ access: 'denied' });
  expect(screen.getByText('位置情報を取得できません')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '設定を開く' })).toBeOnTheScreen();
  expect(phone.query('SELECT startedAt / 1000, locationStatus FROM sessions')).toEqual([[START / 1000, 'denied']]);
});

test.each([
  ['切り捨て', '¥200', /15:30から ¥400（あと29分）/],
  ['切り上げ（通常）', '¥400', /15:30から ¥600（あと29分）/],
])('3: 61 minutes at ¥200 per 30 with 30 free, rounding %s, is %s', async (rounding, yen, next) => {
  await parked();
  await editPlan(async () => {
    await tap('無料時間を追加');
    type('無料時間', '30');
    await tap('詳細');
    await tap(rounding, 'radio');
  });
  await later(61 * MINUTE_MS);
  expect(amount()).toBe(yen);
  expect(screen.getByTestId(/^prospects/)).toHaveTextContent(next);
});

test('4: a public holiday is charged at the holiday rate', async () => {
  jest.setSystemTime(jst('2027-01-11 10:00'));
  await parked();
  await editPlan(async () => {
    await tap('平日', 'radio');
    await tap('料金を入力');
    type('単位時間', '30');
    type('料金', '500');
  });
  expect(amount()).toBe('¥500');
});

test('5: ten hours at ¥300 under a ¥1,200 cap is ¥1,200', async () => {
  await parked();
  await quickPlan('60', '300', '1200');
  await later(10 * HOUR_MS);
  expect(amount()).toBe('¥1,200');
  expect(screen.getByTestId('prospects-capped')).toHaveTextContent(/最大料金に到達（14:00まで）/);
});

test('6: unsupported conditions give the reason and no amount', async () => {
  await parked();
  await editPlan(async () => {
    await tap('詳細');
    await tap(/計算できない条件がある/, 'switch');
  });
  expect(screen.getByText('計算できない条件があります')).toBeOnTheScreen();
  expect(screen.queryByText(/¥/)).toBeNull();
});

test('7: a scanned sign is a draft until it is confirmed, and its capture is deleted', async () => {
  const phone = await parked({ lines: [{ text: '30分 200円' }, { text: '1日最大 1,000円' }] });
  phone.captures.add('file:///capture.jpg');
  await tap('看板を読み取る');
  await tap('撮影');
  expect(screen.queryByRole('button', { name: '保存して計算' })).toBeNull();
  await tap(/^入庫.*24時間/);
  expect(screen.getByLabelText('最大料金1')).toHaveTextContent(/入庫後24時間[^¥]*¥1,000/);
  expect(phone.query('SELECT * FROM feePlans')).toEqual([]);
  await tap('保存して計算');
  const caps = phone.query("SELECT rules ->> '$.caps[0].amountYen' FROM feePlans");
  expect([amount(), caps, phone.captures.size]).toEqual(['¥200', [[1000]], 0]);
});

test('8: a ticket from 40 minutes ago moves the start, once confirmed', async () => {
  const phone = await parked({ lines: [{ text: '入庫 2027/01/06 13:20' }] });
  await tap('駐車券を読み取る');
  await tap('撮影');
  expect(phone.query('SELECT startSource FROM sessions')).toEqual([['tap']]);
  await tap('開始時刻にする');
  expect(screen.getByRole('timer')).toHaveTextContent(/^0:40:0\d$/);
  expect(phone.query('SELECT startSource FROM sessions')).toEqual([['ticketScan']]);
});

test('9: the full-screen ad comes at the fourth end, and not again that day', async () => {
  await openApp();
  const shown = [];
  for (let count = 1; count <= 5; count++) {
    await tap('ここに駐車');
    await endParking();
    shown.push(screen.queryByRole('button', { name: '広告を閉じる' }) !== null);
    if (shown.at(-1)) await tap('広告を閉じる');
  }
  expect(shown).toEqual([false, false, false, true, false]);
});

test('10: buying removes the banners, and Restore does so again after a reinstall', async () => {
  async function bannersAfter(button) {
    await tap('設定', 'tab');
    if (button) await tap(button);
    await tap('履歴', 'tab');
    const onHistory = screen.queryAllByTestId('ad-banner').length;
    await tap('ホーム', 'tab');
    return [onHistory, screen.queryAllByTestId('ad-banner').length];
  }
  const { store } = await openApp();
  expect(await bannersAfter()).toEqual([1, 1]);
  expect(await bannersAfter(/広告の非表示を購入/)).toEqual([0, 0]);
  screen.unmount();

  // The store is out of reach at launch, so that only Restore can bring the purchase back.
  store.outcome = 'unreachable';
  await openApp(Object.assign(createPhone(), { store }));
  store.outcome = 'purchased';
  expect(await bannersAfter()).toEqual([1, 1]);
  expect(await bannersAfter('購入を復元')).toEqual([0, 0]);
});

test('11: deleting a history entry deletes its photo file', async () => {
  const phone = await parked();
  await tap(/階・車室番号/);
  await tap('写真を撮る');
  await tap('撮影');
  await tap('完了');
  await endParking();
  expect(phone.files.size).toBe(1);
  await tap('履歴', 'tab');
  await tap(/2027年1月6日/);
  await tap('この履歴を削除');
  await tap('削除する');
  expect(screen.getByText('履歴はまだありません')).toBeOnTheScreen();
  expect([phone.files.size, phone.query('SELECT * FROM photos')]).toEqual([0, []]);
});

test('12: a reminder waits for ten minutes before the cap resets, until End', async () => {
  const phone = await parked();
  await quickPlan('60', '300', '1200');
  const [[startedAt]] = phone.query('SELECT startedAt FROM sessions');
  expect(phone.reminders[0]).toMatchObject({
    at: startedAt + 24 * HOUR_MS - 10 * MINUTE_MS,
    title: '最大料金は14:00までです',
  });
  await endParking();
  expect(phone.reminders).toEqual([]);
  expect(within(screen.getByTestId('just-ended')).getByText('¥300')).toBeOnTheScreen();
});
