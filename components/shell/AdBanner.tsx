import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import type { AdSlot } from '@/domain/ads';
import { useBannerAd } from '@/hooks/useBannerAd';

/** Takes no room unless there is an ad to show. */
export function AdBanner({ slot }: { slot: AdSlot }): ReactElement | null {
  const ad = useBannerAd(slot);
  if (!ad) return null;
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
