import { type ReactElement, useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JustEnded } from '@/components/session/JustEnded';
import { LastStay } from '@/components/session/LastStay';
import { ParkCard } from '@/components/session/ParkCard';
import { AdBanner } from '@/components/shell/AdBanner';
import { Tile } from '@/components/ui/Tile';
import { Txt } from '@/components/ui/Txt';
import { APP_NAME } from '@/constants/wording';
import { useFixInHand } from '@/hooks/useFixInHand';
import { useRoutes } from '@/hooks/useRoutes';
import { useActiveRecord } from '@/hooks/useSessionRecord';

export function ParkHere(): ReactElement {
  useFixInHand();
  const routes = useRoutes();
  const { top } = useSafeAreaInsets();
  const latest = useActiveRecord();
  // Active session covers Home at Park, so Home's card is redrawn behind it. End uncovers Home, so that cannot wait.
  const deferred = useDeferredValue(latest);
  const active = latest && deferred;
  const attach = latest?.plan === null;
  return (
    <View className="flex-1 bg-page">
      <View style={{ height: top }} className="bg-header" />
      <ScrollView className="flex-1">
        <View className="gap-1 overflow-hidden rounded-b-[50px] bg-header px-6 pb-18 pt-4">
          <View className="absolute -right-16 -top-16 h-56 w-56 rounded-full bg-sheen" />
          <Txt role="heading" heavy tone="on-header">
            {APP_NAME}
          </Txt>
          {!active && (
            <Txt size="headline" heavy>
              {'とめた場所も、\nいまの料金も。'}
            </Txt>
          )}
        </View>
        <View className="-mt-14 gap-4 px-4 pb-2">
          <ParkCard active={active} />
          <JustEnded />
          <View className="flex-row">
            <Tile
              icon="scan"
              label="看板を読み取る"
              onPress={() => routes.navigate('Capture', { purpose: 'sign', attach })}
            />
            <Tile
              icon="pricetags"
              label="プランを見る"
              onPress={() => routes.navigate('Tabs', { screen: 'FeePlans' })}
            />
            <Tile icon="time" label="履歴を見る" onPress={() => routes.navigate('Tabs', { screen: 'PastSessions' })} />
          </View>
          <LastStay />
        </View>
      </ScrollView>
      <AdBanner slot="home" />
    </View>
  );
}
