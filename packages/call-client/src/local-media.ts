import { createStore } from 'zustand/vanilla';
import type { CameraFacing, MediaTrack, RtcPlatform } from './rtc-platform';
import { createTaskQueue } from './task-queue';

export interface LocalMediaState {
  microphoneTrack: MediaTrack | null;
  isMuted: boolean;
  cameraTrack: MediaTrack | null;
  /** Null while the camera is off. It stays set while one camera is exchanged for the other. */
  cameraFacing: CameraFacing | null;
}

/** The microphone and the camera of one call. A track that opens after `close` is released at once. */
export class LocalMedia {
  readonly store = createStore<LocalMediaState>(() => ({
    microphoneTrack: null,
    isMuted: false,
    cameraTrack: null,
    cameraFacing: null,
  }));
  private readonly enqueueTask = createTaskQueue();
  private isClosed = false;

  constructor(private readonly rtc: RtcPlatform) {}

  async openMicrophone(): Promise<void> {
    const microphoneTrack = await this.openTrack(() => this.rtc.openMicrophone());
    this.store.setState({ microphoneTrack });
    this.setMuted(this.store.getState().isMuted);
  }

  setMuted(isMuted: boolean): void {
    const { microphoneTrack } = this.store.getState();
    if (microphoneTrack) microphoneTrack.enabled = !isMuted;
    this.store.setState({ isMuted });
  }

  /** Null switches the camera off. Rejects, with the camera off, if the camera cannot be opened. */
  setCamera(cameraFacing: CameraFacing | null): Promise<void> {
    return this.enqueueTask(async () => {
      // Most phones cannot open two cameras at once.
      const { cameraTrack } = this.store.getState();
      this.store.setState({ cameraTrack: null, cameraFacing });
      if (cameraTrack) this.rtc.releaseTrack(cameraTrack);
      if (cameraFacing === null) return;
      try {
        this.store.setState({ cameraTrack: await this.openTrack(() => this.rtc.openCamera(cameraFacing)) });
      } catch (error) {
        this.store.setState({ cameraFacing: null });
        throw error;
      }
    });
  }

  listTracks(): MediaTrack[] {
    const { microphoneTrack, cameraTrack } = this.store.getState();
    return [microphoneTrack, cameraTrack].filter((track) => track !== null);
  }

  close(): void {
    this.isClosed = true;
    for (const track of this.listTracks()) this.rtc.releaseTrack(track);
    this.store.setState(this.store.getInitialState());
  }

  private async openTrack(openDevice: () => Promise<MediaTrack>): Promise<MediaTrack | null> {
    const track = this.isClosed ? null : await openDevice();
    if (track === null || !this.isClosed) return track;
    this.rtc.releaseTrack(track);
    return null;
  }
}
