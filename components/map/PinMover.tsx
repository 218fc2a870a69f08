import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { movePin } from '@/actions/locate';
import { ActionButton } from '@/components/ui/ActionButton';
import { Field } from '@/components/ui/Field';
import { useRuntime } from '@/context/runtime';
import type { Session } from '@/domain/sessions';
import { ALL_JAPAN, isCloseEnoughToPin, viewAround } from '@/domain/viewport';
import { useAttempt } from '@/hooks/useAttempt';
import type { MapView } from '@/hooks/useMapView';
import { useRelocate } from '@/hooks/useRelocate';
import { useRoutes } from '@/hooks/useRoutes';
import { formatCoordinates } from '@/utils/format';
import { parseCoordinates } from '@/utils/typed';

/** Saves the centre of the map as the pin. The centre can also be typed, for a grid with nothing on it to steer by. */
export function PinMover({ session, view }: { session: Session; view: MapView }): ReactElement {
  const runtime = useRuntime();
  const routes = useRoutes();
  const attempt = useAttempt();
  const relocate = useRelocate(session);
  const { viewport } = view;
  // What was typed stands only until the map is moved.
  const [typed, setTyped] = useState<{ text: string; over: unknown } | null>(null);
  const [tried, setTried] = useState(false);
  const text = typed?.over === viewport.centre ? typed.text : null;
  const parsed = text === null ? null : parseCoordinates(text);
  const tooFar =
    viewport === ALL_JAPAN ? '車の場所の座標を入力するか、地図を拡大してください' : '地図をもっと拡大してください';
  const error = parsed && 'error' in parsed ? parsed.error : isCloseEnoughToPin(viewport) ? undefined : tooFar;

  const type = (next: string): void => {
    const place = parseCoordinates(next);
    const over = 'value' in place ? place.value : viewport.centre;
    view.change((last) => ('value' in place ? viewAround(over, null) : last));
    setTyped({ text: next, over });
  };
  const locateAgain = (): void => {
    routes.popTo('ActiveSession');
    void relocate();
  };
  const confirm = async (): Promise<void> => {
    setTried(true);
    // A centre that the driver did not choose is no pin set by hand: it is the old pin, or where they stand now.
    if (!view.aimed && text === null && (view.pin || view.own))
      return view.pin ? routes.popTo('ActiveSession') : locateAgain();
    if (!error && (await attempt(() => movePin(runtime, viewport.centre)))) routes.popTo('ActiveSession');
  };

  return (
    <>
      <Field
        label="ピンの座標（地図を動かして合わせます）"
        placeholder="例 35.6812, 139.7671"
        autoCorrect={false}
        value={text ?? (viewport === ALL_JAPAN ? '' : formatCoordinates(viewport.centre))}
        onChangeText={type}
        error={error}
        revealed={tried}
      />
      <View className="flex-row flex-wrap gap-2">
        <ActionButton look="soft" label="再取得" onPress={locateAgain} className="grow" />
        <ActionButton label="ここに決定" disabled={view.gliding} onPress={confirm} className="grow-[3]" />
      </View>
    </>
  );
}
