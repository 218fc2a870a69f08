import type { ReactElement } from 'react';

import { Breakdown } from '@/components/fees/Breakdown';
import { Ladder } from '@/components/fees/Ladder';
import { LeaveByBar } from '@/components/fees/LeaveByBar';
import { LeavingFee } from '@/components/fees/LeavingFee';
import { RepeatsQuestion } from '@/components/fees/RepeatsQuestion';
import { TariffTable } from '@/components/plans/TariffTable';
import { SignPhoto } from '@/components/scan/SignPhoto';
import { BelowFold } from '@/components/ui/BelowFold';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { feeBreakdown } from '@/domain/fees/breakdown';
import type { Stay } from '@/domain/fees/stay';
import type { SessionRecord } from '@/domain/sessions';
import { useLeaving } from '@/hooks/useLeaving';
import { useActiveRecord } from '@/hooks/useSessionRecord';

const TITLE = 'この先の料金・内訳';

function SoFar({ stay, now, unsettled }: { stay: Stay; now: number; unsettled: boolean }): ReactElement {
  return (
    <Card title="いままでの内訳">
      <Breakdown lines={feeBreakdown(stay, now)} unsettled={unsettled} />
    </Card>
  );
}

function Details({ record }: { record: SessionRecord }): ReactElement {
  const { session, plan } = record;
  const leaving = useLeaving(record);
  const { stay, now, outlook, doubt } = leaving;
  const priced = stay && 'steps' in outlook;
  return (
    <Page title={priced ? TITLE : '出庫時刻を決める'} footer={<LeaveByBar leaving={leaving} />}>
      <LeavingFee leaving={leaving} note={plan?.unsupportedNote ?? ''} />
      {doubt && <RepeatsQuestion sessionId={session.id} {...doubt} />}
      <Ladder leaving={leaving} />
      <BelowFold>
        {priced && <SoFar stay={stay} now={now} unsettled={outlook.onceYen !== null} />}
        {plan && (
          <Card title={plan.name}>
            <TariffTable rules={plan} />
          </Card>
        )}
        <SignPhoto record={record} />
      </BelowFold>
    </Page>
  );
}

export function FeeDetails(): ReactElement {
  const record = useActiveRecord();
  return record ? <Details key={record.session.id} record={record} /> : <Page title={TITLE}>{null}</Page>;
}
