import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/context/dialogs';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
}

/** A round icon over its label, in a row of equals. */
export function Tile({ icon, label, onPress }: Props): ReactElement {
  return (
    <Tappable onPress={() => onPress()} className="flex-1 items-center gap-1.5 py-1">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-tint">
        <Icon name={icon} size={24} tone="on-tint" />
      </View>
      <Txt size="caption" heavy className="self-stretch text-center">
        {label}
      </Txt>
    </Tappable>
  );
}
