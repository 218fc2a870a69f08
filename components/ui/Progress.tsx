import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clamp } from '@/utils/clamp';

export function Progress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View style={{ width: `${Math.max(4, percent)}%` }} className="h-2 rounded-full bg-action" />
    </View>
  );
}
