import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { SHADOWS } from '@/constants/palette';
import { PARK_HERE } from '@/constants/wording';
import { useSnapshot } from '@/context/runtime';
import { useFrameLate } from '@/hooks/useAfterPaint';
import { usePark } from '@/hooks/usePark';
import { useRoutes } from '@/hooks/useRoutes';

import { Stopwatch } from './Stopwatch';

/** Home's card: the one big button, or the way back to the session under way. */
export function ParkCard(): ReactElement {
  const routes = useRoutes();
  const park = usePark();
  const active = useSnapshot((state) => state.active?.session.startedAt);
  // Park covers this card at once, so redrawing it can wait; End uncovers it, so that cannot.
  const deferred = useFrameLate(active);
  const startedAt = active === undefined ? undefined : deferred;
  const parkHere = async (): Promise<void> => {
    // The second tap of a double tap can land while this screen is still sliding away.
    if (routes.isFocused() && (await park())) routes.navigate('ActiveSession');
  };
  return (
    <View style={SHADOWS.raised} className="gap-3 rounded-[35px] bg-card p-4">
      {startedAt === undefined ? (
        <>
          <Tappable
            onPress={parkHere}
            className="min-h-40 items-center justify-center gap-2 rounded-[24px] bg-action p-4"
          >
            <Icon name="car-sport" size={48} tone="on-action" />
            <Txt size="headline" heavy tone="on-action">
              {PARK_HERE}
            </Txt>
          </Tappable>
          <Txt size="small" tone="muted" className="text-center">
            いまの時刻と場所を記録します
          </Txt>
        </>
      ) : (
        <>
          <View className="items-center">
            <Txt size="small" heavy tone="muted">
              駐車中
            </Txt>
            <Stopwatch startedAt={startedAt} size="figure" />
          </View>
          <ActionButton icon="map" label="料金と場所を見る" onPress={() => routes.navigate('ActiveSession')} />
          <ActionButton look="soft" icon="car-sport" label={PARK_HERE} onPress={parkHere} />
        </>
      )}
    </View>
  );
}
