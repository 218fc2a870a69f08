import { useState } from 'react';

import { savePlan } from '@/actions/plans';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import type { PlanForm } from '@/domain/plans/form';
import { type FormReading, readPlanForm } from '@/domain/plans/readForm';

import { useAttempt } from './useAttempt';
import { useLeaveGuard } from './useLeaveGuard';
import { useRoutes } from './useRoutes';

/** What a field needs in order to show its error at the right time. */
export interface FieldStatus {
  error: string | undefined;
  /** True once saving has been tried; until then an error waits for the driver to leave the field. */
  revealed: boolean;
  /** Changes whenever this is the first wrong field of a failed save. */
  focusRequest: number;
}

export interface PlanFormState {
  form: PlanForm;
  reading: FormReading;
  status: (field: string) => FieldStatus;
  save: () => Promise<void>;
  /** Lets the screen be left without a question. */
  release: () => void;
}

interface Options {
  edited: boolean;
  id?: string;
  attach?: boolean;
}

/** Checks and saves a plan form, for the quick form, the editor and the sign review alike. */
export function usePlanForm(form: PlanForm, { edited, id, attach }: Options): PlanFormState {
  const runtime = useRuntime();
  const { toast } = useDialogs();
  const routes = useRoutes();
  const attempt = useAttempt();
  const release = useLeaveGuard(edited);
  const [refusal, setRefusal] = useState({ count: 0, field: '' });
  const reading = readPlanForm(form);

  return {
    form,
    reading,
    release,
    status: (field) => ({
      error: reading.errors[field],
      revealed: refusal.count > 0,
      focusRequest: refusal.field === field ? refusal.count : 0,
    }),
    async save() {
      const { plan, errors } = reading;
      if (!plan) {
        setRefusal({ count: refusal.count + 1, field: errors.name ? 'name' : (Object.keys(errors)[0] ?? '') });
        return toast('入力内容を確認してください');
      }
      if (!(await attempt(() => savePlan(runtime, plan, { id, attach })))) return;
      release();
      if (attach) routes.popTo('ActiveSession');
      else routes.goBack();
    },
  };
}
