import { loadOwnPlan, savePlan } from '@/actions/plans';
import { loadPlan, loadRecord } from '@/actions/queries';
import { applySign } from '@/actions/scannedSign';
import { setDiscount, setSessionPlan, settleRepeats } from '@/actions/stay';
import { BLANK_QUICK_FORM } from '@/constants/quickForm';
import { quickToForm } from '@/domain/plans/quick';
import { readPlanForm } from '@/domain/plans/readForm';
import { newSession } from '@/domain/sessions';
import { insertSession } from '@/storage/sessions';
import { moveBy } from '@/utils/geo';

import { CAR, freshInstall } from '../support/phone';

const HOUR = 3_600_000;
const typed = (yen, name = '') =>
  readPlanForm(quickToForm({ ...BLANK_QUICK_FORM, minutes: '30', yen, capYen: '1200', name })).plan;

let phone;
let runtime;
beforeEach(async () => ({ phone, runtime } = await freshInstall()));

/** An hour's stay, ended, `metres` north of the first car park; null for one with no pin. */
async function stayAt(metres, accuracyM = 10, endedAt = Date.now()) {
  const id = runtime.device.newId();
  const pin = metres === null ? {} : { ...moveBy(CAR, { east: 0, north: metres }), accuracyM, locationStatus: 'ok' };
  const session = { ...newSession(id, Date.now() - HOUR, 'tap'), endedAt, ...pin };
  await runtime.db.use((sql) => insertSession(sql, session));
  return id;
}

const runningAt = (metres) => stayAt(metres, 10, null);
const planCount = () => phone.query('SELECT COUNT(*) FROM feePlans')[0][0];
const priceOf = async (planId) => (await loadPlan(runtime, planId)).periods[0].unitYen;

test.each([
  ['5 km away', 5000, 10],
  ['at a neighbour', 78, 10],
  ['with no pin', null, 0],
  ['with a pin that may be at a neighbour', 20, 80],
  ['with a pin too rough to tell', 50, 800],
])(
  'the same figures typed %s are another plan, and editing it leaves the first alone',
  async (_, metres, accuracyM) => {
    const first = await savePlan(runtime, typed('200'), { sessionId: await stayAt(0) });
    const sessionId = await stayAt(metres, accuracyM);
    const second = await savePlan(runtime, typed('200'), { sessionId });
    expect(await savePlan(runtime, typed('300'), { sessionId, planId: second })).toBe(second);
    expect([await priceOf(first), await priceOf(second)]).toEqual([200, 300]);
  },
);

test.each([
  ['an automatic name, 5 km away', '', 5000, 200],
  ['a typed name, 5 km away', '駅前', 5000, 200],
  ['an automatic name, at a neighbour', '', 78, 200],
  ['an automatic name, with no pin', '', null, 200],
  ['a typed name, with no pin', '駅前', null, 300],
  ['an automatic name, at the same car park', '', 20, 300],
])(
  'a plan with %s: picked from the list and edited there, the first costs as follows',
  async (_, name, metres, price) => {
    const planId = await savePlan(runtime, typed('200', name), { sessionId: await stayAt(0) });
    const sessionId = await runningAt(metres);
    await setSessionPlan(runtime, sessionId, planId);
    await savePlan(runtime, typed('300', name), { sessionId, planId });
    expect(await priceOf(planId)).toBe(price);
    expect((await loadRecord(runtime, sessionId)).plan.periods[0].unitYen).toBe(300);
  },
);

test('the same figures at the same car park are one plan, which keeps the answer about its cap', async () => {
  const earlier = await stayAt(0);
  const planId = await savePlan(runtime, typed('200'), { sessionId: earlier });
  await settleRepeats(runtime, earlier, false);
  expect(await savePlan(runtime, typed('200'), { sessionId: await stayAt(20) })).toBe(planId);
  expect((await loadPlan(runtime, planId)).caps[0].repeats).toBe(false);
});

test('a typo corrected, also after the plan was taken off, leaves one plan', async () => {
  const sessionId = await stayAt(0);
  for (const yen of ['2000', '20', '200']) {
    await setSessionPlan(runtime, sessionId, null);
    await savePlan(runtime, typed(yen), { sessionId, planId: (await loadOwnPlan(runtime, sessionId))?.id });
  }
  expect(planCount()).toBe(1);
  expect((await loadRecord(runtime, sessionId)).plan.name).toBe('30分 ¥200・最大¥1,200');
});

test('a plan picked from the list, or since used by another stay, is not one that typing again would correct', async () => {
  const [first, second] = [await stayAt(0), await stayAt(0)];
  await setSessionPlan(runtime, second, await savePlan(runtime, typed('200'), { sessionId: first }));
  expect([await loadOwnPlan(runtime, first), await loadOwnPlan(runtime, second)]).toEqual([null, null]);
});

test('plans with one name that differ in anything are two', async () => {
  const content = typed('200', '駅前');
  const id = await savePlan(runtime, content);
  expect(await savePlan(runtime, content)).toBe(id);
  await savePlan(runtime, { ...content, limitMinutes: 2880 });
  await savePlan(runtime, { ...content, unsupportedNote: '提携割引' });
  expect(planCount()).toBe(3);
});

describe('correcting an ended stay', () => {
  test("leaves the plan of the same car park's running stay alone", async () => {
    const [past, running] = [await stayAt(0), await runningAt(0)];
    const planId = await savePlan(runtime, typed('200', '駅前'), { sessionId: past });
    await setSessionPlan(runtime, running, planId);
    await savePlan(runtime, typed('100', '駅前'), { sessionId: past, planId });
    expect([await priceOf(planId), (await loadRecord(runtime, past)).session.finalEstimateYen]).toEqual([200, 200]);
  });

  test('leaves a plan alone that has been edited since', async () => {
    const sessionId = await stayAt(0);
    const planId = await savePlan(runtime, typed('200'), { sessionId });
    await savePlan(runtime, typed('300'), { planId });
    await savePlan(runtime, typed('100'), { sessionId, planId });
    expect(await priceOf(planId)).toBe(300);
  });
});

describe('a scanned sign', () => {
  const scanned = (yen, discount = null) => ({ plan: typed(yen), discount, photoUri: null });

  test('scanned again for the same stay corrects its plan', async () => {
    const sessionId = await runningAt(0);
    for (const yen of ['2000', '200']) await applySign(runtime, sessionId, scanned(yen));
    expect([planCount(), (await loadRecord(runtime, sessionId)).plan.periods[0].unitYen]).toEqual([1, 200]);
  });

  test('saved twice is one plan, unless some stay has used the first', async () => {
    const planId = await savePlan(runtime, typed('200'));
    expect(await savePlan(runtime, typed('200'))).toBe(planId);
    await setSessionPlan(runtime, await stayAt(0), planId);
    expect(await savePlan(runtime, typed('200'))).not.toBe(planId);
  });

  test("keeps the stay's voucher beside its free hour, which counts once", async () => {
    const sessionId = await runningAt(0);
    await setDiscount(runtime, sessionId, { minutes: 0, yen: 300 });
    for (let scan = 0; scan < 2; scan++) await applySign(runtime, sessionId, scanned('200', { minutes: 60, yen: 0 }));
    expect((await loadRecord(runtime, sessionId)).session.discount).toEqual({ minutes: 60, yen: 300 });
  });
});
