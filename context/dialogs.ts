import type Ionicons from '@expo/vector-icons/Ionicons';
import { createContext, use } from 'react';

import { createStore, type Store } from '@/utils/store';

export type IconName = keyof typeof Ionicons.glyphMap;

/** What a stay comes to, in words. */
export interface Bill {
  /** The amount, which is shown large; null when there is none. */
  figure: string | null;
  text: string;
}

export interface Question<Id extends string = string> {
  icon: IconName;
  title: string;
  message?: string;
  /**
   * For a question that ends the stay begun at `startedAt`. The bill follows the clock, and the question gives way to
   * the next one that has a bill.
   */
  bill?: { startedAt: number; read: (now: number) => Bill };
  choices: { id: Id; label: string; danger?: boolean; secondary?: boolean }[];
  /** The label of the way out; null when one of the choices must be taken. */
  cancel?: string | null;
}

export interface OpenQuestion extends Question {
  key: number;
  answer: (id: string | null) => void;
}

interface Toast {
  key: number;
  text: string;
  lasting: boolean;
}

export interface Dialogs {
  state: Store<{ questions: OpenQuestion[]; toast: Toast | null }>;
  /** Resolves with the choice, or null for the way out. Questions are shown one at a time, in order. */
  ask: <Id extends string>(question: Question<Id>) => Promise<Id | null>;
  confirm: (question: Omit<Question, 'choices'> & { action: string; danger?: boolean }) => Promise<boolean>;
  /** A toast goes with the screen that it is shown on, unless it is `lasting`. */
  toast: (text: string, options?: { lasting: boolean }) => void;
}

function createDialogs(): Dialogs {
  const state: Dialogs['state'] = createStore({ questions: [] as OpenQuestion[], toast: null as Toast | null });
  let shown = 0;
  const ask: Dialogs['ask'] = <Id extends string>(question: Question<Id>) =>
    new Promise<Id | null>((resolve) => {
      if (question.bill) state.get().questions.forEach((other) => other.bill && other.answer(null));
      const open: OpenQuestion = {
        ...question,
        key: ++shown,
        answer(id) {
          state.update({ questions: state.get().questions.filter((other) => other !== open) });
          resolve(id as Id | null);
        },
      };
      state.update({ questions: [...state.get().questions, open] });
    });
  return {
    state,
    ask,
    confirm: async ({ action, danger, ...question }) =>
      (await ask({ ...question, choices: [{ id: 'yes', label: action, danger }] })) !== null,
    toast: (text, { lasting } = { lasting: false }) => state.update({ toast: { key: ++shown, text, lasting } }),
  };
}

const DialogsContext = createContext(createDialogs());

export const useDialogs = (): Dialogs => use(DialogsContext);
