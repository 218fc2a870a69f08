import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScrollView } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LaunchFailure } from '@/hooks/useLaunch';

const TROUBLES = {
  crash: ['画面を表示できませんでした', '保存済みの記録は残っています。もう一度お試しください。'],
  otherTab: [
    '別のタブで開いています',
    '駐車メモは1つのタブでだけ使えます。ほかのタブを閉じてから、もう一度お試しください。',
  ],
  newerVersion: [
    'アプリの更新が必要です',
    'この記録は新しいバージョンで保存されています。記録はそのまま残してあります。',
  ],
  unreadable: [
    '記録を開けませんでした',
    '記録は消していません。端末の空き容量を確認して、アプリを開き直してください。',
  ],
} as const;

interface Props {
  trouble: LaunchFailure | 'crash';
  onRetry: () => void;
  onLeave?: () => void;
}

export function Recovery({ trouble, onRetry, onLeave }: Props): ReactElement {
  const [title, text] = TROUBLES[trouble];
  return (
    <ScrollView className="flex-1 bg-page" contentContainerClassName="grow px-4 py-12">
      <EmptyState icon="construct" title={title} text={text}>
        <ActionButton label="もう一度試す" onPress={onRetry} />
        {onLeave && <ActionButton look="outline" label="前の画面に戻る" onPress={onLeave} />}
      </EmptyState>
    </ScrollView>
  );
}

/** Keeps a crash to the screen that it happened in. */
export function CrashGuard({ onLeave, children }: { onLeave?: () => void; children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Recovery trouble="crash" onRetry={resetErrorBoundary} onLeave={onLeave} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
