import { type ReactElement, useState } from 'react';

import { SessionBody } from '@/components/session/SessionBody';
import { useActiveRecord } from '@/hooks/useSessionRecord';

export function ActiveSession(): ReactElement | null {
  const active = useActiveRecord();
  // The session that has just ended stays drawn while the screen slides away.
  const [record, setRecord] = useState(active);
  if (active && active !== record) setRecord(active);
  return record && <SessionBody key={record.session.id} record={record} />;
}
