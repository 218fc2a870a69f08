import AsyncStorage from '@react-native-async-storage/async-storage';
import { Alert, Platform } from 'react-native';

import { exactAlarms } from '@/services/exactAlarms';

const mockNative = { isAllowed: jest.fn(), openSettings: jest.fn(async () => {}) };
jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: () => mockNative }));

function runOn(os, version, allowed) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  mockNative.isAllowed.mockResolvedValue(allowed);
}

const driverTaps = (label) =>
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => setTimeout(buttons.find(({ text }) => text === label).onPress));

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test.each([
  ['ios', '18.0', false, 'notNeeded'],
  ['android', 30, false, 'notNeeded'],
  ['android', 31, true, 'allowed'],
  ['android', 34, false, 'denied'],
])('on %s %s, allowed %s, the permission is %s', async (os, version, allowed, status) => {
  runOn(os, version, allowed);
  expect(await exactAlarms.status()).toBe(status);
  await exactAlarms.openSettings();
  expect(mockNative.openSettings).toHaveBeenCalledTimes(status === 'notNeeded' ? 0 : 1);
  const alert = driverTaps('あとで');
  await exactAlarms.askOnce();
  expect(alert).toHaveBeenCalledTimes(status === 'denied' ? 1 : 0);
});

test.each([
  ['設定を開く', 1],
  ['あとで', 0],
])('the driver is asked once, however many reminders are set: %s', async (label, opened) => {
  runOn('android', 34, false);
  const alert = driverTaps(label);
  await Promise.all([exactAlarms.askOnce(), exactAlarms.askOnce()]);
  await exactAlarms.askOnce();
  expect([alert.mock.calls.length, mockNative.openSettings.mock.calls.length]).toEqual([1, opened]);
});
