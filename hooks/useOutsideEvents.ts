import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

import { resume } from '@/actions/launch';
import { answerPress, lookForPress, takeInPresses } from '@/actions/presses';
import { inBackground, type Runtime } from '@/actions/runtime';
import { PARK_LINK, SESSION_LINK } from '@/constants/links';
import { PARK_HERE } from '@/constants/wording';
import { type Dialogs, useDialogs } from '@/context/dialogs';
import { useRuntime, useSnapshot } from '@/context/runtime';
import type { Press } from '@/domain/press';
import { formatMoment } from '@/utils/format';

import { correctEnd, END_AND_PARK, endQuestion, type RootNavigation } from './endQuestion';
import { retrying } from './useAttempt';
import { useParkWith } from './usePark';
import { useToastScreen } from './useToastScreen';

/** The system repeats the launch link when the screens are mounted again, as after a change of text size. */
const launched = new WeakSet<Runtime>();

/** Asks whether a press ends the active session, until the driver has said so or has ended it at a time of their own. */
async function answerFor(
  press: Press,
  runtime: Runtime,
  dialogs: Dialogs,
  navigation: RootNavigation,
): Promise<'replace' | 'ignore'> {
  const { active } = runtime.state.get();
  if (!active) return 'replace';
  const when = formatMoment(press.pressedAt, Date.now());
  const { bill, choices } = endQuestion(active, END_AND_PARK, press.pressedAt);
  const choice = await dialogs.ask({
    icon: 'flash',
    title: `${when}にショートカットが押されました`,
    message: '駐車中の記録を終了して、そこから新しく記録しますか？',
    bill,
    choices: [...choices, { id: 'ignore', label: 'いまの記録を続ける', secondary: true }],
    cancel: null,
  });
  if (choice === 'end') return 'replace';
  if (choice === 'ignore') return choice;
  if (choice === 'correct') await correctEnd(navigation, active.session.id, press.pressedAt);
  return answerFor(press, runtime, dialogs, navigation);
}

/** Answers what reaches the app from outside its screens: coming to the front, links, reminders and shortcut presses. */
export function useOutsideEvents(navigation: RootNavigation): void {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const park = useParkWith(navigation);
  useToastScreen(navigation);
  const waitingPress = useSnapshot((state) => state.waitingPress);
  const shortcutSessionId = useSnapshot(
    ({ active }) => active?.session.startSource === 'shortcut' && active.session.id,
  );

  const showSession = useEffectEvent(() => {
    if (runtime.state.get().active && navigation.isReady())
      navigation.navigate('ActiveSession', undefined, { pop: true });
  });

  // Any app or page can open a link, so a link never changes a session without the driver's word.
  const follow = useEffectEvent(async (url: string | null) => {
    if (url === SESSION_LINK) showSession();
    if (url !== PARK_LINK) return;
    await takeInPresses(runtime).catch((error: unknown) => console.warn(error));
    const { active } = runtime.state.get();
    // A widget goes on offering Park until the app has taken in the shortcut's press.
    if (active?.session.startSource === 'shortcut') return showSession();
    // With a session active, parking asks its own question.
    const wanted =
      active ?? (await dialogs.confirm({ icon: 'car-sport', title: '駐車を記録しますか？', action: PARK_HERE }));
    if (wanted && (await park())) showSession();
  });

  const askAbout = useEffectEvent(async (press: Press) => {
    const lookout = lookForPress(runtime, press);
    const answer = await answerFor(press, runtime, dialogs, navigation);
    await retrying(dialogs, () => answerPress(runtime, press, answer, lookout));
  });

  useEffect(() => {
    const { lifecycle, reminders, pressInbox } = runtime.device;
    const links = addEventListener('url', ({ url }) => void follow(url));
    if (!launched.has(runtime)) inBackground(getInitialURL().then((url) => follow(url)));
    launched.add(runtime);
    const stops = [
      () => links.remove(),
      reminders.onOpened(() => showSession()),
      pressInbox.onChange(() => inBackground(takeInPresses(runtime))),
      lifecycle.subscribe(() => {
        if (!lifecycle.isInForeground()) return;
        inBackground(resume(runtime));
        if (navigation.getCurrentRoute()?.name === 'ParkHere') showSession();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [runtime, navigation]);

  useEffect(() => {
    if (shortcutSessionId) showSession();
  }, [shortcutSessionId]);

  useEffect(() => {
    if (waitingPress) void askAbout(waitingPress);
  }, [waitingPress]);
}
