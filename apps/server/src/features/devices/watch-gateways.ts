import { DEFAULT_WATCH_PROTOCOL, type WatchGateway, type WatchProtocol } from '@family-safety/contract/devices';
import { AppError } from '../../app-error';
import type { ServerConfig } from '../../config';

/** The optional gateways that this server runs. Every server has the one for `DEFAULT_WATCH_PROTOCOL`. */
export function listWatchGateways({ PUBLIC_URL, SETRACKER_PORT }: ServerConfig): WatchGateway[] {
  if (SETRACKER_PORT === undefined) return [];
  return [{ protocol: 'setracker', host: new URL(PUBLIC_URL).hostname, port: SETRACKER_PORT }];
}

export function requireGateway(gateways: WatchGateway[], protocol: WatchProtocol = DEFAULT_WATCH_PROTOCOL): void {
  if (protocol === DEFAULT_WATCH_PROTOCOL || gateways.some((gateway) => gateway.protocol === protocol)) return;
  throw new AppError('gateway_unavailable', `Server runs no gateway for this watch: protocol=${protocol}`);
}
