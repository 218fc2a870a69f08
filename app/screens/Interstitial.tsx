import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import type { ScreenProps } from '@/hooks/useRoutes';

export function Interstitial({ route, navigation }: ScreenProps<'Interstitial'>): ReactElement {
  return (
    <Page title="広告" footer={<ActionButton label="広告を閉じる" onPress={() => navigation.goBack()} />}>
      <EmptyState icon="megaphone" title={route.params.title} text={route.params.body} />
    </Page>
  );
}
