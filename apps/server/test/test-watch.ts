import type { UplinkOfType, UplinkResult, WatchCommand, WatchEvent } from '@family-safety/contract/watch-protocol';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { WatchClient } from '@family-safety/watch-client/watch-client';
import { WebSocket } from 'ws';
import type { Clock } from '../src/clock';
import { TOWN_CENTER } from './factories';
import { FrameLog } from './frame-log';
import type { TestServer } from './test-server';

/** A `WatchClient` that records what it receives, and answers nothing by itself. */
export class TestWatch {
  readonly imei: string;
  readonly client: WatchClient;
  readonly commands = new FrameLog<WatchCommand>();
  readonly events = new FrameLog<WatchEvent>();
  private lastReportTimeMs = 0;

  constructor(
    private readonly server: Pick<TestServer, 'url' | 'onStop'> & { clock: Clock },
    credentials = generateWatchCredentials(),
  ) {
    this.imei = credentials.imei;
    this.client = new WatchClient({ serverUrl: server.url, credentials, openSocket: (url) => new WebSocket(url) });
    this.client.on('command', (command) => this.commands.add(command));
    this.client.on('event', (event) => this.events.add(event));
    server.onStop(() => this.client.disconnect());
  }

  async connect(): Promise<this> {
    this.client.connect();
    await this.takeEvent('authenticated');
    return this;
  }

  takeCommand<Name extends WatchCommand['cmd']>(name: Name): Promise<WatchCommand & { cmd: Name }> {
    return this.commands.take((command): command is WatchCommand & { cmd: Name } => command.cmd === name);
  }

  takeEvent<Type extends WatchEvent['type']>(type: Type): Promise<WatchEvent & { type: Type }> {
    return this.events.take((event): event is WatchEvent & { type: Type } => event.type === type);
  }

  /** By default `t` is the server's time, or 1 ms after the previous default if the clock has not moved. */
  reportLocation(report: Partial<UplinkOfType<'location'>> = {}): Promise<UplinkResult> {
    this.lastReportTimeMs = Math.max(this.lastReportTimeMs + 1, this.server.clock.now().getTime());
    const t = new Date(this.lastReportTimeMs).toISOString();
    return this.client.send({ type: 'location', t, ...TOWN_CENTER, acc: 20, src: 'gps', bat: 62, ...report });
  }
}
