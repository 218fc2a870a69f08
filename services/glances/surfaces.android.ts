import { Directory, Paths } from 'expo-file-system';

import { SESSION_LINK } from '@/constants/links';
import { feeFrames } from '@/domain/glance/frames';
import { headingOf, placeOf } from '@/domain/glance/labels';
import { type Board, boardModule } from '@/modules/phone';

import type { Surfaces } from './contract';

/** Android's home widget and ongoing notification. */
export const surfaces: Surfaces = {
  mapFolder: () => new Directory(Paths.document, 'maps'),
  mapSidePx: 480,
  show(car, mapUri, now) {
    const board: Board = {
      startedAt: car.startedAt,
      link: SESSION_LINK,
      heading: headingOf(car),
      place: placeOf(car),
      mapUri: mapUri ?? '',
      frames: feeFrames(car, now),
    };
    return boardModule().publish(JSON.stringify(board));
  },
  clear: () => boardModule().publish(null),
};
