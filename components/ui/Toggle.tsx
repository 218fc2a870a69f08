import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row can be tapped. */
export function Toggle({ label, value, onChange }: Props): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center justify-between gap-3"
    >
      <Txt size="small" heavy className="ml-1 shrink">
        {label}
      </Txt>
      <View className={`h-8 w-13 rounded-full p-1 ${value ? 'items-end bg-action' : 'items-start bg-muted'}`}>
        <View className={`h-6 w-6 rounded-full ${value ? 'bg-on-action' : 'bg-card'}`} />
      </View>
    </Tappable>
  );
}
