import { SECOND_MS } from '@family-safety/contract/time';
import type { StoreApi } from 'zustand/vanilla';
import type { WatchCore } from '../watch-core';

export const RING_DURATION_MS = 30 * SECOND_MS;
const PHOTO_NOTICE_DURATION_MS = 4 * SECOND_MS;

/** Each time is in Unix milliseconds, and null while that screen is not shown. */
interface RemoteControlState {
  ringEndsAtMs: number | null;
  photoNoticeEndsAtMs: number | null;
}

type CapturePhoto = () => Promise<Blob>;

export interface RemoteControl {
  store: StoreApi<RemoteControlState>;
  stopRinging(): void;
  /** Node and the browser encode images differently. Without a camera, the watch fails every `photo` command. */
  setCamera(capturePhoto: CapturePhoto): void;
}

const IDLE_STATE: RemoteControlState = { ringEndsAtMs: null, photoNoticeEndsAtMs: null };

export function attachRemoteControl(core: WatchCore): RemoteControl {
  const store = core.featureStores.createFamilyStore('remoteControl', IDLE_STATE);
  let camera: CapturePhoto | null = null;

  async function uploadPhoto(commandId: string): Promise<boolean> {
    if (!camera) return false;
    store.setState({ photoNoticeEndsAtMs: Date.now() + PHOTO_NOTICE_DURATION_MS });
    const response = await core.client.transferFile(`/v1/watch/photos/${commandId}`, await camera());
    return response.ok;
  }

  core.onCommand('ring', ({ id }) => {
    store.setState({ ringEndsAtMs: Date.now() + RING_DURATION_MS });
    core.client.answerCommand(id, true);
  });
  core.onCommand('photo', async ({ id }) => core.client.answerCommand(id, await uploadPhoto(id).catch(() => false)));
  core.onCommand('power_off', ({ id }) => {
    core.client.answerCommand(id, true);
    core.powerOff();
  });
  core.onTick(() => {
    const { ringEndsAtMs, photoNoticeEndsAtMs } = store.getState();
    if (ringEndsAtMs !== null && ringEndsAtMs <= Date.now()) store.setState({ ringEndsAtMs: null });
    if (photoNoticeEndsAtMs !== null && photoNoticeEndsAtMs <= Date.now())
      store.setState({ photoNoticeEndsAtMs: null });
  });
  core.store.subscribe(({ isRunning }) => {
    if (!isRunning) store.setState(IDLE_STATE);
  });

  return {
    store,
    stopRinging: () => store.setState({ ringEndsAtMs: null }),
    setCamera(capturePhoto) {
      camera = capturePhoto;
    },
  };
}
