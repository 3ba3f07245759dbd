import { isQuietInstant } from '@family-safety/contract/quiet-hours';
import { MINUTE_MS } from '@family-safety/contract/time';
import type { SettingsDocument } from '@family-safety/contract/watch-settings';
import type { StoreApi } from 'zustand/vanilla';
import type { WatchCore } from '../watch-core';
import { attachAlarmClock, type AlarmClock } from './alarm-clock';
import type { Locations } from './locations';
import { attachSimCalls, type SimCalls } from './sim-calls';

interface SettingsState extends SettingsDocument {
  isQuiet: boolean;
}

export interface Settings {
  store: StoreApi<SettingsState>;
  alarmClock: AlarmClock;
  simCalls: SimCalls;
}

export function attachSettings(core: WatchCore, { locations }: { locations: Locations }): Settings {
  const store = core.featureStores.createFamilyStore<SettingsState>('settings', {
    version: 0,
    contacts: [],
    alarms: [],
    quietBlocks: [],
    stepGoal: 6000,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    reportIntervalMin: 1,
    isQuiet: false,
  });

  function updateQuietState(): void {
    const isQuiet = isQuietInstant(store.getState(), new Date());
    if (isQuiet !== store.getState().isQuiet) store.setState({ isQuiet });
  }

  core.onTick(updateQuietState);
  core.onCommand('sync_settings', ({ id, settings }) => {
    store.setState(settings);
    locations.store.setState({ reportIntervalMs: settings.reportIntervalMin * MINUTE_MS });
    updateQuietState();
    core.client.answerCommand(id, true);
  });

  return {
    store,
    alarmClock: attachAlarmClock(core, store.getState),
    simCalls: attachSimCalls(core, store.getState),
  };
}
