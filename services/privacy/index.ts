import { Directory, Paths } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';
import { Platform } from 'react-native';

import { backupModule } from '@/modules/phone';

import type { Privacy } from './contract';

export const privacy: Privacy = {
  async excludeFromBackup() {
    // Android's manifest excludes everything.
    if (Platform.OS !== 'ios') return;
    const widgetFiles = new Directory(widgetsDirectory);
    // The widget's timeline, with the car's coordinates, is in the app group's preferences.
    const widgetPreferences = new Directory(widgetFiles.parentDirectory, 'Library');
    await Promise.all([Paths.document, widgetFiles, widgetPreferences].map(({ uri }) => backupModule().exclude(uri)));
  },
};
