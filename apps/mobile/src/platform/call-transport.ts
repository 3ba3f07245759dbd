export type CallTransport = object;
