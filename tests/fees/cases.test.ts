import { execSync } from 'node:child_process';

import { readCases } from '../support/cases';

const cases = readCases('fees.jsonl');
const runFee = (lines, TZ = 'UTC') =>
  execSync('npm run -s fee || true', { input: lines.join('\n'), env: { ...process.env, TZ }, encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

test.each(['Asia/Tokyo', 'America/Los_Angeles', 'Australia/Lord_Howe'])(
  'the fee command answers every case in %s',
  (zone) => {
    const answers = runFee(
      cases.map((each) => JSON.stringify(each)),
      zone,
    );
    expect(answers.map((answer, i) => ({ id: cases[i].id, ...answer }))).toEqual(
      cases.map(({ id, expect }) => ({ id, ...expect })),
    );
  },
);

test('the fee command names what is wrong with a line and answers the rest', () => {
  const [good] = cases;
  const lines = [
    { ...good, now: '2027-06-07T11:01:00' },
    { ...good, now: '2027-02-30T11:01:00+09:00' },
    { ...good, plan: { periods: [{ ...good.plan.periods[0], unitMinutes: 0 }] } },
    { ...good, plan: { periods: good.plan.periods, caps: [{ kind: 'rolling24h', amountYen: 300 }] } },
  ];
  expect(runFee(lines.map((line) => JSON.stringify(line)))).toEqual([
    { error: expect.stringMatching(/^line 1: now: .*offset/) },
    { error: 'line 2: now: No such date' },
    { error: expect.stringContaining('plan.periods.0.unitMinutes') },
    { yen: 300, next: { at: '2027-06-08T10:00:00+09:00', yen: 500 } },
  ]);
});
