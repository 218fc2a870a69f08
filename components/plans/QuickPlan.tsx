import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chips';
import { suggestPlanName } from '@/domain/fees/describe';
import { type QuickForm, quickToForm } from '@/domain/plans/form';
import { readPlanForm } from '@/domain/plans/readForm';
import { usePlanForm } from '@/hooks/usePlanForm';

import { Figure, PAIR } from './RowFields';

const CAP_KINDS = [
  ['rolling', '入庫後24時間'],
  ['calendarDay', '当日24時まで'],
] as const;
const FIELDS: Record<string, string> = { minutes: 'period.0.minutes', yen: 'period.0.yen', capYen: 'cap.0.yen' };

/** Minutes, yen and perhaps a cap: enough for most coin car parks, and named for the driver. */
export function QuickPlan(): ReactElement {
  const [quick, setQuick] = useState<QuickForm>({ minutes: '', yen: '', capYen: '', capKind: 'rolling' });
  const unnamed = quickToForm(quick);
  const { rules } = readPlanForm(unnamed);
  // A few figures are quicker typed again than asked about, so leaving is not guarded.
  const editor = usePlanForm(
    { ...unnamed, name: rules ? suggestPlanName(rules) : '-' },
    { edited: false, attach: true },
  );
  const bound = {
    row: quick,
    status: (name: string) => editor.status(FIELDS[name] ?? name),
    onChange: (change: Partial<QuickForm>) => setQuick({ ...quick, ...change }),
  };
  return (
    <Card title="かんたん入力">
      <View className={PAIR}>
        <Figure {...bound} name="minutes" label="単位時間" unit="分" placeholder="例 30" />
        <Figure {...bound} name="yen" label="料金" unit="円" placeholder="例 200" />
      </View>
      <View className={PAIR}>
        <Figure {...bound} name="capYen" label="最大料金（あれば）" unit="円" placeholder="なし" />
      </View>
      {quick.capYen !== '' && (
        <Choices
          label="最大料金の区切り"
          options={CAP_KINDS}
          value={quick.capKind}
          onChange={(capKind) => bound.onChange({ capKind })}
        />
      )}
      <ActionButton label="この料金で計算" onPress={editor.save} />
    </Card>
  );
}
