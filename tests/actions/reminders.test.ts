import { resume } from '@/actions/launch';
import { endParking, park } from '@/actions/parking';
import { changeTimes } from '@/actions/sessions';
import { setReminderLead } from '@/actions/settings';
import { addDiscount, setLeaveBy, setSessionPlan } from '@/actions/stay';
import { putPlan } from '@/storage/plans';
import { MINUTE_MS, SECOND_MS } from '@/utils/jst';

import { activeSession, freshInstall, pass } from '../support/phone';
import { dayCap, jst, opening, period, plan, rollingCap, windowCap } from '../support/plans';

let phone, runtime;
beforeEach(async () => ({ phone, runtime } = await freshInstall(jst('2027-01-06 14:00'))));

const times = () => phone.reminders.map(({ at }) => at);
const passUntil = (text) => pass(jst(text) - Date.now());
const ringsAtOnce = () => times()[0] > Date.now() && times()[0] <= Date.now() + 5 * SECOND_MS;

async function attach(rules) {
  const saved = { ...plan({ periods: [period(60, 300)], ...rules }), id: 'plan', createdAt: 0, updatedAt: 0 };
  await runtime.db.use((sql) => putPlan(sql, { ...saved, isDraft: false }));
  await setSessionPlan(runtime, activeSession(runtime).id, saved.id);
  await pass();
}

async function parkUnder(rules) {
  await park(runtime, Date.now());
  await attach(rules);
}

async function chooseLead(minutes) {
  await setReminderLead(runtime, minutes);
  await pass();
}

async function leaveBy(at) {
  await setLeaveBy(runtime, activeSession(runtime).id, at);
  await pass();
}

test('resets at one moment make one reminder, and at most thirty wait', async () => {
  await parkUnder({ caps: [rollingCap(900, { hours: 6 }), windowCap(1500, 480, 1200)] });
  expect(phone.reminders).toHaveLength(30);
  expect(times().slice(0, 2)).toEqual([jst('2027-01-06 19:50'), jst('2027-01-07 01:50')]);
  expect(phone.reminders[0]).toMatchObject({
    title: '最大料金は20:00までです',
    body: expect.stringMatching(/¥900.*¥1,500/),
  });
});

test('they follow the start time and the setting', async () => {
  await parkUnder({ caps: [rollingCap(1200, { repeats: false })] });
  await changeTimes(runtime, activeSession(runtime).id, { startedAt: jst('2027-01-06 13:00') }, 'manual');
  await chooseLead(30);
  expect(times()).toEqual([jst('2027-01-07 12:30')]);
  await chooseLead(null);
  expect(times()).toEqual([]);
});

test('each permission is asked when first needed, and not while the car is being located', async () => {
  const askForExactAlarms = jest.spyOn(runtime.device.exactAlarms, 'askOnce');
  phone.notifications = 'undetermined';
  await parkUnder({ caps: [rollingCap(1200)] });
  expect([phone.notificationPrompts, askForExactAlarms.mock.calls.length]).toEqual([0, 0]);
  phone.fix(10);
  await pass(20 * SECOND_MS);
  expect([phone.notificationPrompts, phone.reminders.length]).toEqual([1, 30]);
  expect(askForExactAlarms).toHaveBeenCalled();
});

test('with nothing to remind of, exact alarms are not asked for', async () => {
  const askForExactAlarms = jest.spyOn(runtime.device.exactAlarms, 'askOnce');
  await parkUnder({});
  await pass(MINUTE_MS);
  expect(askForExactAlarms).not.toHaveBeenCalled();
});

