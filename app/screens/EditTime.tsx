import { type ReactElement, useState } from 'react';

import { TimeChangeFields } from '@/components/session/TimeChangeFields';
import { TimeSteps } from '@/components/session/TimeSteps';
import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chips';
import { Page } from '@/components/ui/Page';
import type { SessionRecord } from '@/domain/sessions';
import type { Times } from '@/domain/stayTimes';
import { type ScreenProps, useRoutes } from '@/hooks/useRoutes';
import { useSessionRecord } from '@/hooks/useSessionRecord';
import { TIME_NAMES, useCorrectedEnd, useTimeChange } from '@/hooks/useTimeChange';

/** In minutes: Park is tapped a little late, and End is forgotten for hours. */
const STEPS = { startedAt: [5, 10], endedAt: [10, 60, 1440] } as const;

function Correction({ record, field }: { record: SessionRecord; field: keyof Times }): ReactElement {
  const routes = useRoutes();
  const change = useTimeChange(record, field, record.session[field], 'manual');
  const name = TIME_NAMES[field];
  const scan = (): void => routes.replace('Capture', { purpose: 'ticket', sessionId: record.session.id });
  return (
    <Page title={`${name}時刻を直す`} footer={<ActionButton label="この時刻にする" onPress={change.save} />}>
      <TimeChangeFields title={`${name}の日時`} record={record} change={change}>
        <TimeSteps change={change} minutes={STEPS[field]}>
          {field === 'startedAt' && <Chip label="駐車券を読み取る" onPress={scan} />}
        </TimeSteps>
      </TimeChangeFields>
    </Page>
  );
}

function CorrectedEnd({ record, nextStart }: { record: SessionRecord; nextStart?: number }): ReactElement {
  const change = useCorrectedEnd(record, nextStart);
  const label = nextStart === undefined ? 'この時刻で終了' : 'この時刻で終了して新しく駐車';
  return (
    <Page title="出庫時刻を直して終了" footer={<ActionButton icon="flag" label={label} onPress={change.save} />}>
      <TimeChangeFields title="出庫の日時" record={record} change={change}>
        <TimeSteps change={change} minutes={STEPS.endedAt} />
      </TimeChangeFields>
    </Page>
  );
}

export function EditTime({ route }: ScreenProps<'EditTime'>): ReactElement | null {
  const { sessionId, field, nextStart } = route.params;
  const loaded = useSessionRecord(sessionId);
  // The session stays drawn as it was while its change is saved and the screen slides away.
  const [record, setRecord] = useState(loaded);
  if (loaded && record?.session.id !== sessionId) setRecord(loaded);
  if (!record) return null;
  return record.session[field] === null ? (
    <CorrectedEnd key={nextStart} record={record} nextStart={nextStart} />
  ) : (
    <Correction record={record} field={field} />
  );
}
