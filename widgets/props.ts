import type { WidgetTimelineEntry } from 'expo-widgets';

import { PARK_LINK, SESSION_LINK } from '@/constants/links';
import { BRAND } from '@/constants/palette';
import { PARK_HERE } from '@/constants/wording';
import { type ActivityWording, feeFrames } from '@/domain/glance/frames';
import { LOCKED_HEADING, pinLabel, widgetHeading } from '@/domain/glance/labels';
import type { ParkedCar } from '@/domain/parkedCar';

import type { HomeWidgetProps } from './homeWidget';
import { feeLines, largeLine, smallLine } from './lines';
import type { LiveActivityProps } from './liveActivity';

const colors = { ground: BRAND.ink, accent: BRAND.gold, timer: BRAND.white };

export const IDLE_WIDGET: HomeWidgetProps = { link: PARK_LINK, colors, placeLines: [], lines: [largeLine(PARK_HERE)] };

export const widgetTimeline = (
  car: ParkedCar,
  mapUri: string | null,
  now: number,
): WidgetTimelineEntry<HomeWidgetProps>[] =>
  feeFrames(car, now).map((frame) => ({
    date: new Date(frame.from),
    props: {
      link: SESSION_LINK,
      colors,
      ...(mapUri && { mapUri }),
      // The coordinates stay beside a map, since nothing can tell that its picture came out blank.
      placeLines: [widgetHeading(car), pinLabel(car)].map(smallLine),
      startedAt: car.startedAt,
      lines: feeLines(frame),
    },
  }));

export const activityProps = (car: ParkedCar, { fresh, stale }: ActivityWording): LiveActivityProps => ({
  colors,
  heading: smallLine(LOCKED_HEADING),
  startedAt: car.startedAt,
  fresh: feeLines(fresh),
  stale: feeLines(stale),
});
