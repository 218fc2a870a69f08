import { type ChangeEvent, type ReactElement, useRef } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { useDialogs } from '@/context/dialogs';

import type { PictureChooserProps } from './viewfinderProps';

/** A file's name and type can say anything, so the browser is made to open it. */
const isPicture = (uri: string): Promise<boolean> =>
  new Promise((resolve) =>
    Object.assign(new Image(), { onload: () => resolve(true), onerror: () => resolve(false), src: uri }),
  );

export function PictureChooser({ onChoose, mustOpen }: PictureChooserProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  const { toast } = useDialogs();
  const choose = async ({ target }: ChangeEvent<HTMLInputElement>): Promise<unknown> => {
    const file = target.files?.[0];
    if (!file) return;
    const uri = URL.createObjectURL(file);
    // Or the same file could not be chosen again.
    target.value = '';
    if (!mustOpen || (await isPicture(uri))) return onChoose(uri);
    URL.revokeObjectURL(uri);
    return toast('画像として開けないファイルです。写真を選んでください');
  };
  return (
    <>
      <ActionButton
        look="slate"
        icon="image"
        label="画像を選ぶ"
        onPress={() => input.current?.click()}
        className="grow"
      />
      <input ref={input} type="file" accept="image/*" hidden onChange={choose} />
    </>
  );
}
