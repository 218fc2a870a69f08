import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { saveMemo } from '@/actions/sessions';
import { SAVE_FAILED, SAVE_FAILED_ADVICE } from '@/constants/wording';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import { memoError, type Session } from '@/domain/sessions';

import { useLeaveGuard } from './useLeaveGuard';
import { useVisible } from './useVisible';

const PAUSE_MS = 400;

interface MemoText {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** A field that saves itself when typing pauses, and when the driver leaves it, the screen or the app. */
export function useMemoText(session: Session, field: 'bay' | 'note'): MemoText {
  const runtime = useRuntime();
  const { toast } = useDialogs();
  const visible = useVisible();
  const [value, setValue] = useState(session[field]);
  const [failed, setFailed] = useState(false);
  const stored = useRef(session[field]);
  const tooLong = memoError(field, value);
  const error = tooLong ?? (failed ? `${SAVE_FAILED}。${SAVE_FAILED_ADVICE}` : undefined);
  // Once its session has been ended or discarded, Active session has to go whatever its fields hold.
  useLeaveGuard(error !== undefined, () => session.endedAt === null && !runtime.state.get().active);

  const save = (): void => {
    if (tooLong || (value === stored.current && !failed)) return;
    stored.current = value;
    saveMemo(runtime, session.id, field, value).then(
      () => setFailed(false),
      () => {
        setFailed(true);
        toast(`メモを${SAVE_FAILED}`, { lasting: true });
      },
    );
  };
  const saveLatest = useEffectEvent(save);
  useEffect(() => {
    const timer = setTimeout(() => saveLatest(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  useEffect(() => () => saveLatest(), [visible]);

  return { value, error, onChangeText: setValue, onBlur: save };
}
