import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useRuntime, useSnapshot } from '@/context/runtime';
import type { AdSlot } from '@/domain/ads';
import { useLoaded } from '@/hooks/useLoaded';

/** Takes no room unless there is an ad to show. */
export function AdBanner({ slot }: { slot: AdSlot }): ReactElement | null {
  const { ads } = useRuntime().device;
  const removed = useSnapshot(({ appState }) => appState.adsRemoved);
  const load = useCallback(() => ads.showBanner(slot), [ads, slot]);
  const ad = useLoaded(removed ? null : load);
  if (removed || !ad) return null;
  return (
    <View testID="ad-banner" className="flex-row items-center gap-3 border-t border-line bg-card px-4 py-2">
      <Pill label="広告" />
      <View className="flex-1">
        <Txt size="barLabel" heavy numberOfLines={1}>
          {ad.title}
        </Txt>
        <Txt size="barLabel" tone="muted" numberOfLines={1}>
          {ad.body}
        </Txt>
      </View>
    </View>
  );
}
