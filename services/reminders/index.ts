import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS } from '@/utils/jst';

import type { Reminder, ReminderPermission, Reminders } from './contract';

const CHANNEL_ID = 'cap-reminders';

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 reports `denied` even before it has asked, so a refusal counts only once the system will not ask. */
function toPermission({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

const permission = async (): Promise<ReminderPermission> => toPermission(await Notifications.getPermissionsAsync());

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: '最大料金のリセット',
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
    return toPermission(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
  },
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
