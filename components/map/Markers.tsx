import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

export const CAR_MARKER_SIZE = 40;
export const OWN_MARKER_SIZE = 20;

export function CarMarker({ label = '車の位置' }: { label?: string }): ReactElement {
  return (
    <View
      role="img"
      aria-label={label}
      className="h-10 w-10 items-center justify-center rounded-full border-2 border-white bg-ink"
    >
      <Icon name="car-sport" tone="gold" />
    </View>
  );
}

export function OwnMarker(): ReactElement {
  return <View role="img" aria-label="現在地" className="h-5 w-5 rounded-full border-[3px] border-white bg-here" />;
}
