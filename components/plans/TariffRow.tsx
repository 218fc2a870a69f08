import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chips';
import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { fieldId } from '@/domain/plans/readForm';
import { readRow } from '@/domain/plans/readRows';
import type { PlanRow } from '@/domain/plans/rows';
import { linesOf, type TableLine } from '@/domain/plans/table';
import type { PlanFormState } from '@/hooks/usePlanForm';
import { useReveal } from '@/hooks/useReveal';

import { RowFields } from './RowFields';
import { TariffLine } from './TariffTable';

const PART_NAMES = { opening: '無料時間・最初の料金', rate: '時間料金', cap: '最大料金', limit: '制限時間' };
export const TABLE_ROW = 'min-h-13 flex-row items-center gap-1.5 py-2';
const UNDER_ROW = 'min-h-12 flex-row items-center justify-between gap-2';

interface Props {
  editor: PlanFormState;
  row: PlanRow;
}

/** `時間料金2`, counted among the rows of its part. */
function titleOf({ editor, row }: Props): string {
  const count = editor.form.rows.filter(({ part }) => part === row.part).indexOf(row) + 1;
  return row.part === 'limit' ? PART_NAMES.limit : `${PART_NAMES[row.part]}${count}`;
}

function linesOfRow({ editor: { reading }, row }: Props): TableLine[] {
  const term = reading.terms.find(({ key }) => key === row.key);
  return linesOf(term ?? readRow((_field, parsed) => ('value' in parsed ? parsed.value : NaN), row), reading.terms);
}

/** A closed row says what is wrong inside it. An empty field, and an overlap in a row still being typed, wait until they have stopped a save. */
function RowError({ editor, row }: Props): ReactElement {
  const overlap = editor.status(fieldId(row.key, 'overlap'));
  if (editor.openKey === row.key) return <FieldError {...overlap} />;
  if (overlap.error) return <FieldError {...overlap} revealed />;
  const problem = editor.reading.problems.find(({ rowKey }) => rowKey === row.key);
  return <FieldError error={problem?.message} revealed={problem && editor.status(problem.field).revealed} />;
}

/**
 * A row of the table, which opens in place. Once removed it keeps its first two lines, with nothing to tap where the
 * bin was, so that a double tap can neither remove another row nor bring this one back.
 */
export function TariffRow(props: Props): ReactElement {
  const { editor, row } = props;
  const open = editor.openKey === row.key;
  const ref = useReveal(open ? editor.revealRequest : 0);
  const title = titleOf(props);
  const lines = linesOfRow(props);
  return (
    <View ref={ref} collapsable={false} role="group" aria-label={title} className="border-b border-line">
      <Tappable
        aria-expanded={open && !row.removed}
        disabled={row.removed}
        onPress={() => editor.open(open ? null : row.key)}
        className={TABLE_ROW}
      >
        <View className="flex-1 gap-1.5">
          {lines.map((line, index) => (
            <TariffLine key={index} line={line} />
          ))}
        </View>
        <Icon name={open && !row.removed ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
      </Tappable>
      {row.removed && (
        <View className={`${UNDER_ROW} mb-2 flex-wrap`}>
          <View>
            <Chip label="元に戻す" onPress={() => editor.changeRow(row.key, { removed: false })} />
          </View>
          <Txt role="status" size="small" tone="muted" className="shrink">
            削除しました
          </Txt>
        </View>
      )}
      {open && !row.removed && (
        <View className="gap-3 pb-3">
          <View className={`${UNDER_ROW} -mb-3`}>
            <Txt heavy className="ml-1 shrink">
              {PART_NAMES[row.part]}
            </Txt>
            <RoundButton icon="trash-outline" label={`${title}を削除`} onPress={() => editor.remove(row.key)} />
          </View>
          <RowError {...props} />
          <RowFields {...props} />
        </View>
      )}
      {!open && <RowError {...props} />}
    </View>
  );
}
