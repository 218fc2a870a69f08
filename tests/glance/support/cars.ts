import { jst, period, plan, rollingCap } from '../../support/plans';

export const START = jst('2027-01-06 13:30');

/** ¥200 for 30 minutes, and at most ¥1,200 in 24 hours. */
export const CAPPED = plan({ periods: [period(30, 200)], caps: [rollingCap(1200)] });

export const car = (more = {}) => ({
  sessionId: 'first',
  startedAt: START,
  pin: { lat: 35.68124, lng: 139.76712 },
  spot: '3F C-12',
  rules: CAPPED,
  ...more,
});
