import * as Location from 'expo-location';

import { stopperOf } from '../subscription';
import type { LocationAccess, Locator } from './contract';

function accessFrom({ granted, status, ios, android }: Location.LocationPermissionResponse): LocationAccess {
  if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

/** With location services off, iOS also reports the permission as denied, so that is asked first. */
const access = async (): Promise<LocationAccess> =>
  (await Location.hasServicesEnabledAsync())
    ? accessFrom(await Location.getForegroundPermissionsAsync())
    : 'servicesOff';

export const location: Locator = {
  access,
  async requestAccess() {
    const known = await access();
    if (known !== 'undetermined' && known !== 'denied') return known;
    return accessFrom(await Location.requestForegroundPermissionsAsync());
  },
  watch: (onFix) =>
    stopperOf(
      Location.watchPositionAsync(
        // Android's default distance filter would give a driver standing still no better fix.
        {
          accuracy: Location.Accuracy.Highest,
          distanceInterval: 0,
          timeInterval: 1000,
          mayShowUserSettingsDialog: false,
        },
        ({ coords, timestamp }) =>
          // Android reports an unknown accuracy as 0, and iOS as a negative number.
          onFix({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy || -1,
            speed: coords.speed,
            takenAt: timestamp,
          }),
      ),
    ),
};
