import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chips';
import type { Whereabouts } from '@/domain/direction';
import type { LocationProblem } from '@/domain/sessions';
import { openSystemSettings, type SettingsPage } from '@/services/systemSettings';

type Problem = LocationProblem | Whereabouts['signal'];

const PAGES: Partial<Record<Problem, SettingsPage>> = {
  denied: 'app',
  approximate: 'app',
  servicesOff: 'locationServices',
};

/** Opens the system's setting behind a problem. Draws nothing if there is none, or in a browser. */
export function SettingsChip({ problem }: { problem: Problem | null }): ReactElement | null {
  const page = problem && PAGES[problem];
  return page && openSystemSettings ? <Chip label="設定を開く" onPress={() => openSystemSettings?.(page)} /> : null;
}
