/** The part of an RTK Query hook's result that describes the request. */
export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}
