import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createPhone } from '../support/phone';
import { jst } from '../support/plans';
import { amount, openApp, tap, type, wait } from '../support/screens';

const SCANNED = jst('2027-01-06 14:00');
const PLAIN = ['30分 200円', '入庫後24時間最大 900円', '最大料金は繰り返し適用'];
const OPEN_CAP = ['30分 200円', '最大料金 900円'];
const MINUTE = 60_000;

beforeEach(() => jest.useFakeTimers({ now: SCANNED }));

const toLines = (texts, more = {}) =>
  texts.map((text, row) => ({ text, box: { x: 0.1, y: 0.05 + 0.1 * row, width: 0.8, height: 0.06 }, ...more }));

async function scan(lines, before = async () => {}) {
  const phone = await openApp(Object.assign(createPhone(), { lines }));
  await before();
  await tap(/看板/);
  await tap('撮影');
  return phone;
}

const stay = (phone, columns) => phone.query(`SELECT ${columns} FROM sessions`);
const choices = () => screen.getByLabelText('質問');

describe('scanning first', () => {
  test('three taps from Home give a running fee, from the scan, with a pin and the photo as evidence', async () => {
    const phone = await scan(toLines(PLAIN));
    expect(phone.query('SELECT * FROM feePlans')).toEqual([]);
    await wait(MINUTE);
    await tap('この料金でここに駐車');
    act(() => phone.fix(10));
    await wait();
    expect(amount()).toBe('¥200');
    expect(screen.getByText('この料金で駐車を記録しました')).toBeTruthy();
    const [[startedAt, status]] = stay(phone, 'startedAt, locationStatus');
    expect([Math.floor(startedAt / MINUTE) * MINUTE, status]).toEqual([SCANNED, 'ok']);
    expect(phone.query('SELECT kind FROM photos')).toEqual([['sign']]);
  });

  test.each([
    ['14:00から（いま車のそば）', 0, 'ok'],
    ['14:00から（車を離れた）', 0, 'unavailable'],
    ['いまから（いま車のそば）', 30, 'ok'],
  ])('half an hour later the driver is asked: %s', async (choice, minutes, status) => {
    const phone = await scan(toLines(PLAIN));
    jest.setSystemTime(SCANNED + 30 * MINUTE);
    await tap('この料金でここに駐車');
    expect(stay(phone, 'id')).toEqual([]);
    await tap(choice);
    act(() => phone.fix(10));
    await wait();
    expect(stay(phone, `(startedAt - ${SCANNED}) / ${MINUTE}, locationStatus`)).toEqual([[minutes, status]]);
  });

  test('saving alone says so, and starts nothing', async () => {
    const phone = await scan(toLines(PLAIN));
    await tap('保存のみ');
    expect(screen.getByText('プランを保存しました')).toBeTruthy();
    expect([phone.query('SELECT count(*) FROM feePlans'), stay(phone, 'id'), phone.files.size]).toEqual([[[1]], [], 0]);
  });

  test('no room for the photo does not cost the fee', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const phone = await scan(toLines(PLAIN));
    phone.beforeWrite = (what) => {
      if (what === 'keep file') throw new Error('No space left');
    };
    await tap('この料金でここに駐車');
    expect(amount()).toBe('¥200');
    expect(screen.getByText(/看板の写真は保存できませんでした/)).toBeTruthy();
  });
});

test.each([
  ['保存して計算', '保存して、いまの駐車に適用しました', 1],
  ['保存のみ', 'プランを保存しました。いまの駐車には使っていません', 0],
])('with a stay running, %s says whether the plan was applied', async (button, message, applied) => {
  const phone = await scan(toLines(PLAIN), () => tap('ここに駐車'));
  await tap(button);
  expect(screen.getByText(message)).toBeTruthy();
  expect(stay(phone, 'feePlanId IS NOT NULL')).toEqual([[applied]]);
});

