import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Disclaimer } from '@/components/fees/Amount';
import { Card } from '@/components/ui/Card';
import { MomentField } from '@/components/ui/MomentField';
import { Txt } from '@/components/ui/Txt';
import type { PlanContent } from '@/domain/fees/rules';
import { finalEstimate, type SessionRecord, type Times } from '@/domain/sessions';
import type { TimeChange } from '@/hooks/useTimeChange';
import { formatDayClock, formatDuration, formatYen } from '@/utils/format';

interface SideProps {
  label: string;
  times: Times | null;
  plan: PlanContent | null;
  now: number;
  /** The estimate that was frozen at End, which is shown as stored. */
  frozenYen?: number | null;
}

function Side({ label, times, plan, now, frozenYen }: SideProps): ReactElement {
  const until = times?.endedAt ?? now;
  const yen = frozenYen ?? (times && finalEstimate(plan, times.startedAt, until).finalEstimateYen);
  return (
    <View role="group" aria-label={label} className="grow basis-[7rem] rounded-[18px] bg-field p-3">
      <Txt size="caption" heavy tone="muted">
        {label}
      </Txt>
      <Txt size="title" heavy>
        {yen === null ? '—' : formatYen(yen)}
      </Txt>
      {times && (
        <Txt size="small">
          {`${formatDayClock(times.startedAt)}から\n${times.endedAt === null ? 'いま' : formatDayClock(times.endedAt)}まで\n${formatDuration(until - times.startedAt)}`}
        </Txt>
      )}
    </View>
  );
}

/** The new time, and the old and new stay side by side before anything is saved. */
export function TimeChangeFields({
  title,
  record,
  change,
}: {
  title: string;
  record: SessionRecord;
  change: TimeChange;
}): ReactElement {
  const { session, plan } = record;
  return (
    <>
      <Card title={title}>
        <MomentField value={change.value} now={change.now} onChange={change.setValue} error={change.error} />
      </Card>
      <Card>
        <View className="flex-row flex-wrap gap-2">
          <Side label="変更前" times={session} plan={plan} now={change.now} frozenYen={session.finalEstimateYen} />
          <Side label="変更後" times={change.proposed} plan={plan} now={change.now} />
        </View>
        {plan && <Disclaimer />}
      </Card>
    </>
  );
}
