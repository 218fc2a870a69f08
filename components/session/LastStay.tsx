import type { ReactElement } from 'react';

import { Card, Section } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import { useSnapshot } from '@/context/runtime';
import { useJustEnded } from '@/hooks/useJustEnded';

import { EntryCard } from './EntryCard';

/** The stay last ended, once `JustEnded` no longer shows it. */
export function LastStay(): ReactElement | null {
  const entry = useSnapshot(({ lastEnded }) => lastEnded);
  if (useJustEnded()) return null;
  return (
    <Section title="前回の駐車">
      {entry ? (
        <EntryCard entry={entry} />
      ) : (
        <Card>
          <Txt tone="muted">まだ記録がありません</Txt>
        </Card>
      )}
    </Section>
  );
}
