import { readFileSync } from 'node:fs';

import { loadRecord } from '@/actions/queries';
import { withShorthand } from '@/domain/fees/schema';
import { finalEstimate, stayOf } from '@/domain/sessions';
import { MIGRATIONS } from '@/storage/migrations';

import { createPhone, DATABASE } from '../support/phone';
import { openSqlite } from '../support/sqlite';

const fixture = (name) => readFileSync(`${__dirname}/fixtures/${name}`);

/** Format 1's records are written down as version 1.0.0 read them, with a first block where there are now tiers. */
const asFirstRead = ({ session, plan, photos }) => ({
  session: { ...session, frozenPlan: session.frozenPlan && withShorthand(session.frozenPlan) },
  plan: plan && withShorthand(plan),
  photos,
});

async function openFixture(version, prepare = (_raw) => {}) {
  jest.useFakeTimers({ now: Date.parse('2027-01-07T09:00:00+09:00') });
  const { keyValues, records } = JSON.parse(fixture(`version-${version}.json`));
  const { raw } = await openSqlite(new Uint8Array(fixture(`version-${version}.db`)));
  prepare(raw);
  const phone = createPhone();
  phone.databases.set(DATABASE, raw.export());
  phone.keyValues = new Map(Object.entries(keyValues));
  return { phone, records, appState: JSON.parse(keyValues.appState) };
}

// The fixtures are what released versions wrote. They are never written again.
test.each(MIGRATIONS.map((_, index) => index + 1))('what format version %i stored opens whole', async (version) => {
  const { phone, records, appState } = await openFixture(version);
  const runtime = await phone.launch();
  const view = version === 1 ? asFirstRead : (record) => record;

  for (const record of records) {
    const read = await loadRecord(runtime, record.session.id);
    expect(view(read)).toMatchObject(record);
    const { endedAt, finalEstimateYen } = record.session;
    if (endedAt !== null) expect(finalEstimate(stayOf(read), endedAt).finalEstimateYen).toBe(finalEstimateYen);
  }
  expect(view(runtime.state.get().active)).toMatchObject(records.at(-1));
  expect(runtime.state.get().appState).toMatchObject(appState);
});

test.each([
  ['30分 ¥200・最大¥1,200', true],
  ['最大¥900', true],
  ['30分 ¥200 駅前', false],
  ['30', false],
])('a format 1 plan named %s follows its figures: %s', async (name, autoNamed) => {
  const { phone } = await openFixture(1, (raw) => raw.run('UPDATE feePlans SET name = ?', [name]));
  expect((await phone.launch()).state.get().active.plan).toMatchObject({ name, autoNamed });
});

test.each(['fail', 'kill'])('an upgrade from format 1 that meets a %s at any step loses nothing', async (how) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  for (let step = 0, reached = true; reached; step++) {
    const { phone, records } = await openFixture(1);
    const wasReached = phone.breakAt(step, how);
    await phone.launch().catch(() => {});
    reached = wasReached();
    phone.beforeWrite = () => {};
    expect(asFirstRead((await phone.launch()).state.get().active)).toMatchObject(records.at(-1));
  }
});

test('what format 1 had deleted is no longer in the file', async () => {
  const secret = 'a deleted note '.repeat(2000);
  const { phone } = await openFixture(1, (raw) => {
    raw.run('PRAGMA secure_delete = OFF');
    raw.run("UPDATE sessions SET note = ? WHERE id = 'id-4'", [secret]);
    raw.run("DELETE FROM sessions WHERE id = 'id-4'");
  });
  const holdsSecret = () => Buffer.from(phone.databases.get(DATABASE)).includes('a deleted note');
  expect(holdsSecret()).toBe(true);
  await phone.launch();
  phone.kill();
  expect(holdsSecret()).toBe(false);
});