describe('a sign with a question', () => {
  const correct = async () => {
    await tap(/30分 ¥200/);
    type('料金', '300');
  };
  const answer = () => tap(/24時間/);

  test.each([
    ['correcting, then answering', [correct, answer]],
    ['answering, then correcting', [answer, correct]],
  ])('%s keeps both', async (_, steps) => {
    const phone = await scan(toLines(OPEN_CAP));
    expect(screen.queryByText('この料金でここに駐車')).toBeNull();
    expect(screen.queryByText(/このままでよい|表で直す/)).toBeNull();
    for (const step of steps) await step();
    await tap('この料金でここに駐車');
    expect(amount()).toBe('¥300');
    expect(phone.glance.stay.rules.caps).toMatchObject([{ amountYen: 900 }]);
  });

  test('settling it in the table cannot save the plan without its cap', async () => {
    const phone = await scan(toLines(OPEN_CAP));
    await tap('表に入力する');
    await tap('この料金でここに駐車');
    expect(stay(phone, 'id')).toEqual([]);
    await tap('当日24時まで', 'radio');
    await tap('この料金でここに駐車');
    expect(phone.glance.stay.rules.caps).toMatchObject([{ amountYen: 900 }]);
  });

  test('an answer can be taken back, and a row lights its lines', async () => {
    await scan(toLines(OPEN_CAP));
    await answer();
    expect(screen.queryAllByTestId('highlight')).toHaveLength(0);
    await correct();
    expect(screen.getAllByTestId('highlight')).toHaveLength(1);
    await tap('質問に答え直す');
    expect(choices()).toBeTruthy();
    expect(screen.getByDisplayValue('300')).toBeTruthy();
  });
});

test('a picture that needs more than three questions leads with taking it again or typing', async () => {
  const blurred = ['8:00〜20:00 30分 200円', '20:00〜8:00 60分 100円', '当日最大 900円', '20:00〜8:00 最大 300円'];
  await scan(toLines(blurred, { doubtful: true }));
  expect(screen.getByText('撮り直す')).toBeTruthy();
  expect(screen.queryByLabelText('質問')).toBeNull();
  await tap('手で入力');
  expect(screen.queryByText(/¥200/)).toBeNull();
  type('単位時間', '30');
  type('料金', '250');
  await tap('この料金でここに駐車');
  expect(amount()).toBe('¥250');
});

test('a discount that applies today goes on the stay, not the plan', async () => {
  const phone = await scan(toLines(['30分 200円', '2000円以上お買い上げで1時間無料']));
  await tap(/1時間.*無料/);
  await tap('この料金でここに駐車');
  expect(amount()).toBe('¥0');
  expect(phone.glance.stay).toMatchObject({ discount: { minutes: 60, yen: 0 }, rules: { openings: [] } });
});

test('a price that was not read clearly is corrected in its row', async () => {
  await scan(toLines(['30分 200円'], { doubtful: true }));
  await tap('表で直す');
  type('料金', '800');
  await tap('この料金でここに駐車');
  expect(amount()).toBe('¥800');
});

test('a cap that was added by hand and then answered as well must be settled before saving', async () => {
  const phone = await scan(toLines(OPEN_CAP));
  expect(screen.queryByLabelText('料金の例')).toBeNull();
  await tap('最大料金を追加');
  fireEvent.changeText(screen.getByPlaceholderText('例 1200'), '1900');
  await tap(/質問に答える/);
  fireEvent.press(within(choices()).getByRole('button', { name: /24時間/ }));
  await tap('この料金でここに駐車');
  expect(stay(phone, 'id')).toEqual([]);
  expect(screen.getByText(/最大¥900」と重なっています/)).toBeTruthy();
});

describe('a sign with no price for the night', () => {
  const DAYTIME = toLines(['8:00〜22:00 30分 200円']);
  const correct = async () => {
    await tap(/8:00〜22:00/);
    type('料金', '300');
  };
  const prices = (phone) => phone.glance.stay.rules.periods.map(({ unitYen }) => unitYen);

  test.each([
    ['after', [correct, () => tap('同じく 30分 ¥300')]],
    ['before', [() => tap('同じく 30分 ¥200'), correct]],
  ])('「同じく」 %s a correction has the corrected price', async (_, steps) => {
    const phone = await scan(DAYTIME);
    for (const step of steps) await step();
    expect(screen.getByLabelText('料金の例')).toBeTruthy();
    await tap('この料金でここに駐車');
    expect(prices(phone)).toEqual([300, 300]);
  });

  test('is not asked about while the table has one', async () => {
    const phone = await scan(DAYTIME);
    await tap('無料にする');
    await tap('時間料金2を削除');
    expect(choices()).toBeTruthy();
    await tap('元に戻す');
    await tap('この料金でここに駐車');
    expect(prices(phone)).toEqual([200, 0]);
  });
});

