import type { ReactElement } from 'react';

import { EntryCard } from '@/components/session/EntryCard';
import { AdBanner } from '@/components/shell/AdBanner';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageFrame } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { useHistory } from '@/hooks/useHistory';
import { useRoutes } from '@/hooks/useRoutes';

const HEIGHTS = { card: 180, others: 190 };

export function PastSessions(): ReactElement {
  const routes = useRoutes();
  const entries = useHistory();
  return (
    <PageFrame tab title="履歴">
      <PagedList
        list={entries}
        heights={HEIGHTS}
        renderItem={(entry) => <EntryCard entry={entry} />}
        empty={
          <EmptyState icon="time" title="履歴はまだありません" text="駐車を終了すると、ここに残ります。">
            <ActionButton label="ホームで駐車を記録" onPress={() => routes.navigate('Tabs', { screen: 'ParkHere' })} />
          </EmptyState>
        }
      />
      <AdBanner slot="history" />
    </PageFrame>
  );
}
