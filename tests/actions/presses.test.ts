import fs from 'node:fs';

import { resume } from '@/actions/launch';
import { movePin } from '@/actions/locate';
import { park } from '@/actions/parking';
import { answerPress, takeInPresses } from '@/actions/presses';

import { activeSession, CAR, ELSEWHERE, freshInstall, pass } from '../support/phone';

const HOUR = 3_600_000;
const press = (id, pressedAt, more = {}) => ({ id, pressedAt, fixes: [], search: 'finished', ...more });
const fix = (place, accuracyM, takenAt) => ({ ...place, accuracyM, takenAt });

test('a press starts a session at its own time, with the fix that the rules allow', async () => {
  const { phone } = await freshInstall();
  const at = Date.now() - HOUR;
  const fixes = [
    fix(ELSEWHERE, 5, at - 60_000),
    fix(ELSEWHERE, 800, at),
    fix(CAR, 40, at + 2000),
    fix(ELSEWHERE, 5, at + 9000),
  ];
  phone.presses = [press('a', at, { fixes })];
  expect(activeSession(await phone.launch())).toMatchObject({
    startedAt: at,
    startSource: 'shortcut',
    ...CAR,
    accuracyM: 40,
  });
  expect(phone.presses).toEqual([]);
});

test('a press is taken in once, though it is read twice at once and its file comes back', async () => {
  const { phone, runtime } = await freshInstall();
  const once = press('a', Date.now() - HOUR);
  phone.presses = [once];
  await Promise.all([takeInPresses(runtime), takeInPresses(runtime)]);
  phone.presses = [once, press('double', once.pressedAt + 800)];
  const relaunched = await phone.launch();
  expect(phone.query('SELECT count(*) FROM sessions')).toEqual([[1]]);
  expect([relaunched.state.get().waitingPress, phone.presses]).toEqual([null, []]);
});

test('a half-written press keeps its time, and the app does not locate an hour later', async () => {
  const { phone } = await freshInstall();
  phone.presses = [press('a', Date.now() - HOUR, { search: 'pending' })];
  const runtime = await phone.launch();
  phone.fix(5, ELSEWHERE);
  await pass();
  expect(activeSession(runtime)).toMatchObject({
    startedAt: Date.now() - HOUR,
    lat: null,
    locationStatus: 'unavailable',
  });
});

test('a press seconds old is left to finish in the background, and located by the app in front', async () => {
  const { phone, runtime } = await freshInstall();
  phone.inForeground = false;
  phone.presses = [press('a', Date.now() - 1000, { search: 'pending' })];
  await takeInPresses(runtime);
  expect(activeSession(runtime)).toBeUndefined();
  phone.inForeground = true;
  await resume(runtime);
  await pass();
  phone.fix(5);
  await pass();
  expect(activeSession(runtime)).toMatchObject(CAR);
});

test.each([
  [
    'replace',
    (first, at) => [
      [first, at],
      [at, null],
    ],
    1,
  ],
  ['ignore', (first) => [[first, null]], 0],
])('a press during a session waits, across a restart, for the answer: %s', async (answer, sessions, completed) => {
  const { phone, runtime: first } = await freshInstall();
  const startedAt = Date.now();
  await park(first, startedAt);
  await pass(3 * HOUR);
  phone.presses = [press('a', startedAt + HOUR)];
  await phone.launch();
  const runtime = await phone.launch();
  expect(activeSession(runtime).startedAt).toBe(startedAt);

  await answerPress(runtime, runtime.state.get().waitingPress, answer);
  expect(phone.query('SELECT startedAt, endedAt FROM sessions ORDER BY startedAt')).toEqual(
    sessions(startedAt, startedAt + HOUR),
  );
  expect(runtime.state.get()).toMatchObject({ waitingPress: null, appState: { completedSessions: completed } });
  expect(phone.presses).toEqual([]);
});

test('a press taken in with only a rough fix so far is improved on', async () => {
  const { phone, runtime } = await freshInstall();
  phone.presses = [press('a', Date.now(), { search: 'pending', fixes: [fix(ELSEWHERE, 1400, Date.now())] })];
  await takeInPresses(runtime);
  await pass();
  phone.fix(8);
  await pass();
  expect(activeSession(runtime)).toMatchObject({ ...CAR, accuracyM: 8 });
});

describe('with the app alive in the background', () => {
  async function pressBehind(search) {
    const { phone, runtime } = await freshInstall();
    phone.inForeground = false;
    phone.presses = [press('a', Date.now(), { search })];
    await takeInPresses(runtime);
    await pass();
    return { phone, runtime };
  }
  async function comeForward({ phone, runtime }, afterMs, place) {
    await pass(afterMs);
    phone.inForeground = true;
    await resume(runtime);
    await pass();
    phone.fix(5, place);
    await pass();
  }
  const kotlin = fs.readFileSync('modules/phone/android/src/main/java/jp/parkingmemo/phone/ParkActivity.kt', 'utf8');

  test("Android's press, seen before the app is in front, is located once it is", async () => {
    const app = await pressBehind(kotlin.match(/\.put\("search", "(\w+)"\)/)[1]);
    expect(activeSession(app.runtime)).toBeUndefined();
    await comeForward(app, 400, CAR);
    expect(activeSession(app.runtime)).toMatchObject({ ...CAR, startSource: 'shortcut' });
  });

  test.each([
    [10_000, CAR.lat],
    [60_000, null],
  ])('a press that was refused a position, with the app opened %d ms later, has latitude %s', async (afterMs, lat) => {
    const app = await pressBehind('finished');
    expect(app.phone.glance).toMatchObject({ startedAt: Date.now(), pin: null });
    await comeForward(app, afterMs, CAR);
    expect([activeSession(app.runtime).lat, app.phone.presses]).toEqual([lat, []]);
  });

  test('a press whose file comes back does not move the pin', async () => {
    const app = await pressBehind('finished');
    const files = app.phone.presses;
    await comeForward(app, 1000, CAR);
    await movePin(app.runtime, CAR);
    app.phone.presses = files;
    await comeForward(app, 1000, ELSEWHERE);
    expect(activeSession(app.runtime)).toMatchObject(CAR);
  });
});
