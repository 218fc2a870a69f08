import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EntryCard } from '@/components/session/EntryCard';
import { ParkCard } from '@/components/session/ParkCard';
import { AdBanner } from '@/components/shell/AdBanner';
import { Card, Section } from '@/components/ui/Card';
import { Tile } from '@/components/ui/Tile';
import { Txt } from '@/components/ui/Txt';
import { APP_NAME } from '@/constants/wording';
import { useRuntime, useSnapshot } from '@/context/runtime';
import { useRoutes } from '@/hooks/useRoutes';

export function ParkHere(): ReactElement {
  const routes = useRoutes();
  const runtime = useRuntime();
  const { top } = useSafeAreaInsets();
  const lastEnded = useSnapshot((state) => state.lastEnded);
  return (
    <View className="flex-1 bg-page">
      {/* Always mounted: the first removal from the tree after launch is slow, and it would fall on Park. */}
      <StatusBar style={useIsFocused() ? 'dark' : 'auto'} />
      <View style={{ height: top }} className="bg-gold" />
      <ScrollView className="flex-1">
        <View className="gap-3 overflow-hidden rounded-b-[50px] bg-gold px-6 pb-20 pt-6">
          <View className="absolute -right-16 -top-16 h-56 w-56 rounded-full bg-white/25" />
          <Txt role="heading" heavy tone="ink">
            {APP_NAME}
          </Txt>
          <Txt size="headline" heavy tone="ink">
            {'とめた場所も、\nいまの料金も。'}
          </Txt>
        </View>
        <View className="-mt-14 gap-5 px-4 pb-2">
          <ParkCard />
          <View className="flex-row">
            <Tile
              icon="scan"
              label="看板を読み取る"
              onPress={() =>
                routes.navigate('Capture', { purpose: 'sign', attach: runtime.state.get().active?.plan === null })
              }
            />
            <Tile
              icon="pricetags"
              label="プランを見る"
              onPress={() => routes.navigate('Tabs', { screen: 'FeePlans' })}
            />
            <Tile icon="time" label="履歴を見る" onPress={() => routes.navigate('Tabs', { screen: 'PastSessions' })} />
          </View>
          <Section title="前回の駐車">
            {lastEnded ? (
              <EntryCard entry={lastEnded} />
            ) : (
              <Card>
                <Txt tone="muted">まだ記録がありません</Txt>
              </Card>
            )}
          </Section>
        </View>
      </ScrollView>
      <AdBanner slot="home" />
    </View>
  );
}
