import { type ReactElement, useCallback, useState } from 'react';

import { deletePlan } from '@/actions/plans';
import { loadPlan } from '@/actions/queries';
import { PlanFields } from '@/components/plans/PlanFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import { BLANK_FORM, type PlanForm, planToForm } from '@/domain/plans/form';
import { useAttempt } from '@/hooks/useAttempt';
import { useLoaded } from '@/hooks/useLoaded';
import { usePlanForm } from '@/hooks/usePlanForm';
import type { ScreenProps } from '@/hooks/useRoutes';

export function PlanEditor({ route, navigation }: ScreenProps<'PlanEditor'>): ReactElement {
  const { planId, attach } = route.params;
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const attempt = useAttempt();
  const saved = useLoaded(useCallback(async () => (planId ? loadPlan(runtime, planId) : null), [runtime, planId]));
  const [edits, setEdits] = useState<PlanForm | null>(null);
  const editor = usePlanForm(edits ?? (saved ? planToForm(saved) : BLANK_FORM), {
    edited: edits !== null,
    id: planId,
    attach,
  });

  const remove = async (id: string): Promise<void> => {
    const sure = await dialogs.confirm({
      icon: 'trash',
      title: 'このプランを削除しますか？',
      message: '駐車中の記録からは外れます。履歴に残っている金額は変わりません。',
      action: '削除する',
      danger: true,
    });
    if (!sure || !(await attempt(() => deletePlan(runtime, id)))) return;
    editor.release();
    navigation.goBack();
  };

  return (
    <Page title={planId ? 'プランを編集' : '新しいプラン'} footer={<ActionButton label="保存" onPress={editor.save} />}>
      {saved !== undefined && <PlanFields editor={editor} onChange={setEdits} />}
      {saved && <ActionButton look="danger" label="このプランを削除" onPress={() => remove(saved.id)} />}
    </Page>
  );
}
