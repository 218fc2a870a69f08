import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS } from '@/utils/jst';

import type { Reminder, ReminderPermission, Reminders } from './contract';

const CHANNEL_ID = 'cap-reminders';
const ASKED_KEY = 'askedToNotify';

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 reports the same before it has asked as after one refusal, so the app notes that it has asked. */
async function permission(): Promise<ReminderPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && (await AsyncStorage.getItem(ASKED_KEY)) === null ? 'undetermined' : 'denied';
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: '最大料金と出庫時刻のお知らせ',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const schedule = ({ id, at, title, body }: Reminder): Promise<string> =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // A time that has just passed would be refused by iOS and dropped by Android.
      date: Math.max(at, Date.now() + 2 * SECOND_MS),
      channelId: CHANNEL_ID,
    },
  });

export const reminders: Reminders = {
  permission,
  async requestPermission() {
    await createChannel();
    const { status } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    await AsyncStorage.setItem(ASKED_KEY, 'yes');
    return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
  },
  waiting: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  async replaceAll(next) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (next.length === 0 || (await permission()) !== 'granted') return;
    await createChannel();
    for (const reminder of next) await schedule(reminder);
  },
  onOpened(listener) {
    const open = (): void => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    // The tap that launched the app came before anything listened.
    if (Notifications.getLastNotificationResponse()) open();
    return () => subscription.remove();
  },
};
