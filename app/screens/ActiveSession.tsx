import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SessionBar } from '@/components/session/SessionBar';
import { SessionBody } from '@/components/session/SessionBody';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useActiveRecord } from '@/hooks/useSessionRecord';

export function ActiveSession(): ReactElement | null {
  const active = useActiveRecord();
  // The session that has just ended stays drawn while the screen slides away.
  const [record, setRecord] = useState(active);
  if (active && active !== record) setRecord(active);
  const painted = useAfterPaint();
  const [covered, setCovered] = useState(false);
  if (!record) return null;
  return (
    <View className="flex-1 bg-ground">
      <SessionBar session={record.session} solid={covered} />
      {painted && <SessionBody key={record.session.id} record={record} onMapCovered={setCovered} />}
    </View>
  );
}
