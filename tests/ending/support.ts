import { act } from '@testing-library/react-native';

import { endParking, park } from '@/actions/parking';
import { savePlan } from '@/actions/plans';

import { activeSession, createPhone, pass } from '../support/phone';
import { jst, period, plan } from '../support/plans';
import { wait } from '../support/screens';

const HALF_HOURLY = { periods: [period(30, 200)] };

/** Sets the clock, as happens to a phone that has lain in a pocket. */
export async function clockTo(time) {
  act(() => jest.setSystemTime(jst(time)));
  await wait(1000);
}

/** A phone with one stay, which has ended if `until` is given. Its clock stands at the stay's last moment. */
export async function phoneWithStay({ from = '2027-01-06 14:00', until = undefined, rules = HALF_HOURLY } = {}) {
  jest.useFakeTimers({ now: jst(from) });
  const phone = createPhone();
  const runtime = await phone.launch();
  await park(runtime, Date.now());
  await pass();
  phone.fix(10);
  if (rules) await savePlan(runtime, plan(rules), { sessionId: activeSession(runtime).id });
  if (until) {
    jest.setSystemTime(jst(until));
    await endParking(runtime, Date.now());
  }
  return phone;
}

/** Each stay's start, end and amount, oldest first. */
export function stays(phone) {
  const shown = (column) => `strftime('%m-%d %H:%M', ${column} / 1000, 'unixepoch', '+9 hours')`;
  return phone.query(
    `SELECT ${shown('startedAt')}, ${shown('endedAt')}, finalEstimateYen FROM sessions ORDER BY rowid`,
  );
}

export const appState = (phone) => JSON.parse(phone.keyValues.get('appState'));
