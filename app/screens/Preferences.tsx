import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AdRemovalCard } from '@/components/settings/AdRemovalCard';
import { PermissionCards } from '@/components/settings/PermissionCards';
import { BelowFold } from '@/components/ui/BelowFold';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chips';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import {
  BROWSER_NOTICE,
  ESTIMATE_NOTICE,
  IPHONE_NOTICE,
  LOCK_SCREEN_NOTICE,
  PRIVACY_NOTICE,
} from '@/constants/notices';
import { useReminderLead } from '@/hooks/useReminderLead';

const LEADS = [[null, 'オフ'] as const, ...[5, 10, 30, 60].map((minutes) => [minutes, `${minutes}分前`] as const)];
const SYSTEM_NOTICE = Platform.select({ web: BROWSER_NOTICE, ios: IPHONE_NOTICE, default: LOCK_SCREEN_NOTICE });

function NoticeCard({ title, paragraphs }: typeof ESTIMATE_NOTICE): ReactElement {
  return (
    <Card title={title}>
      {paragraphs.map((paragraph) => (
        <Txt key={paragraph} size="small" tone="muted">
          {paragraph}
        </Txt>
      ))}
    </Card>
  );
}

export function Preferences(): ReactElement {
  const [lead, setLead] = useReminderLead();
  return (
    <Page tab title="設定">
      <Card title="最大料金と出庫時刻のお知らせ">
        <Choices<number | null> label="何分前に通知するか" options={LEADS} value={lead} onChange={setLead} />
      </Card>
      <PermissionCards />
      <AdRemovalCard />
      <NoticeCard {...ESTIMATE_NOTICE} />
      <BelowFold>
        <NoticeCard {...PRIVACY_NOTICE} />
        <NoticeCard {...SYSTEM_NOTICE} />
      </BelowFold>
    </Page>
  );
}
