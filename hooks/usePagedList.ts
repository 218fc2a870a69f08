import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { FIRST_PAGE, HISTORY, PLANS, type StoredList } from '@/actions/lists';
import { inBackground } from '@/actions/runtime';
import { useRuntime, useSnapshot } from '@/context/runtime';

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

/** Keeps each list's first page ready, so that the list opens whole. */
export function useListsReadAhead(): void {
  const runtime = useRuntime();
  const historyVersion = useSnapshot(HISTORY.versionOf);
  const plansVersion = useSnapshot(PLANS.versionOf);
  useEffect(() => inBackground(HISTORY.readAhead(runtime)), [runtime, historyVersion]);
  useEffect(() => inBackground(PLANS.readAhead(runtime)), [runtime, plansVersion]);
}

/** A list loaded by pages. After a change it loads again when next in view, as far as it had been scrolled. */
export function usePagedList<Item>({ loadPage, versionOf, firstPage }: StoredList<Item>): PagedItems<Item> {
  const runtime = useRuntime();
  const version = useSnapshot(versionOf);
  const focused = useIsFocused();
  const { showBoundary } = useErrorBoundary();
  const [pages, setPages] = useState((): Pages<Item> | undefined => {
    const items = firstPage(runtime);
    return items && { items, version, complete: items.length < FIRST_PAGE };
  });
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
