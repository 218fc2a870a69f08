import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { usePermissions } from '@/hooks/usePermissions';
import type { LocationAccess } from '@/services/location/contract';
import type { ReminderPermission } from '@/services/reminders/contract';
import { openSystemSettings, type SettingsPage } from '@/services/systemSettings';

interface Status {
  label: string;
  /** What it costs the driver; absent when all is well. */
  effect?: string;
  page?: SettingsPage;
}

const NO_PIN = '時刻は記録できますが、場所は記録できません。';
const LOCATION_STATUSES: Record<LocationAccess, Status> = {
  precise: { label: '許可済み' },
  approximate: {
    label: 'おおよそのみ',
    effect: 'ピンが大きくずれます。「正確な位置情報」をオンにしてください。',
    page: 'app',
  },
  servicesOff: { label: 'サービスがオフ', effect: NO_PIN, page: 'locationServices' },
  denied: { label: '許可されていません', effect: NO_PIN, page: 'app' },
  undetermined: { label: '未設定', effect: '初めて必要になったときに確認します。' },
};
const NOTIFICATION_STATUSES: Record<ReminderPermission, Status> = {
  granted: LOCATION_STATUSES.precise,
  undetermined: LOCATION_STATUSES.undetermined,
  denied: {
    ...LOCATION_STATUSES.denied,
    effect: '通知が許可されていないため、最大料金のリセットや出庫時刻をお知らせできません。',
  },
};

function Permission({ title, status, onAsk }: { title: string; status: Status; onAsk: () => void }): ReactElement {
  const { label, effect, page } = status;
  return (
    <Card title={title} aside={<Pill label={label} look={page ? 'warn' : effect ? 'plain' : 'good'} />}>
      {effect && (
        <Txt size="small" tone="muted">
          {effect}
          {page && !openSystemSettings && 'ブラウザのサイト設定から許可してください。'}
        </Txt>
      )}
      {page && openSystemSettings && (
        <ActionButton look="soft" label="設定を開く" onPress={() => openSystemSettings?.(page)} />
      )}
      {effect && !page && <ActionButton look="soft" label={`${title}を許可する`} onPress={onAsk} />}
    </Card>
  );
}

export function PermissionCards(): ReactElement | null {
  const { status, askForLocation, askForNotifications, openAlarmSettings } = usePermissions();
  if (!status) return null;
  const [location, notifications, alarms] = status;
  return (
    <>
      <Permission title="通知" status={NOTIFICATION_STATUSES[notifications]} onAsk={askForNotifications} />
      {alarms === 'denied' && (
        <Permission
          title="アラームとリマインダー"
          status={{ label: '許可されていません', effect: '許可しないと、通知が1時間ほど遅れることがあります。' }}
          onAsk={openAlarmSettings}
        />
      )}
      <Permission title="位置情報" status={LOCATION_STATUSES[location]} onAsk={askForLocation} />
    </>
  );
}
