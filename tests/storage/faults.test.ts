import { saveMemo } from '@/actions/memo';
import { endParking, park, parkAgain } from '@/actions/parking';
import { addPhoto } from '@/actions/photos';
import { deletePlan, savePlan } from '@/actions/plans';
import { loadRecord } from '@/actions/queries';
import { whyNotOpen } from '@/actions/records';
import { deleteSession } from '@/actions/sessions';
import { setDiscount } from '@/actions/stay';
import { feeAt } from '@/domain/fees/estimate';
import { stayOf } from '@/domain/sessions';
import { MIGRATIONS } from '@/storage/migrations';

import { activeSession, createPhone, DATABASE, freshInstall, pass } from '../support/phone';
import { period, plan, rollingCap } from '../support/plans';

const content = plan({ periods: [period(30, 200, 480, 1200), period(60, 100, 1200, 480)], caps: [rollingCap(900)] });
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

const contentsOf = (phone) => ({
  // The position is left out: it is saved after, and apart from, the write under test.
  sessions: phone.query(
    'SELECT id, startedAt, endedAt, feePlanId, discountYen, frozenPlan, finalEstimateYen FROM sessions',
  ),
  rows: ['feePlans', 'photos'].map((table) => phone.query(`SELECT * FROM ${table}`)),
  files: [...phone.files.keys()],
  integrity: phone.query('PRAGMA integrity_check'),
});

async function parkedPhone(parked) {
  const { phone, runtime } = await freshInstall();
  phone.access = 'denied';
  await park(runtime, Date.now() - 3_600_000);
  await savePlan(runtime, content, { sessionId: activeSession(runtime).id });
  await addPhoto(runtime, activeSession(runtime).id, 'capture');
  if (!parked) await endParking(runtime, Date.now());
  await pass();
  return { phone, runtime };
}

const WRITES = {
  Park: (runtime) => park(runtime, Date.now()),
  'Park again': (runtime) => parkAgain(runtime, Date.now()),
  End: (runtime) => endParking(runtime, Date.now()),
  'a new plan': (runtime) => savePlan(runtime, { ...content, name: '新' }, { sessionId: activeSession(runtime).id }),
  'an edited plan': (runtime) =>
    savePlan(runtime, { ...content, caps: [] }, { planId: activeSession(runtime).feePlanId }),
  'a deleted plan': (runtime) => deletePlan(runtime, activeSession(runtime).feePlanId),
  'a discount': (runtime) => setDiscount(runtime, activeSession(runtime).id, { minutes: 0, yen: 200 }),
  'a photo': (runtime) => addPhoto(runtime, activeSession(runtime).id, 'capture'),
  'a deleted session': (runtime) => deleteSession(runtime, activeSession(runtime).id),
};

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
        const wasReached = phone.breakAt(step, how);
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
      const wasReached = phone.breakAt(step, how);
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
  ['that is damaged', (phone) => (phone.kill(), phone.databases.get(DATABASE).fill(7, 0, 64)), 'damaged'],
])('a database %s is refused and left as it is, photos included', async (_name, spoil, failure) => {
  const { phone } = await parkedPhone(true);
  spoil(phone);
  const before = [Buffer.from(phone.databases.get(DATABASE)), [...phone.files]];
  expect(await phone.launch().catch(whyNotOpen)).toBe(failure);
  phone.kill();
  expect([Buffer.from(phone.databases.get(DATABASE)), [...phone.files]]).toEqual(before);
});

test('a full disk at the first launch is not taken for damage', async () => {
  const phone = createPhone();
  phone.breakAt(3, 'fail');
  expect(await phone.launch().catch(whyNotOpen)).toBe('noRoom');
});

test.each(['{"name":"駅', '{"name":"駅前","periods":7}', 'null'])(
  'the frozen plan %s marks its own entry as damaged, and hides nothing else',
  async (damaged) => {
    const { phone, runtime } = await parkedPhone(true);
    const { id } = activeSession(runtime);
    await parkAgain(runtime, Date.now());
    await pass();
    phone.query(`UPDATE sessions SET frozenPlan = '${damaged}' WHERE endedAt IS NOT NULL`);
    const next = await phone.launch();
    expect(next.state.get()).toMatchObject({ mishap: null, active: { session: { endedAt: null } }, lastEnded: { id } });
    expect(await loadRecord(next, id)).toMatchObject({
      plan: null,
      session: { planDamaged: true, finalEstimateYen: 400 },
    });
  },
);

test('a saved plan that is damaged gives a reason and no amount', async () => {
  const { phone } = await parkedPhone(true);
  phone.query(`UPDATE feePlans SET rules = '{"periods":[{"unitYen":200}]}'`);
  const { active } = (await phone.launch()).state.get();
  expect(feeAt(stayOf(active), Date.now())).toEqual({ reason: 'unsupported' });
  expect(active.plan.unsupportedNote).toContain('読み込めません');
});

test('a deleted session and plan leave none of their text in the file', async () => {
  const { phone, runtime } = await parkedPhone(true);
  const { id, feePlanId } = activeSession(runtime);
  await saveMemo(runtime, id, 'note', 'ないしょの場所'.repeat(900));
  await endParking(runtime, Date.now());
  await deleteSession(runtime, id);
  await deletePlan(runtime, feePlanId);
  await pass();
  phone.kill();
  const file = Buffer.from(phone.databases.get(DATABASE));
  expect([file.includes('ないしょ'), file.includes(content.name)]).toEqual([false, false]);
});

test('settings that cannot be read do not keep the app from opening', async () => {
  const { phone } = await parkedPhone(true);
  phone.keyValues.set('appState', '{"compl');
  expect((await phone.launch()).state.get()).toMatchObject({
    active: { plan: content },
    appState: { reminderLeadMin: 10 },
  });
});
