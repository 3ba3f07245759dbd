import type { WatchClientOptions } from '@family-safety/watch-client/watch-client';
import { attachBattery, type Battery } from './features/battery';
import { attachBinding, type Binding } from './features/binding';
import { attachCalls, type Calls } from './features/calls';
import { attachChat, type Chat } from './features/chat';
import { attachHealth, type Health } from './features/health';
import { attachLocations, type Locations } from './features/locations';
import { attachMovement, type Movement } from './features/movement';
import { attachPoints, type Points } from './features/points';
import { attachRemoteControl, type RemoteControl } from './features/remote-control';
import { attachSettings, type Settings } from './features/settings';
import { attachSos, type Sos } from './features/sos';
import { attachStatus, type Status } from './features/status';
import type { Town } from './town';
import { WatchCore } from './watch-core';

/** A watch with every feature attached, for Node and for the browser. It does nothing until `core.start()`. */
export class SimulatedWatch {
  readonly core: WatchCore;
  readonly binding: Binding;
  readonly battery: Battery;
  readonly movement: Movement;
  readonly locations: Locations;
  readonly settings: Settings;
  readonly status: Status;
  readonly sos: Sos;
  readonly chat: Chat;
  readonly calls: Calls;
  readonly remoteControl: RemoteControl;
  readonly health: Health;
  readonly points: Points;

  constructor(
    readonly town: Town,
    clientOptions: WatchClientOptions,
  ) {
    this.core = new WatchCore(clientOptions);
    this.binding = attachBinding(this.core);
    this.battery = attachBattery(this.core);
    this.movement = attachMovement(this.core, town);
    this.locations = attachLocations(this.core, { town, movement: this.movement, battery: this.battery });
    this.settings = attachSettings(this.core, { locations: this.locations });
    this.status = attachStatus(this.core, { battery: this.battery });
    this.sos = attachSos(this.core, { locations: this.locations, settings: this.settings });
    this.chat = attachChat(this.core);
    this.calls = attachCalls(this.core);
    this.remoteControl = attachRemoteControl(this.core);
    this.health = attachHealth(this.core, { movement: this.movement, settings: this.settings });
    this.points = attachPoints(this.core);
  }
}
