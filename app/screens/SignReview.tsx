import { type ReactElement, useState } from 'react';

import { PlanName, PlanTerms } from '@/components/plans/PlanTerms';
import { TariffEditor } from '@/components/plans/TariffEditor';
import { ReviewFrame, type ReviewProps, WhenRead } from '@/components/scan/ReviewFrame';
import { SignFindings, UnusedLines } from '@/components/scan/SignFindings';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import type { LineRefs } from '@/domain/signs/draft';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { PictureText } from '@/hooks/usePictureText';
import { usePlanForm } from '@/hooks/usePlanForm';
import { useSavePlan } from '@/hooks/usePlans';
import { type ScreenProps, useRoutes } from '@/hooks/useRoutes';
import { useActiveRecord } from '@/hooks/useSessionRecord';
import { useSignDraft } from '@/hooks/useSignDraft';

function Draft({ text, attach, ...review }: ReviewProps & { text: PictureText; attach: boolean }): ReactElement {
  const routes = useRoutes();
  const sign = useSignDraft(text.lines);
  const { draft, open } = sign;
  const [pointed, setPointed] = useState<{ lines: LineRefs; during: unknown } | null>(null);
  const point = (lines: LineRefs): void => setPointed({ lines, during: open[0] });
  const editor = usePlanForm({ form: sign.form, onChange: sign.setForm, onTouch: (part) => point(sign.linesOf(part)) });
  const release = useLeaveGuard(sign.edited);
  const savePlan = useSavePlan();
  const activeId = useActiveRecord()?.session.id;
  const save = async (): Promise<void> => {
    const plan = editor.confirm();
    if (!plan || !(await savePlan(plan, { sessionId: attach ? activeId : undefined }))) return;
    release();
    if (attach) routes.popTo('ActiveSession');
    else routes.goBack();
  };
  const lit = pointed && pointed.during === open[0] ? pointed.lines : (open[0]?.lines ?? []);
  const ready = attach ? '保存して計算' : 'プランを保存';
  const retake = (
    <ActionButton
      look="outline"
      icon="camera"
      label="撮り直す"
      onPress={() => routes.replace('Capture', { purpose: 'sign', attach })}
    />
  );

  return (
    <ReviewFrame
      {...review}
      lines={text.lines}
      lit={lit}
      footer={
        <ActionButton
          label={open.length > 0 ? `質問があと${open.length}件` : ready}
          disabled={open.length > 0}
          onPress={save}
        />
      }
    >
      {review.uri && !draft.plan && (
        <Notice
          look="warn"
          icon="alert-circle"
          title="料金を読み取れませんでした"
          text={`${text.problem ?? draft.questions[0]?.text ?? ''}\n撮り直すか、下の欄に入力してください。`.trim()}
        >
          {retake}
        </Notice>
      )}
      <SignFindings sign={sign} rules={editor.reading.rules} onPoint={point} />

      <TariffEditor editor={editor} />
      <PlanName editor={editor} />
      <PlanTerms editor={editor} />
      <UnusedLines lines={text.lines} sign={sign} onPoint={point} />
      {draft.plan && retake}
    </ReviewFrame>
  );
}

export function SignReview({ route }: ScreenProps<'SignReview'>): ReactElement {
  const { uri, attach } = route.params;
  const review = { title: '看板を確認', uri };
  return <WhenRead {...review}>{(text) => <Draft {...review} text={text} attach={attach} />}</WhenRead>;
}
