import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { describeWay, wayToCar, type Whereabouts } from '@/domain/direction';
import type { Position } from '@/domain/fixes';
import { useRoutes } from '@/hooks/useRoutes';

const NO_WAY = {
  awaited: '現在地を確認しています',
  lost: '現在地がわかりません',
  denied: '位置情報が未許可です',
  servicesOff: '位置情報がオフです',
  undetermined: '車までの距離を見る',
};

/** How far the car is and which way. It opens Car direction, which also says what to do when that is not known. */
export function WayChip({ pin, whereabouts }: { pin: Position; whereabouts: Whereabouts }): ReactElement {
  const routes = useRoutes();
  return (
    <Tappable
      onPress={() => routes.navigate('CarDirection')}
      className="min-h-11 shrink flex-row items-center gap-1 rounded-full border border-line bg-card pl-3.5 pr-2.5"
    >
      <Txt
        testID="distance"
        size="small"
        heavy
        numberOfLines={2}
        maxFontSizeMultiplier={1.25}
        className="shrink web:text-[length:min(0.875rem,17px)] web:leading-[1.35]"
      >
        {whereabouts.signal === 'live' ? describeWay(wayToCar(whereabouts.fix, pin)) : NO_WAY[whereabouts.signal]}
      </Txt>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Tappable>
  );
}
