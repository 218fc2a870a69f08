import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

export const CAR_MARKER_SIZE = 36;
export const OWN_MARKER_SIZE = 20;

export function CarMarker({ label = '車の位置' }: { label?: string }): ReactElement {
  return (
    <View
      role="img"
      aria-label={label}
      className="h-9 w-9 items-center justify-center rounded-full border-2 border-white bg-ink"
    >
      <Icon name="car-sport" size={18} tone="gold" />
    </View>
  );
}

/** Grey once the signal is `lost`. */
export function OwnMarker({ lost }: { lost: boolean }): ReactElement {
  return (
    <View
      role="img"
      aria-label={lost ? '最後に測った現在地' : '現在地'}
      className={`h-5 w-5 rounded-full border-[3px] border-white ${lost ? 'bg-muted' : 'bg-here'}`}
    />
  );
}
