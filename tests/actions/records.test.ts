import { saveMemo } from '@/actions/memo';
import { endParking, park, parkAgain } from '@/actions/parking';
import { deletePlan, savePlan } from '@/actions/plans';
import { HISTORY, PLANS } from '@/actions/lists';
import { findNearbyPlan } from '@/actions/planOffers';
import { loadPlan, loadRecord } from '@/actions/queries';
import { changeTimes, deleteSession } from '@/actions/sessions';
import { setSessionPlan } from '@/actions/stay';
import { moveBy } from '@/utils/geo';
import { HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { activeSession, CAR, freshInstall, pass } from '../support/phone';
import { period, plan, rollingCap, windowCap } from '../support/plans';

const hourly = (yen, more = {}) => plan({ periods: [period(60, yen)], ...more });
let phone, runtime;
beforeEach(async () => ({ phone, runtime } = await freshInstall()));

async function stayTwoHours() {
  await park(runtime, Date.now());
  await pass();
  phone.fix(10);
  const planId = await savePlan(runtime, hourly(300), { sessionId: activeSession(runtime).id });
  const { id, startedAt } = activeSession(runtime);
  await pass(2 * HOUR_MS);
  await endParking(runtime, Date.now());
  return { id, planId, startedAt };
}

test('a double tap makes one session, and the database itself refuses a second', async () => {
  expect(await Promise.all([park(runtime, Date.now()), park(runtime, Date.now())])).toEqual([true, false]);
  expect(() =>
    phone.query(
      `CREATE TEMP TABLE copy AS SELECT * FROM sessions; UPDATE copy SET id = 'x'; INSERT INTO sessions SELECT * FROM copy`,
    ),
  ).toThrow('oneActiveSession');
});

test('ended and replaced sessions count as completed, and discarded ones do not', async () => {
  await park(runtime, Date.now());
  await parkAgain(runtime, Date.now());
  await endParking(runtime, Date.now());
  await endParking(runtime, Date.now());
  await park(runtime, Date.now());
  await deleteSession(runtime, activeSession(runtime).id);
  expect((await phone.launch()).state.get()).toMatchObject({ active: null, appState: { completedSessions: 2 } });
});

test('a plan comes back whole, and is never stored as a draft or twice', async () => {
  const caps = [rollingCap(900, { hours: 12, repeats: false }), windowCap(400, 1200, 480, { dayType: 'weekday' })];
  const content = hourly(300, {
    openings: [{ dayType: 'all', freeMinutes: 20, freeKind: 'grace', tiers: [{ untilMinutes: 90, yen: 500 }] }],
    rounding: 'down',
    caps,
  });
  const id = await savePlan(runtime, { ...content, isDraft: true });
  expect(await loadPlan(runtime, id)).toEqual({
    ...content,
    id,
    isDraft: false,
    createdAt: Date.now(),
    updatedAt: Date.now(),
  });
  expect(await savePlan(runtime, content)).toBe(id);
  expect(await savePlan(runtime, { ...content, caps: [] })).not.toBe(id);
  expect(await PLANS.loadPage(runtime, undefined, 10)).toHaveLength(2);
});

test('an ended session is priced from its frozen rules, whatever becomes of the plan', async () => {
  const { id, planId, startedAt } = await stayTwoHours();
  await savePlan(runtime, hourly(9000), { planId });
  await park(runtime, Date.now());
  await setSessionPlan(runtime, activeSession(runtime).id, planId);
  await deletePlan(runtime, planId);
  expect(runtime.state.get().active).toMatchObject({ plan: null, session: { feePlanId: null } });
  expect((await loadRecord(runtime, id)).session).toMatchObject({ feePlanId: null, finalEstimateYen: 600 });
  expect(phone.query('SELECT count(*) FROM feePlans')).toEqual([[0]]);

  await changeTimes(runtime, id, { startedAt: startedAt - HOUR_MS }, 'manual');
  expect(runtime.state.get().lastEnded).toMatchObject({ finalEstimateYen: 900, planName: 'テスト駐車場' });
  await changeTimes(runtime, id, { endedAt: startedAt }, 'manual');
  expect(runtime.state.get().lastEnded.finalEstimateYen).toBe(300);
  await expect(changeTimes(runtime, id, { startedAt: startedAt + MINUTE_MS }, 'manual')).rejects.toThrow('より前');
  await expect(changeTimes(runtime, id, { endedAt: Date.now() + MINUTE_MS }, 'manual')).rejects.toThrow('未来');
});

test('the plan last used within 100 m is found, and never attached by itself', async () => {
  const { planId } = await stayTwoHours();
  expect((await findNearbyPlan(runtime, moveBy(CAR, { east: 65, north: 65 }))).id).toBe(planId);
  expect(await findNearbyPlan(runtime, moveBy(CAR, { east: 80, north: 80 }))).toBeNull();
  await park(runtime, Date.now());
  await pass();
  phone.fix(10);
  await pass();
  expect(runtime.state.get().active.plan).toBeNull();
});

test('history pages run newest first, with none lost or repeated where starts are equal', async () => {
  for (let i = 0; i < 25; i++) await parkAgain(runtime, Date.now() + Math.floor(i / 4) * HOUR_MS);
  const entries = [];
  for (let page; (page = await HISTORY.loadPage(runtime, entries.at(-1), 5)).length > 0;) entries.push(...page);
  expect(new Set(entries.map(({ id }) => id)).size).toBe(24);
  const starts = entries.map(({ startedAt }) => startedAt);
  expect(starts).toEqual([...starts].sort((a, b) => b - a));
});

test('text stays text, up to its stated limit', async () => {
  await park(runtime, Date.now());
  const { id } = activeSession(runtime);
  const note = `'); DROP TABLE sessions; -- <b>"🚗"</b> ?1 $& \\n\n`.repeat(300);
  await saveMemo(runtime, id, 'note', `\0${note}`);
  await expect(saveMemo(runtime, id, 'note', 'あ'.repeat(20_001))).rejects.toThrow('20,000文字以内');
  expect(activeSession(await phone.launch()).note).toBe(note);
});
