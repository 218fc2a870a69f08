import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Field } from '@/components/ui/Field';
import type { Session } from '@/domain/sessions';
import type { MapView } from '@/hooks/useMapView';
import { usePinMover } from '@/hooks/usePinMover';
import { useRelocate } from '@/hooks/useRelocate';
import { useRoutes } from '@/hooks/useRoutes';

interface Props {
  session: Session;
  view: MapView;
  /** False when there is no map to move, so that typing is all that is left. */
  draggable: boolean;
}

/** Saves the centre of the map as the pin. */
export function PinMover({ session, view, draggable }: Props): ReactElement {
  const routes = useRoutes();
  const leave = (): void => routes.popTo('ActiveSession');
  const relocate = useRelocate(session, leave);
  const { text, error, tried, type, confirm } = usePinMover(view);
  return (
    <>
      <Field
        label={draggable ? 'ピンの座標（地図を動かして合わせます）' : 'ピンの座標（わかる場合）'}
        placeholder="例 35.6812, 139.7671"
        autoCorrect={false}
        value={text}
        onChangeText={type}
        error={error}
        revealed={tried}
      />
      <View className="flex-row flex-wrap gap-2">
        <ActionButton look="soft" label="再取得" onPress={relocate} className="grow" />
        <ActionButton
          look={draggable || text !== '' ? 'main' : 'soft'}
          label="ここに決定"
          disabled={view.gliding}
          onPress={async () => (await confirm()) && leave()}
          className="grow-[3]"
        />
      </View>
    </>
  );
}
