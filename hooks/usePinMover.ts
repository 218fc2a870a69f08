import { useState } from 'react';

import { movePin } from '@/actions/locate';
import { useDialogs } from '@/context/dialogs';
import { useRuntime } from '@/context/runtime';
import type { Position } from '@/domain/fixes';
import { ALL_JAPAN, isCloseEnoughToPin, suspectMoveM, viewAt, type Viewport } from '@/domain/viewport';
import { formatCoordinates, formatDistance } from '@/utils/format';
import { parseCoordinates } from '@/utils/typed';

import { useAttempt } from './useAttempt';
import type { MapView } from './useMapView';

export interface PinMover {
  /** The coordinates under the crosshair, or what is being typed in their place. */
  text: string;
  /** Why they cannot be saved. */
  error: string | undefined;
  tried: boolean;
  type: (text: string) => void;
  /** Saves the place under the crosshair, and resolves with whether the pin is now there. */
  confirm: () => Promise<boolean>;
}

function aimError(viewport: Viewport, typed: string | null): string | undefined {
  const parsed = typed === null ? null : parseCoordinates(typed);
  if (parsed) return 'error' in parsed ? parsed.error : undefined;
  if (viewport.centre === ALL_JAPAN.centre) return '車の場所の座標を入力してください';
  // A pin or a fix is saved with its own accuracy, whatever the zoom.
  if (viewport.centre.accuracyM === null && !isCloseEnoughToPin(viewport)) return '地図をもっと拡大してください';
  return undefined;
}

/** Moving the pin to the centre of `view`, which can be dragged or typed. */
export function usePinMover({ viewport, pin, own, change }: MapView): PinMover {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const attempt = useAttempt();
  const { centre } = viewport;
  // What was typed stands only until the map is moved.
  const [entry, setEntry] = useState<{ text: string; over: Position } | null>(null);
  const [tried, setTried] = useState(false);
  const typed = entry?.over === centre ? entry.text : null;
  const error = aimError(viewport, typed);

  const isMeant = async (): Promise<boolean> => {
    const metres = suspectMoveM(centre, pin ?? own);
    if (metres === null) return true;
    const from = pin ? 'いまのピン' : own && '現在地';
    return dialogs.confirm({
      icon: 'location',
      title: from ? `${from}から${formatDistance(metres)}離れています` : '日本から離れた座標です',
      message: `${formatCoordinates(centre)} を車の位置にしますか？`,
      action: 'この位置にする',
    });
  };

  return {
    text: typed ?? (centre === ALL_JAPAN.centre ? '' : formatCoordinates(centre)),
    error,
    tried,
    type(text) {
      const place = parseCoordinates(text);
      const next = 'value' in place ? viewAt(place.value) : viewport;
      change(() => next);
      setEntry({ text, over: next.centre });
    },
    async confirm() {
      setTried(true);
      return error === undefined && (await isMeant()) && attempt(() => movePin(runtime, centre, centre.accuracyM));
    },
  };
}
