import './sos.css';
import { formatPhoneNumber } from '@family-safety/contract/phone-number';
import { Check, PhoneOutgoing, Siren, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';

function SosNotice({ Icon, title, children }: { Icon: LucideIcon; title: string; children: ReactNode }): ReactNode {
  return (
    <div className="overlay centered" role="alert">
      <span className="sos-badge">
        <Icon size={36} />
      </span>
      <h2 className="prompt">{title}</h2>
      {children}
    </div>
  );
}

function SosOverlay({ watch }: WatchProps): ReactNode {
  const { pendingPress, dialedContact, isDelivered } = useStore(watch.sos.store);
  if (dialedContact) {
    return (
      <SosNotice Icon={PhoneOutgoing} title={`Calling ${dialedContact.name}…`}>
        <p className="muted">{formatPhoneNumber(dialedContact.phone)}</p>
      </SosNotice>
    );
  }
  if (pendingPress) {
    return (
      <SosNotice Icon={Siren} title="Sending SOS…">
        <p className="muted">Your watch keeps trying.</p>
      </SosNotice>
    );
  }
  if (!isDelivered) return null;
  return (
    <SosNotice Icon={Check} title="SOS sent to your family">
      <button onClick={() => watch.sos.dismissConfirmation()}>Got it</button>
    </SosNotice>
  );
}

function SosControls({ watch }: WatchProps): ReactNode {
  const { isBound, isRunning } = useStore(watch.core.store);
  return (
    <section className="card sos-controls">
      <div>
        <h2>SOS button</h2>
        <p className="muted">If the SOS isn’t through after 30 seconds, the watch calls its SOS contacts.</p>
      </div>
      <button className="sos-button" disabled={!isBound || !isRunning} onClick={() => watch.sos.pressButton()}>
        <Siren size={18} /> Press SOS
      </button>
    </section>
  );
}

export const sosFeature: FaceFeature = { name: 'sos', Overlay: SosOverlay, Controls: SosControls };
