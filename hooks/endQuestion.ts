import type { NavigationContainerRef } from '@react-navigation/native';

import type { StackRoutes } from '@/constants/routes';
import type { Question } from '@/context/dialogs';
import { describeEnding, describeFinalAmount, endingAt } from '@/domain/ending';
import type { SessionRecord } from '@/domain/sessions';
import { isClockBehind } from '@/domain/stayTimes';

export type RootNavigation = NavigationContainerRef<StackRoutes>;

export const END_AND_PARK = '終了して新しく駐車';

/**
 * The bill and the choices of every question that ends the active session: to end it, or to correct the end first.
 * It would end at `fixedEnd`, or else when the driver answers.
 */
export function endQuestion(
  record: SessionRecord,
  action: string,
  fixedEnd?: number,
): Pick<Question<'end' | 'correct'>, 'bill' | 'choices'> {
  const { startedAt } = record.session;
  const read: NonNullable<Question['bill']>['read'] = (now) => {
    const ending = endingAt(record, fixedEnd ?? now);
    return { figure: describeFinalAmount(ending), text: describeEnding(ending, now) };
  };
  const end = { id: 'end', label: action } as const;
  const correct = { id: 'correct', label: '出庫時刻を直して終了', secondary: true } as const;
  // While the clock stands before the start, there is no end that could be chosen.
  return {
    bill: { startedAt, read },
    choices: isClockBehind(record.session, fixedEnd ?? Date.now()) ? [end] : [end, correct],
  };
}

/** Opens the editor that ends the active session ahead of the next one, and resolves once it has been left. */
export function correctEnd(navigation: RootNavigation, sessionId: string, nextStart: number): Promise<void> {
  navigation.navigate('EditTime', { sessionId, field: 'endedAt', nextStart });
  return new Promise((resolve) => {
    const stop = navigation.addListener('state', () => {
      if (navigation.getCurrentRoute()?.name === 'EditTime') return;
      stop();
      resolve();
    });
  });
}
