import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { hasFreeTime } from '@/domain/plans/quick';
import type { QuickPlanState } from '@/hooks/useQuickPlan';

import { binder, FigureField, PAIR } from './inputs';
import { FREE_KINDS, REPEATS } from './RowFields';

const CAP_KINDS = [
  ['rolling', '入庫後24時間'],
  ['calendarDay', '当日24時まで'],
] as const;

/** Minutes, yen and perhaps a cap and free time: enough for most coin car parks. */
export function QuickPlan({ state }: { state: QuickPlanState }): ReactElement {
  const { quick, settled, change, status, save } = state;
  const bind = binder(quick, change, status);
  return (
    <Card title="かんたん入力">
      <View className={PAIR}>
        <FigureField {...bind('minutes')} label="単位時間" unit="分" placeholder="例 30" />
        <FigureField {...bind('yen')} label="料金" unit="円" placeholder="例 200" />
      </View>
      <View className={PAIR}>
        <FigureField {...bind('capYen')} label="最大料金（あれば）" unit="円" placeholder="なし" />
        <FigureField {...bind('freeMinutes')} label="無料時間（あれば）" unit="分" placeholder="なし" />
      </View>
      {quick.capYen !== '' && <Choices label="最大料金の区切り" options={CAP_KINDS} {...bind('capKind')} />}
      {quick.capYen !== '' && settled && (
        <Choices label="最大料金の繰り返し" options={REPEATS} {...bind('capRepeats')} />
      )}
      {hasFreeTime(quick) && <Choices label="無料時間の扱い" options={FREE_KINDS} {...bind('freeKind')} />}
      <Field
        label="プラン名（なくても可）"
        placeholder="例 駅前パーキング"
        value={quick.name}
        onChangeText={(name) => change({ name })}
        {...status('name')}
      />
      <ActionButton label="この料金で計算" onPress={save} />
    </Card>
  );
}
