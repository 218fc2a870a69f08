import { fireEvent, screen } from '@testing-library/react-native';

import { jst, period, rollingCap } from '../support/plans';
import { amount, openApp, quickPlan, tap, type, wait } from '../support/screens';
import { clockTo, phoneWithStay, stays } from './support';

const entry = () => screen.getByTestId('history-entry');
const AN_HOUR = { from: '2027-01-06 14:00:10', until: '2027-01-06 15:00:05' };

/** Opens History some weeks after one stay. */
async function openHistory(stay = {}, change = undefined) {
  const phone = await phoneWithStay({ ...AN_HOUR, ...stay });
  if (change) phone.query(`UPDATE sessions SET ${change}`);
  await clockTo('2027-01-27 12:00');
  await openApp(phone);
  await tap('履歴', 'tab');
  return phone;
}

async function openEntry(...how) {
  const phone = await openHistory(...how);
  await tap(/年.*月.*日/);
  return phone;
}

async function moveEnd(time) {
  await tap(/^終了 .* を直す/);
  await tap(/^\d+:\d\d$/);
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(jst(time)));
  await tap('この時刻にする');
}

test('a past stay takes a plan and a discount, and costs what End would have stored', async () => {
  const phone = await openEntry({ rules: null, until: '2027-01-06 15:00:50' });
  await quickPlan('30', '200');
  expect(amount()).toBe('¥600');
  await tap(/割引・サービス券/);
  await tap('＋30分');
  expect([amount(), stays(phone)]).toEqual(['¥400', [['01-06 14:00', '01-06 15:01', 400]]]);
});

test('its unsettled cap is marked on its card, and settled in its details', async () => {
  const rules = { periods: [period(60, 100)], caps: [rollingCap(1000, { repeats: 'unknown' })] };
  await openHistory({ rules, until: '2027-01-08 13:30' });
  await tap(/¥2,000〜/);
  await tap('1回限り ¥3,400');
  expect(amount()).toBe('¥3,400');
});

test("its floor, bay and note are corrected, and its card shows them by the note's first line", async () => {
  await openEntry();
  await tap(/階・車室番号/);
  await tap('3F', 'radio');
  type('車室番号', 'C-12');
  type('メモ', '\n赤い柱\n2行目');
  await tap('完了');
  await tap('戻る');
  expect(entry()).toHaveTextContent(/3F C-12 赤い柱/);
  expect(entry()).not.toHaveTextContent(/2行目/);
});

test('a note typed without a pause survives the app being closed at once', async () => {
  const phone = await openEntry();
  await tap(/階・車室番号/);
  const note = 'エレベーターを降りて右、赤い柱の横';
  for (let length = 1; length <= note.length; length++) {
    type('メモ', note.slice(0, length));
    await wait(100);
  }
  await phone.launch();
  expect(phone.query('SELECT note FROM sessions')).toEqual([[note]]);
});

test('text that cannot be kept is asked about once, and never after the entry is deleted', async () => {
  const phone = await openEntry();
  await tap(/階・車室番号/);
  type('車室番号', '1'.repeat(21));
  type('メモ', 'あ'.repeat(20_001));
  await tap('戻る');
  await tap('破棄して戻る');
  await tap('この履歴を削除');
  await tap('削除する');
  expect(screen.queryByText('破棄して戻る')).toBeNull();
  expect(screen.getByText('履歴はまだありません')).toBeOnTheScreen();
  expect(stays(phone)).toEqual([]);
});

test('an end moved by more than a week is asked about', async () => {
  const phone = await openEntry();
  await moveEnd('2027-01-26 15:00');
  expect(stays(phone)).toEqual([['01-06 14:00', '01-06 15:00', 400]]);
  await tap('この日時にする');
  expect(stays(phone)).toEqual([['01-06 14:00', '01-26 15:00', 192_400]]);
});

test('an end before the start is refused in words about the end', async () => {
  await openEntry();
  await moveEnd('2027-01-06 13:00');
  expect(screen.getByText('終了時刻は開始時刻（1/6 14:00）より後にしてください')).toBeOnTheScreen();
});

test('a date in another year shows it', async () => {
  await openEntry({ from: '2026-12-31 23:00', until: '2027-01-01 00:10' });
  expect(screen.getByText('2026/12/31 23:00')).toBeOnTheScreen();
  expect(screen.getByText('1/1 0:10')).toBeOnTheScreen();
});

test.each([`'{"name":'`, `'{"name":"駅前","periods":3}'`])(
  'a frozen plan damaged to %s is named, keeps its amount, and can be replaced',
  async (damage) => {
    await openHistory({}, `frozenPlan = ${damage}`);
    expect(entry()).toHaveTextContent(/¥400料金プランの記録が壊れています/);
    await tap(/¥400/);
    expect(screen.getByText('料金プランの記録が壊れています')).toBeOnTheScreen();
    await quickPlan('60', '500');
    expect(amount()).toBe('¥500');
    expect(screen.queryByText('料金プランの記録が壊れています')).toBeNull();
  },
);

test('the breakdown adds up to the stored amount, even where the rules now give another', async () => {
  await openEntry({}, 'finalEstimateYen = 550');
  expect(amount()).toBe('¥550');
  expect(screen.getAllByText('¥550').length).toBeGreaterThan(1);
  expect(screen.queryByText('¥400')).toBeNull();
});

test('an error toast goes with its screen', async () => {
  const walkTo = () => Promise.reject(new Error('no map app'));
  await openApp(await phoneWithStay(), (device) => ({ ...device, mapApps: { walkTo } }));
  await tap(/地図アプリ/);
  await tap(/Google/);
  expect(screen.getByText('地図アプリを開けませんでした')).toBeOnTheScreen();
  await tap('戻る');
  expect(screen.queryByText('地図アプリを開けませんでした')).toBeNull();
});
