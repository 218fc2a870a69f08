import { act, fireEvent, screen } from '@testing-library/react-native';
import { useNetworkState } from 'expo-network';
import { Platform } from 'react-native';

import { hasMapKey } from '@/services/mapKey';
import { moveBy } from '@/utils/geo';

import { CAR, createPhone, ELSEWHERE } from '../support/phone';
import { openApp, tap, wait } from '../support/screens';

const googleMap = () => screen.queryAllByTestId('google-map', { includeHiddenElements: true }).at(-1);
const grid = () => screen.queryByTestId('grid-map');
const loadTiles = () => act(() => googleMap().props.onMapLoaded());
let phone, snapshots, handedOff;

async function open({ key = true, online = true }) {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T14:00:00+09:00') });
  hasMapKey.mockReturnValue(key);
  useNetworkState.mockReturnValue({ isInternetReachable: online });
  snapshots = [];
  handedOff = [];
  phone = await openApp(createPhone(), (device) => ({
    ...device,
    mapApps: { walkTo: async (...given) => handedOff.push(given) },
    glances: { ...device.glances, keepMapSnapshot: async (car, png) => snapshots.push([car.pin.lat, png]) },
  }));
}

async function parked({ accuracyM = 12, ...build } = {}) {
  await open(build);
  await tap('ここに駐車');
  act(() => phone.fix(accuracyM));
  await wait();
}

async function walkTo(place, accuracyM = 5) {
  act(() => phone.fix(accuracyM, place));
  await wait(1000);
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

test('the widget’s picture is of the car alone, and the driver comes back after it', async () => {
  await parked();
  act(() => phone.fix(5, ELSEWHERE));
  loadTiles();
  expect(screen.UNSAFE_getAllByType('Marker')).toHaveLength(1);
  await wait(2000);
  expect([snapshots.length, screen.UNSAFE_getAllByType('Marker').length]).toEqual([1, 2]);
});

test('a driver who locks the phone half a second after Park has a pin, from a receiver that needs 2 s', async () => {
  await open({ key: false });
  await wait(2000);
  act(() => phone.fix(9));
  await wait(400);
  await tap('ここに駐車');
  act(() => phone.setForeground(false));
  await wait(20_000);
  expect(phone.query('SELECT lat, accuracyM FROM sessions')).toEqual([[CAR.lat, 9]]);
});

test('nothing locates once Home has been idle for half a minute', async () => {
  await open({ key: false });
  expect(phone.events.fix.all.size).toBe(1);
  await wait(30_000);
  expect(phone.events.fix.all.size).toBe(0);
});

test('both maps say how far and which way, and that opens Car direction', async () => {
  await parked({ key: false });
  await walkTo(ELSEWHERE);
  expect(screen.getByTestId('distance')).toHaveTextContent('南西へ 398m・徒歩5分');
  await tap('地図を全画面で表示');
  await walkTo(ELSEWHERE);
  await tap('南西へ 398m・徒歩5分');
  expect(screen.getByRole('heading', { name: '車の方向' })).toBeOnTheScreen();
});

test('550 m from a pin good to 600 m, the arrow points, and the roughness of both ends is told', async () => {
  await parked({ key: false, accuracyM: 600 });
  await wait(15_000);
  await tap('車の方向');
  await walkTo(moveBy(CAR, { east: 0, north: 550 }), 80);
  act(() => phone.events.heading.emit(90));
  expect(screen.getByLabelText('車の方向を指す矢印')).toBeOnTheScreen();
  expect(screen.getByText('ピンは誤差 約600mです。現在地は誤差 約80mです。')).toBeOnTheScreen();
  expect(screen.queryByText('車はこの近くです')).toBeNull();
});

test('a lost signal is told within seconds, and the way comes back with it', async () => {
  await parked({ key: false });
  await tap('車の方向');
  await walkTo(CAR);
  expect(screen.getByText('車はこの近くです')).toBeOnTheScreen();
  await wait(7000);
  expect(screen.getByText(/空の見える場所へ/)).toBeOnTheScreen();
  expect(screen.getByTestId('distance')).toHaveTextContent('—');
  await walkTo(ELSEWHERE);
  expect(screen.getByTestId('distance')).toHaveTextContent('398m');
});

test('a retry 110 s on asks first, and says so when its fix is too rough', async () => {
  await parked({ key: false, accuracyM: -1 });
  await wait(110_000);
  await tap('再取得');
  await tap('いまいる場所を記録');
  await walkTo(ELSEWHERE, 90);
  await wait(15_000);
  await tap('再取得');
  await tap('いまいる場所を記録');
  await walkTo(CAR, 2000);
  await wait(14_500);
  expect(screen.getByText(/誤差の大きい位置しか得られなかった/)).toBeOnTheScreen();
  await tap('元に戻す');
  expect(phone.query('SELECT lat FROM sessions')).toEqual([[null]]);
});

test.each([
  ['denied', '位置情報が未許可です', /許可されていません/],
  ['servicesOff', '位置情報がオフです', /サービスがオフ/],
])('with location %s, the map and Car direction name that cause', async (access, chip, cause) => {
  await parked({ key: false });
  phone.access = access;
  await tap('地図を全画面で表示');
  await tap(new RegExp(chip));
  expect(screen.getByText('方向と距離がわかりません')).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
});

test('a cached fix is not where the driver is', async () => {
  await parked({ key: false });
  await tap('車の方向');
  act(() => phone.fix(5, CAR, 30_000));
  await wait(1000);
  expect(screen.getByTestId('distance')).toHaveTextContent('—');
});

test.each([
  ['ios', '標準の地図アプリで道順'],
  ['android', '標準の地図アプリで場所だけ見る'],
])('on %s the hand-off promises what the system’s map can do', async (system, label) => {
  await parked({ key: false });
  const os = jest.replaceProperty(Platform, 'OS', system);
  await tap('地図アプリで道順');
  os.restore();
  await tap(label);
  expect(handedOff).toEqual([[expect.objectContaining(CAR), 'system']]);
});
