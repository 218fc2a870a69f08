import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityEnvironment, type LiveActivityLayout } from 'expo-widgets';
import type { JSX } from 'react';

import type { HomeWidgetProps } from './homeWidget';
import type { Line } from './lines';

/** ActivityKit takes 4 KB at most. */
export interface LiveActivityProps {
  colors: HomeWidgetProps['colors'];
  heading: Line;
  startedAt: number;
  fresh: Line[];
  stale: Line[];
}

function ParkedCarActivityLayout(props: LiveActivityProps, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const { colors } = props;
  const draw = (line: Line): JSX.Element => (
    <Text
      key={line.text}
      modifiers={[font(line.font), foregroundStyle(line.color), lineLimit(1), minimumScaleFactor(0.6)]}
    >
      {line.text}
    </Text>
  );
  // A ticking text takes all the width that it is offered, so it gets a fixed frame.
  const timer = (size: number): JSX.Element => (
    <Text
      date={new Date(props.startedAt)}
      dateStyle="timer"
      modifiers={[
        font({ size, weight: 'heavy' }),
        monospacedDigit(),
        foregroundStyle(colors.timer),
        multilineTextAlignment('trailing'),
        minimumScaleFactor(0.6),
        frame({ width: size * 4.8, alignment: 'trailing' }),
      ]}
    />
  );
  const symbol = <Image systemName="parkingsign.circle.fill" size={20} color={colors.accent} />;
  const lines = (environment.isStale ? props.stale : props.fresh).map(draw);
  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={2}
        modifiers={[padding({ horizontal: 14, vertical: 10 }), activityBackgroundTint(colors.ground)]}
      >
        <HStack spacing={6}>
          {symbol}
          {draw(props.heading)}
          <Spacer />
          {timer(20)}
        </HStack>
        {lines}
      </VStack>
    ),
    // The small forms have no room for an amount's time and disclaimer, so they show no amount.
    bannerSmall: (
      <HStack spacing={6} modifiers={[padding({ all: 8 }), activityBackgroundTint(colors.ground)]}>
        {symbol}
        {timer(20)}
      </HStack>
    ),
    compactLeading: symbol,
    compactTrailing: timer(13),
    minimal: symbol,
    expandedLeading: symbol,
    expandedTrailing: timer(18),
    expandedBottom: <VStack spacing={2}>{lines}</VStack>,
  };
}

export const liveActivity = createLiveActivity<LiveActivityProps>('ParkedCarActivity', ParkedCarActivityLayout);
