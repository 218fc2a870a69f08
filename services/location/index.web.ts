import type { Fix } from '@/domain/fixes';

import type { LocationAccess, Locator } from './contract';

const ACCESS: Record<PermissionState, LocationAccess> = {
  granted: 'precise',
  denied: 'denied',
  prompt: 'undetermined',
};

const permission = (): Promise<PermissionStatus> => navigator.permissions.query({ name: 'geolocation' });

const listeners = new Set<(fix: Fix) => void>();
let watchId: number | undefined;

/** Chromium gives a second watch nothing until the position changes, so one watch is shared and begun anew. */
function restartWatch(): void {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = navigator.geolocation.watchPosition(
    ({ coords }) => {
      // `maximumAge: 0` makes this the present position; its timestamp may be that of the last change.
      const fix = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, takenAt: Date.now() };
      listeners.forEach((listener) => listener(fix));
    },
    null,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
}

export const location: Locator = {
  access: async () => ACCESS[(await permission()).state],
  async requestAccess() {
    const status = await permission();
    if (status.state !== 'prompt') return ACCESS[status.state];
    // A browser prompts only when asked for a position.
    return new Promise((resolve) => {
      status.onchange = () => resolve(ACCESS[status.state]);
      navigator.geolocation.getCurrentPosition(
        () => resolve('precise'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'precise'),
      );
    });
  },
  watch(onFix) {
    listeners.add(onFix);
    restartWatch();
    return () => {
      listeners.delete(onFix);
      if (listeners.size === 0 && watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    };
  },
};
