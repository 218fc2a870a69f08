import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JustEnded } from '@/components/session/JustEnded';
import { LastStay } from '@/components/session/LastStay';
import { ParkCard } from '@/components/session/ParkCard';
import { AdBanner } from '@/components/shell/AdBanner';
import { Tile } from '@/components/ui/Tile';
import { Txt } from '@/components/ui/Txt';
import { APP_NAME } from '@/constants/wording';
import { useHomeRecord, useScanFromHome } from '@/hooks/useHome';
import { useRoutes } from '@/hooks/useRoutes';

/** A running stay takes its room. */
function Headline(): ReactElement | null {
  return useHomeRecord() ? null : (
    <Txt size="headline" heavy>
      {'とめた場所も、\nいまの料金も。'}
    </Txt>
  );
}

export function ParkHere(): ReactElement {
  const routes = useRoutes();
  const scan = useScanFromHome();
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <View style={{ height: top }} className="bg-header" />
      <ScrollView className="flex-1">
        <View className="gap-1 overflow-hidden rounded-b-[50px] bg-header px-6 pb-18 pt-4">
          <View className="absolute -right-16 -top-16 h-56 w-56 rounded-full bg-sheen" />
          <Txt role="heading" heavy tone="on-header">
            {APP_NAME}
          </Txt>
          <Headline />
        </View>
        <View className="-mt-14 gap-4 px-4 pb-2">
          <ParkCard />
          <JustEnded />
          <View className="flex-row">
            <Tile icon="scan" label="看板を読み取る" onPress={scan} />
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
