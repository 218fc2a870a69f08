import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Disclaimer } from '@/components/fees/Amount';
import { Card } from '@/components/ui/Card';
import { MomentField } from '@/components/ui/MomentField';
import { Txt } from '@/components/ui/Txt';
import { describeFinalAmount, isUntimed, type Preview } from '@/domain/ending';
import type { SessionRecord } from '@/domain/sessions';
import { describeLength } from '@/domain/stayTimes';
import type { TimeChange } from '@/hooks/useTimeChange';
import { formatDayClock } from '@/utils/format';

function Side({ label, stay, now }: { label: string; stay: Preview | null; now: number }): ReactElement {
  return (
    <View role="group" aria-label={label} className="grow basis-[7rem] rounded-[18px] bg-field p-3">
      <Txt size="caption" heavy tone="muted">
        {label}
      </Txt>
      <Txt size="title" heavy>
        {(stay && describeFinalAmount(stay)) ?? '—'}
      </Txt>
      {stay && (
        <Txt size="small">
          {`${formatDayClock(stay.startedAt, now)}から`}
          {!isUntimed(stay) &&
            `\n${stay.ongoing ? 'いま' : formatDayClock(stay.endedAt, now)}まで\n${describeLength(stay)}`}
        </Txt>
      )}
    </View>
  );
}

interface Props {
  title: string;
  record: SessionRecord;
  change: TimeChange;
  /** Quicker ways to set the time, under its fields. */
  children?: ReactNode;
}

/** The new time, and the old and new stay side by side before anything is saved. */
export function TimeChangeFields({ title, record, change, children }: Props): ReactElement {
  const { value, setValue, error, before, after, now } = change;
  return (
    <>
      <Card title={title}>
        <MomentField value={value} now={now} onChange={setValue} error={error} focusRequest={change.tries} />
        {children}
      </Card>
      <Card>
        <View className="flex-row flex-wrap gap-2">
          <Side label="変更前" stay={before} now={now} />
          <Side label="変更後" stay={after} now={now} />
        </View>
        {(record.plan ?? before.finalEstimateYen) !== null && <Disclaimer />}
      </Card>
    </>
  );
}
