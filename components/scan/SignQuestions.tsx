import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { CARD } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import type { SignQuestion } from '@/domain/signs/draft';
import { useReveal } from '@/hooks/useReveal';
import type { SignDraftState } from '@/hooks/useSignDraft';

interface Props {
  sign: SignDraftState;
}

interface QuestionProps extends Props {
  question: SignQuestion;
}

/** Comes before the questions of a picture that needs too many. */
export function TooManyQuestions({ sign, retake }: Props & { retake: () => void }): ReactElement {
  return (
    <Notice
      look="warn"
      icon="alert-circle"
      title="この写真では、わからない所が多すぎます"
      text="料金の部分に近づき、正面から撮ると読み取りやすくなります。"
    >
      <ActionButton icon="camera" label="撮り直す" onPress={retake} />
      <ActionButton look="outline" icon="create" label="手で入力" onPress={() => sign.chooseWay('type')} />
      <ActionButton
        look="outline"
        label={`${sign.open.length}件の質問に答える`}
        onPress={() => sign.chooseWay('answer')}
      />
    </Notice>
  );
}

/** The way out of a question that its choices do not answer. */
function ByHand({ sign, question }: QuestionProps): ReactElement | null {
  const { choices, blank } = question;
  const look = choices.length > 0 ? 'outline' : 'main';
  if (blank)
    return <ActionButton look={look} icon="create" label="表に入力する" onPress={() => sign.answer(question, null)} />;
  if (choices.length > 1) return null;
  // A lone choice only confirms what was read, so it is also what leaves the row there to be corrected.
  const confirm = (): void => sign.answer(question, choices[0]?.id ?? null);
  const row = sign.rowOf(question);
  const correct = (): void => {
    confirm();
    sign.editor.open(row ?? null);
  };
  return (
    <>
      {choices.length === 0 && <ActionButton label="看板を確認した。このままでよい" onPress={confirm} />}
      <ActionButton look="outline" icon="create" label={row ? '表で直す' : '表に追加する'} onPress={correct} />
    </>
  );
}

/** Scrolls into view when it appears or `revealRequest` changes, unless a row is being typed. */
export function CurrentQuestion({
  sign,
  question,
  revealRequest,
}: QuestionProps & { revealRequest: number }): ReactElement {
  const ref = useReveal(sign.editor.openKey === null ? revealRequest + 1 : 0);
  return (
    <View ref={ref} collapsable={false} role="group" aria-label="質問" className={`${CARD} border-2 border-gold`}>
      <View aria-live="polite">
        <Txt size="caption" heavy tone="muted">
          質問があと{sign.open.length}件
        </Txt>
        <Txt heavy>{question.text}</Txt>
      </View>
      <View className="gap-2">
        {question.choices.map(({ id, label }) => (
          <ActionButton key={id} label={label} onPress={() => sign.answer(question, id)} />
        ))}
        <ByHand sign={sign} question={question} />
        {sign.undo && <ActionButton look="soft" icon="arrow-undo" label="ひとつ前の質問に戻る" onPress={sign.undo} />}
      </View>
    </View>
  );
}

export function NothingRead({ reason = '', retake }: { reason?: string; retake: () => void }): ReactElement {
  return (
    <Notice
      look="warn"
      icon="alert-circle"
      title="料金を読み取れませんでした"
      text={`${reason}\n撮り直すか、下の表に入力してください。`.trim()}
    >
      <ActionButton look="outline" icon="camera" label="撮り直す" onPress={retake} />
    </Notice>
  );
}
