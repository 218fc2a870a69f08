import { type ReactElement, useRef } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';

export function PictureChooser({ onChoose }: { onChoose: (uri: string) => unknown }): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <ActionButton
        look="slate"
        icon="image"
        label="画像を選ぶ"
        onPress={() => input.current?.click()}
        className="grow"
      />
      <input
        ref={input}
        type="file"
        accept="image/*"
        hidden
        onChange={({ target }) => target.files?.[0] && onChoose(URL.createObjectURL(target.files[0]))}
      />
    </>
  );
}
