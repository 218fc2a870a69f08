import type { ReactElement } from 'react';
import { View } from 'react-native';

import { changeTimes } from '@/actions/sessions';
import { Chip } from '@/components/ui/Chips';
import { Section } from '@/components/ui/Card';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import type { Session } from '@/domain/sessions';
import { useAttempt } from '@/hooks/useAttempt';
import { useRoutes } from '@/hooks/useRoutes';
import { formatClock } from '@/utils/format';
import { MINUTE_MS } from '@/utils/jst';

/** For a driver who tapped late. */
export function StartCorrection({ session }: { session: Session }): ReactElement {
  const runtime = useRuntime();
  const routes = useRoutes();
  const { toast } = useDialogs();
  const attempt = useAttempt();
  const sessionId = session.id;
  const moveBack = async (minutes: number): Promise<void> => {
    const startedAt = session.startedAt - minutes * MINUTE_MS;
    if (await attempt(() => changeTimes(runtime, sessionId, { startedAt }, 'manual'))) {
      toast(`開始時刻を${formatClock(startedAt)}にしました`);
    }
  };
  return (
    <Section title="開始時刻を直す">
      <View className="flex-row flex-wrap gap-1.5">
        <Chip label="5分前" onPress={() => moveBack(5)} />
        <Chip label="10分前" onPress={() => moveBack(10)} />
        <Chip label="時刻を指定" onPress={() => routes.navigate('EditTime', { sessionId, field: 'startedAt' })} />
        <Chip label="駐車券を読み取る" onPress={() => routes.navigate('Capture', { purpose: 'ticket', sessionId })} />
      </View>
    </Section>
  );
}
