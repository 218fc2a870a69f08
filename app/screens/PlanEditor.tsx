import type { ReactElement } from 'react';

import { PlanName, PlanTerms } from '@/components/plans/PlanTerms';
import { TariffEditor } from '@/components/plans/TariffEditor';
import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import type { StackRoutes } from '@/constants/routes';
import { type EditedPlan, useEditedPlan, usePlanEditor } from '@/hooks/usePlanEditor';
import type { ScreenProps } from '@/hooks/useRoutes';

function Editing({ edited, params }: { edited: EditedPlan; params: StackRoutes['PlanEditor'] }): ReactElement {
  const { editor, save, remove } = usePlanEditor(edited, params);
  // What keeps a saved plan from giving an amount is what its editor is opened for.
  const withheld = edited.content?.hasUnsupported === true;
  const terms = <PlanTerms editor={editor} />;
  return (
    <Page
      title={edited.content ? 'プランを編集' : '新しいプラン'}
      footer={<ActionButton label="保存" onPress={save} />}
    >
      {withheld && terms}
      <PlanName editor={editor} />
      <TariffEditor editor={editor} />
      {!withheld && terms}
      {remove && <ActionButton look="danger" label="このプランを削除" onPress={remove} />}
    </Page>
  );
}

export function PlanEditor({ route: { params } }: ScreenProps<'PlanEditor'>): ReactElement | null {
  const edited = useEditedPlan(params);
  return edited ? <Editing edited={edited} params={params} /> : null;
}
