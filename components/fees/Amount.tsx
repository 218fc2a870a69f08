import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { DISCLAIMER, TWO_LINE_DISCLAIMER } from '@/constants/wording';
import { describeAmount } from '@/domain/fees/describe';
import type { Amount as Figures } from '@/domain/fees/estimate';
import { formatYen } from '@/utils/format';

export const CURRENT_FEE = '現在の料金（目安）';

/** The narrowest screen on which the disclaimer fits one line of a card. */
const ONE_LINE_WIDTH = 372;
/** As many characters as fit a 320 px screen at the largest size. */
const HERO_LENGTH = 7;

/** Where it needs two lines, it breaks between its sentences. */
export function Disclaimer(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Txt size="caption" tone="muted">
      {width < ONE_LINE_WIDTH * fontScale ? TWO_LINE_DISCLAIMER : DISCLAIMER}
    </Txt>
  );
}

interface Props {
  label: string;
  amount: Figures;
  /** Stands at the end of the label's row. */
  aside?: string;
}

/** An amount at its largest, beside the other reading of an unsettled cap and over the disclaimer. */
export function Amount({ label, amount, aside }: Props): ReactElement {
  const figure = describeAmount(amount);
  const { onceYen } = amount;
  return (
    <View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Txt size="caption" heavy tone="muted" className="shrink">
          {label}
        </Txt>
        {aside ? (
          <Txt size="caption" tone="muted" numberOfLines={1} className="flex-1 text-right">
            {aside}
          </Txt>
        ) : null}
      </View>
      <View className="-mt-0.5 mb-0.5 flex-row flex-wrap items-center justify-between gap-x-2">
        <Txt testID="amount" size={onceYen !== null || figure.length > HERO_LENGTH ? 'figure' : 'hero'} heavy>
          {figure}
        </Txt>
        {onceYen !== null && (
          <Txt size="small" heavy tone="warn">
            {`1回限りなら\n${formatYen(onceYen)}`}
          </Txt>
        )}
      </View>
      <Disclaimer />
    </View>
  );
}

interface CaveatProps {
  /** The plan's note on conditions that the amount leaves out. */
  note: string;
  /** The result of `capOutlastsItsDay`. */
  followsEntryDay: boolean;
  /** Cuts the note to one line. */
  brief?: boolean;
}

/** What must be said beside an amount, where it applies. */
export function FeeCaveats({ note, followsEntryDay, brief = false }: CaveatProps): ReactElement {
  return (
    <>
      {note !== '' && (
        <Txt size="caption" tone="warn" numberOfLines={brief ? 1 : undefined}>
          計算に含めていない条件：{note}
        </Txt>
      )}
      {followsEntryDay && (
        <Txt size="caption" tone="warn">
          最大料金は入庫日で計算。出庫日で決まる駐車場もあります。
        </Txt>
      )}
    </>
  );
}
