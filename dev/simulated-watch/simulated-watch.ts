import type { WatchClientOptions } from '@family-safety/watch-client/watch-client';
import { attachBattery, type Battery } from './features/battery';
import { attachBinding, type Binding } from './features/binding';
import { attachLocations, type Locations } from './features/locations';
import { attachMovement, type Movement } from './features/movement';
import type { Town } from './town';
import { WatchCore } from './watch-core';

/** A watch with every feature attached, for Node and for the browser. It does nothing until `core.start()`. */
export class SimulatedWatch {
  readonly core: WatchCore;
  readonly binding: Binding;
  readonly battery: Battery;
  readonly movement: Movement;
  readonly locations: Locations;

  constructor(
    readonly town: Town,
    clientOptions: WatchClientOptions,
  ) {
    this.core = new WatchCore(clientOptions);
    this.binding = attachBinding(this.core);
    this.battery = attachBattery(this.core);
    this.movement = attachMovement(this.core, town);
    this.locations = attachLocations(this.core, { town, movement: this.movement, battery: this.battery });
  }
}
