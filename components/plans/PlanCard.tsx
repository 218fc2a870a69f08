import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { SHADOWS } from '@/constants/palette';
import { describeNoAmount } from '@/domain/fees/describe';
import { whyNoAmount } from '@/domain/fees/estimate';
import type { FeePlan } from '@/domain/fees/rules';
import { formatMonthDay } from '@/utils/format';

import { TariffTable } from './TariffTable';

const MOST_LINES = 5;

interface Props {
  plan: FeePlan;
  /** Says which stay is using it. */
  badge?: string;
  onPress: () => unknown;
}

/** Two car parks' plans can be alike to the name, so each says when it was saved. */
export function PlanCard({ plan, badge, onPress }: Props): ReactElement {
  const noAmount = whyNoAmount(plan);
  return (
    <Tappable onPress={() => onPress()} style={SHADOWS.soft} className={`${CARD} mb-3 items-start`}>
      <View className="flex-row items-center gap-2 self-stretch">
        <Txt heavy className="flex-1">
          {plan.name}
        </Txt>
        <Txt size="caption" tone="muted">
          {formatMonthDay(plan.updatedAt)}
        </Txt>
        <Icon name="chevron-forward" tone="muted" />
      </View>
      <TariffTable rules={plan} most={MOST_LINES} />
      {badge && <Pill look="gold" label={badge} />}
      {noAmount && <Pill look="warn" label={describeNoAmount(noAmount)} />}
    </Tappable>
  );
}
