import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { SHADOWS } from '@/constants/palette';
import { describeNoAmount, describeRules } from '@/domain/fees/describe';
import { whyNoAmount } from '@/domain/fees/estimate';
import type { FeeRules, PlanContent } from '@/domain/fees/rules';

const MOST_LINES = 6;

export function RuleLines({ rules }: { rules: FeeRules }): ReactElement {
  const lines = describeRules(rules);
  const rest = lines.length - MOST_LINES;
  return (
    <Txt size="small" tone="muted">
      {[...lines.slice(0, MOST_LINES), ...(rest > 0 ? [`ほか${rest}件`] : [])].join('\n')}
    </Txt>
  );
}

interface Props {
  plan: PlanContent;
  inUse: boolean;
  onPress: () => unknown;
}

export function PlanCard({ plan, inUse, onPress }: Props): ReactElement {
  const noAmount = whyNoAmount(plan);
  return (
    <Tappable onPress={() => onPress()} style={SHADOWS.soft} className={`${CARD} mb-3 flex-row items-center`}>
      <View className="flex-1 items-start gap-1">
        <Txt heavy className="self-stretch">
          {plan.name}
        </Txt>
        <RuleLines rules={plan} />
        {inUse && <Pill look="gold" label="いまの駐車で使用中" />}
        {noAmount && <Pill look="warn" label={describeNoAmount(noAmount)} />}
      </View>
      <Icon name="chevron-forward" tone="muted" />
    </Tappable>
  );
}
