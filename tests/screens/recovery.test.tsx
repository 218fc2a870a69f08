import { act, render, screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';

import { park } from '@/actions/parking';
import { addPhoto } from '@/actions/photos';
import { Root } from '@/app/Root';
import { connect } from '@/storage/connection';

import { activeSession, DATABASE, freshInstall, pass } from '../support/phone';
import { endParking, openApp, quickPlan, tap, wait } from '../support/screens';
import { openSqlite } from '../support/sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

/** A phone that was switched off during a stay with a photo. */
async function usedPhone() {
  const { phone, runtime } = await freshInstall();
  phone.access = 'denied';
  await park(runtime, Date.now());
  await addPhoto(runtime, activeSession(runtime).id, 'capture');
  await pass();
  const pages = Object.fromEntries(phone.query('SELECT name, rootpage FROM sqlite_master'));
  phone.kill();
  return { phone, pages };
}

const PAGE_BYTES = 4096;
const bytesOf = (page) => [(page - 1) * PAGE_BYTES, page * PAGE_BYTES];

test.each([
  ['in its header', () => [0, 64], () => {}],
  ['in a part that History needs', (pages) => bytesOf(pages.sessionsByStart), () => {}],
  ['only when a plan is saved', (pages) => bytesOf(pages.sqlite_autoindex_feePlans_1), () => quickPlan('30', '200')],
])('a database that shows damage %s is set aside and kept, and the driver parks', async (_where, rangeOf, meet) => {
  const { phone, pages } = await usedPhone();
  const damaged = phone.databases.get(DATABASE).fill(7, ...rangeOf(pages));
  const kept = Buffer.from(damaged);
  await openApp(phone);
  await meet();
  expect(screen.getByText('記録のファイルが壊れています')).toBeTruthy();

  await tap('ファイルを残して新しく始める');
  await tap('新しく始める');
  await tap('ここに駐車');
  await openApp(phone);
  expect(screen.getByTestId('started-at')).toBeTruthy();
  expect([Buffer.from(phone.databases.get(DATABASE)), phone.files.size]).toEqual([kept, 1]);
});

test('damage to History does not hide the running stay', async () => {
  const { phone, pages } = await usedPhone();
  phone.databases.get(DATABASE).fill(7, ...bytesOf(pages.sessionsByStart));
  await openApp(phone);
  await tap('このまま続ける');
  expect(screen.getByTestId('started-at')).toHaveTextContent('14:00');
});

test.each([
  ['missing', undefined],
  ['empty', new Uint8Array()],
])('when the database is %s the driver is told, and the photos stay for good', async (_how, bytes) => {
  const { phone } = await usedPhone();
  phone.databases.set(DATABASE, bytes);
  await openApp(phone);
  expect(screen.getByText('これまでの記録が見つかりません')).toBeTruthy();
  await tap('このまま続ける');

  await openApp(phone);
  await tap('履歴', 'tab');
  await tap(/記録が失われた写真/);
  await tap(/駐車の記録ではありません/);
  expect([screen.getAllByRole('button', { name: /写真.*を開く/ }).length, phone.files.size]).toEqual([1, 1]);
});

test('a second mount, as when Android recreates the Activity, goes on with the one connection', async () => {
  const { phone } = await freshInstall();
  const native = await openSqlite();
  // As on Android, every opening wraps one native database, which closes when an earlier wrapper is collected.
  openDatabaseAsync.mockImplementation(async () => {
    if (openDatabaseAsync.mock.calls.length > 1) native.raw.close();
    return {
      withTransactionAsync: native.withTransactionAsync,
      execAsync: (source) => native.execAsync(source.replace('journal_mode = WAL', 'journal_mode')),
      prepareAsync: async (source) => ({
        async executeAsync(params) {
          const rows = await native.getAllAsync(source, params);
          return { changes: native.raw.getRowsModified(), getAllAsync: async () => rows };
        },
      }),
    };
  });
  const device = { ...phone.device(), connect };
  const first = render(<Root device={device} />);
  await wait();
  await tap('ここに駐車');
  first.unmount();

  render(<Root device={device} />);
  await wait();
  act(() => phone.fix(10));
  await wait(60_000);
  await endParking();
  await connect(DATABASE);
  expect(native.raw.exec('SELECT accuracyM, endedAt IS NOT NULL FROM sessions')[0].values).toEqual([[10, 1]]);
});
