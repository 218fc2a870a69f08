import type { ReactElement } from 'react';

import { TimeChangeFields } from '@/components/session/TimeChangeFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import type { SessionRecord, Times } from '@/domain/sessions';
import type { ScreenProps } from '@/hooks/useRoutes';
import { useSessionRecord } from '@/hooks/useSessionRecord';
import { useTimeChange } from '@/hooks/useTimeChange';

function Editor({ record, field }: { record: SessionRecord; field: keyof Times }): ReactElement {
  const change = useTimeChange(record, field, record.session[field], 'manual');
  const name = field === 'startedAt' ? '開始' : '終了';
  return (
    <Page title={`${name}時刻を直す`} footer={<ActionButton label="この時刻にする" onPress={change.save} />}>
      <TimeChangeFields title={`${name}の日時`} record={record} change={change} />
    </Page>
  );
}

export function EditTime({ route }: ScreenProps<'EditTime'>): ReactElement | null {
  const record = useSessionRecord(route.params.sessionId);
  return record && <Editor record={record} field={route.params.field} />;
}
