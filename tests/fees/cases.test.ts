import { spawnSync } from 'node:child_process';

import { readCases } from '../support/cases';

const cases = [...readCases('fees.jsonl'), ...readCases('discounts.jsonl')];

function run(command, input, TZ = 'UTC') {
  const { status, stdout } = spawnSync('npm', ['run', '-s', command], { input, env: { ...process.env, TZ } });
  const answers = String(stdout).trim().split('\n');
  return { status, answers: answers.map((line) => JSON.parse(line)) };
}
const runFee = (inputs, zone) => run('fee', inputs.map((each) => JSON.stringify(each)).join('\n'), zone);

test.each(['Asia/Tokyo', 'America/Los_Angeles', 'Australia/Lord_Howe'])(
  'the fee command answers every case in %s',
  (zone) => {
    const { status, answers } = runFee(cases, zone);
    expect(answers.map((answer, i) => ({ id: cases[i].id, ...answer }))).toEqual(
      cases.map(({ id, expect }) => ({ id, ...expect })),
    );
    expect(status).toBe(0);
  },
);

test('the fee command names what is wrong with a line, answers the rest, and exits with 1', () => {
  const [good] = cases;
  const { periods } = good.plan;
  const tiers = [
    { untilMinutes: 60, yen: 300 },
    { untilMinutes: 120, yen: 200 },
  ];
  expect(
    runFee([
      { ...good, now: '2027-06-07T11:01:00' },
      { ...good, now: '2027-02-30T11:01:00+09:00' },
      { ...good, plan: { periods: [{ ...periods[0], unitMinutes: 0 }] } },
      { ...good, plan: { periods, openings: [{ tiers }] } },
      { ...good, plan: { ...good.plan, openings: [{ freeMinutes: 10 }] } },
      { ...good, discount: { yen: -100 } },
      { ...good, plan: { periods, caps: [{ kind: 'rolling24h', amountYen: 300 }] } },
    ]),
  ).toEqual({
    status: 1,
    answers: [
      { error: expect.stringMatching(/^line 1: now: .*offset/) },
      { error: 'line 2: now: No such date' },
      { error: expect.stringContaining('plan.periods.0.unitMinutes') },
      { error: expect.stringContaining('plan.openings.0: Each tier') },
      { error: expect.stringContaining('either openings, or freeMinutes') },
      { error: expect.stringContaining('discount.yen') },
      { yen: 300, next: { at: '2027-06-08T10:00:00+09:00', yen: 500 } },
    ],
  });
});

test('the fee command gives the one-time reading of an unsettled cap only where it differs', () => {
  const plan = { periods: cases[0].plan.periods, caps: [{ kind: 'rolling', amountYen: 1200, repeats: 'unknown' }] };
  const stay = (now) => ({ plan, startedAt: '2027-06-07T10:00:00+09:00', now });
  expect(runFee([stay('2027-06-07T11:01:00+09:00'), stay('2027-06-08T20:00:00+09:00')]).answers).toEqual([
    { yen: 600, next: { at: '2027-06-07T11:30:00+09:00', yen: 800 } },
    {
      yen: 2400,
      next: { at: '2027-06-09T10:00:00+09:00', yen: 2600 },
      ifOnce: { yen: 5200, next: { at: '2027-06-08T20:00:00+09:00', yen: 5400 } },
    },
  ]);
});

test.each(['fee', 'sign', 'ticket'])('the %s command refuses input that is not UTF-8', (command) => {
  const line = (bytes) =>
    Buffer.concat([
      Buffer.from('{"now":"2027-01-06T15:00:00+09:00","lines":[{"text":"'),
      bytes,
      Buffer.from('2:20"}]}'),
    ]);
  const shiftJisAfternoon = Buffer.from([0x8c, 0xdf, 0x8c, 0xe3]);
  const input = Buffer.concat([line(shiftJisAfternoon), Buffer.from('\n'), Buffer.from('{}', 'utf16le')]);
  const refusal = { error: expect.stringContaining('Not UTF-8') };
  expect(run(command, input)).toEqual({ status: 1, answers: [refusal, refusal] });
});
