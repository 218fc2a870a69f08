import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { addEventListener } from 'expo-linking';

import { PARK_LINK } from '@/constants/links';

import { jst, period, rollingCap } from '../support/plans';
import { amount, endParking, openApp, tap, wait } from '../support/screens';
import { appState, clockTo, phoneWithStay, stays } from './support';

const bill = () => screen.queryByTestId('bill')?.props.children;
const justEnded = () => within(screen.getByTestId('just-ended'));
const side = (label) => within(screen.getByLabelText(label));
const openStay = async (stay?) => openApp(await phoneWithStay(stay));

async function turnWheel(time) {
  await tap(/^\d+:\d\d$/);
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(jst(time)));
}

describe('End', () => {
  test('follows the clock while its question is open, and stores what it last showed', async () => {
    const phone = await openStay();
    await clockTo('2027-01-06 14:25');
    await tap('駐車を終了');
    expect(bill()).toBe('¥200');
    await clockTo('2027-01-06 17:25');
    expect(bill()).toBe('¥1,400');
    expect(screen.getByText('14:00〜17:25\n3時間25分')).toBeOnTheScreen();
    await tap('終了する');
    expect(stays(phone)).toEqual([['01-06 14:00', '01-06 17:25', 1400]]);
    expect(justEnded().getByText('¥1,400')).toBeOnTheScreen();
  });

  test('shows both figures of an unsettled cap, and Home marks the lower', async () => {
    await openStay({ rules: { periods: [period(60, 100)], caps: [rollingCap(1000, { repeats: 'unknown' })] } });
    await clockTo('2027-01-08 13:30');
    await tap('駐車を終了');
    expect(bill()).toBe('¥2,000〜');
    expect(screen.getByText(/最大料金が1回限りなら ¥3,400/)).toBeOnTheScreen();
    await tap('終了する');
    expect(justEnded().getByText('¥2,000〜')).toBeOnTheScreen();
  });

  test('can be given the time at which the driver left', async () => {
    const phone = await openStay({ from: '2027-01-06 14:00:40' });
    await clockTo('2027-01-07 11:00');
    await tap('駐車を終了');
    await tap('出庫時刻を直して終了');
    await turnWheel('2027-01-06 15:00');
    expect(side('変更後').getByText('¥400')).toBeOnTheScreen();
    await tap('この時刻で終了');
    expect(stays(phone)).toEqual([['01-06 14:00', '01-06 15:00', 400]]);
    expect(justEnded().getByText('昨日 14:00〜15:00（1時間）')).toBeOnTheScreen();
    expect(appState(phone).completedSessions).toBe(1);
  });

  test('takes a clock time that only yesterday had for yesterday, unless the driver has set the date', async () => {
    await openStay({ from: '2027-01-06 19:00' });
    await clockTo('2027-01-07 09:00');
    await tap('駐車を終了');
    await tap('出庫時刻を直して終了');
    const turn = (time) => fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(jst(time)));
    await turnWheel('2027-01-07 21:30');
    expect(side('変更後').getByText(/1\/6 21:30まで/)).toBeOnTheScreen();
    turn('2027-01-06 08:30');
    expect(side('変更後').getByText(/1\/7 8:30まで/)).toBeOnTheScreen();
    turn('2027-01-06 08:30');
    turn('2027-01-06 08:00');
    expect(screen.getByText(/^終了時刻は開始時刻/)).toBeOnTheScreen();
  });

  test('with no plan says how to add one', async () => {
    await openStay({ rules: null });
    await endParking();
    await tap(/タップして料金を設定/);
    expect(screen.getByRole('button', { name: '料金を設定' })).toBeOnTheScreen();
  });

  test('can be taken back for a short while, also after a restart, and counts once', async () => {
    const phone = await openStay();
    await clockTo('2027-01-06 14:25');
    await endParking();
    screen.unmount();
    await clockTo('2027-01-06 14:33');
    await openApp(phone);
    await tap('駐車を再開');
    expect([amount(), stays(phone)]).toEqual(['¥400', [['01-06 14:00', null, null]]]);
    expect(phone.glance).not.toBeNull();
    await endParking();
    expect(appState(phone).completedSessions).toBe(1);
    await clockTo('2027-01-06 14:44');
    expect(screen.queryByText('駐車を再開')).toBeNull();
    expect(screen.getByTestId('history-entry')).toHaveTextContent(/¥400/);
  });

  test('leaves its stay on Home, though that was moved back past an older one', async () => {
    await openStay({ until: '2027-01-06 14:01' });
    await tap('ここに駐車');
    await tap(/開始 .* を直す/);
    await tap('5分前');
    await tap('10分前');
    await tap('この時刻にする');
    await endParking();
    expect(justEnded().getByText('13:46〜14:01（15分）')).toBeOnTheScreen();
    await clockTo('2027-01-06 15:00');
    expect(screen.getByTestId('history-entry')).toHaveTextContent(/13:46/);
  });
});

