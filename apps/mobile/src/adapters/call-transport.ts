import type { CallTransport } from '../platform/call-transport';

export const callTransport: CallTransport = {};
