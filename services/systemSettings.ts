import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

export type SettingsPage = 'app' | 'locationServices';

/** Null in a browser, whose settings a page cannot open. iOS lets an app open only its own page. */
export const openSystemSettings: ((page: SettingsPage) => Promise<void>) | null =
  Platform.OS === 'web'
    ? null
    : (page) =>
        page === 'locationServices' && Platform.OS === 'android'
          ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
          : openSettings();
