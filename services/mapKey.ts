import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Whether this build was given a Google Maps key. Mounting the native map without one crashes the app. */
export function hasMapKey(): boolean {
  const keys = Constants.expoConfig?.extra?.hasMapKey as Record<string, boolean> | undefined;
  return keys?.[Platform.OS] === true;
}
