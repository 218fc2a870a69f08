import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { PageLoader } from '@/actions/queries';
import { useRuntime } from '@/context/runtime';

const FIRST_PAGE = 20;
const LATER_PAGE = 60;

interface Pages<Item> {
  items: Item[];
  version: number;
  complete: boolean;
}

export interface PagedItems<Item> {
  /** Undefined until the first page has come. */
  items: Item[] | undefined;
  loadMore: () => void;
}

/** A list loaded by pages. After a change it loads again when next in view, as far as it had been scrolled. */
export function usePagedList<Item>(loadPage: PageLoader<Item>, version: number): PagedItems<Item> {
  const runtime = useRuntime();
  const focused = useIsFocused();
  const { showBoundary } = useErrorBoundary();
  const [pages, setPages] = useState<Pages<Item>>();
  const extending = useRef<Pages<Item>>(undefined);

  const reloadCount = focused && pages?.version !== version ? Math.max(FIRST_PAGE, pages?.items.length ?? 0) : 0;
  useEffect(() => {
    if (reloadCount === 0) return;
    loadPage(runtime, undefined, reloadCount).then(
      (items) => setPages({ items, version, complete: items.length < reloadCount }),
      showBoundary,
    );
  }, [loadPage, runtime, version, reloadCount, showBoundary]);

  const loadMore = (): void => {
    if (!pages || pages.complete || extending.current === pages) return;
    extending.current = pages;
    loadPage(runtime, pages.items.at(-1), LATER_PAGE).then((more) => {
      const extended = { ...pages, items: [...pages.items, ...more], complete: more.length < LATER_PAGE };
      setPages((current) => (current === pages ? extended : current));
    }, showBoundary);
  };
  return { items: pages?.items, loadMore };
}
