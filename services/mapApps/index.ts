import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { MapApps } from './contract';
import { directionsUrls } from './urls';

export const mapApps: MapApps = {
  async walkTo(pin, app) {
    const { preferred, web } = directionsUrls(pin, app, Platform.OS);
    await openURL(preferred).catch(() => openURL(web));
  },
};
