import { locate, movePin, undoPinChange } from '@/actions/locate';
import { endParking, park, parkAgain } from '@/actions/parking';
import { loadRecord } from '@/actions/queries';

import { activeSession, CAR, ELSEWHERE, freshInstall, pass } from '../support/phone';

let phone, runtime, tappedAt;

async function parkWith(settings = {}) {
  ({ phone, runtime } = await freshInstall());
  Object.assign(phone, settings);
  tappedAt = Date.now();
  await park(runtime, tappedAt);
  await pass();
}

/** Whatever happened, a later position must change nothing, the time must be safe, and the sensor must be off. */
async function expectSettled(place) {
  await pass();
  phone.fix(3, ELSEWHERE);
  await pass(120_000);
  phone.fix(3, ELSEWHERE);
  await pass();
  expect(phone.events.fix.all.size).toBe(0);
  expect(activeSession(await phone.launch())).toMatchObject({ startedAt: tappedAt, ...place });
}
const missing = (locationProblem, locationStatus = 'unavailable') => ({ lat: null, locationStatus, locationProblem });
const answerAfter = (ms) => () => new Promise((resolve) => setTimeout(() => resolve('precise'), ms));

test('the session is stored before permission is asked for', async () => {
  let storedWhenAsked;
  await parkWith({
    requestAccess: async () => ((storedWhenAsked = phone.query('SELECT startedAt FROM sessions')), 'denied'),
  });
  expect(storedWhenAsked).toEqual([[tappedAt]]);
});

test('a cached first fix and invalid ones are passed over', async () => {
  await parkWith();
  phone.fix(5, ELSEWHERE, 60_000);
  phone.fix(-1, ELSEWHERE);
  phone.fix(5, { lat: 0, lng: 0 });
  phone.fix(NaN, ELSEWHERE);
  phone.fix(5, { lat: 135, lng: 35 });
  phone.fix(30);
  await expectSettled({ ...CAR, accuracyM: 30, locationStatus: 'ok', addressLabel: '35.6812, 139.7671' });
});

test('each better fix is saved as it comes, until the first good one', async () => {
  await parkWith();
  const saved = [];
  for (const accuracyM of [900, 1500, 300, 100, 5]) {
    phone.fix(accuracyM);
    await pass(1000);
    saved.push(phone.query('SELECT accuracyM FROM sessions')[0][0]);
  }
  expect(saved).toEqual([900, 900, 300, 100, 100]);
  await expectSettled({ ...CAR, accuracyM: 100 });
});

test('with only rough fixes, the best is kept', async () => {
  await parkWith({ access: 'approximate' });
  phone.fix(3000);
  await pass(15_000);
  await expectSettled({ ...CAR, accuracyM: 3000, locationStatus: 'ok', locationProblem: 'approximate' });
});

test('with no fix, the wait ends at 15 seconds', async () => {
  await parkWith();
  await pass(14_999);
  expect(activeSession(runtime).locationStatus).toBe('pending');
  await pass(1);
  await expectSettled(missing('noFix'));
});

test.each([
  ['denied', missing('denied', 'denied')],
  ['servicesOff', missing('servicesOff')],
])('%s has its own outcome', async (access, place) => {
  await parkWith({ access });
  await expectSettled(place);
});

test('the wait counts from a permission granted late', async () => {
  await parkWith({ requestAccess: answerAfter(20_000) });
  await pass(33_000);
  phone.fix(10);
  await expectSettled(CAR);
});

test.each([
  ['a permission granted after walking off', answerAfter(90_000)],
  ['a call that hangs', () => new Promise(() => {})],
])('%s saves no place', async (_name, requestAccess) => {
  await parkWith({ requestAccess });
  await pass(91_000);
  await expectSettled(missing('interrupted'));
});

test('a call that fails saves no place', async () => {
  await parkWith({ requestAccess: () => Promise.reject(new Error('no provider')) });
  await expectSettled(missing('noFix'));
});

test('locking the phone ends the attempt', async () => {
  await parkWith();
  phone.setForeground(false);
  await pass(5000);
  phone.setForeground(true);
  await expectSettled(missing('interrupted'));
});

test('a phone that slept, with its timers stopped and no word of it, keeps the fix from before', async () => {
  await parkWith();
  phone.fix(400);
  jest.setSystemTime(tappedAt + 600_000);
  await expectSettled({ ...CAR, accuracyM: 400 });
});

test('a session left pending by a killed app is settled without locating again', async () => {
  await parkWith();
  jest.clearAllTimers();
  await phone.launch();
  await expectSettled(missing('interrupted'));
});

test('a fix after End reaches neither the ended session nor, unasked, the next', async () => {
  await parkWith();
  const { id } = activeSession(runtime);
  await endParking(runtime, Date.now());
  phone.fix(5, ELSEWHERE);
  await pass();
  expect((await loadRecord(runtime, id)).session).toMatchObject(missing('interrupted'));
});

test('a tap answered long afterwards keeps its time and takes no position', async () => {
  await parkWith();
  tappedAt = Date.now() + 1000;
  await pass(300_000);
  await parkAgain(runtime, tappedAt);
  await expectSettled(missing('interrupted'));
});

test('a pin set by hand beats a fix still on its way, and can be undone', async () => {
  await parkWith();
  phone.fix(400, ELSEWHERE);
  await pass();
  await movePin(runtime, CAR);
  phone.fix(5, ELSEWHERE);
  await pass();
  expect(activeSession(runtime)).toMatchObject({ ...CAR, accuracyM: null, pinByHand: true });
  await undoPinChange(runtime);
  await expectSettled({ ...ELSEWHERE, accuracyM: 400, pinByHand: false });
});

test('a retry that finds nothing leaves the pin, and one that finds a fix can be undone', async () => {
  await parkWith();
  phone.fix(20);
  await pass();
  const failing = locate(runtime, activeSession(runtime).id, Date.now());
  await pass(15_000);
  expect([await failing, activeSession(runtime).lat]).toEqual(['noFix', CAR.lat]);

  const finding = locate(runtime, activeSession(runtime).id, Date.now());
  await pass();
  phone.fix(8, ELSEWHERE);
  expect([await finding, activeSession(runtime).lat]).toEqual(['found', ELSEWHERE.lat]);
  await undoPinChange(runtime);
  await expectSettled({ ...CAR, accuracyM: 20 });
});

test('a retry does not trade a good pin for a rough fix', async () => {
  await parkWith();
  phone.fix(12);
  await pass();
  const retry = locate(runtime, activeSession(runtime).id, Date.now());
  await pass();
  phone.fix(2000, ELSEWHERE);
  await pass(15_000);
  expect(await retry).toBe('noFix');
  await expectSettled({ ...CAR, accuracyM: 12 });
});