describe('parking again after a forgotten End', () => {
  async function askAgain() {
    const phone = await openStay();
    await clockTo('2027-01-07 10:50');
    await tap('戻る');
    await tap('ここに駐車');
    return phone;
  }

  test('shows the amount and follows the clock', async () => {
    const phone = await askAgain();
    expect(bill()).toBe('¥8,400');
    await clockTo('2027-01-07 11:10');
    expect(bill()).toBe('¥8,600');
    await tap('終了して新しく駐車');
    expect(stays(phone)).toEqual([
      ['01-06 14:00', '01-07 11:10', 8600],
      ['01-07 11:10', null, null],
    ]);
    await tap('ピンを立てない');
  });

  test('can correct the end first, and then parks', async () => {
    const phone = await askAgain();
    await tap('出庫時刻を直して終了');
    await turnWheel('2027-01-06 16:00');
    await tap('この時刻で終了して新しく駐車');
    expect(stays(phone)).toEqual([
      ['01-06 14:00', '01-06 16:00', 800],
      ['01-07 10:50', null, null],
    ]);
    expect(screen.getByTestId('started-at')).toHaveTextContent('10:50');
  });

  test('changes nothing if the correction is left', async () => {
    const phone = await askAgain();
    await tap('出庫時刻を直して終了');
    await tap('戻る');
    expect(stays(phone)).toEqual([['01-06 14:00', null, null]]);
  });

  test('by a link takes the place of an End question that was left open', async () => {
    const phone = await openStay();
    await tap('駐車を終了');
    act(() => addEventListener.mock.calls.at(-1)[1]({ url: PARK_LINK }));
    await wait();
    await tap('終了して新しく駐車');
    expect(screen.queryByText('終了する')).toBeNull();
    expect(stays(phone)).toHaveLength(2);
  });
});

test("a shortcut's press is priced up to the press, and is asked about until it is answered", async () => {
  const phone = await openStay();
  await clockTo('2027-01-07 12:00');
  phone.presses = [{ id: 'a', pressedAt: jst('2027-01-07 09:10'), fixes: [], search: 'finished' }];
  act(() => phone.setForeground(true));
  await wait();
  expect(bill()).toBe('¥7,800');
  await tap('出庫時刻を直して終了');
  await tap('戻る');
  await tap('出庫時刻を直して終了');
  await turnWheel('2027-01-07 10:00');
  expect(screen.getByText('終了時刻は次の駐車の開始（9:10）より前にしてください')).toBeOnTheScreen();
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(jst('2027-01-06 15:00')));
  await tap('この時刻で終了して新しく駐車');
  expect(stays(phone)).toEqual([
    ['01-06 14:00', '01-06 15:00', 400],
    ['01-07 09:10', null, null],
  ]);
  expect(phone.presses).toEqual([]);
  expect(screen.getByTestId('started-at')).toHaveTextContent('9:10');
});