describe('a reminder whose moment has passed', () => {
  const TOMORROW = jst('2027-01-07 23:50');

  test('is sent at once when a longer lead is chosen', async () => {
    await parkUnder({ caps: [dayCap(900)] });
    await passUntil('2027-01-06 23:40');
    await chooseLead(30);
    expect([ringsAtOnce(), phone.reminders[0].title]).toEqual([true, '最大料金は0:00までです']);
  });

  test('is sent at once when the plan comes late, and survives a change before it rings', async () => {
    await park(runtime, Date.now());
    await passUntil('2027-01-06 23:52');
    await attach({ caps: [dayCap(900)] });
    await pass(SECOND_MS);
    await resume(runtime);
    await pass();
    expect([ringsAtOnce(), times()[1]]).toEqual([true, TOMORROW]);
  });

  test.each([
    ['on time', '2027-01-06 14:00'],
    ['at once', '2027-01-06 23:52'],
  ])('is never sent again after ringing %s', async (_, attachedAt) => {
    await park(runtime, Date.now());
    await passUntil(attachedAt);
    await attach({ caps: [dayCap(900)] });
    await passUntil('2027-01-06 23:55');
    await resume(runtime);
    await pass();
    expect(times()[0]).toBe(TOMORROW);
    await chooseLead(null);
    await chooseLead(10);
    expect(times()[0]).toBe(TOMORROW);
    runtime = await phone.launch();
    expect(times()[0]).toBe(TOMORROW);
  });

  test('is not cancelled for good while Android is late in delivering it', async () => {
    phone.reminderDelayMs = 30 * MINUTE_MS;
    await parkUnder({ caps: [dayCap(900)] });
    await passUntil('2027-01-06 23:55');
    await resume(runtime);
    await pass();
    expect(ringsAtOnce()).toBe(true);
  });

  test('is not sent once its reset has passed too', async () => {
    await park(runtime, Date.now());
    await passUntil('2027-01-07 00:01');
    await attach({ caps: [dayCap(900)] });
    expect(times()[0]).toBe(TOMORROW);
  });

  test('is still sent if notifications were refused at its moment', async () => {
    phone.notifications = 'denied';
    await parkUnder({ caps: [dayCap(900)] });
    await passUntil('2027-01-06 23:55');
    phone.notifications = 'granted';
    await resume(runtime);
    await pass();
    expect(ringsAtOnce()).toBe(true);
  });
});

describe('a leave-by time', () => {
  test('rings with no plan, and is cancelled by End', async () => {
    await park(runtime, Date.now());
    await leaveBy(jst('2027-01-06 16:00'));
    expect(phone.reminders).toMatchObject([{ at: jst('2027-01-06 15:50'), title: '16:00までに出庫する予定です' }]);
    await endParking(runtime, Date.now());
    await pass();
    expect(times()).toEqual([]);
  });

  test("is set by a plan's limit, which a later choice does not put off", async () => {
    await parkUnder({ limitMinutes: 60 });
    await leaveBy(jst('2027-01-06 16:00'));
    expect(phone.reminders).toMatchObject([{ at: jst('2027-01-06 14:50'), title: '制限時間は15:00までです' }]);
  });

  test('nearer than the lead rings halfway there, however often the app comes back', async () => {
    await park(runtime, Date.now());
    await leaveBy(jst('2027-01-06 14:08'));
    await passUntil('2027-01-06 14:02');
    await resume(runtime);
    await pass();
    expect(times()).toEqual([jst('2027-01-06 14:04')]);
  });

  describe('from the end of the free time', () => {
    const FREE_HOUR = { openings: [opening(60)] };
    const startAt = (clock) => () =>
      changeTimes(runtime, activeSession(runtime).id, { startedAt: jst(`2027-01-06 ${clock}`) }, 'manual');
    const voucher = () => addDiscount(runtime, activeSession(runtime).id, { minutes: 60, yen: 0 });

    test.each([
      ['moves back with the start', '15:00', startAt('13:40'), '14:40'],
      ['moves back with a shorter free time', '15:00', () => attach({ openings: [opening(30)] }), '14:30'],
      ['goes with a plan that has none', '15:00', () => attach({}), null],
      ['is not put off by a voucher', '15:00', voucher, '15:00'],
      ['is not what a time in between stood for', '14:50', startAt('13:40'), '14:50'],
    ])('%s', async (_, chosen, change, kept) => {
      await parkUnder(FREE_HOUR);
      await leaveBy(jst(`2027-01-06 ${chosen}`));
      await change();
      await pass();
      const at = kept && jst(`2027-01-06 ${kept}`);
      expect(times()).toEqual(at ? [at - 10 * MINUTE_MS] : []);
      expect(activeSession(await phone.launch()).leaveBy).toBe(at);
    });
  });

  test('shares one reminder with a reset at its minute, and is not crowded out by resets', async () => {
    await parkUnder({ caps: [rollingCap(200, { hours: 1 })] });
    await leaveBy(jst('2027-01-09 12:00'));
    const those = phone.reminders.filter(({ at }) => at === jst('2027-01-09 11:50'));
    expect(those).toMatchObject([{ title: '12:00までに出庫する予定です', body: expect.stringContaining('¥200') }]);
  });
});
