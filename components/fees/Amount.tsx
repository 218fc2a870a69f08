import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { DISCLAIMER } from '@/constants/wording';
import { capOutlastsItsDay } from '@/domain/fees/breakdown';
import type { PlanContent } from '@/domain/fees/rules';
import { formatYen } from '@/utils/format';

export function Disclaimer(): ReactElement {
  return (
    <Txt size="caption" tone="muted">
      {DISCLAIMER}
    </Txt>
  );
}

interface Props {
  label: string;
  yen: number;
  stay: { rules: PlanContent; startedAt: number; until: number; ongoing: boolean };
  children?: ReactNode;
}

/** An amount at its largest, with everything that must be said beside it. */
export function Amount({ label, yen, stay, children }: Props): ReactElement {
  const { rules, startedAt, until, ongoing } = stay;
  return (
    <View className="gap-2">
      <View>
        <Txt size="small" heavy tone="muted">
          {label}
        </Txt>
        <Txt testID="amount" size={yen < 100_000 ? 'hero' : 'figure'} heavy>
          {formatYen(yen)}
        </Txt>
      </View>
      {children}
      {rules.unsupportedNote !== '' && (
        <Txt size="small" tone="warn">
          計算に含めていない条件：{rules.unsupportedNote}
        </Txt>
      )}
      {capOutlastsItsDay(rules, startedAt, until, ongoing ? Infinity : until) && (
        <Txt size="small" tone="warn">
          最大料金が、対象外の曜日にまたがります。入庫日（区切りが始まる日）の条件で計算していますが、出庫日で決める駐車場もあります。
        </Txt>
      )}
      <Disclaimer />
    </View>
  );
}
