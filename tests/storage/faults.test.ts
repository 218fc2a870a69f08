import { endParking, park, parkAgain } from '@/actions/parking';
import { addPhoto } from '@/actions/photos';
import { deletePlan, savePlan } from '@/actions/plans';
import { deleteSession, saveMemo } from '@/actions/sessions';
import { MIGRATIONS } from '@/storage/migrations';

import { activeSession, createPhone, freshInstall, pass } from '../support/phone';
import { period, plan, rollingCap } from '../support/plans';

const content = plan({ periods: [period(30, 200, 480, 1200), period(60, 100, 1200, 480)], caps: [rollingCap(900)] });
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

const contentsOf = (phone) => ({
  // The position is left out: it is saved after, and apart from, the write under test.
  sessions: phone.query('SELECT id, startedAt, endedAt, feePlanId, frozenPlan, finalEstimateYen FROM sessions'),
  rows: ['feePlans', 'ratePeriods', 'caps', 'photos'].map((table) => phone.query(`SELECT * FROM ${table}`)),
  files: [...phone.files.keys()],
  integrity: phone.query('PRAGMA integrity_check'),
});

async function parkedPhone(parked) {
  const { phone, runtime } = await freshInstall();
  phone.access = 'denied';
  await park(runtime, Date.now() - 3_600_000);
  await savePlan(runtime, content, { attach: true });
  await addPhoto(runtime, activeSession(runtime).id, 'capture');
  if (!parked) await endParking(runtime, Date.now());
  await pass();
  return { phone, runtime };
}

const WRITES = {
  Park: (runtime) => park(runtime, Date.now()),
  'Park again': (runtime) => parkAgain(runtime, Date.now()),
  End: (runtime) => endParking(runtime, Date.now()),
  'a new plan': (runtime) => savePlan(runtime, { ...content, name: '新' }, { attach: true }),
  'an edited plan': (runtime) => savePlan(runtime, { ...content, caps: [] }, { id: activeSession(runtime).feePlanId }),
  'a deleted plan': (runtime) => deletePlan(runtime, activeSession(runtime).feePlanId),
  'a photo': (runtime) => addPhoto(runtime, activeSession(runtime).id, 'capture'),
  'a deleted session': (runtime) => deleteSession(runtime, activeSession(runtime).id),
};

/** Makes the `step`th write from now fail, or kills the app there. Returns whether it was reached. */
function breakAt(phone, step, how) {
  let count = 0;
  phone.beforeWrite = (what) => {
    if (what === 'ROLLBACK' || count++ !== step) return;
    if (how === 'kill') phone.kill();
    else throw new Error('disk I/O error');
  };
  return () => count > step;
}

describe.each(['fail', 'kill'])('%s at each step', (how) => {
  test.each(Object.keys(WRITES))(
    'of %s: all of it is there if it was confirmed, and none of it if not',
    async (name) => {
      const clean = await parkedPhone(name !== 'Park');
      const before = contentsOf(clean.phone);
      await WRITES[name](clean.runtime);
      const after = contentsOf(clean.phone);
      expect(after).not.toEqual(before);

      for (let step = 0, reached = true; reached; step++) {
        const { phone, runtime } = await parkedPhone(name !== 'Park');
        const wasReached = breakAt(phone, step, how);
        const confirmed = await WRITES[name](runtime).then(
          () => true,
          () => false,
        );
        await pass();
        reached = wasReached();
        phone.beforeWrite = () => {};
        await phone.launch();
        expect(contentsOf(phone)).toEqual(confirmed ? after : before);
      }
    },
  );

  test('of the first migration: the next launch starts clean', async () => {
    jest.useFakeTimers();
    for (let step = 0, reached = true; reached; step++) {
      const phone = createPhone();
      const wasReached = breakAt(phone, step, how);
      await phone.launch().catch(() => {});
      reached = wasReached();
      phone.beforeWrite = () => {};
      expect(await park(await phone.launch(), Date.now())).toBe(true);
      expect(phone.query('PRAGMA user_version')).toEqual([[MIGRATIONS.length]]);
    }
  });
});

test('a full disk refuses the write, keeps what was there, and works again once there is room', async () => {
  const { phone, runtime } = await parkedPhone(true);
  const { id } = activeSession(runtime);
  const before = contentsOf(phone);
  phone.query('PRAGMA max_page_count = 1');
  await expect(saveMemo(runtime, id, 'note', 'あ'.repeat(20_000))).rejects.toThrow();
  expect([contentsOf(phone), activeSession(runtime).note]).toEqual([before, '']);
  phone.query('PRAGMA max_page_count = 100000');
  await saveMemo(runtime, id, 'note', 'あ'.repeat(20_000));
  expect(activeSession(runtime).note).toHaveLength(20_000);
});

test.each([
  ['from a newer version', (phone) => (phone.query('PRAGMA user_version = 99'), phone.kill()), 'newerVersion'],
  ['that is damaged', (phone) => (phone.kill(), phone.databaseFile.fill(7, 0, 64)), 'not a database'],
])('a database %s is refused and left as it is, photos included', async (_name, spoil, message) => {
  const { phone } = await parkedPhone(true);
  spoil(phone);
  const done = [];
  phone.beforeWrite = (what) => done.push(what);
  await expect(phone.launch()).rejects.toThrow(message);
  expect(done).toEqual(['PRAGMA foreign_keys = ON', 'PRAGMA user_version']);
});

test('settings that cannot be read do not keep the app from opening', async () => {
  const { phone } = await parkedPhone(true);
  phone.keyValues.set('appState', '{"compl');
  expect((await phone.launch()).state.get()).toMatchObject({
    active: { plan: content },
    appState: { reminderLeadMin: 10 },
  });
});
