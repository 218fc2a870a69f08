import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { describeDays, describeNoAmount } from '@/domain/fees/describe';
import type { NoAmount } from '@/domain/fees/estimate';
import type { SessionRecord } from '@/domain/sessions';
import { useRoutes } from '@/hooks/useRoutes';

const EDITOR_LABELS: Partial<Record<NoAmount['reason'], string>> = {
  gap: '足りない時間帯を入力',
  unsupported: '条件を見直す',
};

/** Why the active stay's plan gives no amount, and the way to mend it. */
export function NoAmountNotice({ record, why }: { record: SessionRecord; why: NoAmount }): ReactElement {
  const routes = useRoutes();
  const { id: sessionId, feePlanId } = record.session;
  const editorLabel = EDITOR_LABELS[why.reason];
  const detail =
    why.reason === 'gap'
      ? `${describeDays(why.gap.dayType)}のこの時間帯の料金が必要です。`
      : record.plan?.unsupportedNote;
  return (
    <Notice look="warn" icon="alert-circle" title={describeNoAmount(why)}>
      {detail ? (
        <Txt size="small" numberOfLines={2}>
          {detail}
        </Txt>
      ) : null}
      <ActionButton
        label={editorLabel ?? '開始時刻を確認'}
        onPress={() =>
          editorLabel
            ? routes.navigate('PlanEditor', { planId: feePlanId ?? undefined, sessionId, atGap: why.reason === 'gap' })
            : routes.navigate('EditTime', { sessionId, field: 'startedAt' })
        }
      />
    </Notice>
  );
}
