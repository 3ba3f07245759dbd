import type { CallSession } from '@family-safety/call-client/call-session';
import type { CameraFacing } from '@family-safety/call-client/rtc-platform';
import type { CallKind } from '@family-safety/contract/calls';
import type { CallTransport } from '../../platform/call-transport';
import type { SystemPermission } from '../../platform/permission';
import type { AppDispatch } from '../../store/store';
import { callScreenChanged, type CallScreenState } from './call.slice';

/** On Android a request pauses the activity even if the permission is granted, so the state is read first. */
async function obtainPermission(permission: SystemPermission): Promise<boolean> {
  return (await permission.getState()) === 'granted' || (await permission.request()) === 'granted';
}

/** The phone's microphone, camera and speaker during one call, with their permissions. */
export class CallDevices {
  /** The camera to open again when the app returns to the foreground. */
  private suspendedFacing: CameraFacing | null = null;

  constructor(
    private readonly session: CallSession,
    private readonly transport: CallTransport,
    private readonly dispatch: AppDispatch,
  ) {}

  /** Returns the problem that prevents the call, or null. A camera problem does not prevent it. */
  async open(kind: CallKind, childName: string): Promise<'microphone_refused' | 'microphone_unavailable' | null> {
    try {
      if (!(await obtainPermission(this.transport.microphonePermission))) return 'microphone_refused';
      await this.session.media.openMicrophone();
    } catch {
      return 'microphone_unavailable';
    }
    if (this.session.isClosed()) return null;
    this.transport.audio.startSession(kind, childName);
    if (kind === 'video') await this.setCamera('user');
    return null;
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.transport.audio.setSpeakerOn(isSpeakerOn);
    this.dispatch(callScreenChanged({ isSpeakerOn }));
  }

  /** Null switches the camera off. */
  async setCamera(facing: CameraFacing | null): Promise<void> {
    const cameraProblem = await this.switchCamera(facing);
    if (!this.session.isClosed()) this.dispatch(callScreenChanged({ cameraProblem }));
  }

  /** Both systems stop a background app's camera, which would leave a frozen picture on the watch. */
  handleForegroundChange(isForeground: boolean): void {
    const { cameraFacing } = this.session.media.store.getState();
    if (!isForeground && cameraFacing) {
      this.suspendedFacing = cameraFacing;
      void this.setCamera(null);
    } else if (isForeground && this.suspendedFacing) {
      void this.setCamera(this.suspendedFacing);
      this.suspendedFacing = null;
    }
  }

  private async switchCamera(facing: CameraFacing | null): Promise<CallScreenState['cameraProblem']> {
    try {
      if (facing && !(await obtainPermission(this.transport.cameraPermission))) return 'refused';
      await this.session.media.setCamera(facing);
      return null;
    } catch {
      return 'unavailable';
    }
  }
}
