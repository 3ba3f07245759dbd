import { SECOND_MS } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import type { WatchCommand, WatchEvent } from '@family-safety/contract/watch-protocol';
import { WatchClient, type WatchClientOptions } from '@family-safety/watch-client/watch-client';
import { createStore } from 'zustand/vanilla';
import { FeatureStores } from './feature-stores';

const TICK_INTERVAL_MS = SECOND_MS;

interface CoreState {
  isRunning: boolean;
  hasSignal: boolean;
  isConnected: boolean;
  /** Null until the server has answered the first connection. */
  isBound: boolean | null;
}

/** What every feature attaches to: the connection, the timer and the stores. */
export class WatchCore {
  readonly client: WatchClient;
  readonly store = createStore<CoreState>(() => ({
    isRunning: false,
    hasSignal: true,
    isConnected: false,
    isBound: null,
  }));
  readonly featureStores = new FeatureStores();
  /** A feature store, so that the watch stays off when it moves between Node and the browser. */
  readonly powerStore = this.featureStores.createDeviceStore('power', { isPoweredOff: false });
  private readonly tickListeners: ((elapsedMs: number) => void)[] = [];
  private tickTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: WatchClientOptions) {
    this.client = new WatchClient(options);
    this.client.on('event', (event) => {
      if (!('isBound' in event)) return;
      if (!event.isBound) this.featureStores.resetFamilyStores();
      this.store.setState({ isConnected: true, isBound: event.isBound });
    });
    this.client.on('close', (closeCode) => {
      if (closeCode === CLOSE_CODES.superseded) this.stop();
      else this.store.setState({ isConnected: false });
    });
  }

  /** Does nothing while the watch is powered off. */
  start(): void {
    if (this.store.getState().isRunning || this.powerStore.getState().isPoweredOff) return;
    this.store.setState({ isRunning: true, hasSignal: true });
    this.client.connect();
    this.scheduleTick();
  }

  stop(): void {
    clearTimeout(this.tickTimer);
    this.client.disconnect();
    this.store.setState({ isRunning: false, isConnected: false });
  }

  powerOff(): void {
    this.powerStore.setState({ isPoweredOff: true });
    this.stop();
  }

  powerOn(): void {
    this.powerStore.setState({ isPoweredOff: false });
    this.start();
  }

  /** Without signal the watch keeps running, and `client` queues its uplinks as a backlog. */
  setSignal(hasSignal: boolean): void {
    if (!this.store.getState().isRunning) return;
    if (hasSignal) this.client.connect();
    else this.client.disconnect();
    this.store.setState({ hasSignal, isConnected: this.client.isConnected });
  }

  /** Calls `listener` about once a second while the watch runs. A background tab makes `elapsedMs` much longer. */
  onTick(listener: (elapsedMs: number) => void): void {
    this.tickListeners.push(listener);
  }

  onCommand<Name extends WatchCommand['cmd']>(
    name: Name,
    listener: (command: WatchCommand & { cmd: Name }) => unknown,
  ): void {
    this.client.on('command', (command) => {
      if (command.cmd === name) listener(command as WatchCommand & { cmd: Name });
    });
  }

  onEvent<Type extends WatchEvent['type']>(
    type: Type,
    listener: (event: WatchEvent & { type: Type }) => unknown,
  ): void {
    this.client.on('event', (event) => {
      if (event.type === type) listener(event as WatchEvent & { type: Type });
    });
  }

  private scheduleTick(): void {
    const scheduledAtMs = Date.now();
    this.tickTimer = setTimeout(() => {
      this.scheduleTick();
      for (const listener of this.tickListeners) listener(Date.now() - scheduledAtMs);
    }, TICK_INTERVAL_MS);
  }
}
