import { createRef, type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ScrollParts, ScrollPartsContext } from '@/hooks/useReveal';
import { useRoutes } from '@/hooks/useRoutes';

import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

interface FrameProps {
  title: string;
  /** A tab's page has no back button, and the tab bar below it. */
  tab?: boolean;
  /** Stands at the end of the title's row. */
  aside?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={{ paddingBottom: Math.max(bottom, 12) }} className="gap-2 border-t border-line bg-card px-4 pt-3">
      {children}
    </View>
  );
}

/** A title row and a footer around content that does its own scrolling. */
export function PageFrame({ title, tab = false, aside, footer, children }: FrameProps): ReactElement {
  const routes = useRoutes();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View style={{ paddingTop: top + 12 }} className="flex-row items-center gap-3 px-4 pb-3">
        {!tab && <RoundButton icon="arrow-back" label="戻る" onPress={() => routes.goBack()} />}
        <Txt
          role="heading"
          size={tab ? 'headline' : 'barTitle'}
          heavy
          numberOfLines={2}
          className={`flex-1 ${tab ? 'my-1 ml-1' : ''}`}
        >
          {title}
        </Txt>
        {aside}
      </View>
      {children}
      {footer ? <Footer>{footer}</Footer> : <View style={{ height: tab ? 0 : bottom }} />}
    </KeyboardAvoidingView>
  );
}

/** A page's scrolling content. What is inside can ask to be brought into view, with `useReveal`. */
export function Scroller({ children }: { children: ReactNode }): ReactElement {
  const [parts] = useState((): ScrollParts => ({ scroller: createRef(), content: createRef() }));
  const { scroller, content } = parts;
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow"
    >
      <View ref={content} collapsable={false} className="grow gap-3 px-4 pb-6 pt-1">
        <ScrollPartsContext value={parts}>{children}</ScrollPartsContext>
      </View>
    </ScrollView>
  );
}

export function Page({ children, ...frame }: FrameProps): ReactElement {
  return (
    <PageFrame {...frame}>
      <Scroller>{children}</Scroller>
    </PageFrame>
  );
}
