import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { describeAccuracy, isRough } from '@/domain/fixes';
import type { Place } from '@/domain/sessions';

/** The pin in words, outside the map, so that it can be read whatever the map shows. */
export function PinCaption({ place }: { place: Place }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Txt size="small" tone="muted" selectable>
        {place.addressLabel}
      </Txt>
      <Pill look={isRough(place) ? 'warn' : 'plain'} label={describeAccuracy(place)} />
    </View>
  );
}
