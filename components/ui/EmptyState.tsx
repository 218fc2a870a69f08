import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/context/dialogs';

import { Icon } from './Icon';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 px-4 py-8">
      <View className="h-24 w-24 items-center justify-center rounded-full bg-tint">
        <Icon name={icon} size={40} />
      </View>
      <Txt size="title" heavy className="text-center">
        {title}
      </Txt>
      <Txt size="small" tone="muted" className="text-center">
        {text}
      </Txt>
      <View className="mt-2 gap-2 self-stretch">{children}</View>
    </View>
  );
}
