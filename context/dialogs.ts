import type Ionicons from '@expo/vector-icons/Ionicons';
import { createContext, use } from 'react';

import { createStore, type Store } from '@/utils/store';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface Question<Id extends string = string> {
  icon: IconName;
  title: string;
  message?: string;
  choices: { id: Id; label: string; danger?: boolean }[];
  /** The label of the way out; null when one of the choices must be taken. */
  cancel?: string | null;
}

export interface OpenQuestion extends Question {
  answer: (id: string | null) => void;
}

export interface Dialogs {
  state: Store<{ questions: OpenQuestion[]; toast: { text: string } | null }>;
  /** Resolves with the choice, or null for the way out. Questions are shown one at a time, in order. */
  ask: <Id extends string>(question: Question<Id>) => Promise<Id | null>;
  confirm: (question: Omit<Question, 'choices'> & { action: string; danger?: boolean }) => Promise<boolean>;
  toast: (text: string) => void;
}

function createDialogs(): Dialogs {
  const state: Dialogs['state'] = createStore({
    questions: [] as OpenQuestion[],
    toast: null as { text: string } | null,
  });
  const ask: Dialogs['ask'] = <Id extends string>(question: Question<Id>) =>
    new Promise<Id | null>((resolve) => {
      const open: OpenQuestion = {
        ...question,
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
    toast: (text) => state.update({ toast: { text } }),
  };
}

const DialogsContext = createContext(createDialogs());

export const useDialogs = (): Dialogs => use(DialogsContext);
