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
/** Whether the watch has yet to give its first answer, which every listener will get. */
let awaiting = false;
let refresh: ReturnType<typeof setTimeout> | undefined;

/** A browser is silent while the driver stands still, just as with no signal. Asking again tells the two apart. */
const REFRESH_MS = 2500;

function stopWatch(): void {
  awaiting = false;
  clearTimeout(refresh);
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
}

/** Chromium gives a second watch nothing until the position changes, so one watch is shared and begun anew. */
function restartWatch(): void {
  stopWatch();
  awaiting = true;
  watchId = navigator.geolocation.watchPosition(
    ({ coords: { latitude, longitude, accuracy, speed } }) => {
      awaiting = false;
      clearTimeout(refresh);
      refresh = setTimeout(restartWatch, REFRESH_MS);
      // `maximumAge: 0` makes this the present position; its timestamp may be that of the last change.
      const fix = { lat: latitude, lng: longitude, accuracyM: accuracy, speed, takenAt: Date.now() };
      listeners.forEach((listener) => listener(fix));
    },
    () => (awaiting = false),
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
    if (!awaiting) restartWatch();
    return () => {
      listeners.delete(onFix);
      if (listeners.size === 0) stopWatch();
    };
  },
};
