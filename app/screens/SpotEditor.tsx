import type { ReactElement } from 'react';

import { SpotFields } from '@/components/session/SpotFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import type { ScreenProps } from '@/hooks/useRoutes';
import { useSessionRecord } from '@/hooks/useSessionRecord';

export function SpotEditor({ route, navigation }: ScreenProps<'SpotEditor'>): ReactElement {
  const record = useSessionRecord(route.params.sessionId);
  return (
    <Page title="場所のメモ" footer={<ActionButton label="完了" onPress={() => navigation.goBack()} />}>
      {record && <SpotFields record={record} />}
    </Page>
  );
}
