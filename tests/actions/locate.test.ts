import * as fc from 'fast-check';

import { locateAgain, movePin, undoPinChange } from '@/actions/locate';
import { lookForCar, NOT_AT_CAR } from '@/actions/lookout';
import { endParking, park, parkAgain } from '@/actions/parking';
import { loadRecord } from '@/actions/queries';
import { keepFixInHand } from '@/actions/search';
import { bestFix } from '@/domain/fixes';
import { moveBy } from '@/utils/geo';

import { activeSession, CAR, ELSEWHERE, freshInstall, pass } from '../support/phone';

let phone, runtime, tappedAt;

async function install(settings = {}) {
  ({ phone, runtime } = await freshInstall());
  Object.assign(phone, settings);
}

async function tapPark() {
  tappedAt = Date.now();
  await park(runtime, tappedAt);
  await pass();
}

async function parkWith(settings = {}) {
  await install(settings);
  await tapPark();
}

/** Home comes into view. Returns what leaving it does. */
async function openHome(settings = {}) {
  await install(settings);
  const leave = keepFixInHand(runtime);
  await pass();
  return leave;
}

const east = (metres) => moveBy(CAR, { east: metres, north: 0 });

/** Whatever happened, a later position must change nothing, the time must be safe, and the sensor must be off. */
async function expectSettled(place) {
  await pass(4000);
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
    access: 'undetermined',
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

test.each([3001, 10_000, 30_000])('a cached fix %i ms old is no pin, though nothing else comes', async (ageMs) => {
  await parkWith();
  phone.fix(5, ELSEWHERE, ageMs);
  await pass(15_000);
  await expectSettled(missing('noFix'));
});

/** Each fix is [seconds from the tap, accuracy, metres east of the car, speed]. Those before the tap come while Home is open. */
test.each([
  { name: 'locked at once', fixes: [[-0.6, 8, 0]], lockAt: 0.5, kept: [8, 0] },
  {
    name: 'a rough fix, then a good one',
    fixes: [
      [1, 95, 70],
      [2.5, 4, 0],
    ],
    kept: [4, 0],
  },
  {
    name: 'a Wi-Fi fix in hand, then the satellites',
    fixes: [
      [-1, 65, 50],
      [2, 65, 55],
      [5, 6, 3],
    ],
    kept: [6, 3],
  },
  {
    name: 'a good one from 20 m down the street',
    fixes: [
      [0.5, 22, 0],
      [13.5, 4, 20],
    ],
    kept: [22, 0],
  },
  {
    name: 'a sharper one after a sharp one',
    fixes: [
      [0.5, 15, 0],
      [6, 3, 9],
    ],
    kept: [15, 0],
  },
  {
    name: 'a sharp one from further than a good one can be off',
    fixes: [
      [1, 30, 0],
      [9, 3, 150],
    ],
    kept: [30, 0],
  },
  {
    name: 'a fix from before the car stopped',
    fixes: [
      [-8, 3, -60],
      [-4, 3, -20],
      [2, 10, 0],
    ],
    kept: [10, 0],
  },
  {
    name: 'only fixes from before the car stopped',
    fixes: [
      [-20, 3, -200],
      [-4, 3, -20],
    ],
    lockAt: 0.5,
    kept: null,
  },
  { name: 'a fix from a car still driving', fixes: [[-2, 3, -25, 11]], lockAt: 0.5, kept: null },
  {
    name: 'a sharp fix while rolling in, then a rougher one',
    fixes: [
      [-1, 3, -40],
      [1, 12, 0],
    ],
    kept: [12, 0],
  },
  {
    name: 'a sharp fix in hand, then a rough one',
    fixes: [
      [-1, 5, 0],
      [1, 800, 300],
    ],
    kept: [5, 0],
  },
  {
    name: 'a fix in hand, then only one from far off',
    fixes: [
      [-1, 5, 0],
      [12, 5, 90],
    ],
    kept: [5, 0],
  },
])('$name', async ({ fixes, lockAt = 15, kept }) => {
  const leaveHome = await openHome();
  const start = Date.now() + 25_000;
  const until = (seconds) => pass(start + seconds * 1000 - Date.now());
  const play = async (some) => {
    for (const [seconds, accuracyM, metres, speed] of some) {
      await until(seconds);
      phone.fix(accuracyM, { ...east(metres), speed });
    }
  };
  await play(fixes.filter(([seconds]) => seconds < 0));
  await until(0);
  await tapPark();
  leaveHome();
  await play(fixes.filter(([seconds]) => seconds >= 0));
  await until(lockAt);
  phone.setForeground(false);
  await expectSettled(kept ? { ...east(kept[1]), accuracyM: kept[0] } : missing('interrupted'));
});

test('whatever the receiver reports, a fix from down the street never replaces one that it cannot beat', () => {
  const reading = fc.record({ seconds: fc.integer({ min: 0, max: 20 }), accuracyM: fc.integer({ min: 3, max: 300 }) });
  fc.assert(
    fc.property(fc.array(reading, { minLength: 1, maxLength: 12 }), (readings) => {
      const walk = readings
        .sort((a, b) => a.seconds - b.seconds)
        .map(({ seconds, accuracyM }) => ({ ...east(1.5 * seconds), accuracyM, takenAt: seconds * 1000 }));
      const worstError = ({ accuracyM, takenAt }) => accuracyM + (1.5 * takenAt) / 1000;
      const inTime = walk.filter(({ takenAt }) => takenAt <= 15_000);
      const best = bestFix(walk, 0);
      expect(best === null).toBe(inTime.length === 0);
      if (best) expect(worstError(best)).toBeLessThanOrEqual(worstError(inTime[0]));
    }),
    { seed: 13 },
  );
});

test('Home locates for half a minute, and then holds nothing', async () => {
  await openHome();
  phone.fix(5);
  await pass(29_999);
  expect([phone.events.fix.all.size, runtime.fixesInHand.length]).toEqual([1, 1]);
  await pass(1);
  expect([phone.events.fix.all.size, runtime.fixesInHand, jest.getTimerCount()]).toEqual([0, [], 0]);
});

test.each(['undetermined', 'denied', 'servicesOff'])('Home neither prompts nor locates when %s', async (access) => {
  const requestAccess = jest.fn();
  await openHome({ access, requestAccess });
  expect([phone.events.fix.all.size, requestAccess.mock.calls]).toEqual([0, []]);
});

test('leaving Home before the permission is known starts nothing', async () => {
  await install();
  keepFixInHand(runtime)();
  await pass();
  expect(phone.events.fix.all.size).toBe(0);
});

test('each better fix is saved as it comes, until a sharp one', async () => {
  await parkWith();
  const saved = [];
  for (const accuracyM of [900, 1500, 300, 100, 15, 3]) {
    phone.fix(accuracyM);
    await pass(1000);
    saved.push(phone.query('SELECT accuracyM FROM sessions')[0][0]);
  }
  expect(saved).toEqual([900, 900, 300, 100, 15, 15]);
  await expectSettled({ ...CAR, accuracyM: 15 });
});

test('Park is one write with the fix in hand, and the same place again writes nothing', async () => {
  await openHome();
  phone.fix(12);
  await pass(1000);
  const writes = [];
  phone.beforeWrite = (what) => /^(INSERT|UPDATE)/.test(what) && writes.push(what.split(' ')[0]);
  await tapPark();
  expect(phone.query('SELECT accuracyM FROM sessions')).toEqual([[12]]);
  phone.fix(12);
  await pass(15_000);
  expect([writes, runtime.state.get().search]).toEqual([['INSERT'], null]);
});

test.each([
  ['a fix', () => phone.fix(5)],
  ['no fix', () => {}],
])('a search that ends with %s is shown until its result is', async (_what, receiver) => {
  await parkWith();
  const seen = new Set();
  runtime.state.subscribe(() => runtime.state.get().search ?? seen.add(activeSession(runtime).locationStatus));
  receiver();
  await pass(15_000);
  expect([seen.size, seen.has('pending')]).toEqual([1, false]);
});

test('a lookout prompts only once its session is written', async () => {
  const requestAccess = jest.fn(async () => 'precise');
  await install({ access: 'undetermined', requestAccess });
  const lookout = lookForCar(runtime, Date.now());
  await pass(5000);
  expect(requestAccess).not.toHaveBeenCalled();
  tappedAt = Date.now();
  await park(runtime, tappedAt, {}, lookout);
  await pass();
  phone.fix(9);
  await expectSettled({ ...CAR, accuracyM: 9 });
});

test('a driver who has left the car is told that, and nothing locates', async () => {
  await openHome();
  phone.fix(5, ELSEWHERE);
  tappedAt = Date.now();
  await park(runtime, tappedAt, {}, NOT_AT_CAR);
  await expectSettled(missing('notAtCar'));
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
  await parkWith({ access: 'undetermined', requestAccess: answerAfter(20_000) });
  await pass(33_000);
  phone.fix(10);
  await expectSettled(CAR);
});

test.each([
  ['a permission granted after walking off', answerAfter(90_000)],
  ['a call that hangs', () => new Promise(() => {})],
])('%s saves no place', async (_name, requestAccess) => {
  await parkWith({ access: 'undetermined', requestAccess });
  await pass(91_000);
  await expectSettled(missing('notAtCar'));
});

test('a call that fails saves no place', async () => {
  await parkWith({ access: 'undetermined', requestAccess: () => Promise.reject(new Error('no provider')) });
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
  await expectSettled(missing('notAtCar'));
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
  const failing = locateAgain(runtime, activeSession(runtime).id);
  await pass(15_000);
  expect([await failing, activeSession(runtime).lat]).toEqual(['noFix', CAR.lat]);

  const finding = locateAgain(runtime, activeSession(runtime).id);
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
  const retry = locateAgain(runtime, activeSession(runtime).id);
  await pass();
  phone.fix(2000, ELSEWHERE);
  await pass(15_000);
  expect(await retry).toBe('tooRough');
  await expectSettled({ ...CAR, accuracyM: 12 });
});

test('a retry that gives a stay its first pin can be undone too', async () => {
  await parkWith();
  await pass(110_000);
  const retry = locateAgain(runtime, activeSession(runtime).id);
  await pass();
  phone.fix(5, east(150));
  expect(await retry).toBe('found');
  await undoPinChange(runtime);
  await expectSettled(missing('noFix'));
});

test('a retry whose fix cannot be stored fails as a save, not as a missing signal', async () => {
  await parkWith();
  phone.fix(12);
  await pass();
  const retry = locateAgain(runtime, activeSession(runtime).id);
  await pass();
  phone.beforeWrite = (what) => {
    if (what.startsWith('UPDATE')) throw new Error('disk full');
  };
  phone.fix(5, ELSEWHERE);
  await expect(retry).rejects.toThrow('disk full');
  expect(runtime.state.get().placeToRestore).toBeNull();
});
