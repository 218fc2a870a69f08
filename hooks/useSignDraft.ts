import { useMemo, useState } from 'react';

import { useDialogs } from '@/context/dialogs';
import { BLANK_FORM, type PlanForm, planToForm, withRow } from '@/domain/plans/form';
import { capRow, rateRow } from '@/domain/plans/rows';
import type { LineRefs, SignAnswers, SignDraft, SignQuestion } from '@/domain/signs/draft';
import { readSign } from '@/domain/signs/readSign';
import type { TextLine } from '@/domain/text/lines';

export interface SignDraftState {
  draft: SignDraft;
  form: PlanForm;
  setForm: (form: PlanForm) => void;
  edited: boolean;
  /** The questions that still stand between the draft and saving. */
  open: SignQuestion[];
  choose: (question: SignQuestion, choiceId: string) => Promise<void>;
  /** Settles a question in the editor: adds its row to complete, if it has one. */
  settleByHand: (question: SignQuestion) => void;
  /** Null until there is an answer to take back. */
  startOver: (() => Promise<void>) | null;
  /** The lines behind a part of the editor, such as `period.2`. */
  linesOf: (part: string) => LineRefs;
}

/** A sign's draft as the driver answers its questions and corrects it. */
export function useSignDraft(lines: TextLine[]): SignDraftState {
  const dialogs = useDialogs();
  const [answers, setAnswers] = useState<SignAnswers>({});
  const [settled, setSettled] = useState<string[]>([]);
  const [edits, setEdits] = useState<PlanForm | null>(null);
  const draft = useMemo(() => readSign(lines, answers), [lines, answers]);
  const drafted = useMemo(() => (draft.plan ? planToForm(draft.plan) : BLANK_FORM), [draft]);
  const form = edits ?? drafted;

  const redraft = async (next: SignAnswers): Promise<void> => {
    const sure =
      !edits ||
      (await dialogs.confirm({
        icon: 'refresh',
        title: '下書きを作り直しますか？',
        message: '手で直した内容は、看板の読み取り結果に戻ります。',
        action: '作り直す',
      }));
    if (!sure) return;
    setAnswers(next);
    setEdits(null);
    setSettled([]);
  };

  // With no plan the fields are blank and wholly the driver's own, so nothing is left to answer.
  const asked = draft.plan ? draft.questions : draft.questions.filter(({ choices }) => choices.length > 0);
  return {
    draft,
    form,
    setForm: setEdits,
    edited: edits !== null,
    // A choice drafts the plan anew, so those questions come before the ones that are answered by typing.
    open: asked.filter(({ id }) => !settled.includes(id)).sort((a, b) => Number(!!a.blank) - Number(!!b.blank)),
    choose: (question, choiceId) => redraft({ ...answers, [question.id]: choiceId }),
    settleByHand({ id, blank }) {
      setSettled([...settled, id]);
      if (blank) setEdits(withRow(form, 'period' in blank ? rateRow(blank.period) : capRow(blank.cap)));
    },
    startOver: settled.length + Object.keys(answers).length > 0 ? () => redraft({}) : null,
    linesOf(part) {
      const [kind, key] = part.split('.');
      const { periods, caps, ...singles } = draft.sources;
      if (kind === 'period' || kind === 'cap') return (kind === 'cap' ? caps : periods)[Number(key)] ?? [];
      return singles[kind as keyof typeof singles] ?? [];
    },
  };
}
