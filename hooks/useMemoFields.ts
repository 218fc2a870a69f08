import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { memoKeeper, saveMemo } from '@/actions/memo';
import { SAVE_FAILED, SAVE_FAILED_ADVICE } from '@/constants/wording';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import { type Memo, memoError, type Session } from '@/domain/sessions';

import { useLeaveGuard } from './useLeaveGuard';
import { useVisible } from './useVisible';

const PAUSE_MS = 400;

export interface MemoText {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** Each keystroke is stored. The rest of the app hears of it when typing pauses, or the field or screen is left. */
function useMemoText(session: Session, field: keyof Memo): MemoText {
  const runtime = useRuntime();
  const { toast } = useDialogs();
  const visible = useVisible();
  const [value, setValue] = useState(session[field]);
  const [failed, setFailed] = useState(false);
  const [keep] = useState(() => memoKeeper(runtime, session.id, field));
  const unsaved = useRef<string | null>(null);

  const save = (): void => {
    const text = unsaved.current;
    if (text === null) return;
    unsaved.current = null;
    saveMemo(runtime, session.id, field, text).then(
      () => setFailed(false),
      () => {
        unsaved.current ??= text;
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

  return {
    value,
    error: memoError(field, value) ?? (failed ? `${SAVE_FAILED}。${SAVE_FAILED_ADVICE}` : undefined),
    onChangeText(text) {
      setValue(text);
      if (memoError(field, text)) return;
      unsaved.current = text;
      keep(text);
    },
    onBlur: save,
  };
}

/** A session's floor, bay and note as fields that save themselves. Leaving asks while one of them cannot. */
export function useMemoFields(session: Session): Record<keyof Memo, MemoText> {
  const fields = {
    floor: useMemoText(session, 'floor'),
    bay: useMemoText(session, 'bay'),
    note: useMemoText(session, 'note'),
  };
  useLeaveGuard(Object.values(fields).some(({ error }) => error !== undefined));
  return fields;
}
