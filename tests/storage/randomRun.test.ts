import * as fc from 'fast-check';

import { resume } from '@/actions/launch';
import { movePin } from '@/actions/locate';
import { endParking, park, parkAgain } from '@/actions/parking';
import { addPhoto, deletePhoto } from '@/actions/photos';
import { deletePlan, savePlan } from '@/actions/plans';
import { answerPress } from '@/actions/presses';
import { changeTimes, deleteSession } from '@/actions/sessions';
import { setReminderLead } from '@/actions/settings';
import { setDiscount, setSessionPlan, settleRepeats } from '@/actions/stay';
import { feeAt } from '@/domain/fees/estimate';
import { newStay } from '@/domain/fees/stay';
import { HOUR_MS, MINUTE_MS } from '@/utils/jst';

import { activeSession, CAR, freshInstall, pass } from '../support/phone';
import { anyUnsettledRules, plan } from '../support/plans';

test('10,000 random actions keep one active session, frozen estimates, and no orphans', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  let { phone, runtime } = await freshInstall();
  const plans = fc.sample(anyUnsettledRules, { seed: 7, numRuns: 50 });
  const any = (table, n, where = '') =>
    phone
      .query(`SELECT id FROM ${table} ${where} ORDER BY id`)
      .flat()
      .find((_, i, all) => i === n % all.length);
  const active = () => activeSession(runtime);
  // Jest's sandbox cannot change the real zone, so every way of asking for it is made to answer wrongly.
  const setZone = (n) => {
    for (const method of ['getTimezoneOffset', 'getHours', 'getDate', 'getDay']) {
      jest.spyOn(Date.prototype, method).mockReturnValue(n % 7);
    }
  };
  const actions = [
    () => park(runtime, Date.now()),
    () => parkAgain(runtime, Date.now()),
    () => endParking(runtime, Date.now()),
    (n) => savePlan(runtime, plan(plans[n % plans.length]), { sessionId: active()?.id }),
    (n) => savePlan(runtime, plan(plans[n % plans.length]), { planId: any('feePlans', n) }),
    (n) => active() && setSessionPlan(runtime, active().id, any('feePlans', n) ?? null),
    (n) => active() && setDiscount(runtime, active().id, { minutes: n % 90, yen: (n % 5) * 100 }),
    (n) => active() && settleRepeats(runtime, active().id, n % 2 === 0),
    (n) => any('feePlans', n) && deletePlan(runtime, any('feePlans', n)),
    (n) => any('sessions', n) && addPhoto(runtime, any('sessions', n), 'capture'),
    () => runtime.state.get().active?.photos[0] && deletePhoto(runtime, runtime.state.get().active.photos[0]),
    (n) => any('sessions', n) && deleteSession(runtime, any('sessions', n)),
    (n) => active() && changeTimes(runtime, active().id, { startedAt: Date.now() - (n % 90) * MINUTE_MS }, 'manual'),
    (n) => phone.fix(n % 300),
    () => movePin(runtime, CAR),
    (n) => setReminderLead(runtime, n % 3 === 0 ? null : 10),
    (n) => pass((n % 600) * MINUTE_MS),
    (n) => jest.setSystemTime(Date.now() + ((n % 96) - 48) * HOUR_MS),
    setZone,
    async () => (runtime = await phone.launch()),
    async (n) => {
      phone.presses.push({ id: `press-${Date.now()}-${n}`, pressedAt: Date.now(), fixes: [], search: 'finished' });
      await resume(runtime);
      const { waitingPress } = runtime.state.get();
      if (waitingPress) await answerPress(runtime, waitingPress, n % 2 ? 'replace' : 'ignore');
    },
  ];

  const frozen = new Map();
  const steps = fc.sample(fc.noBias(fc.tuple(fc.nat(actions.length - 1), fc.nat(99_999))), {
    seed: 11,
    numRuns: 10_000,
  });
  for (const [index, [action, n]] of steps.entries()) {
    await actions[action](n);
    await pass();
    const { active: record, appState } = runtime.state.get();
    expect(phone.query('SELECT id FROM sessions WHERE endedAt IS NULL').flat()).toEqual(
      record ? [record.session.id] : [],
    );
    expect(phone.glance?.sessionId).toBe(record?.session.id);
    const hasDeadline = record?.plan?.caps.length || record?.plan?.limitMinutes;
    if (!hasDeadline || appState.reminderLeadMin === null) expect(phone.reminders).toEqual([]);
    if (index % 25 !== 0) continue;

    expect([...phone.files.keys()].sort()).toEqual(phone.query('SELECT filePath FROM photos').flat().sort());
    const ended = `SELECT id, startedAt, endedAt, frozenPlan, discountMinutes, discountYen, finalEstimateYen
      FROM sessions WHERE endedAt IS NOT NULL AND IFNULL(finalEstimateReason, '') NOT LIKE '%時計%'`;
    const changed = phone.query(ended).filter((row) => {
      const [id, startedAt, endedAt, rules, minutes, yen, finalYen] = row;
      if (frozen.has(id)) return frozen.get(id) !== row.join();
      frozen.set(id, row.join());
      return (
        finalYen !== (feeAt(rules && newStay(JSON.parse(rules), startedAt, { minutes, yen }), endedAt).yen ?? null)
      );
    });
    expect(changed).toEqual([]);
  }
  expect(frozen.size).toBeGreaterThan(500);
  expect(phone.query('PRAGMA foreign_key_check')).toEqual([]);
}, 180_000);
