import type { Page } from '@family-safety/contract/primitives';

/** The `infiniteQueryOptions` of an endpoint that responds with a `Page`. */
export const CURSOR_QUERY_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};
