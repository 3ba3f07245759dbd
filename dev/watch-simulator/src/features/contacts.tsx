import './settings-list.css';
import { formatPhoneNumber } from '@family-safety/contract/phone-number';
import { Contact, PhoneIncoming, PhoneOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';
import { useRingtone } from '../face/use-ringtone';

const UNKNOWN_CALLER_PHONE = '+447700900999';
const RINGTONE_FREQUENCY_HZ = 660;

function ContactsScreen({ watch }: WatchProps): ReactNode {
  const { contacts } = useStore(watch.settings.store);
  if (contacts.length === 0) return <p className="muted">No contacts yet. Your family adds them in the app.</p>;
  return (
    <ul className="settings-list">
      {contacts.map(({ id, name, relation, phone, isSos }) => (
        <li key={id}>
          <div className="row">
            <h2>{name}</h2>
            {isSos && <strong className="warning">SOS</strong>}
          </div>
          <p className="muted">{relation || formatPhoneNumber(phone)}</p>
        </li>
      ))}
    </ul>
  );
}

function RingingCall({ caller, onEnd }: { caller: string; onEnd: () => void }): ReactNode {
  useRingtone(RINGTONE_FREQUENCY_HZ);
  return (
    <div className="overlay centered">
      <h2 className="prompt">{caller} is phoning</h2>
      <button className="round-button hang-up" aria-label="Hang up" onClick={onEnd}>
        <PhoneOff size={30} />
      </button>
    </div>
  );
}

function SimCallOverlay({ watch }: WatchProps): ReactNode {
  const { simCalls } = watch.settings;
  const { ringingCall } = useStore(simCalls.store);
  if (!ringingCall) return null;
  return (
    <RingingCall
      caller={ringingCall.contactName ?? formatPhoneNumber(ringingCall.phone)}
      onEnd={() => simCalls.endCall()}
    />
  );
}

function SimCallControls({ watch: { settings } }: WatchProps): ReactNode {
  const [contact] = useStore(settings.store).contacts;
  const { mutedCallCount } = useStore(settings.simCalls.store);
  return (
    <section className="card">
      <div>
        <h2>Phone the watch as</h2>
        <p className="muted">Quiet hours mute strangers, except after an SOS.</p>
      </div>
      <div className="button-grid">
        {contact && (
          <button onClick={() => settings.simCalls.receiveCall(contact.phone)}>
            <Contact size={18} /> A contact
          </button>
        )}
        <button onClick={() => settings.simCalls.receiveCall(UNKNOWN_CALLER_PHONE)}>
          <PhoneIncoming size={18} /> A stranger
        </button>
      </div>
      {mutedCallCount > 0 && <p role="status">Muted in quiet hours: {mutedCallCount}</p>}
    </section>
  );
}

export const contactsFeature: FaceFeature = {
  name: 'contacts',
  menuItem: { label: 'Contacts', Icon: Contact, Screen: ContactsScreen },
  Overlay: SimCallOverlay,
  Controls: SimCallControls,
};
