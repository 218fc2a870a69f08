import { createContext, type RefObject, use, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, type View } from 'react-native';

import { clamp } from '@/utils/clamp';

const MARGIN = 12;

export interface ScrollParts {
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
}

export const ScrollPartsContext = createContext<ScrollParts | null>(null);

const spanOf = (view: Pick<View, 'measureInWindow'>): Promise<{ top: number; height: number }> =>
  new Promise((resolve) => view.measureInWindow((_left, top, _width, height) => resolve({ top, height })));

async function reveal(view: View, { scroller, content }: ScrollParts): Promise<void> {
  const frame = scroller.current?.getNativeScrollRef();
  if (!frame || !content.current) return;
  const [target, shown, all] = await Promise.all([spanOf(view), spanOf(frame), spanOf(content.current)]);
  const offset = shown.top - all.top;
  const showingTop = target.top - all.top - MARGIN;
  const showingBottom = showingTop + target.height + 2 * MARGIN - shown.height;
  const y = clamp(offset, Math.min(showingBottom, showingTop), showingTop);
  if (y !== offset) scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
}

/**
 * Gives a ref for a view that the page scrolls to, as little as will show it, whenever `request` takes a new value
 * above 0. Of a view taller than the page, the top is shown. While it is `typedIn`, it is also kept clear of a keyboard
 * that comes up.
 */
export function useReveal(request: number, typedIn = false): RefObject<View | null> {
  const parts = use(ScrollPartsContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    if (request > 0 && parts && ref.current) void reveal(ref.current, parts);
  }, [request, parts]);
  useEffect(() => {
    if (!typedIn || !parts) return;
    const keyboard = Keyboard.addListener('keyboardDidShow', () => ref.current && void reveal(ref.current, parts));
    return () => keyboard.remove();
  }, [typedIn, parts]);
  return ref;
}
