export const CALL_APP_EVENTS = [] as const;
export const CALL_UPLINKS = [] as const;
export const CALL_WATCH_EVENTS = [] as const;
export const CALL_APP_REQUESTS = [] as const;
