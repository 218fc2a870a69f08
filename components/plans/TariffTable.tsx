import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, Txt } from '@/components/ui/Txt';
import type { FeeRules } from '@/domain/fees/rules';
import { type TableLine, tableLines, UNFILLED } from '@/domain/plans/table';

interface LineProps {
  line: TableLine;
  /** Colours the whole line. */
  tone?: Tone;
}

/** Days, hours and price. With large text the price drops under the hours. */
export function TariffLine({ line: { days, hours, price, note }, tone }: LineProps): ReactElement {
  const toneOf = (text: string): Tone => tone ?? (text === UNFILLED ? 'muted' : 'body');
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      <Txt size="caption" heavy tone={tone ?? 'muted'} className="w-[2.75rem]">
        {days}
      </Txt>
      <Txt size="small" tone={toneOf(hours)} className="grow basis-[5.25rem]">
        {hours}
        {note && (
          <Txt size="caption" tone={tone ?? 'muted'}>
            {`\n${note}`}
          </Txt>
        )}
      </Txt>
      <Txt size="small" heavy tone={toneOf(price)} className="ml-auto">
        {price}
      </Txt>
    </View>
  );
}

interface Props {
  rules: FeeRules;
  /** The most lines to show; the rest are counted. */
  most?: number;
}

/** A plan's rates and caps, to read. */
export function TariffTable({ rules, most = Infinity }: Props): ReactElement {
  const lines = tableLines(rules);
  const shown = lines.length > most + 1 ? lines.slice(0, most) : lines;
  return (
    <View className="gap-1.5 self-stretch">
      {shown.map((line, index) => (
        <TariffLine key={index} line={line} />
      ))}
      {shown !== lines && (
        <Txt size="caption" tone="muted" className="text-right">
          ほか{lines.length - most}件
        </Txt>
      )}
    </View>
  );
}
