import { Wifi, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';

function SignalStatus({ watch }: WatchProps): ReactNode {
  const { isConnected, hasSignal } = useStore(watch.core.store);
  if (isConnected) {
    return (
      <span className="row">
        <Wifi size={15} /> Online
      </span>
    );
  }
  return (
    <span className="row warning">
      <WifiOff size={15} /> {hasSignal ? 'Connecting…' : 'No signal'}
    </span>
  );
}

function SignalControls({ watch }: WatchProps): ReactNode {
  const { hasSignal } = useStore(watch.core.store);
  return (
    <section className="card">
      <div>
        <h2>Signal</h2>
        <p className="muted">With no signal, the watch saves its locations for later.</p>
      </div>
      <button onClick={() => watch.core.setSignal(!hasSignal)}>{hasSignal ? 'Lose connection' : 'Reconnect'}</button>
    </section>
  );
}

export const signalFeature: FaceFeature = { name: 'signal', StatusItem: SignalStatus, Controls: SignalControls };
