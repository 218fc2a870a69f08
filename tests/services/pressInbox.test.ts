import fs from 'node:fs';
import path from 'node:path';

import { endsSearch, FIX_WAIT_MS } from '@/domain/fixes';
import { pressInbox } from '@/services/pressInbox';

import { Paths } from '../glance/support/fileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../glance/support/fileSystem'));

const FOLDER = path.join(Paths.document.path, 'presses');
const FIX = { lat: 35.6812, lng: 139.7671, accuracyM: 12, takenAt: 1_799_200_001_000, speed: 0 };
const press = (id, more = {}) => ({ id, pressedAt: 1_799_200_000_000, fixes: [], search: 'pending', ...more });

function write(name, content) {
  fs.mkdirSync(FOLDER, { recursive: true });
  fs.writeFileSync(path.join(FOLDER, name), typeof content === 'string' ? content : JSON.stringify(content));
}

test('is empty before the first press', async () => {
  expect(await pressInbox.list()).toEqual([]);
});

test('lists presses oldest first, with their fixes', async () => {
  const later = press('a', { pressedAt: 1_799_200_060_000, search: 'denied' });
  const earlier = press('b', { fixes: [FIX], search: 'finished' });
  write('a.json', later);
  write('b.json', earlier);
  expect(await pressInbox.list()).toEqual([earlier, later]);
});

test('leaves out a press cut off at any point, and lists it once it is whole', async () => {
  const whole = JSON.stringify(press('a', { fixes: [FIX] }));
  for (let length = 0; length < whole.length; length++) {
    write('a.json', whole.slice(0, length));
    expect(await pressInbox.list()).toEqual([]);
  }
  write('a.json', whole);
  expect(await pressInbox.list()).toHaveLength(1);
});

test.each([
  ['is not yet renamed', 'a.tmp', press('a')],
  ['could not be removed by its id', 'a.json', press('other')],
  ['has no time', 'a.json', press('a', { pressedAt: null })],
  ['has a fix with no position', 'a.json', press('a', { fixes: [{ accuracyM: 5 }] })],
])('a file that %s does not hide the others', async (_name, file, content) => {
  write(file, content);
  write('b.json', press('b'));
  expect(await pressInbox.list()).toEqual([press('b')]);
});

test('removes one press, and removing it twice is harmless', async () => {
  write('a.json', press('a'));
  write('b.json', press('b'));
  await pressInbox.remove('a');
  await pressInbox.remove('a');
  expect(fs.readdirSync(FOLDER)).toEqual(['b.json']);
});

test('tells of a press written before anything listened, and of the next', async () => {
  write('a.json', press('a'));
  let tell = jest.fn();
  const stop = pressInbox.onChange(() => tell());
  expect(tell).toHaveBeenCalledTimes(1);
  const told = new Promise((resolve) => (tell = resolve));
  write('b.json', press('b'));
  await told;
  stop();
  expect(await pressInbox.list()).toHaveLength(2);
});

test('listening does not fail where the folder cannot be made', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  fs.rmSync(Paths.document.path, { recursive: true });
  const listener = jest.fn();
  pressInbox.onChange(listener)();
  expect([listener.mock.calls.length, warn.mock.calls.length]).toEqual([1, 1]);
  warn.mockRestore();
});

describe('the native shortcuts', () => {
  const swift = fs.readFileSync('modules/app-intents/PressRecorder.swift', 'utf8');
  const kotlin = fs.readFileSync('modules/phone/android/src/main/java/jp/parkingmemo/phone/ParkActivity.kt', 'utf8');
  const namesIn = (source, pattern) => [...source.matchAll(pattern)].map(([, name]) => name);
  const fieldsOf = (struct) => namesIn(swift.match(new RegExp(`struct ${struct}:[^}]+`))[0], /(?:let|var) (\w+):/g);

  test('write the fields that the inbox reads', () => {
    expect(fieldsOf('Press')).toEqual(Object.keys(press('a')));
    expect(fieldsOf('Fix')).toEqual(Object.keys(FIX));
    expect(namesIn(kotlin, /\.put\("(\w+)"/g)).toEqual(Object.keys(press('a')));
  });

  test('listen for as long as the app would', () => {
    expect(swift).toContain(`searchSeconds: TimeInterval = ${FIX_WAIT_MS / 1000}\n`);
    const sharp = Number(namesIn(swift, /sharpMetres: CLLocationAccuracy = (\d+)/g)[0]);
    const fixes = [sharp, sharp + 1].map((accuracyM) => ({ ...FIX, accuracyM }));
    expect(fixes.map((fix) => endsSearch(fix, fix, FIX.takenAt))).toEqual([true, false]);
  });
});
