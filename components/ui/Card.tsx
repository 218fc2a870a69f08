import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/constants/palette';

import { Txt } from './Txt';

interface Props {
  title?: string;
  /** Stands at the end of the title's row. */
  aside?: ReactNode;
  children: ReactNode;
}

export const CARD = 'gap-3 rounded-[24px] bg-card p-4';

export function Section({ title, aside, children }: Props): ReactElement {
  return (
    <View className="gap-3">
      {title && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Txt role="heading" aria-level={2} heavy className="shrink">
            {title}
          </Txt>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

export function Card(props: Props): ReactElement {
  return (
    <View style={SHADOWS.soft} className={CARD}>
      <Section {...props} />
    </View>
  );
}
