import type { Compass } from './contract';
import { fromMagnetic } from './trueNorth';

export const compass: Compass = {
  watch(onHeading) {
    // `alpha` runs anticlockwise from magnetic north, and is null on a device with no compass.
    const report = ({ alpha }: DeviceOrientationEvent): void => onHeading(alpha === null ? null : fromMagnetic(-alpha));
    window.addEventListener('deviceorientationabsolute', report);
    return () => window.removeEventListener('deviceorientationabsolute', report);
  },
};
