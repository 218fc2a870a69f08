import { Directory } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';

import { SESSION_LINK } from '@/constants/links';
import { activityWording } from '@/domain/glance/frames';
import type { ParkedCar } from '@/domain/parkedCar';
import { homeWidget } from '@/widgets/homeWidget';
import { liveActivity } from '@/widgets/liveActivity';
import { activityProps, IDLE_WIDGET, widgetTimeline } from '@/widgets/props';

import type { SystemGlances } from './contract';

async function showActivity(car: ParkedCar, now: number): Promise<void> {
  const wording = activityWording(car, now);
  const props = activityProps(car, wording);
  const staleDate = wording.staleAt === null ? undefined : new Date(wording.staleAt);
  const [running] = liveActivity.getInstances();
  if (running) return running.update(props, staleDate);
  try {
    liveActivity.start(props, SESSION_LINK, staleDate);
  } catch {
    // iOS refuses while the app is in the background or the driver has Live Activities off. The next call tries again.
  }
}

/** The iPhone's home widget and Live Activity. Android's are in system.android.ts. */
export const system: SystemGlances = {
  mapFolder: () => new Directory(widgetsDirectory, 'maps'),
  // Every timeline entry holds the picture, and the widget's process is killed at 30 MB.
  mapWidthPx: 300,
  async show(car, mapUri, now) {
    homeWidget.updateTimeline(widgetTimeline(car, mapUri, now));
    await showActivity(car, now);
  },
  async clear() {
    homeWidget.updateSnapshot(IDLE_WIDGET);
    await Promise.all(liveActivity.getInstances().map((activity) => activity.end('immediate')));
  },
};
