import type { Page } from '@family-safety/contract/primitives';
import { useMemo } from 'react';

/** The result of an infinite query hook. */
export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface PagedItems<Item> {
  /** Empty until the first page has loaded. */
  items: Item[];
  /** For `onEndReached`. It does not retry a failed page; the button of `NextPageFooter` does. */
  preloadNextPage: () => void;
}

export function usePagedItems<Item>(query: PagedQuery<Item>): PagedItems<Item> {
  const pages = query.currentData?.pages;
  // FlashList calls `onEndReached` again whenever the identity of its `data` changes.
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  function preloadNextPage(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) query.fetchNextPage();
  }

  return { items, preloadNextPage };
}
