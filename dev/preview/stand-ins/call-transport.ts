import type { CallTransport } from '@family-safety/mobile/src/platform/call-transport';

export const callTransport: CallTransport = {};
