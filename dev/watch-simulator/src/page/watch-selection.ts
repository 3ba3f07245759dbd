import { parseJsonFrame } from '@family-safety/contract/transport';
import { MAI } from '@family-safety/dev-server/demo/demo-profiles';
import { SavedWatchSchema, serializeWatch } from '@family-safety/simulated-watch/saved-watch';
import type { SimulatedWatch } from '@family-safety/simulated-watch/simulated-watch';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { createStore } from 'zustand';
import { startWatch } from '../start-watch';

/** Selects the watch that exists only in this tab. Every other `watchId` is a demo watch's IMEI. */
export const LOCAL_WATCH_ID = 'local';

const SERVER_URL = import.meta.env.VITE_SERVER_URL;
const STORAGE_KEYS = { watchId: 'watchId', localWatch: 'localWatch' };

interface Selection {
  watchId: string;
  /** Null while a takeover starts, and after it has ended. */
  watch: SimulatedWatch | null;
  /** Set when another tab has taken over the demo watch, or the server has stopped. */
  hasTakeoverEnded: boolean;
}

export const selectionStore = createStore<Selection>(() => ({
  watchId: sessionStorage.getItem(STORAGE_KEYS.watchId) ?? MAI.imei,
  watch: null,
  hasTakeoverEnded: false,
}));

let takeoverController = new AbortController();

function releaseWatch(): void {
  selectionStore.getState().watch?.core.stop();
  takeoverController.abort();
  selectionStore.setState({ watch: null });
}

function startLocalWatch(): void {
  const savedWatch = parseJsonFrame(SavedWatchSchema, sessionStorage.getItem(STORAGE_KEYS.localWatch));
  const watch = startWatch(SERVER_URL, savedWatch ?? { credentials: generateWatchCredentials(), snapshot: {} });
  watch.core.featureStores.onChange(() => sessionStorage.setItem(STORAGE_KEYS.localWatch, serializeWatch(watch)));
  selectionStore.setState({ watch });
}

function takeOverDemoWatch(imei: string): void {
  takeoverController = new AbortController();
  const { signal } = takeoverController;
  const socket = new WebSocket(`${SERVER_URL}/dev/watches/${imei}/takeover`);

  function handleMessage({ data }: MessageEvent): void {
    const savedWatch = parseJsonFrame(SavedWatchSchema, data);
    if (!savedWatch) throw new Error(`Invalid takeover frame: imei=${imei}`);
    const watch = startWatch(SERVER_URL, savedWatch);
    watch.core.featureStores.onChange((snapshot) => socket.send(JSON.stringify(snapshot)));
    selectionStore.setState({ watch });
  }

  function handleClose(): void {
    releaseWatch();
    selectionStore.setState({ hasTakeoverEnded: true });
  }

  socket.addEventListener('message', handleMessage, { signal });
  socket.addEventListener('close', handleClose, { signal });
  signal.addEventListener('abort', () => socket.close());
}

export function selectWatch(watchId: string): void {
  releaseWatch();
  sessionStorage.setItem(STORAGE_KEYS.watchId, watchId);
  selectionStore.setState({ watchId, hasTakeoverEnded: false });
  if (watchId === LOCAL_WATCH_ID) startLocalWatch();
  else takeOverDemoWatch(watchId);
}

export function restoreSelection(): void {
  selectWatch(selectionStore.getState().watchId);
}
