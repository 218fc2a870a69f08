import { Directory, Paths } from 'expo-file-system';

import { SESSION_LINK } from '@/constants/links';
import { feeFrames } from '@/domain/glance/frames';
import { LOCKED_HEADING, pinLabel, widgetHeading } from '@/domain/glance/labels';
import { type Glance, glanceModule } from '@/modules/phone';

import type { SystemGlances } from './contract';

/** Android's home widget and ongoing notification. */
export const system: SystemGlances = {
  mapFolder: () => new Directory(Paths.document, 'maps'),
  mapWidthPx: 480,
  show(car, mapUri, now) {
    const glance: Glance = {
      startedAt: car.startedAt,
      link: SESSION_LINK,
      heading: widgetHeading(car),
      lockedHeading: LOCKED_HEADING,
      place: pinLabel(car),
      mapUri: mapUri ?? '',
      frames: feeFrames(car, now),
    };
    return glanceModule().publish(JSON.stringify(glance));
  },
  clear: () => glanceModule().publish(null),
};
