import { screen } from '@testing-library/react-native';

import * as estimate from '@/domain/fees/estimate';
import { MINUTE_MS, SECOND_MS } from '@/utils/jst';

import { jst } from '../support/plans';
import { amount, openApp, quickPlan, tap, type, wait } from '../support/screens';

async function parkAt(time) {
  jest.useFakeTimers({ now: jst(time) });
  const phone = await openApp();
  await tap('ここに駐車');
  return phone;
}

test("just after midnight, the screen's date is the new one, whatever the seconds of the start", async () => {
  await parkAt('2027-01-06 23:58:40');
  await quickPlan('30', '200');
  expect(screen.getByText('明日 0:28から ¥400')).toBeOnTheScreen();
  await wait(jst('2027-01-07 00:00:02') - Date.now());
  expect(screen.getByText('0:28から ¥400')).toBeOnTheScreen();
  expect(screen.getByText('1/6 開始')).toBeOnTheScreen();
});

test('無料のうちに sets the end of the free time, for the reminders and the lock screen too', async () => {
  const phone = await parkAt('2027-01-06 14:00');
  await tap('料金を設定');
  type('単位時間', '30');
  type('料金', '200');
  type('無料時間（あれば）', '60');
  await tap('この料金で計算');
  await tap('この先の料金・内訳');
  await tap('無料のうちに');
  await tap('戻る');
  expect([amount(), screen.queryByText('15:00までに出庫') !== null]).toEqual(['¥0', true]);
  expect(phone.reminders).toMatchObject([{ title: '15:00までに出庫する予定です' }]);
  expect(phone.glance.leaveByTimes).toEqual([{ kind: 'chosen', at: phone.glance.startedAt + 60 * MINUTE_MS }]);
});

test('a stay with no plan can be given a leave-by time', async () => {
  await parkAt('2027-01-06 14:00');
  await tap('出庫時刻を決める');
  await tap('＋30分');
  await tap('15:30を出庫時刻にする');
  await tap('戻る');
  expect(screen.getByText('15:30までに出庫')).toBeOnTheScreen();
});

test('the ticking stopwatch never runs the engine', async () => {
  await parkAt('2027-01-06 14:00');
  await quickPlan('30', '200', '1200');
  await wait(20 * SECOND_MS);
  const estimateFee = jest.spyOn(estimate, 'estimateFee');
  await wait(30 * SECOND_MS);
  expect(estimateFee).not.toHaveBeenCalled();
  await wait(20 * SECOND_MS);
  expect(estimateFee).toHaveBeenCalled();
});

test('a time being tried that the clock overtakes stays today', async () => {
  await parkAt('2027-01-06 14:00');
  await quickPlan('30', '200');
  await tap('この先の料金・内訳');
  expect(screen.getByText('15:00に出庫すると')).toBeOnTheScreen();
  jest.setSystemTime(jst('2027-01-06 15:20:30'));
  await wait(SECOND_MS);
  expect(screen.getByText('15:20に出庫すると')).toBeOnTheScreen();
});
