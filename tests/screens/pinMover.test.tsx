import { act, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { formatCoordinates } from '@/utils/format';
import { moveBy, offsetBetween } from '@/utils/geo';

import { CAR, createPhone } from '../support/phone';
import { openApp, tap, type, wait } from '../support/screens';

let phone;
const north = (metres) => moveBy(CAR, { east: 0, north: metres });
const shown = () => screen.getByLabelText(/^ピンの座標/).props.value;
const offers = (name) => screen.queryByRole('button', { name }) !== null;

function saved() {
  const [[lat, lng, accuracyM]] = phone.query('SELECT lat, lng, accuracyM FROM sessions');
  return lat === null ? null : { lat, lng, accuracyM };
}

async function walkTo(place, accuracyM = 5) {
  act(() => phone.fix(accuracyM, place));
  await wait(1000);
}

/** Parks with a pin of that accuracy, or with none, and opens the mover. */
async function openMover(accuracyM) {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T14:00:00+09:00') });
  phone = await openApp(createPhone());
  await tap('ここに駐車');
  if (accuracyM) await walkTo(CAR, accuracyM);
  await wait(15_000);
  await tap(accuracyM ? 'ピンを直す' : 'ピンを置く');
}

async function gesture(id, start, end) {
  act(() =>
    fireGestureHandler(getByGestureTestId(id), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
  await wait();
}
const drag = (x, y) => gesture('map-drag', { translationX: 0, translationY: 0 }, { translationX: x, translationY: y });
const pinch = (scale) => gesture('map-pinch', { scale: 1 }, { scale });

test('framing both and zooming in saves the point between them', async () => {
  await openMover(12);
  await walkTo(north(60));
  await tap('車と現在地を表示');
  await tap('拡大');
  await tap('ここに決定');
  expect(offsetBetween(CAR, saved()).north).toBeCloseTo(30, 1);
});

test('with no pin, a walk after zooming in does not move what is saved', async () => {
  await openMover(null);
  await walkTo(CAR);
  await tap('拡大');
  await walkTo(north(80));
  await tap('ここに決定');
  expect(saved()).toEqual({ ...CAR, accuracyM: 5 });
});

test('with no pin, what is shown is saved though the signal has gone', async () => {
  await openMover(null);
  await walkTo(CAR, 300);
  await wait(60_000);
  await tap('ここに決定');
  expect(saved()).toEqual({ ...CAR, accuracyM: 300 });
});

test('confirming an unmoved map does not pass a rough pin off as exact', async () => {
  await openMover(900);
  await tap('拡大');
  await tap('ここに決定');
  expect(saved()).toEqual({ ...CAR, accuracyM: 900 });
  expect(offers('元に戻す')).toBe(false);
});

test('a drag moves the pin by as far as the finger went, at the scale that a pinch left', async () => {
  await openMover(12);
  await pinch(2);
  await drag(-100, 0);
  await tap('ここに決定');
  expect(offsetBetween(CAR, saved()).east).toBeCloseTo((100 * 0.3) / 2, 3);
});

test('with no position and no tiles there is nothing to drag, and the memo comes first', async () => {
  await openMover(null);
  expect([screen.queryByTestId('grid-map'), screen.queryByText(/地図を動かして/)]).toEqual([null, null]);
  await tap('階・車室番号・写真を残す');
  expect(screen.getByLabelText('車室番号')).toBeOnTheScreen();
});

test('typed coordinates far from the pin ask before they replace it', async () => {
  await openMover(12);
  type(/^ピンの座標/, '35.6812, 13.97671');
  await tap('ここに決定');
  expect(screen.getByText(/^いまのピンから.+km離れています$/)).toBeOnTheScreen();
  expect(saved()).toMatchObject(CAR);
  await tap('この位置にする');
  expect(saved()).toEqual({ lat: 35.6812, lng: 13.97671, accuracyM: null });
});

test.each([null, 60])(
  'whatever is done in the mover, the saved pin is the one displayed (pin: %s m)',
  async (accuracyM) => {
    const points = fc.integer({ min: -150, max: 150 });
    const metres = fc.integer({ min: -300, max: 300 });
    const press = (name) => offers(name) && tap(name);
    const STEPS = {
      walk: (to) => walkTo(north(to)),
      loseSignal: () => wait(8000),
      drag,
      pinch: (x, y) => pinch(x > y ? 1.7 : 0.6),
      tapMap: (x, y) => gesture('map-tap', { x, y }, { x, y }),
      zoomIn: () => press('拡大'),
      zoomOut: () => press('縮小'),
      frame: () => press(/を表示$/),
      typeIn: (to) => type(/^ピンの座標/, formatCoordinates(north(to))),
    };
    const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), metres, points);
    await openMover(accuracyM);
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 6 }), async (steps) => {
        await walkTo(north(40));
        for (const [name, a, b] of steps) await STEPS[name](a, b);
        const displayed = shown();
        await tap('ここに決定');
        if (offers('この位置にする')) await tap('この位置にする');
        expect(offers('ここに決定')).toBe(false);
        expect(formatCoordinates(saved())).toBe(displayed);
        await press('元に戻す');
        await tap(/^ピンを(直す|置く)$/);
      }),
      { seed: 13, numRuns: 10, endOnFailure: true },
    );
  },
);
