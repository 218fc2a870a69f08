import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { addEventListener, getInitialURL } from 'expo-linking';

import { PARK_LINK, SESSION_LINK } from '@/constants/links';

import { createPhone } from '../support/phone';
import { jst } from '../support/plans';
import { amount, endParking, openApp, quickPlan, tap, type, wait } from '../support/screens';

const START = jst('2027-01-06 14:00');
beforeEach(() => {
  jest.useFakeTimers({ now: START });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
const starts = (phone) => phone.query('SELECT startedAt / 1000 * 1000 FROM sessions').flat();
const failOn = (pattern) => (what) => {
  if (pattern.test(what)) throw new Error('disk full');
};

async function scan(button, lines) {
  const phone = await openApp(Object.assign(createPhone(), { lines: lines.map((text) => ({ text })) }));
  await tap('ここに駐車');
  await tap(button);
  await tap('撮影');
  return phone;
}

test('a Park that cannot be written says so, and the retry keeps the tapped time', async () => {
  const phone = await openApp();
  phone.beforeWrite = failOn(/^INSERT/);
  await tap('ここに駐車');
  expect(screen.getByText(/押した時刻（14:00）/)).toBeOnTheScreen();
  await wait(300_000);
  phone.beforeWrite = () => {};
  await tap('もう一度試す');
  expect(starts(phone)).toEqual([START]);
  expect(screen.getByRole('timer')).toHaveTextContent('0:05:00');
});

test('a note that cannot be written says so and is kept', async () => {
  const phone = await openApp();
  await tap('ここに駐車');
  phone.beforeWrite = failOn(/SET note/);
  type('メモ', '柱の横');
  await wait(1000);
  expect(screen.getByText(/^保存できませんでした/)).toBeOnTheScreen();
  phone.beforeWrite = () => {};
  fireEvent(screen.getByLabelText('メモ'), 'blur');
  await wait();
  expect(phone.query('SELECT note FROM sessions')).toEqual([['柱の横']]);
});

test('a link starts or ends nothing unasked, and the session link opens the session', async () => {
  getInitialURL.mockResolvedValueOnce(PARK_LINK);
  const phone = await openApp();
  const open = async (url) => {
    act(() => addEventListener.mock.calls.at(-1)[1]({ url }));
    await wait();
  };
  expect(starts(phone)).toEqual([]);
  await tap('ここに駐車');
  await tap('戻る');
  await open(PARK_LINK);
  await tap('キャンセル');
  await open('parkingmemo://end');
  expect(phone.query('SELECT endedAt FROM sessions')).toEqual([[null]]);
  await open(SESSION_LINK);
  expect(screen.getByText('経過時間')).toBeOnTheScreen();
});

test('a shortcut press during a session is asked about when the app comes to the front', async () => {
  const phone = await openApp();
  await tap('ここに駐車');
  act(() => phone.setForeground(false));
  await wait(3_600_000);
  phone.presses = [{ id: 'a', pressedAt: jst('2027-01-06 14:30'), fixes: [], search: 'finished' }];
  act(() => phone.setForeground(true));
  await wait();
  await tap('終了して新しく駐車');
  expect(screen.getByTestId('started-at')).toHaveTextContent('14:30');
});

test('a screen that crashes shows the recovery view, and the rest goes on', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await openApp();
  phone.beforeWrite = failOn(/FROM feePlans/);
  await tap('料金プラン', 'tab');
  expect(screen.getByText('画面を表示できませんでした')).toBeOnTheScreen();
  phone.beforeWrite = () => {};
  await tap('もう一度試す');
  expect(screen.getByText('駐車場の料金を登録')).toBeOnTheScreen();
});

test('a database from a newer version is explained', async () => {
  const phone = createPhone();
  await phone.launch();
  phone.query('PRAGMA user_version = 99');
  await openApp(phone);
  expect(screen.getByText('アプリの更新が必要です')).toBeOnTheScreen();
});

test('an empty reading leads to blank fields', async () => {
  await scan('看板を読み取る', []);
  expect(screen.getByText('料金を読み取れませんでした')).toBeOnTheScreen();
  expect(screen.getByLabelText('料金')).toHaveDisplayValue('');
});

test('a missing night rate must be filled in before the draft is saved', async () => {
  const phone = await scan('看板を読み取る', ['8:00～22:00 30分 200円']);
  await tap('下の欄に入力する');
  await tap('保存して計算');
  expect(phone.query('SELECT * FROM feePlans')).toEqual([]);
  type('単位時間', '60');
  type('料金', '100');
  await tap('保存して計算');
  expect(phone.query('SELECT startMin, endMin, unitYen FROM ratePeriods')).toEqual([
    [480, 1320, 200],
    [1320, 480, 100],
  ]);
});

test('a question with choices cannot be waved away, and a condition set aside stays beside the amount', async () => {
  await scan('看板を読み取る', ['30分 200円', '1日最大 1,000円', '※イベント開催日は特別料金となります']);
  expect(screen.queryByRole('button', { name: /直した|このままでよい/ })).toBeNull();
  await tap(/24時間/);
  await tap('この条件を除いて計算する');
  await tap('保存して計算');
  expect(amount()).toBe('¥200');
  expect(screen.getByText(/計算に含めていない条件：.*イベント開催日/)).toBeOnTheScreen();
});

test('a sign scanned from Home goes onto a session that has no plan', async () => {
  await openApp(Object.assign(createPhone(), { lines: [{ text: '30分 200円' }] }));
  await tap('ここに駐車');
  await tap('戻る');
  await tap('看板を読み取る');
  await tap('撮影');
  await tap('保存して計算');
  expect(amount()).toBe('¥200');
});

test('End keeps the amount that it asked about', async () => {
  const phone = await openApp();
  await tap('ここに駐車');
  await quickPlan('1', '200');
  await tap('駐車を終了');
  expect(screen.getByText(/^0分・¥200/)).toBeOnTheScreen();
  await wait(90_000);
  await tap('終了する');
  expect(phone.query('SELECT finalEstimateYen FROM sessions')).toEqual([[200]]);
});

test('End leaves the screen even while a memo is refused', async () => {
  await openApp();
  await tap('ここに駐車');
  type('車室番号', '1'.repeat(25));
  expect(screen.getByText('20文字以内で入力してください')).toBeOnTheScreen();
  await endParking();
  expect(screen.queryByText('経過時間')).toBeNull();
});

test('a ticket from the future is refused', async () => {
  const phone = await scan('駐車券を読み取る', ['入庫 2027/01/07 09:00']);
  await tap('開始時刻にする');
  expect(screen.getByText('未来の時刻は指定できません')).toBeOnTheScreen();
  expect(starts(phone)).toEqual([START]);
});

test('a ticket over a week old is asked about', async () => {
  const phone = await scan('駐車券を読み取る', ['入庫 2026/12/25 09:00']);
  await tap('開始時刻にする');
  expect(starts(phone)).toEqual([START]);
  await tap('この日時にする');
  expect(starts(phone)).toEqual([jst('2026-12-25 09:00')]);
});

test('a ticket a few minutes ahead of the phone is asked about', async () => {
  const phone = await scan('駐車券を読み取る', ['入庫 14:03']);
  await tap('前日の14:03');
  await tap('開始時刻にする');
  expect(starts(phone)).toEqual([jst('2027-01-05 14:03')]);
});

test('a refused camera leads to a review with blank fields', async () => {
  useCameraPermissions.mockReturnValue([{ granted: false }, null, async () => {}]);
  await openApp();
  await tap('看板を読み取る');
  expect(screen.getByText('カメラの利用が許可されていません')).toBeOnTheScreen();
  await tap('手で入力');
  expect(screen.getByLabelText('プラン名')).toHaveDisplayValue('');
});
