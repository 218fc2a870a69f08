import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import type { TabRoutes } from '@/constants/routes';

const TABS = {
  ParkHere: ['home', 'ホーム'],
  PastSessions: ['time', '履歴'],
  FeePlans: ['pricetags', '料金プラン'],
  Preferences: ['settings', '設定'],
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      style={{ paddingBottom: Math.max(insets.bottom, 4) }}
      className="flex-row border-t border-line bg-card"
    >
      {state.routes.map(({ key, name }, index) => {
        const [icon, label] = TABS[name as keyof TabRoutes];
        const current = index === state.index;
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={current}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 pb-1 pt-2.5"
          >
            <Icon name={current ? icon : `${icon}-outline`} size={24} tone={current ? 'body' : 'muted'} />
            <Txt size="barLabel" heavy tone={current ? 'body' : 'muted'} className="text-center">
              {label}
            </Txt>
            <View className={`h-1 w-1 rounded-full ${current ? 'bg-action' : ''}`} />
          </Tappable>
        );
      })}
    </View>
  );
}
