import AsyncStorage from '@react-native-async-storage/async-storage';
import { Alert, Platform } from 'react-native';

import { exactAlarmsModule } from '@/modules/phone';
import { createQueue } from '@/utils/queue';

import type { ExactAlarms } from './contract';

const ASKED_KEY = 'askedForExactAlarms';
const oneAtATime = createQueue();

/** The permission exists from Android 12. */
const isNeeded = (): boolean => Platform.OS === 'android' && Platform.Version >= 31;

/** Android has no prompt for this permission, only a page in its settings, so this stands in for one. */
const driverAgrees = (): Promise<boolean> =>
  new Promise((resolve) =>
    Alert.alert(
      'お知らせを時間どおりに届けますか？',
      '「アラームとリマインダー」を許可しないと、最大料金や出庫時刻のお知らせが1時間ほど遅れることがあります。',
      [
        { text: 'あとで', style: 'cancel', onPress: () => resolve(false) },
        { text: '設定を開く', onPress: () => resolve(true) },
      ],
    ),
  );

export const exactAlarms: ExactAlarms = {
  async status() {
    if (!isNeeded()) return 'notNeeded';
    return (await exactAlarmsModule().isAllowed()) ? 'allowed' : 'denied';
  },
  async openSettings() {
    if (isNeeded()) await exactAlarmsModule().openSettings();
  },
  askOnce: () =>
    oneAtATime(async () => {
      if ((await exactAlarms.status()) !== 'denied' || (await AsyncStorage.getItem(ASKED_KEY)) !== null) return;
      const agrees = await driverAgrees();
      await AsyncStorage.setItem(ASKED_KEY, 'yes');
      if (agrees) await exactAlarms.openSettings();
    }),
};
