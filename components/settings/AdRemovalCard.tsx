import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useAdRemoval } from '@/hooks/useAdRemoval';
import { usePalette } from '@/hooks/usePalette';

const PROGRESS = { purchase: 'ストアで購入の手続き中…', restore: 'ストアで購入を確認中…' };

export function AdRemovalCard(): ReactElement {
  const { removed, price, waitingFor, ask } = useAdRemoval();
  const palette = usePalette();
  const busy = waitingFor !== null;
  return (
    <Card title="広告の非表示" aside={removed && <Pill look="good" label="購入済み" />}>
      <Txt size="small" tone="muted">
        1回の購入で広告が消えます。使える機能は変わりません。
      </Txt>
      {!removed && (
        <ActionButton
          label={`広告の非表示を購入${price ? `（${price}）` : ''}`}
          disabled={busy}
          onPress={() => ask('purchase')}
        />
      )}
      <ActionButton look="soft" label="購入を復元" disabled={busy} onPress={() => ask('restore')} />
      {busy && (
        <View aria-live="polite" className="flex-row items-center justify-center gap-2">
          <ActivityIndicator aria-hidden color={palette.muted} />
          <Txt size="small" tone="muted" className="shrink">
            {PROGRESS[waitingFor]}
          </Txt>
        </View>
      )}
    </Card>
  );
}