describe('a preview', () => {
  test('shows what is then saved, whatever the seconds of the old start', async () => {
    await openStay({ from: '2027-01-06 11:00:45' });
    await clockTo('2027-01-06 11:20:30');
    await tap(/開始 .* を直す/);
    await turnWheel('2027-01-06 10:20');
    expect(side('変更後').getByText('¥600')).toBeOnTheScreen();
    expect(side('変更後').getByText(/1時間1分/)).toBeOnTheScreen();
    await tap('この時刻にする');
    expect(amount()).toBe('¥600');
  });

  test('takes the minute after midnight as today', async () => {
    await openStay({ from: '2027-01-06 23:30:45' });
    await clockTo('2027-01-07 00:00:05');
    await tap('駐車を終了');
    expect(screen.getByText('昨日 23:30〜今日 0:00\n30分')).toBeOnTheScreen();
    await tap('出庫時刻を直して終了');
    expect(side('変更後').getByText(/1\/7 0:00まで/)).toBeOnTheScreen();
  });
});

describe('with the clock set back before the start', () => {
  test('a correction names the cause', async () => {
    await openStay();
    await clockTo('2027-01-06 09:00');
    await tap(/開始 .* を直す/);
    await tap('5分前');
    await tap('この時刻にする');
    expect(screen.getByText(/^端末の時計が、開始時刻より前/)).toBeOnTheScreen();
    expect(screen.queryByText(/空き容量/)).toBeNull();
  });

  test('End names the cause and stores no length or amount, until the end is corrected', async () => {
    const phone = await openStay();
    await clockTo('2027-01-06 09:00');
    await tap('駐車を終了');
    expect(bill()).toBeUndefined();
    expect(screen.getByText(/端末の時計が、開始時刻（14:00）より前/)).toBeOnTheScreen();
    await tap('終了する');
    await clockTo('2027-01-06 16:00');
    expect(screen.getByTestId('history-entry')).toHaveTextContent(/時間と金額は不明/);
    expect(screen.getByTestId('history-entry')).not.toHaveTextContent(/0分|¥/);
    await tap(/時間と金額は不明/);
    await tap(/^開始 .* を直す/);
    await tap('5分前');
    expect(side('変更後').queryByText(/¥|まで/)).toBeNull();
    await tap('この時刻にする');
    expect([stays(phone), screen.getAllByText('不明').length]).toEqual([[['01-06 13:55', '01-06 13:55', null]], 2]);
    await tap(/^開始 .* を直す/);
    await turnWheel('2027-01-06 14:00');
    await tap('この時刻にする');
    await tap(/^終了 不明/);
    await turnWheel('2027-01-06 15:00');
    await tap('この時刻にする');
    expect(stays(phone)).toEqual([['01-06 14:00', '01-06 15:00', 400]]);
  });
});

describe('a full-screen ad', () => {
  async function endWithAdDueIn(ms) {
    const phone = await phoneWithStay();
    phone.keyValues.set('appState', JSON.stringify({ completedSessions: 3 }));
    const loadInterstitial = (ads) => () => new Promise((done) => setTimeout(done, ms)).then(ads.loadInterstitial);
    await openApp(phone, (device) => ({
      ...device,
      ads: { ...device.ads, loadInterstitial: loadInterstitial(device.ads) },
    }));
    await endParking();
    return phone;
  }

  test('opens over Home', async () => {
    await endWithAdDueIn(2000);
    await wait(5000);
    expect(screen.getByText('広告を閉じる')).toBeOnTheScreen();
  });

  test.each([
    ['over another tab', 2000, () => tap('設定', 'tab')],
    ['over another screen', 2000, () => tap(/駐車を終了しました/)],
    ['over the resumed stay', 2000, () => tap('駐車を再開')],
    ['on a locked phone, to wait over Park', 2000, (phone) => act(() => phone.setForeground(false))],
    ['long after End', 4000, () => wait()],
  ])('does not open %s, nor use up the day', async (_where, ms, meanwhile) => {
    const phone = await endWithAdDueIn(ms);
    await meanwhile(phone);
    await wait(5000);
    expect(screen.queryByText('広告を閉じる')).toBeNull();
    expect(appState(phone).lastInterstitialDate).toBeNull();
  });
});