test('a rate for 昼間 is not saved as all day', async () => {
  const phone = await scan(toLines(['昼間 30分 200円']));
  await tap('表に入力する');
  await tap('この料金でここに駐車');
  expect(stay(phone, 'id')).toEqual([]);
  type('開始', '8');
  type('終了', '20');
  await tap('無料にする');
  await tap('この料金でここに駐車');
  expect(phone.glance.stay.rules.periods[0]).toMatchObject({ startMin: 480, endMin: 1200, unitYen: 200 });
});

test('the rate for 夜間 begins with the hours that 昼間 leaves', async () => {
  const phone = await scan(toLines(['昼間 30分 200円', '夜間 60分 100円']));
  await tap('表に入力する');
  type('開始', '8');
  type('終了', '20');
  await tap('表に入力する');
  expect(screen.getByLabelText('開始').props.value).toBe('20:00');
  await tap('この料金でここに駐車');
  expect(phone.glance.stay.rules.periods[1]).toMatchObject({ startMin: 1200, endMin: 480, unitYen: 100 });
});

test('an empty reading leads to blank fields', async () => {
  await scan([]);
  expect(screen.getByText('料金を読み取れませんでした')).toBeTruthy();
  expect(screen.getByLabelText('料金').props.value).toBe('');
});

test('a night rate that the sign does not give must be filled in', async () => {
  const phone = await scan(toLines(['8:00〜20:00 30分 200円']));
  await tap('表に入力する');
  await tap('この料金でここに駐車');
  expect(stay(phone, 'id')).toEqual([]);
  type('単位時間', '60');
  type('料金', '100');
  await tap('この料金でここに駐車');
  expect(phone.glance.stay.rules.periods.map(({ unitYen }) => unitYen)).toEqual([200, 100]);
});

test('a condition that is set aside stays beside the amount', async () => {
  await scan(toLines(['30分 200円', '※料金は税別です']));
  await tap('この条件を除いて計算する');
  await tap('この料金でここに駐車');
  expect(amount()).toBe('¥200');
  expect(screen.getByText(/税別/)).toBeTruthy();
});

test('a sign scanned from Home goes onto a stay that has no plan', async () => {
  await scan(toLines(PLAIN), () => tap('ここに駐車').then(() => tap('戻る')));
  await tap('保存して計算');
  expect(amount()).toBe('¥200');
});

describe('a ticket', () => {
  async function scanTicket(texts) {
    const phone = await openApp(Object.assign(createPhone(), { lines: toLines(texts) }));
    await tap('ここに駐車');
    await tap(/駐車券/);
    await tap('撮影');
    return phone;
  }

  test('is not saved as yesterday unasked', async () => {
    const phone = await scanTicket(['入庫 14:30']);
    await tap('開始時刻にする');
    expect(stay(phone, 'startSource')).toEqual([['tap']]);
    await tap('昨日の14:30');
    await tap('開始時刻にする');
    expect(stay(phone, 'startedAt')).toEqual([[jst('2027-01-05 14:30')]]);
  });

  test('a few minutes ahead offers たったいま', async () => {
    const phone = await scanTicket(['入庫 2027/01/06 14:03']);
    await tap('たったいま');
    await tap('開始時刻にする');
    expect(stay(phone, `startSource, (startedAt - ${SCANNED}) / ${MINUTE}`)).toEqual([['ticketScan', 0]]);
  });

  test('that cannot be read can be taken again', async () => {
    await scanTicket(['入庫 午2:20']);
    await tap('撮り直す');
    expect(screen.getByText('駐車券を撮る')).toBeTruthy();
  });
});
