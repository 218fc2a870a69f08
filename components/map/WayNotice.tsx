import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { type Look, Notice } from '@/components/ui/Notice';
import { type WayToCar, wayToCar, type Whereabouts } from '@/domain/direction';
import { describeAccuracy, type Fix, isRough, type Position } from '@/domain/fixes';

import { SettingsChip } from './SettingsChip';

interface Status {
  look: Look;
  title: string;
  text?: string;
}

const OFF = '方向と距離がわかりません';

const NO_WAY: Record<Exclude<Whereabouts['signal'], 'live'>, Status> = {
  awaited: { look: 'plain', title: '現在地を取得しています' },
  lost: {
    look: 'warn',
    title: '現在地がわかりません',
    text: '電波が届いていません。空の見える場所へ出るか、階や車室番号、写真を頼りに探してください。',
  },
  denied: { look: 'warn', title: OFF, text: '位置情報の利用が許可されていません。' },
  servicesOff: { look: 'warn', title: OFF, text: '端末の位置情報サービスがオフです。' },
  undetermined: { look: 'warn', title: OFF, text: '位置情報の許可が必要です。' },
};

function statusOf({ kind }: WayToCar, own: Fix, pin: Position, hasCompass: boolean): Status {
  const text = [
    isRough(pin) && `ピンは${describeAccuracy(pin)}です。`,
    isRough(own) && `現在地は${describeAccuracy(own)}です。`,
  ]
    .filter(Boolean)
    .join('');
  if (kind === 'near') return { look: 'good', title: '車はこの近くです', text };
  if (kind === 'within') return { look: 'warn', title: '誤差の範囲内のため、方向はわかりません', text };
  if (!hasCompass) return { look: 'gold', title: '方角がわからないため、距離だけを表示しています', text };
  return { look: 'gold', title: isRough(pin) ? '矢印の方向にピンがあります' : '矢印の方向に車があります', text };
}

interface Props {
  pin: Position;
  whereabouts: Whereabouts;
  hasCompass: boolean;
  onRequestAccess: () => void;
}

/** What the ring above it means, how rough either end is, and what to do when the way is not known. */
export function WayNotice({ pin, whereabouts, hasCompass, onRequestAccess }: Props): ReactElement {
  const { signal, fix } = whereabouts;
  const status = signal === 'live' ? statusOf(wayToCar(fix, pin), fix, pin, hasCompass) : NO_WAY[signal];
  return (
    <Notice icon="navigate" {...status}>
      {signal === 'undetermined' && (
        <ActionButton look="outline" label="位置情報を許可する" onPress={onRequestAccess} />
      )}
      <SettingsChip problem={signal} />
    </Notice>
  );
}
