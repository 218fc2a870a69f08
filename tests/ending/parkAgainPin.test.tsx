import { act, screen } from '@testing-library/react-native';

import { moveBy } from '@/utils/geo';

import { CAR, ELSEWHERE } from '../support/phone';
import { openApp, tap, wait } from '../support/screens';
import { clockTo, phoneWithStay } from './support';

const DOWN_THE_STREET = moveBy(CAR, { east: 0, north: 40 });
const QUESTION = '車はどこにありますか？';

let phone;
const pin = () => phone.query('SELECT lat, accuracyM, locationProblem FROM sessions WHERE endedAt IS NULL')[0];

async function fix(accuracyM, place) {
  act(() => phone.fix(accuracyM, place));
  await wait();
}

beforeEach(async () => {
  phone = await openApp(await phoneWithStay());
  await tap('戻る');
});

describe.each([
  ['at once', async (meanwhile) => (await meanwhile(), tap('終了して新しく駐車'))],
  [
    'after correcting the end',
    async (meanwhile) => {
      await tap('出庫時刻を直して終了');
      await meanwhile();
      await tap('この時刻で終了して新しく駐車');
    },
  ],
])('parking again %s', (_how, answer) => {
  test.each([5, 20, 45])('keeps the pin of the tap after a walk of %i s', async (seconds) => {
    await fix(5, CAR);
    await tap('ここに駐車');
    await answer(() => wait(seconds * 1000));
    await fix(90, DOWN_THE_STREET);
    expect([pin(), screen.queryByText(QUESTION)]).toEqual([[CAR.lat, 5, null], null]);
  });

  test('looks from the tap, though Home had stopped looking', async () => {
    await wait(40_000);
    await tap('ここに駐車');
    await answer(async () => {
      await wait(2000);
      await fix(8, CAR);
      await wait(34_000);
      await fix(3, DOWN_THE_STREET);
    });
    expect(pin()).toEqual([CAR.lat, 8, null]);
  });

  test('by a shortcut that has no position looks while it asks', async () => {
    await wait(40_000);
    phone.presses = [{ id: 'a', pressedAt: Date.now(), fixes: [], search: 'pending' }];
    act(() => phone.setForeground(true));
    await wait(2000);
    await answer(async () => {
      await fix(8, CAR);
      await wait(34_000);
      await fix(3, DOWN_THE_STREET);
    });
    expect([pin(), phone.presses]).toEqual([[CAR.lat, 8, null], []]);
  });

  test('takes no place from a phone that was locked before it had a fix', async () => {
    await tap('ここに駐車');
    await answer(async () => {
      act(() => phone.setForeground(false));
      await wait(25_000);
      act(() => phone.setForeground(true));
    });
    await fix(5, DOWN_THE_STREET);
    expect(pin()).toEqual([null, null, 'interrupted']);
  });

  test.each([
    ['14:00にいた場所', [CAR.lat, 12, null]],
    ['いまいる場所', [ELSEWHERE.lat, 5, null]],
    ['ピンを立てない', [null, null, 'notAtCar']],
  ])('hours after the tap pins nothing unasked, and then %s', async (choice, expected) => {
    await fix(12, CAR);
    await tap('ここに駐車');
    await answer(async () => {
      await clockTo('2027-01-06 17:00');
      await fix(5, ELSEWHERE);
    });
    expect(pin()).toEqual([null, null, 'notAtCar']);
    await tap(choice);
    await fix(5, ELSEWHERE);
    expect(pin()).toEqual(expected);
  });
});

test('a question that is cancelled leaves the old pin, and the receiver off', async () => {
  await wait(40_000);
  await tap('ここに駐車');
  await fix(60, ELSEWHERE);
  await tap('キャンセル');
  expect([pin(), phone.events.fix.all.size]).toEqual([[CAR.lat, 10, null], 0]);
});
