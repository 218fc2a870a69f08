import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import type { FeeLine } from '@/domain/fees/breakdown';
import { describeLine } from '@/domain/fees/describeLine';
import { formatYen } from '@/utils/format';

import { Disclaimer } from './Amount';

function Line({ line }: { line: FeeLine }): ReactElement {
  const { title, amount, notes } = describeLine(line);
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 border-b border-line pb-2">
      <Txt size="small" heavy className="shrink">
        {title}
      </Txt>
      <Txt testID="line-yen" size="small" heavy>
        {amount}
      </Txt>
      {notes.map((note) => (
        <Txt key={note} size="caption" tone="muted" className="w-full">
          {note}
        </Txt>
      ))}
    </View>
  );
}

interface Props {
  lines: readonly FeeLine[];
  /** True where the amount turns on an unsettled cap; the lines take it as repeating. */
  unsettled?: boolean;
}

/** The lines that add up to the amount. */
export function Breakdown({ lines, unsettled = false }: Props): ReactElement {
  return (
    <View className="gap-2">
      {lines.map((line, index) => (
        <Line key={index} line={line} />
      ))}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Txt heavy>{unsettled ? '合計（繰り返しの場合）' : '合計'}</Txt>
        <Txt heavy>{formatYen(lines.reduce((sum, { yen }) => sum + yen, 0))}</Txt>
      </View>
      <Disclaimer />
    </View>
  );
}
