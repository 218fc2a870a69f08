/** The fields of an open row, in the order in which `readRows` reads them. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, Choices } from '@/components/ui/Chips';
import { FieldError } from '@/components/ui/Field';
import { Fold } from '@/components/ui/Fold';
import { Toggle } from '@/components/ui/Toggle';
import { Txt } from '@/components/ui/Txt';
import { describeCapSpan } from '@/domain/fees/describe';
import { PLAN_LIMITS } from '@/domain/fees/rules';
import { openingForOtherDays, windowsOf } from '@/domain/plans/offers';
import { fieldId } from '@/domain/plans/readForm';
import { hasHours, mayLeaveHoursBlank } from '@/domain/plans/readRows';
import { capRow, LENGTH_UNITS, type PlanRow, type TierText, withTierAdded } from '@/domain/plans/rows';
import { daysExcepted } from '@/domain/plans/table';
import { holidaysAreApart } from '@/domain/plans/terms';
import type { PlanFormState } from '@/hooks/usePlanForm';
import { typeLength } from '@/utils/typed';

import { DayPicker } from './DayPicker';
import { type Binder, binder, FigureField, LaterField, LengthField, PAIR, TimeField } from './inputs';

export const FREE_KINDS = [
  ['deduct', '無料時間を差し引く'],
  ['grace', '時間内の出庫だけ無料'],
] as const;
const CHARGES = [
  ['metered', '時間ごと'],
  ['stay', '1回'],
  ['daily', '1日'],
  ['window', '時間帯で一律'],
] as const;
export const REPEATS = [
  [true, '繰り返す'],
  [false, '1回限り'],
  ['unknown', '記載なし'],
] as const;

interface Props<Part extends PlanRow['part'] = PlanRow['part']> {
  editor: PlanFormState;
  row: Extract<PlanRow, { part: Part }>;
}

const bindRow = <Row extends PlanRow>(editor: PlanFormState, row: Row): Binder<Row> =>
  binder(
    row,
    (change) => editor.changeRow(row.key, change),
    (name) => editor.status(fieldId(row.key, name)),
  );

function OpeningFields({ editor, row }: Props<'opening'>): ReactElement {
  const bind = bindRow(editor, row);
  const excepted = daysExcepted(row, editor.reading.terms);
  const setTiers = bind('tiers').onChange;
  const bindTier = (tier: TierText, index: number): Binder<TierText> =>
    binder(
      tier,
      (change) => setTiers(row.tiers.map((each) => (each === tier ? { ...tier, ...change } : each))),
      (name) => editor.status(fieldId(row.key, `tiers.${index}.${name}`)),
    );
  return (
    <>
      <View className={PAIR}>
        <LengthField {...bind('freeMinutes')} label="無料時間" units={LENGTH_UNITS.short} placeholder="なし" />
      </View>
      {row.freeMinutes.text !== '' && <Choices label="無料時間の扱い" options={FREE_KINDS} {...bind('freeKind')} />}
      {row.tiers.map((tier, index) => (
        <View key={index} role="group" aria-label={`段階${index + 1}`} className={PAIR}>
          <LengthField
            {...bindTier(tier, index)('untilMinutes')}
            label="入庫から（まで）"
            units={LENGTH_UNITS.long}
            placeholder="例 3"
          />
          <FigureField {...bindTier(tier, index)('yen')} label="合計料金" unit="円" placeholder="例 500" />
        </View>
      ))}
      {row.tiers.length < PLAN_LIMITS.tiers.max && (
        <Chip label="＋ ○時間まで ○円" onPress={() => editor.add(withTierAdded(row), row.key)} />
      )}
      {row.tiers.length > 0 && (
        <Txt size="caption" tone="muted" className="ml-1">
          時間も料金も、入庫からの合計です。両方を空にした段は使いません。
        </Txt>
      )}
      <DayPicker {...bind('dayType')} holidaysApart={holidaysAreApart(editor.reading.terms)} />
      {excepted !== '' && (
        <Txt size="caption" tone="warn" className="ml-1">
          この行は{excepted}には使いません。{excepted}も同じなら、その行にも入力してください。
        </Txt>
      )}
      <Chip label="＋ 曜日で違う設定" onPress={() => editor.add(openingForOtherDays(row, editor.reading.terms))} />
    </>
  );
}

function RateFields({ editor, row }: Props<'rate'>): ReactElement {
  const bind = bindRow(editor, row);
  const metered = row.charge === 'metered';
  return (
    <>
      <LaterField {...bind('fromMinutes')} units={LENGTH_UNITS.long} placeholder="例 3" />
      {hasHours(row) && (
        <View className={PAIR}>
          <TimeField {...bind('startMin')} label="開始" placeholder={mayLeaveHoursBlank(row) ? '0:00' : '例 22:00'} />
          <TimeField {...bind('endMin')} label="終了" placeholder={mayLeaveHoursBlank(row) ? '24:00' : '例 8:00'} />
        </View>
      )}
      <View className={PAIR}>
        {metered && (
          <LengthField {...bind('unitMinutes')} label="単位時間" units={LENGTH_UNITS.short} placeholder="例 30" />
        )}
        <FigureField {...bind('unitYen')} label="料金" unit="円" placeholder={metered ? '例 200' : '例 600'} />
      </View>
      <DayPicker {...bind('dayType')} holidaysApart={holidaysAreApart(editor.reading.terms)} />
      <Fold label="料金の種類">
        <Choices label="かかり方" options={CHARGES} {...bind('charge')} />
        <Toggle
          label="途中からの料金（3時間を超えた分など）"
          value={row.fromMinutes !== null}
          onChange={(later) => bind('fromMinutes').onChange(later ? typeLength(undefined, LENGTH_UNITS.long) : null)}
        />
      </Fold>
    </>
  );
}

/** A cap's span is chosen from the usual two, the hours that the rates already have, and any other hours. */
function CapSpanFields({ editor, row }: Props<'cap'>): ReactElement {
  const bind = bindRow(editor, row);
  const windows = windowsOf(editor.reading.terms).map((window) => {
    const { kind, windowStartMin, windowEndMin } = capRow(window);
    return [{ kind, windowStartMin, windowEndMin }, describeCapSpan(window)] as const;
  });
  const options = [
    [{ kind: 'rolling' }, '入庫後の時間'],
    [{ kind: 'calendarDay' }, '当日24時まで'],
    ...windows,
    [{ kind: 'window', windowStartMin: '', windowEndMin: '' }, windows.length > 0 ? 'ほかの時間帯' : '時間帯'],
  ] as const;
  const same = windows.find(
    ([span]) =>
      span.kind === row.kind && span.windowStartMin === row.windowStartMin && span.windowEndMin === row.windowEndMin,
  );
  const chosen = (same ?? options.findLast(([span]) => span.kind === row.kind))?.[0];
  return (
    <>
      <Choices
        label="区切り"
        options={options}
        value={chosen}
        onChange={(span) => span !== chosen && editor.changeRow(row.key, span)}
      />
      <FieldError {...editor.status(fieldId(row.key, 'kind'))} />
      {row.kind === 'window' && (
        <View className={PAIR}>
          <TimeField {...bind('windowStartMin')} label="開始" placeholder="例 20:00" />
          <TimeField {...bind('windowEndMin')} label="終了" placeholder="例 8:00" />
        </View>
      )}
    </>
  );
}

