import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { reminders } from '@/services/reminders';
import { reminders as browserReminders } from '@/services/reminders/index.web';
import { DAY_MS, MINUTE_MS } from '@/utils/jst';

const mockSystem = { permission: null, scheduled: [], channels: {}, lastTap: null, listeners: new Set() };
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => mockSystem.permission,
  requestPermissionsAsync: async () => (mockSystem.permission = { status: 'granted', canAskAgain: true }),
  setNotificationChannelAsync: async (id, channel) => (mockSystem.channels[id] = channel),
  cancelAllScheduledNotificationsAsync: async () => (mockSystem.scheduled = []),
  scheduleNotificationAsync: async (request) => mockSystem.scheduled.push(request),
  getLastNotificationResponse: () => mockSystem.lastTap,
  clearLastNotificationResponse: () => (mockSystem.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    mockSystem.listeners.add(listener);
    return { remove: () => mockSystem.listeners.delete(listener) };
  },
}));

const NOW = Date.parse('2027-01-06T13:30:00+09:00');
const reminder = (id, inMs) => ({ id, at: NOW + inMs, title: `題 ${id}`, body: `本文 ${id}` });

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

beforeEach(() => AsyncStorage.clear());

describe('on a phone', () => {
  beforeEach(() => Object.assign(mockSystem, { permission: { status: 'granted' }, scheduled: [], channels: {} }));

  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('the status %s, with canAskAgain %s, is %s', async (status, canAskAgain, permission) => {
    mockSystem.permission = { status, canAskAgain };
    expect(await reminders.permission()).toBe(permission);
  });

  test('nothing is scheduled until permission is given', async () => {
    mockSystem.permission = { status: 'undetermined', canAskAgain: true };
    await reminders.replaceAll([reminder('a', MINUTE_MS)]);
    expect(mockSystem.scheduled).toEqual([]);
    expect(await reminders.requestPermission()).toBe('granted');
  });

  test('a new list replaces the old, and an empty one cancels all', async () => {
    await reminders.replaceAll([reminder('a', MINUTE_MS)]);
    await reminders.replaceAll([reminder('b', DAY_MS)]);
    expect(mockSystem.scheduled).toMatchObject([
      { identifier: 'b', content: { title: '題 b', body: '本文 b' }, trigger: { type: 'date', date: NOW + DAY_MS } },
    ]);
    await reminders.replaceAll([]);
    expect(mockSystem.scheduled).toEqual([]);
  });

  test('a reminder that falls due while being scheduled still rings', async () => {
    await reminders.replaceAll([reminder('a', 1)]);
    expect(mockSystem.scheduled[0].trigger.date).toBeGreaterThan(NOW + 1000);
  });

  test("Android's reminders use a channel that interrupts", async () => {
    const os = jest.replaceProperty(Platform, 'OS', 'android');
    await reminders.replaceAll([reminder('a', MINUTE_MS)]);
    os.restore();
    const { importance } = mockSystem.channels[mockSystem.scheduled[0].trigger.channelId];
    expect(importance).toBe(Notifications.AndroidImportance.HIGH);
  });

  test('a reminder shows while the app is open', async () => {
    const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  test('each tap is reported once, the one that launched the app too', () => {
    const listener = jest.fn();
    mockSystem.lastTap = {};
    const stop = reminders.onOpened(listener);
    mockSystem.lastTap = {};
    mockSystem.listeners.forEach((notify) => notify({}));
    stop();
    reminders.onOpened(listener)();
    expect([listener.mock.calls.length, mockSystem.listeners.size]).toEqual([2, 0]);
  });
});

describe('in a browser', () => {
  let shown;
  beforeEach(() => {
    shown = [];
    globalThis.focus = () => {};
    globalThis.Notification = class {
      static permission = 'granted';
      constructor(title) {
        shown.push(Object.assign(this, { title }));
      }
    };
  });

  test('a reminder rings once, on time, and can be clicked', async () => {
    const listener = jest.fn();
    const stop = browserReminders.onOpened(listener);
    await browserReminders.replaceAll([reminder('a', MINUTE_MS), reminder('far', 40 * DAY_MS)]);
    jest.advanceTimersByTime(MINUTE_MS - 1);
    expect(shown).toEqual([]);
    jest.advanceTimersByTime(10 * MINUTE_MS);
    expect(shown.map(({ title }) => title)).toEqual(['題 a']);
    shown[0].onclick();
    stop();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a replaced reminder does not ring', async () => {
    await browserReminders.replaceAll([reminder('a', MINUTE_MS)]);
    await browserReminders.replaceAll([]);
    jest.advanceTimersByTime(DAY_MS);
    expect(shown).toEqual([]);
  });

  test('with no Notification API, permission is denied', async () => {
    delete globalThis.Notification;
    expect(await browserReminders.requestPermission()).toBe('denied');
  });
});

test('one refusal on Android counts as denied, though the system would ask again', async () => {
  await reminders.requestPermission();
  mockSystem.permission = { status: 'denied', canAskAgain: true };
  expect(await reminders.permission()).toBe('denied');
});
