import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/context/dialogs';

import { Icon } from './Icon';
import { Txt } from './Txt';

/** A ground, and the tone of what stands on it. */
export const LOOKS = {
  plain: ['bg-field', 'body'],
  gold: ['bg-tint', 'on-tint'],
  warn: ['bg-warn-tint', 'warn'],
  danger: ['bg-danger-tint', 'danger'],
  good: ['bg-good-tint', 'good'],
} as const;

export type Look = keyof typeof LOOKS;

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  look?: Look;
  children?: ReactNode;
}

export function Notice({ icon, title, text, look = 'plain', children }: Props): ReactElement {
  const [ground, tone] = LOOKS[look];
  return (
    <View className={`gap-2 rounded-[18px] p-3 ${ground}`}>
      <View className="flex-row items-center gap-2.5">
        <Icon name={icon} tone={tone} />
        <Txt heavy tone={tone} className="flex-1">
          {title}
        </Txt>
      </View>
      {text ? <Txt size="small">{text}</Txt> : null}
      {children}
    </View>
  );
}

export function Pill({ label, look = 'plain' }: { label: string; look?: Look }): ReactElement {
  const [ground, tone] = LOOKS[look];
  return (
    <View className={`max-w-full rounded-[14px] px-3 py-1 ${ground}`}>
      <Txt size="caption" heavy tone={tone}>
        {label}
      </Txt>
    </View>
  );
}
