import { act, fireEvent, screen } from '@testing-library/react-native';
import { useNetworkState } from 'expo-network';

import { hasMapKey } from '@/services/mapKey';

import { createPhone, ELSEWHERE } from '../support/phone';
import { openApp, tap, wait } from '../support/screens';

const googleMap = () => screen.queryAllByTestId('google-map', { includeHiddenElements: true }).at(-1);
const grid = () => screen.queryByTestId('grid-map');
const loadTiles = () => act(() => googleMap().props.onMapLoaded());
let phone, snapshots;

async function parked({ key = true, online = true, accuracyM = 12 } = {}) {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T14:00:00+09:00') });
  hasMapKey.mockReturnValue(key);
  useNetworkState.mockReturnValue({ isInternetReachable: online });
  snapshots = [];
  phone = await openApp(createPhone(), (device) => ({
    ...device,
    glances: { ...device.glances, keepMapSnapshot: async (car, png) => snapshots.push([car.pin.lat, png]) },
  }));
  await tap('ここに駐車');
  act(() => phone.fix(accuracyM));
  await wait();
}

test('with no key the native map is never mounted', async () => {
  await parked({ key: false });
  await wait(20_000);
  expect(googleMap()).toBeUndefined();
  expect(grid()).toBeOnTheScreen();
  expect(screen.queryByText('地図を読み込めません')).toBeNull();
});

test('while tiles never load, the grid stays, and in time says why', async () => {
  await parked();
  expect(googleMap().props.provider).toBe('google');
  await wait(10_000);
  expect(grid()).toBeOnTheScreen();
  expect(screen.getByText('地図を読み込めません')).toBeOnTheScreen();
  expect(snapshots).toEqual([]);
});

test('offline, a report of loaded tiles is not believed', async () => {
  await parked({ online: false });
  loadTiles();
  expect(grid()).toBeOnTheScreen();
});

test('loaded tiles replace the grid, which comes back on request, and the widget gets one picture', async () => {
  await parked();
  loadTiles();
  expect(grid()).toBeNull();
  expect(screen.getByText('35.6812, 139.7671')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType('MapCircle').props.radius).toBe(12);
  await wait(5000);
  expect(snapshots).toEqual([[35.681236, 'png']]);
  await tap('方眼図に切り替え');
  expect(grid()).toBeOnTheScreen();
});

test('the pin is set where the native map was dragged to', async () => {
  await parked();
  await tap('ピンを直す');
  loadTiles();
  const region = { latitude: ELSEWHERE.lat, longitude: ELSEWHERE.lng, latitudeDelta: 0.001, longitudeDelta: 0.001 };
  fireEvent(googleMap(), 'regionChangeStart', region, { isGesture: true });
  expect(screen.getByRole('button', { name: 'ここに決定' })).toBeDisabled();
  fireEvent(googleMap(), 'regionChangeComplete', region, { isGesture: true });
  await tap('ここに決定');
  expect(phone.query('SELECT lat, lng, accuracyM, pinByHand FROM sessions')).toEqual([
    [ELSEWHERE.lat, ELSEWHERE.lng, null, 1],
  ]);
  expect(screen.getByText('手動で設定')).toBeOnTheScreen();
});

test('sensors and timers stop when the screen is left or the phone is locked', async () => {
  await parked({ key: false });
  await tap('車の方向');
  act(() => phone.fix(5, ELSEWHERE));
  await wait(1000);
  expect(screen.getByTestId('distance')).toHaveTextContent('398m');
  expect(screen.queryByLabelText('車の方向を指す矢印')).toBeNull();
  act(() => phone.events.heading.emit(90));
  expect(screen.getByLabelText('車の方向を指す矢印')).toBeOnTheScreen();

  await tap('戻る');
  expect([phone.events.heading.all.size, phone.events.fix.all.size]).toEqual([0, 1]);
  act(() => phone.setForeground(false));
  await wait(5000);
  expect([phone.events.fix.all.size, jest.getTimerCount()]).toEqual([0, 0]);
});

test('tiles that loaded for one pin do not count for the next', async () => {
  await parked({ accuracyM: 900 });
  loadTiles();
  act(() => phone.fix(10, ELSEWHERE));
  await wait(5000);
  expect(grid()).toBeOnTheScreen();
  expect(snapshots).toEqual([]);
});

test('confirming an unmoved map does not pass a rough pin off as exact', async () => {
  await parked({ key: false, accuracyM: 900 });
  await wait(15_000);
  await tap('ピンを直す');
  await tap('拡大');
  await tap('ここに決定');
  expect(phone.query('SELECT accuracyM, pinByHand FROM sessions')).toEqual([[900, 0]]);
});

test('with no pin, confirming an unmoved map asks whether the driver is at the car', async () => {
  await parked({ key: false, accuracyM: -1 });
  await wait(180_000);
  await tap('ピンを置く');
  act(() => phone.fix(10, ELSEWHERE));
  await tap('ここに決定');
  expect(screen.getByText('いま車のそばにいますか？')).toBeOnTheScreen();
  expect(phone.query('SELECT lat FROM sessions')).toEqual([[null]]);
});

test('a position is not trusted once the signal has gone', async () => {
  await parked({ key: false });
  await tap('車の方向');
  act(() => phone.fix(5));
  expect(screen.getByText('車はこの近くです')).toBeOnTheScreen();
  await wait(31_000);
  expect(screen.getByText('現在地を取得しています')).toBeOnTheScreen();
});
