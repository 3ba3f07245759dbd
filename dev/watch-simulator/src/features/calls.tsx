import { SECOND_MS } from '@family-safety/contract/time';
import { browserRtc, BrowserVideo } from '@family-safety/preview/stand-ins/browser-rtc';
import type { WatchCall, WatchCallEnding } from '@family-safety/simulated-watch/features/calls';
import { Phone, PhoneOff, Video } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';
import { useRingtone } from '../face/use-ringtone';
import './calls.css';

const RINGTONE_FREQUENCY_HZ = 520;
const ENDING_DURATION_MS = 3 * SECOND_MS;

const PHASE_TEXTS = {
  starting: 'Calling…',
  ringing: 'Calling…',
  connecting: 'Connecting…',
  connected: 'On a call',
  reconnecting: 'Reconnecting…',
  closed: 'Call ended',
};

const ENDING_TEXTS: Record<WatchCallEnding, string> = {
  hung_up: 'Call ended',
  canceled: 'Missed call',
  declined: "They can't talk right now",
  no_answer: 'No answer',
  busy: 'The line is busy',
  connect_failed: 'Call failed',
  connection_lost: 'Connection lost',
  microphone_unavailable: 'Allow the microphone in this browser',
};

interface CallProps extends WatchProps {
  call: WatchCall;
}

function CallMenu({ watch }: WatchProps): ReactNode {
  return (
    <div className="button-grid menu">
      <button onClick={() => void watch.calls.callFamily('voice')}>
        <Phone color="var(--primary)" /> Voice call
      </button>
      <button onClick={() => void watch.calls.callFamily('video')}>
        <Video color="var(--primary)" /> Video call
      </button>
    </div>
  );
}

/** A call from the family rings in quiet hours too. */
function IncomingCall({ watch, call }: CallProps): ReactNode {
  useRingtone(RINGTONE_FREQUENCY_HZ);

  return (
    <div className="overlay centered">
      <div>
        <h2 className="prompt">{call.memberName}</h2>
        <p className="muted">Incoming {call.kind} call</p>
      </div>
      <div className="row">
        <button className="round-button hang-up" aria-label="Decline" onClick={() => watch.calls.hangUp()}>
          <PhoneOff size={28} />
        </button>
        <button className="round-button accept" aria-label="Answer" onClick={() => void watch.calls.answer()}>
          {call.kind === 'video' ? <Video size={28} /> : <Phone size={28} />}
        </button>
      </div>
    </div>
  );
}

function OngoingCall({ watch, call: { session, memberName } }: CallProps): ReactNode {
  const { phase, remoteVideoTrack, isRemoteCameraOn } = useStore(session.store);
  const { cameraTrack } = useStore(session.media.store);
  // If the browser refuses the camera, the button stays off.
  const toggleCamera = (): void => void session.media.setCamera(cameraTrack ? null : 'user').catch(() => undefined);

  return (
    <div className="overlay ongoing-call">
      {isRemoteCameraOn && remoteVideoTrack && <BrowserVideo track={remoteVideoTrack} />}
      <header>
        <div>
          <h2 className="prompt">{memberName ?? 'Family'}</h2>
          <p role="status">{PHASE_TEXTS[phase]}</p>
        </div>
        {cameraTrack && (
          <div className="self-view">
            <BrowserVideo track={cameraTrack} isMirrored />
          </div>
        )}
      </header>
      <footer>
        <button className="round-button" aria-label="Camera" aria-pressed={cameraTrack !== null} onClick={toggleCamera}>
          <Video size={28} />
        </button>
        <button className="round-button hang-up" aria-label="End" onClick={() => watch.calls.hangUp()}>
          <PhoneOff size={28} />
        </button>
      </footer>
    </div>
  );
}

function CallEnding({ watch, ending }: WatchProps & { ending: WatchCallEnding }): ReactNode {
  useEffect(() => {
    const timer = setTimeout(() => watch.calls.dismissEnding(), ENDING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [watch]);

  return (
    <div className="overlay centered">
      <h2 className="prompt">{ENDING_TEXTS[ending]}</h2>
    </div>
  );
}

function CallOverlay({ watch }: WatchProps): ReactNode {
  const { call, ending } = useStore(watch.calls.store);
  useEffect(() => watch.calls.enableMedia(browserRtc), [watch]);

  if (call?.isAwaitingAnswer) return <IncomingCall watch={watch} call={call} />;
  if (call) return <OngoingCall watch={watch} call={call} />;
  return ending && <CallEnding watch={watch} ending={ending} />;
}

export const callsFeature: FaceFeature = {
  name: 'calls',
  menuItem: { label: 'Call family', Icon: Phone, Screen: CallMenu },
  Overlay: CallOverlay,
};
