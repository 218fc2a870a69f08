import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { setReminderLead } from '@/actions/settings';
import { PermissionCards } from '@/components/settings/PermissionCards';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chips';
import { Pill } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { BROWSER_NOTICE, ESTIMATE_NOTICE, LOCK_SCREEN_NOTICE, PRIVACY_NOTICE } from '@/constants/notices';
import { useRuntime, useSnapshot } from '@/context/runtime';
import { useAdRemoval } from '@/hooks/useAdRemoval';
import { useAttempt } from '@/hooks/useAttempt';

const LEADS = [[null, 'オフ'] as const, ...[5, 10, 30, 60].map((minutes) => [minutes, `${minutes}分前`] as const)];
const NOTICES = [ESTIMATE_NOTICE, PRIVACY_NOTICE, Platform.OS === 'web' ? BROWSER_NOTICE : LOCK_SCREEN_NOTICE];

export function Preferences(): ReactElement {
  const runtime = useRuntime();
  const attempt = useAttempt();
  const lead = useSnapshot(({ appState }) => appState.reminderLeadMin);
  const ads = useAdRemoval();
  return (
    <Page tab title="設定">
      <Card title="最大料金のお知らせ">
        <Choices<number | null>
          label="区切りの何分前に通知するか"
          options={LEADS}
          value={lead}
          onChange={(minutes) => attempt(() => setReminderLead(runtime, minutes))}
        />
      </Card>
      <PermissionCards />
      <Card title="広告の非表示" aside={ads.removed && <Pill look="good" label="購入済み" />}>
        <Txt size="small" tone="muted">
          1回の購入で広告が消えます。使える機能は変わりません。
        </Txt>
        {!ads.removed && <ActionButton label="広告を非表示にする" disabled={ads.busy} onPress={ads.buy} />}
        <ActionButton look="soft" label="購入を復元" disabled={ads.busy} onPress={ads.restore} />
      </Card>
      {NOTICES.map(({ title, paragraphs }) => (
        <Card key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Txt key={paragraph} size="small" tone="muted">
              {paragraph}
            </Txt>
          ))}
        </Card>
      ))}
    </Page>
  );
}
