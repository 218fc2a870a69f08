import { buyAdRemoval, checkAdRemoval, claimInterstitial, restoreAdRemoval } from '@/actions/ads';
import { endParking, park } from '@/actions/parking';
import { savePlan } from '@/actions/plans';
import { changeTimes } from '@/actions/sessions';
import { setReminderLead } from '@/actions/settings';
import { HOUR_MS } from '@/utils/jst';

import { activeSession, freshInstall, pass } from '../support/phone';
import { jst, period, plan, rollingCap, windowCap } from '../support/plans';

let phone, runtime;
beforeEach(async () => ({ phone, runtime } = await freshInstall(jst('2027-01-06 14:00'))));

describe('cap reminders', () => {
  async function parkUnder(caps) {
    await park(runtime, Date.now());
    await savePlan(runtime, plan({ periods: [period(60, 300)], caps }), { attach: true });
    await pass();
  }

  test('resets at one moment make one reminder, and at most thirty wait', async () => {
    await parkUnder([rollingCap(900, { hours: 6 }), windowCap(1500, 480, 1200)]);
    expect(phone.reminders).toHaveLength(30);
    expect(phone.reminders.slice(0, 2).map(({ at }) => at)).toEqual([jst('2027-01-06 19:50'), jst('2027-01-07 01:50')]);
    expect(phone.reminders[0].body).toMatch(/¥900.*¥1,500/);
  });

  test('they follow the start time and the setting', async () => {
    await parkUnder([rollingCap(1200, { repeats: false })]);
    await changeTimes(runtime, activeSession(runtime).id, { startedAt: jst('2027-01-06 13:00') }, 'manual');
    await setReminderLead(runtime, 30);
    await pass();
    expect(phone.reminders.map(({ at }) => at)).toEqual([jst('2027-01-07 12:30')]);
    await setReminderLead(runtime, null);
    await pass();
    expect(phone.reminders).toEqual([]);
  });

  test('permission is asked once, when first needed, and not while the car is being located', async () => {
    phone.notifications = 'undetermined';
    await parkUnder([rollingCap(1200)]);
    expect(phone.notificationPrompts).toBe(0);
    phone.fix(10);
    await pass();
    expect([phone.notificationPrompts, phone.reminders.length]).toEqual([1, 30]);
  });
});

describe('the full-screen ad', () => {
  async function stay() {
    await park(runtime, Date.now());
    await endParking(runtime, Date.now());
    return (await claimInterstitial(runtime)) !== null;
  }
  const threeStays = async () => [await stay(), await stay(), await stay()];

  test('returns on the next day in Japan, and a failed load does not use up the day', async () => {
    await threeStays();
    phone.adSupply.available = false;
    expect(await stay()).toBe(false);
    phone.adSupply.available = true;
    expect(await stay()).toBe(true);
    await pass(9 * HOUR_MS);
    expect(await stay()).toBe(false);
    await pass(HOUR_MS);
    expect(await stay()).toBe(true);
  });

  test('never shows while parked, or once ads are removed', async () => {
    await threeStays();
    await park(runtime, Date.now());
    await endParking(runtime, Date.now());
    await park(runtime, Date.now());
    expect(await claimInterstitial(runtime)).toBeNull();
    await buyAdRemoval(runtime);
    expect(await stay()).toBe(false);
  });
});

describe('the purchase', () => {
  const removed = () => runtime.state.get().appState.adsRemoved;

  test.each(['pending', 'cancelled', 'unreachable'])('%s leaves ads on', async (outcome) => {
    phone.store.outcome = outcome;
    expect([await buyAdRemoval(runtime), removed()]).toEqual([outcome, false]);
  });

  test('a payment that completes later is noticed; an unreachable store takes nothing away; a refund does', async () => {
    phone.store.owned = true;
    await checkAdRemoval(runtime);
    expect(removed()).toBe(true);
    Object.assign(phone.store, { owned: false, outcome: 'unreachable' });
    await checkAdRemoval(runtime);
    expect([await restoreAdRemoval(runtime), removed()]).toEqual(['unreachable', true]);
    phone.store.outcome = 'purchased';
    await checkAdRemoval(runtime);
    expect(removed()).toBe(false);
  });
});
