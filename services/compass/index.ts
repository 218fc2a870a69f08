import { watchHeadingAsync } from 'expo-location';

import { modulo } from '@/utils/jst';

import { stopperOf } from '../subscription';
import type { Compass } from './contract';
import { fromMagnetic } from './trueNorth';

/** Only exactly -1 means "no reading": Android adds Japan's negative declination without wrapping the sum. */
const MISSING = -1;

export const compass: Compass = {
  watch: (onHeading) =>
    stopperOf(
      watchHeadingAsync(({ trueHeading, magHeading }) => {
        if (trueHeading !== MISSING) onHeading(modulo(trueHeading, 360));
        else onHeading(magHeading === MISSING ? null : fromMagnetic(magHeading));
      }),
    ),
};
