export const CHAT_APP_EVENTS = [] as const;
export const CHAT_UPLINKS = [] as const;
export const CHAT_WATCH_EVENTS = [] as const;
