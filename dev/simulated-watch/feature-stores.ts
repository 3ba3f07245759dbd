import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The states of some or all feature stores, by store name. */
export const WatchSnapshotSchema = v.record(v.string(), v.looseObject({}));
export type WatchSnapshot = Record<string, object>;

/** The stores of a watch's features. Their state has to be JSON, because it moves between Node and the browser. */
export class FeatureStores {
  private readonly storesByName = new Map<string, StoreApi<object>>();
  private readonly familyStores: StoreApi<object>[] = [];

  /** Creates a store for physical state, such as the battery level, which outlives a binding. */
  createDeviceStore<State extends object>(name: string, initialState: State): StoreApi<State> {
    const store = createStore<State>(() => initialState);
    this.storesByName.set(name, store);
    return store;
  }

  /** Creates a store that returns to `initialState` whenever the server says that the watch is unbound. */
  createFamilyStore<State extends object>(name: string, initialState: State): StoreApi<State> {
    const store = this.createDeviceStore(name, initialState);
    this.familyStores.push(store);
    return store;
  }

  resetFamilyStores(): void {
    for (const store of this.familyStores) store.setState(store.getInitialState(), true);
  }

  takeSnapshot(): WatchSnapshot {
    return Object.fromEntries([...this.storesByName].map(([name, store]) => [name, store.getState()]));
  }

  restoreSnapshot(snapshot: WatchSnapshot): void {
    for (const [name, state] of Object.entries(snapshot)) this.storesByName.get(name)?.setState(state);
  }

  /** Calls `listener` with a snapshot that holds only the changed store. */
  onChange(listener: (snapshot: WatchSnapshot) => void): void {
    for (const [name, store] of this.storesByName) store.subscribe((state) => listener({ [name]: state }));
  }
}
