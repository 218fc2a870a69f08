import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chips';
import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { SHADOWS } from '@/constants/palette';
import { describeCapSpan, describeDays, describeHours } from '@/domain/fees/describe';
import type { PeriodHours } from '@/domain/fees/periods';
import { type AdderName, ADDERS, capsToOffer, gapsOf } from '@/domain/plans/offers';
import { capRow, type PlanRow, rateRow } from '@/domain/plans/rows';
import { termsOfPart } from '@/domain/plans/terms';
import type { PlanFormState } from '@/hooks/usePlanForm';
import { useReveal } from '@/hooks/useReveal';

import { SampleFees } from './SampleFees';
import { TABLE_ROW, TariffRow } from './TariffRow';
import { TariffLine } from './TariffTable';

interface Props {
  editor: PlanFormState;
}

const USUAL_ROWS: [AdderName, string][] = [
  ['rate', '時間料金'],
  ['cap', '最大料金'],
  ['freeTime', '無料時間'],
];
/** The rarer rows are found by how a sign words them. */
const RARER_ROWS: [AdderName, wording: string, meaning: string][] = [
  ['tiers', '3時間まで 500円', '駐車時間で決まる料金、最初の1時間の料金'],
  ['perStay', '1回 600円', '時間に関係なく同じ料金'],
  ['perDay', '1日 700円', '0時を過ぎるごとに加算'],
  ['perNight', '夜間 900円', 'その時間帯は一律の料金'],
  ['laterRate', '3時間を超えた分は…', '途中から変わる時間料金'],
  ['laterCap', '4日目以降は最大…', '途中から変わる最大料金'],
  ['limit', '制限時間 60分', 'とめられる時間の上限'],
];

function GapRow({ editor, gap }: Props & { gap: PeriodHours }): ReactElement {
  const hours = describeHours(gap);
  return (
    <View role="group" aria-label={`${hours}の料金が未設定です`} className="gap-2 border-b border-line py-3">
      <TariffLine
        tone="warn"
        line={{
          days: describeDays(gap.dayType),
          hours: describeHours({ ...gap, dayType: 'all' }),
          price: '料金が未設定',
        }}
      />
      <View className="flex-row flex-wrap gap-1.5">
        <Chip label="料金を入力" onPress={() => editor.add(rateRow(gap))} />
        <Chip label="無料にする" onPress={() => editor.add(rateRow({ ...gap, unitYen: 0 }))} />
      </View>
    </View>
  );
}

/** While a cap is open, the caps that often go with it, one tap each. */
function CapOffers({ editor }: Props): ReactElement[] | null {
  const { terms } = editor.reading;
  const cap = termsOfPart(terms, 'cap').find(({ key }) => key === editor.openKey);
  if (!cap) return null;
  return capsToOffer(cap.value, terms).map((offer) => {
    const line = { days: describeDays(offer.dayType), hours: describeCapSpan(offer), price: '最大料金' };
    const label = `${line.days} ${line.hours}の最大料金を追加`;
    return (
      <Tappable
        key={label}
        aria-label={label}
        onPress={() => editor.add(capRow(offer))}
        className={`${TABLE_ROW} border-b border-dashed border-line`}
      >
        <View className="flex-1">
          <TariffLine tone="muted" line={line} />
        </View>
        <Icon name="add-circle" size={16} />
      </Tappable>
    );
  });
}

function RarerRows({ onAdd }: { onAdd: (name: AdderName) => void }): ReactElement {
  const ref = useReveal(1);
  return (
    <View ref={ref} collapsable={false} className="gap-1.5 pt-1.5">
      {RARER_ROWS.map(([name, wording, meaning]) => (
        <Tappable
          key={name}
          onPress={() => onAdd(name)}
          className="min-h-13 justify-center rounded-[16px] bg-field px-3 py-1.5"
        >
          <Txt size="small" heavy>
            「{wording}」
          </Txt>
          <Txt size="caption" tone="muted" className="ml-1.5">
            {meaning}
          </Txt>
        </Tappable>
      ))}
    </View>
  );
}

function Adders({ editor }: Props): ReactElement {
  const [more, setMore] = useState(false);
  const add = (name: AdderName): void => {
    const { row, key } = ADDERS[name](editor.form, editor.reading.terms);
    editor.add(row, key);
    setMore(false);
  };
  const adder = 'min-h-12 grow basis-[3.5rem] items-center justify-center rounded-[16px] bg-field py-1';
  return (
    <>
      <View className="flex-row flex-wrap gap-1.5 pt-3">
        {USUAL_ROWS.map(([name, label]) => (
          <Tappable key={name} aria-label={`${label}を追加`} onPress={() => add(name)} className={adder}>
            <Txt size="caption" heavy className="text-center">{`＋\n${label}`}</Txt>
          </Tappable>
        ))}
        <Tappable aria-label="その他を追加" aria-expanded={more} onPress={() => setMore(!more)} className={adder}>
          <Txt size="caption" heavy className="text-center">{`${more ? '−' : '＋'}\nその他`}</Txt>
        </Tappable>
      </View>
      {more && <RarerRows onAdd={add} />}
    </>
  );
}

/** The tariff table with rows that open in place, what it still lacks, and the fees that it gives, unless it is `inQuestion`. */
export function TariffEditor({ editor, inQuestion = false }: Props & { inQuestion?: boolean }): ReactElement {
  const { form, reading } = editor;
  const rowsOf = (...parts: PlanRow['part'][]): ReactElement[] =>
    form.rows
      .filter(({ part }) => parts.includes(part))
      .map((row) => <TariffRow key={row.key} editor={editor} row={row} />);
  // With no rate to be had, a plan that gives no amount anyway lacks nothing.
  const gaps = form.hasUnsupported && termsOfPart(reading.terms, 'rate').length === 0 ? [] : gapsOf(reading.terms);
  return (
    <>
      <View style={SHADOWS.soft} className="rounded-[24px] bg-card px-4 pb-4 pt-1">
        {rowsOf('opening', 'rate')}
        {gaps.map((gap) => (
          <GapRow key={describeHours(gap)} editor={editor} gap={gap} />
        ))}
        <FieldError {...editor.status('rows')} />
        {rowsOf('cap')}
        <CapOffers editor={editor} />
        {rowsOf('limit')}
        <Adders editor={editor} />
      </View>
      {reading.rules && !inQuestion && <SampleFees rules={reading.rules} />}
    </>
  );
}
