import type { ReactElement } from 'react';

import { PlanName, PlanTerms } from '@/components/plans/PlanTerms';
import { TariffEditor } from '@/components/plans/TariffEditor';
import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import type { StackRoutes } from '@/constants/routes';
import type { FeePlan } from '@/domain/fees/rules';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useStoredPlan } from '@/hooks/usePlans';
import type { ScreenProps } from '@/hooks/useRoutes';

function Editing({ stored, params }: { stored: FeePlan | null; params: StackRoutes['PlanEditor'] }): ReactElement {
  const { editor, save, remove } = usePlanEditor(stored, params);
  // What keeps a saved plan from giving an amount is what its editor is opened for.
  const withheld = stored?.hasUnsupported === true;
  const terms = <PlanTerms editor={editor} />;
  return (
    <Page title={stored ? 'プランを編集' : '新しいプラン'} footer={<ActionButton label="保存" onPress={save} />}>
      {withheld && terms}
      <PlanName editor={editor} />
      <TariffEditor editor={editor} />
      {!withheld && terms}
      {remove && <ActionButton look="danger" label="このプランを削除" onPress={remove} />}
    </Page>
  );
}

export function PlanEditor({ route: { params } }: ScreenProps<'PlanEditor'>): ReactElement | null {
  const stored = useStoredPlan(params.planId);
  return stored === undefined ? null : <Editing stored={stored} params={params} />;
}
