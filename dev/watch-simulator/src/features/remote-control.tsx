import './remote-control.css';
import { drawScene, SCENE_SIDE_PX } from '@family-safety/simulated-watch/draw-scene';
import type { SimulatedWatch } from '@family-safety/simulated-watch/simulated-watch';
import { findContainingPlace } from '@family-safety/simulated-watch/town';
import { BellRing, Power } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';
import { useRingtone } from '../face/use-ringtone';

const RING_FREQUENCY_HZ = 1320;
const SHUTTER_FREQUENCY_HZ = 2100;

function buildSceneUrl({ town, movement }: SimulatedWatch): string {
  return `data:image/svg+xml,${encodeURIComponent(drawScene(findContainingPlace(town, movement.getPosition())))}`;
}

async function capturePhoto(watch: SimulatedWatch): Promise<Blob> {
  const image = new Image();
  image.src = buildSceneUrl(watch);
  await image.decode();
  const canvas = new OffscreenCanvas(SCENE_SIDE_PX, SCENE_SIDE_PX);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

function RingingScreen({ watch }: WatchProps): ReactNode {
  useRingtone(RING_FREQUENCY_HZ);
  return (
    <div className="overlay centered" role="alert">
      <BellRing size={64} className="ringing-bell" />
      <h2 className="prompt">Here I am!</h2>
      <button onClick={() => watch.remoteControl.stopRinging()}>Found it</button>
    </div>
  );
}

function PhotoNotice({ watch }: WatchProps): ReactNode {
  useRingtone(SHUTTER_FREQUENCY_HZ);
  return (
    <div className="overlay centered" role="alert">
      <img className="remote-photo" src={buildSceneUrl(watch)} alt="What the camera sees" />
      <h2>Your family took a photo</h2>
    </div>
  );
}

function PoweredOffScreen({ watch }: WatchProps): ReactNode {
  return (
    <div className="overlay centered powered-off">
      <h2 className="muted">Powered off</h2>
      <button onClick={() => watch.core.powerOn()}>
        <Power size={18} /> Switch on
      </button>
    </div>
  );
}

function RemoteControlOverlay({ watch }: WatchProps): ReactNode {
  const { isPoweredOff } = useStore(watch.core.powerStore);
  const { ringEndsAtMs, photoNoticeEndsAtMs } = useStore(watch.remoteControl.store);
  useEffect(() => watch.remoteControl.setCamera(() => capturePhoto(watch)), [watch]);

  if (isPoweredOff) return <PoweredOffScreen watch={watch} />;
  if (photoNoticeEndsAtMs !== null) return <PhotoNotice watch={watch} />;
  return ringEndsAtMs !== null && <RingingScreen watch={watch} />;
}

export const remoteControlFeature: FaceFeature = { name: 'remote-control', Overlay: RemoteControlOverlay };
