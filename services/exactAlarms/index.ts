import { Platform } from 'react-native';

import { exactAlarmsModule } from '@/modules/phone';

import type { ExactAlarms } from './contract';

/** The permission exists from Android 12. */
const isNeeded = (): boolean => Platform.OS === 'android' && Platform.Version >= 31;

export const exactAlarms: ExactAlarms = {
  async status() {
    if (!isNeeded()) return 'notNeeded';
    return (await exactAlarmsModule().isAllowed()) ? 'allowed' : 'denied';
  },
  async openSettings() {
    if (isNeeded()) await exactAlarmsModule().openSettings();
  },
};