function CapFields({ editor, row }: Props<'cap'>): ReactElement {
  const bind = bindRow(editor, row);
  return (
    <>
      <LaterField {...bind('fromMinutes')} units={LENGTH_UNITS.laterCap} placeholder="例 4" />
      <View className={PAIR}>
        <FigureField {...bind('amountYen')} label="最大料金" unit="円" placeholder="例 1200" />
        {row.kind === 'rolling' && <FigureField {...bind('hours')} label="入庫後" unit="時間" />}
      </View>
      <CapSpanFields editor={editor} row={row} />
      <DayPicker {...bind('dayType')} holidaysApart={holidaysAreApart(editor.reading.terms)} />
      <Choices label="繰り返し" options={REPEATS} {...bind('repeats')} />
      <Toggle
        label="途中からの最大料金（4日目以降など）"
        value={row.fromMinutes !== null}
        onChange={(later) => bind('fromMinutes').onChange(later ? typeLength(undefined, LENGTH_UNITS.laterCap) : null)}
      />
    </>
  );
}

export function RowFields({ editor, row }: Props): ReactElement {
  switch (row.part) {
    case 'opening':
      return <OpeningFields editor={editor} row={row} />;
    case 'rate':
      return <RateFields editor={editor} row={row} />;
    case 'cap':
      return <CapFields editor={editor} row={row} />;
    case 'limit':
      return (
        <View className={PAIR}>
          <LengthField
            {...bindRow(editor, row)('limitMinutes')}
            label="制限時間"
            units={LENGTH_UNITS.limit}
            placeholder="例 60"
          />
        </View>
      );
  }
}
