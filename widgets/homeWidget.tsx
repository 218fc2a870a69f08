import { HStack, Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  aspectRatio,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  privacySensitive,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import type { JSX } from 'react';

import type { Line } from './lines';

/** Stored in UserDefaults, which takes no null: leave a part out instead. */
export interface HomeWidgetProps {
  link: string;
  colors: { ground: string; accent: string; timer: string };
  /** A file URL. Without one the widget shows its symbol. */
  mapUri?: string;
  /** Under the map or the symbol. */
  placeLines: Line[];
  startedAt?: number;
  lines: Line[];
}

/** iOS draws its placeholder with no props at all. */
function HomeWidgetLayout(props: HomeWidgetProps | { link?: undefined }): JSX.Element {
  'widget';
  if (props.link === undefined) {
    return <Image systemName="parkingsign.circle.fill" modifiers={[containerBackground('clear', 'widget')]} />;
  }
  const { colors } = props;
  const draw = (line: Line, _index: number, all: Line[]): JSX.Element => (
    <Text
      key={line.text}
      modifiers={[
        font(line.font),
        foregroundStyle(line.color),
        lineLimit(all.length > 1 ? 1 : 2),
        minimumScaleFactor(0.6),
      ]}
    >
      {line.text}
    </Text>
  );
  return (
    <HStack
      spacing={12}
      modifiers={[
        padding({ horizontal: 14, vertical: 10 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        // iOS 16 has no container background.
        background(colors.ground),
        containerBackground(colors.ground, 'widget'),
        widgetURL(props.link),
      ]}
    >
      {/* A locked phone can show this widget in its Today View, where iOS then hides the car's place. */}
      <VStack spacing={2} modifiers={[frame({ width: 124 }), privacySensitive()]}>
        {props.mapUri ? (
          // Fitted, not cropped, so that the map keeps its attribution.
          <Image
            uiImage={props.mapUri}
            modifiers={[resizable(), aspectRatio({ contentMode: 'fit' }), clipShape('roundedRectangle', 8)]}
          />
        ) : (
          <Image systemName="parkingsign.circle.fill" size={48} color={colors.accent} />
        )}
        {props.placeLines.map(draw)}
      </VStack>
      <VStack alignment="leading" spacing={2}>
        {props.startedAt !== undefined && (
          <Text
            date={new Date(props.startedAt)}
            dateStyle="timer"
            modifiers={[font({ size: 18, weight: 'heavy' }), monospacedDigit(), foregroundStyle(colors.timer)]}
          />
        )}
        {props.lines.map(draw)}
      </VStack>
    </HStack>
  );
}

/** The name is also in app.json. */
export const homeWidget = createWidget<HomeWidgetProps>('ParkedCarWidget', HomeWidgetLayout);
