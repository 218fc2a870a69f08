/** Settings on the phones' own services, with a stand-in only for what the system answers. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import * as Store from 'expo-iap';
import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Alert, Platform } from 'react-native';

import { launch } from '@/actions/launch';
import { park } from '@/actions/parking';
import { setLeaveBy } from '@/actions/stay';
import { exactAlarmsModule } from '@/modules/phone';
import { billing } from '@/services/billing';
import { exactAlarms } from '@/services/exactAlarms';
import { location } from '@/services/location';
import { reminders } from '@/services/reminders';
import { HOUR_MS } from '@/utils/jst';

import { activeSession, createPhone, pass } from '../support/phone';
import { openApp, tap, wait } from '../support/screens';

jest.mock('expo-location', () => ({
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  Accuracy: jest.requireActual('expo-location/build/Location.types').LocationAccuracy,
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: async () => ({ remove: () => {} }),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async () => {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => {},
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
}));
jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap/build/types').ErrorCode,
  initConnection: jest.fn(),
  getAvailablePurchases: async () => [],
  fetchProducts: async () => [{ displayPrice: '¥480' }],
  requestPurchase: async () => {},
  finishTransaction: async () => {},
  purchaseUpdatedListener: jest.fn(() => ({ remove: () => {} })),
  purchaseErrorListener: () => ({ remove: () => {} }),
}));
jest.mock('@/modules/phone', () => {
  const alarms = { isAllowed: jest.fn(), openSettings: jest.fn() };
  return { exactAlarmsModule: () => alarms };
});

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const REFUSED = { status: 'denied', granted: false, canAskAgain: false };

async function openSettingsTab(phone = createPhone()) {
  await openApp(phone, (device) => ({ ...device, billing, exactAlarms, location, reminders }));
  await tap('設定', 'tab');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T14:00:00+09:00') });
  jest.clearAllMocks();
  await AsyncStorage.clear();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Store.initConnection.mockResolvedValue(true);
});

test.each([
  ["iOS's reduced accuracy", { ...GRANTED, ios: { accuracy: 'reduced' } }, 'おおよそのみ'],
  ["Android's coarse accuracy", { ...GRANTED, android: { accuracy: 'coarse' } }, 'おおよそのみ'],
  ['a refusal', REFUSED, '許可されていません'],
])("%s is named, with the way to the system's settings", async (_name, permission, label) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  await openSettingsTab();
  expect(screen.getByText(label)).toBeOnTheScreen();
  await tap('設定を開く');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a permission that was never asked for can be given from here', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(UNASKED);
  Notifications.getPermissionsAsync.mockResolvedValue(UNASKED);
  const answers = (read, answer) => async () => read.mockResolvedValue(answer)();
  Location.requestForegroundPermissionsAsync.mockImplementation(
    answers(Location.getForegroundPermissionsAsync, GRANTED),
  );
  Notifications.requestPermissionsAsync.mockImplementation(answers(Notifications.getPermissionsAsync, REFUSED));
  await openSettingsTab();
  await tap('位置情報を許可する');
  await tap('通知を許可する');
  expect(screen.getByText('許可済み')).toBeOnTheScreen();
  expect(screen.getByText(/^通知が許可されていないため/)).toBeOnTheScreen();
});

describe('on Android 14', () => {
  let os;
  beforeEach(() => {
    os = jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    exactAlarmsModule().isAllowed.mockResolvedValue(true);
  });
  afterEach(() => os.restore());

  test('location services that are off lead to their own page', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    await openSettingsTab();
    await tap('設定を開く');
    expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  test('the alarms permission is offered until the driver comes back with it', async () => {
    exactAlarmsModule().isAllowed.mockResolvedValue(false);
    const phone = createPhone();
    await openSettingsTab(phone);
    await tap('アラームとリマインダーを許可する');
    expect(exactAlarmsModule().openSettings).toHaveBeenCalledTimes(1);
    await act(async () => phone.setForeground(false));
    exactAlarmsModule().isAllowed.mockResolvedValue(true);
    await act(async () => phone.setForeground(true));
    await wait();
    expect(screen.queryByText('アラームとリマインダー')).toBeNull();
  });

  test('the first reminder that is set asks for the alarms permission', async () => {
    exactAlarmsModule().isAllowed.mockResolvedValue(false);
    const alert = jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, [later]) => later.onPress());
    const phone = createPhone();
    const runtime = await launch({ ...phone.device(), exactAlarms, reminders });
    await park(runtime, Date.now());
    await pass();
    phone.fix(5);
    await pass();
    expect(alert).not.toHaveBeenCalled();
    await setLeaveBy(runtime, activeSession(runtime).id, Date.now() + HOUR_MS);
    await pass();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled();
    expect(alert).toHaveBeenCalledTimes(1);
  });
});

describe('the purchase', () => {
  const BUY = '広告の非表示を購入（¥480）';
  const progress = () => screen.queryByText('ストアで購入の手続き中…');

  test("names the store's price, and shows progress until the store's sheet answers", async () => {
    await openSettingsTab();
    await tap(BUY);
    expect(progress()).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '購入を復元' })).toBeDisabled();
    Store.purchaseUpdatedListener.mock.lastCall[0]({ productId: 'remove_ads', purchaseState: 'purchased' });
    await wait();
    expect([progress(), screen.queryByText(BUY)]).toEqual([null, null]);
    expect(screen.getByText('購入済み')).toBeOnTheScreen();
  });

  test.each([
    ['before its sheet', () => Store.initConnection.mockReturnValue(new Promise(() => {})), 10_000, /接続できません/],
    ['on its sheet', () => {}, 60_000, /応答がありません/],
  ])('gives up on a store that hangs %s, and can be tried again', async (_name, hang, waitMs, message) => {
    await openSettingsTab();
    hang();
    await tap(BUY);
    await wait(waitMs);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY })).toBeEnabled();
  });
});
