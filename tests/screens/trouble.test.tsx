import { act, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { addEventListener, getInitialURL } from 'expo-linking';

import { PARK_LINK, SESSION_LINK } from '@/constants/links';

import { createPhone } from '../support/phone';
import { jst } from '../support/plans';
import { openApp, tap, wait } from '../support/screens';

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
  const phone = await openApp(Object.assign(createPhone(), { beforeWrite: failOn(/^SELECT .* FROM feePlans/) }));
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

test('a ticket from the future is refused', async () => {
  const phone = await scan('駐車券を読み取る', ['入庫 2027/01/07 09:00']);
  await tap('開始時刻にする');
  expect(screen.getByText(/9:00）が、いまより先です/)).toBeOnTheScreen();
  expect(starts(phone)).toEqual([START]);
});

test('a ticket over a week old is asked about', async () => {
  const phone = await scan('駐車券を読み取る', ['入庫 2026/12/25 09:00']);
  await tap('開始時刻にする');
  expect(starts(phone)).toEqual([START]);
  await tap('この日時にする');
  expect(starts(phone)).toEqual([jst('2026-12-25 09:00')]);
});

test.each([
  [1, true],
  [11, false],
])('a plan saved by itself %i minutes before Park is offered: %s', async (minutes, offered) => {
  await openApp(Object.assign(createPhone(), { lines: [{ text: '30分 200円' }] }));
  for (const button of ['看板を読み取る', '撮影', '保存のみ']) await tap(button);
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await tap('ここに駐車');
  expect([screen.queryByText('さっき保存：30分 ¥200') !== null, screen.queryByTestId('amount')]).toEqual([
    offered,
    null,
  ]);
});

test('a refused camera leads to a review with blank fields', async () => {
  useCameraPermissions.mockReturnValue([{ granted: false }, null, async () => {}]);
  await openApp();
  await tap('看板を読み取る');
  expect(screen.getByText('カメラの利用が許可されていません')).toBeOnTheScreen();
  await tap('手で入力');
  expect(screen.getByLabelText('プラン名')).toHaveDisplayValue('');
});
