import { type ReactElement, useState } from 'react';

import { PlanName, PlanTerms } from '@/components/plans/PlanTerms';
import { TariffEditor } from '@/components/plans/TariffEditor';
import { ReviewFrame, type ReviewProps, WhenRead } from '@/components/scan/ReviewFrame';
import { SignFindings } from '@/components/scan/SignFindings';
import { SignFooter } from '@/components/scan/SignFooter';
import { CurrentQuestion, NothingRead, TooManyQuestions } from '@/components/scan/SignQuestions';
import { ActionButton } from '@/components/ui/ActionButton';
import type { PictureText } from '@/hooks/usePictureText';
import { type ScreenProps, useRoutes } from '@/hooks/useRoutes';
import { type SignDraftState, useSignDraft } from '@/hooks/useSignDraft';
import { type SignUse, useSignSaving } from '@/hooks/useSignSaving';

interface Props extends ReviewProps {
  text: PictureText;
  attach: boolean;
  scannedAt: number;
}

interface BodyProps {
  sign: SignDraftState;
  text: PictureText;
  hasPhoto: boolean;
  revealRequest: number;
  retake: () => void;
}

function Body({ sign, text, hasPhoto, revealRequest, retake }: BodyProps): ReactElement {
  const { draft, editor, undo } = sign;
  const [question] = sign.open;
  const failed = hasPhoto && sign.nothingRead;
  // A condition that stops the estimate must be seen before the driver parks on it.
  const termsFirst = draft.plan?.hasUnsupported && !question;
  return (
    <>
      {failed && <NothingRead reason={text.problem ?? draft.questions[0]?.text} retake={retake} />}
      {question && <CurrentQuestion key={question.id} question={question} sign={sign} revealRequest={revealRequest} />}
      {termsFirst && <PlanTerms editor={editor} />}
      <TariffEditor editor={editor} inQuestion={question !== undefined} />
      <SignFindings lines={text.lines} sign={sign} />
      <PlanName editor={editor} />
      {!termsFirst && <PlanTerms editor={editor} />}
      {undo && !question && <ActionButton look="outline" icon="arrow-undo" label="質問に答え直す" onPress={undo} />}
      {!failed && <ActionButton look="outline" icon="camera" label="撮り直す" onPress={retake} />}
    </>
  );
}

function Draft({ text, attach, scannedAt, ...review }: Props): ReactElement {
  const routes = useRoutes();
  const sign = useSignDraft(text.lines);
  const { draft, editor, open } = sign;
  const { offered, save } = useSignSaving(scannedAt, sign.edited);
  const [revealRequest, setRevealRequest] = useState(0);
  const discount = draft.discount.minutes + draft.discount.yen > 0 ? draft.discount : null;
  const retake = (): void => routes.replace('Capture', { purpose: 'sign', attach });
  const confirm = (use: SignUse): void => {
    const plan = editor.confirm();
    if (plan) void save(use, { plan, discount, photoUri: text.refused ? null : review.uri });
  };
  const backToQuestion = (): void => {
    editor.open(null);
    setRevealRequest(revealRequest + 1);
  };
  const inTable = editor.openKey !== null || sign.edited;
  const footer =
    open.length === 0 ? (
      <SignFooter offered={offered} forStay={attach} scannedAt={scannedAt} discount={discount} onSave={confirm} />
    ) : (
      inTable && <ActionButton label={`質問に答える（あと${open.length}件）`} onPress={backToQuestion} />
    );

  return (
    <ReviewFrame {...review} lines={text.lines} lit={sign.lit} footer={footer}>
      {sign.tooMany ? (
        <TooManyQuestions sign={sign} retake={retake} />
      ) : (
        <Body sign={sign} text={text} hasPhoto={review.uri !== null} revealRequest={revealRequest} retake={retake} />
      )}
    </ReviewFrame>
  );
}

export function SignReview({ route }: ScreenProps<'SignReview'>): ReactElement {
  const { uri, attach } = route.params;
  const [scannedAt] = useState(Date.now);
  const review = { title: uri ? '看板を確認' : '料金を入力', uri };
  return (
    <WhenRead {...review}>{(text) => <Draft {...review} text={text} attach={attach} scannedAt={scannedAt} />}</WhenRead>
  );
}
