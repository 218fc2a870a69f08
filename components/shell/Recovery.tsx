import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScrollView, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDialogs } from '@/context/dialogs';
import type { LaunchFailure } from '@/hooks/useLaunch';
import { useMishap } from '@/hooks/useMishap';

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
  noRoom: ['記録を開けませんでした', '記録は消していません。端末の空き容量を確認して、もう一度お試しください。'],
  damaged: [
    '記録のファイルが壊れています',
    '壊れたファイルを消さずに残したまま、新しい記録で駐車を始められます。写真は履歴に残ります。',
  ],
  lost: [
    'これまでの記録が見つかりません',
    '記録のファイルがないか、空になっていました。残っていた写真は、履歴の「記録が失われた写真」にまとめています。',
  ],
} as const;

function Trouble({ kind, children }: { kind: keyof typeof TROUBLES; children: ReactNode }): ReactElement {
  const [title, text] = TROUBLES[kind];
  return (
    <ScrollView className="flex-1 bg-page" contentContainerClassName="grow px-4 py-12">
      <EmptyState icon="construct" title={title} text={text}>
        {children}
      </EmptyState>
    </ScrollView>
  );
}

function SetAsideButton({ onSetAside }: { onSetAside: () => void }): ReactElement {
  const { confirm } = useDialogs();
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      icon: 'archive',
      title: '新しい記録で始めますか？',
      message: '壊れたファイルは端末に残しますが、その中の履歴・料金プラン・駐車中の記録は表示されなくなります。',
      action: '新しく始める',
    });
    if (sure) onSetAside();
  };
  return <ActionButton label="ファイルを残して新しく始める" onPress={ask} />;
}

interface LaunchProps {
  failure: LaunchFailure;
  onRetry: () => void;
  onSetAside: () => void;
}

export function LaunchTrouble({ failure, onRetry, onSetAside }: LaunchProps): ReactElement {
  const damaged = failure === 'damaged';
  return (
    <Trouble kind={failure}>
      {damaged && <SetAsideButton onSetAside={onSetAside} />}
      <ActionButton look={damaged ? 'outline' : 'main'} label="もう一度試す" onPress={onRetry} />
    </Trouble>
  );
}

/** Hides the app until the driver has been told that the records are damaged or were lost. It then goes on where it was. */
export function MishapGuard({ onSetAside, children }: { onSetAside: () => void; children: ReactNode }): ReactElement {
  const [mishap, dismiss] = useMishap();
  const damaged = mishap === 'damaged';
  return (
    <>
      <View style={{ flex: 1, display: mishap ? 'none' : 'flex' }}>{children}</View>
      {mishap && (
        <Trouble kind={mishap}>
          {damaged && <SetAsideButton onSetAside={onSetAside} />}
          <ActionButton look={damaged ? 'outline' : 'main'} label="このまま続ける" onPress={dismiss} />
        </Trouble>
      )}
    </>
  );
}

/** Keeps a crash to the screen that it happened in. */
export function CrashGuard({ onLeave, children }: { onLeave?: () => void; children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Trouble kind="crash">
          <ActionButton label="もう一度試す" onPress={resetErrorBoundary} />
          {onLeave && <ActionButton look="outline" label="前の画面に戻る" onPress={onLeave} />}
        </Trouble>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
