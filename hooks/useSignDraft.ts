import { useMemo, useState } from 'react';

import { STARTER_KEY } from '@/domain/plans/form';
import { corrected, hasCorrections, NO_CORRECTIONS, withEdit, withoutRow } from '@/domain/review/corrections';
import { questionsInStep, withCopiesInStep } from '@/domain/review/gapAnswers';
import {
  type Answer,
  blankKey,
  blankRow,
  choicesOf,
  draftedForm,
  linesByRow,
  MOST_QUESTIONS,
  openQuestions,
} from '@/domain/review/progress';
import type { LineRefs, SignDraft, SignQuestion } from '@/domain/signs/draft';
import { readSign } from '@/domain/signs/readSign';
import type { TextLine } from '@/domain/text/lines';

import { type PlanFormState, usePlanForm } from './usePlanForm';

/** What the driver chose to do about a picture that needs too many questions. */
type Way = 'answer' | 'type';

export interface SignDraftState {
  draft: SignDraft;
  editor: PlanFormState;
  edited: boolean;
  /** The questions that still stand between the draft and saving. The first is on screen. */
  open: SignQuestion[];
  /** True until the driver has chosen a way. */
  tooMany: boolean;
  chooseWay: (way: Way) => void;
  /** True when the table is the driver's own for want of anything read. */
  nothingRead: boolean;
  /** With a null choice, adds the question's row for the driver to complete, if it has one. */
  answer: (question: SignQuestion, choice: string | null) => void;
  /** Takes back the last answer; null with none. */
  undo: (() => void) | null;
  /** The key of the row that a question's words went into. */
  rowOf: (question: SignQuestion) => string | undefined;
  /** The lines to light on the photo: what the driver last touched, or else what is being asked. */
  lit: LineRefs;
  point: (lines: LineRefs) => void;
}

const NO_LINES: TextLine[] = [];

/** A sign's draft as the driver answers its questions and corrects it, in any order. */
export function useSignDraft(read: TextLine[]): SignDraftState {
  const [way, setWay] = useState<Way | null>(null);
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [corrections, setCorrections] = useState(NO_CORRECTIONS);
  const [pointed, point] = useState<LineRefs | 'openRow' | null>(null);
  const lines = way === 'type' ? NO_LINES : read;
  const draft = useMemo(() => readSign(lines, choicesOf(answers)), [lines, answers]);
  const drafted = useMemo(() => {
    const asRead = draftedForm(draft);
    return withCopiesInStep(draft, asRead, corrected(asRead, corrections));
  }, [draft, corrections]);
  const form = useMemo(() => corrected(drafted, corrections), [drafted, corrections]);
  const unanswered = openQuestions(draft, answers);
  const isEmpty = !draft.plan && unanswered.length === 0;
  const editor = usePlanForm({
    form,
    start: isEmpty ? { key: STARTER_KEY } : undefined,
    onChange: (next) => setCorrections((last) => withEdit(last, drafted, next)),
    onTouch: (part) => point(part === 'name' || part === 'unsupported' ? draft.sources[part] : 'openRow'),
  });
  const open = questionsInStep(unanswered, draft, editor.reading.terms);
  const rowLines = linesByRow(draft, answers);
  const tooMany = way === null && answers.length === 0 && open.length > MOST_QUESTIONS;
  const touched = pointed === 'openRow' ? rowLines.get(editor.openKey ?? '') : pointed;
  const last = answers.at(-1);

  return {
    draft,
    editor,
    edited: hasCorrections(corrections),
    open,
    tooMany,
    chooseWay(chosen) {
      setWay(chosen);
      if (chosen === 'type') editor.open(STARTER_KEY);
    },
    nothingRead: way === null && isEmpty && !answers.some(({ question }) => question.blank),
    answer(question, choice) {
      setAnswers([...answers, { question, choice }]);
      point(null);
      const row = choice === null && blankRow(question, open, editor.reading.terms);
      if (row) editor.add(row, blankKey(question));
    },
    undo: last
      ? () => {
          setAnswers(answers.slice(0, -1));
          setCorrections(withoutRow(corrections, blankKey(last.question)));
          point(null);
        }
      : null,
    rowOf: ({ lines: asked }) =>
      form.rows.find(({ key }) => rowLines.get(key)?.some((line) => asked.includes(line)))?.key,
    lit: tooMany ? [] : (touched ?? open[0]?.lines ?? []),
    point,
  };
}
