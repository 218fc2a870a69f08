import { newStay } from '@/domain/fees/stay';
import { leaveByTimes } from '@/domain/leaveBy';

import { jst, period, plan, rollingCap } from '../../support/plans';

export const START = jst('2027-01-06 13:30');

/** ¥200 for 30 minutes, and at most ¥1,200 in 24 hours. */
export const CAPPED = plan({ periods: [period(30, 200)], caps: [rollingCap(1200)] });

export function car({ rules = CAPPED, startedAt = START, discount = undefined, leaveBy = null, ...more } = {}) {
  const stay = rules && newStay(rules, startedAt, discount);
  return {
    sessionId: 'first',
    startedAt,
    pin: { lat: 35.68124, lng: 139.76712 },
    spot: '3F C-12',
    stay,
    leaveByTimes: leaveByTimes(leaveBy, stay),
    ...more,
  };
}
