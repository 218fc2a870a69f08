import type { ReactElement } from 'react';

import { Breakdown } from '@/components/fees/Breakdown';
import { LeavingFee } from '@/components/fees/LeavingFee';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { describeRules } from '@/domain/fees/describe';
import { feeAt } from '@/domain/fees/estimate';
import { useFeeClock } from '@/hooks/useClock';
import { useActiveRecord } from '@/hooks/useSessionRecord';

export function FeeDetails(): ReactElement {
  const record = useActiveRecord();
  const startedAt = record?.session.startedAt ?? 0;
  const now = useFeeClock(startedAt);
  const plan = record?.plan;
  return (
    <Page title="この先の料金・内訳">
      {plan && (
        <>
          <LeavingFee rules={plan} startedAt={startedAt} now={now} />
          {'yen' in feeAt(plan, startedAt, now) && (
            <Card title="いままでの内訳">
              <Breakdown rules={plan} startedAt={startedAt} until={now} />
            </Card>
          )}
          <Card title={plan.name}>
            <Txt size="small">{describeRules(plan).join('\n')}</Txt>
          </Card>
        </>
      )}
    </Page>
  );
}
