import { act, fireEvent, screen } from '@testing-library/react-native';

import { spotPhotos } from '@/domain/spot';

import { createPhone } from '../support/phone';
import { endParking, openApp, tap, type, wait } from '../support/screens';

let phone;
const stored = () => phone.query('SELECT floor, bay, note FROM sessions')[0];

async function parked(accuracyM) {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T14:00:00+09:00') });
  phone = await openApp(createPhone());
  await tap('ここに駐車');
  act(() => phone.fix(accuracyM));
  await wait(15_000);
}

async function openEditor() {
  await parked(12);
  await tap(/階・車室番号をメモ/);
}

test.each([
  [12, /階・車室番号をメモ/],
  [65, /階・車室番号を残すと確実/],
  [-1, /階・車室番号を残すと確実/],
])('with a fix of %i m, the empty card reads %s', async (accuracyM, words) => {
  await parked(accuracyM);
  expect(screen.getByTestId('spot')).toHaveTextContent(words);
});

test('any floor is recorded, and the note shows wherever the floor and bay do', async () => {
  await openEditor();
  await tap('4F', 'radio');
  expect(stored()).toEqual(['4F', '', '']);
  type('階', '地下４階');
  type('車室番号', 'C-12');
  type('メモ', '赤い柱');
  await tap('完了');
  expect(stored()).toEqual(['B4', 'C-12', '赤い柱']);
  for (const next of ['地図を全画面で表示', /現在地を確認/, '戻る']) {
    expect(screen.getByText('B4 C-12')).toBeOnTheScreen();
    expect(screen.getByText('赤い柱')).toBeOnTheScreen();
    await tap(next);
  }
});

test('a double tap on a floor keeps it, and a later tap takes it off', async () => {
  await openEditor();
  const floors = [];
  for (const timestamp of [1000, 1150, 3000]) {
    fireEvent.press(screen.getByRole('radio', { name: '3F' }), { nativeEvent: { pageX: 90, pageY: 200, timestamp } });
    await wait();
    floors.push(stored()[0]);
  }
  expect(floors).toEqual(['3F', '3F', '']);
});

test('a past stay’s floor is corrected in the same editor', async () => {
  await openEditor();
  await tap('4F', 'radio');
  await tap('完了');
  await endParking();
  await tap('履歴を見る');
  await tap(/4F/);
  await tap('編集');
  type('階', '9');
  await tap('完了');
  expect(screen.getByTestId('spot')).toHaveTextContent(/9F/);
  expect(stored()).toEqual(['9F', '', '']);
});

test('a note that cannot be written says so, and is kept until it can be', async () => {
  await openEditor();
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.beforeWrite = (what) => {
    if (what.startsWith('UPDATE')) throw new Error('disk full');
  };
  type('メモ', '赤い柱');
  await wait(1000);
  expect(screen.getByText(/^保存できませんでした/)).toBeOnTheScreen();
  await tap('完了');
  await tap('入力を続ける');
  phone.beforeWrite = () => {};
  await tap('4F', 'radio');
  type('メモ', `${screen.getByLabelText('メモ').props.value}の横`);
  await wait(1000);
  await tap('完了');
  expect(stored()).toEqual(['4F', '', '赤い柱の横']);
  warn.mockRestore();
});

test('a bay that is too long is refused, and does not trap the driver', async () => {
  await openEditor();
  type('車室番号', 'C'.repeat(21));
  expect(screen.getByText('20文字以内で入力してください')).toBeOnTheScreen();
  await tap('完了');
  await tap('破棄して戻る');
  expect(screen.getByTestId('spot')).toBeOnTheScreen();
  expect(stored()).toEqual(['', '', '']);
});

test('the photo of a fee sign is not the spot’s', () => {
  expect(spotPhotos({ photos: [{ kind: 'spot' }, { kind: 'sign' }] })).toEqual([{ kind: 'spot' }]);
});
