import { SECOND_MS } from '@family-safety/contract/time';
import { Check, Info, X } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';

/** The preview's scanner reads these messages in place of a camera image. */
function postQrTextToPreview(qrText: string): void {
  const previewFrame = document.querySelector('iframe');
  previewFrame?.contentWindow?.postMessage({ qrText }, previewFrame.src);
}

function ImeiCode({ watch }: WatchProps): ReactNode {
  const { imei } = watch.core.client.credentials;
  useEffect(() => {
    const timer = setInterval(() => postQrTextToPreview(imei), SECOND_MS);
    return () => clearInterval(timer);
  }, [imei]);

  return (
    <div className="centered">
      <QRCodeSVG value={imei} title="QR code of the IMEI" size={148} marginSize={3} style={{ borderRadius: 16 }} />
      <p>
        <span className="muted">IMEI</span> <strong>{imei}</strong>
      </p>
    </div>
  );
}

function BindingOverlay({ watch }: WatchProps): ReactNode {
  const { isBound } = useStore(watch.core.store);
  const { request } = useStore(watch.binding.store);

  if (isBound !== false) return null;
  if (!request) {
    return (
      <div className="overlay centered">
        <h2>Scan me in the app</h2>
        <ImeiCode watch={watch} />
      </div>
    );
  }
  return (
    <div className="overlay centered">
      <h2 className="prompt">Join {request.familyName}?</h2>
      <div className="row">
        <button className="round-button" aria-label="Decline" onClick={() => watch.binding.answerRequest(false)}>
          <X size={30} />
        </button>
        <button className="round-button accept" aria-label="Join" onClick={() => watch.binding.answerRequest(true)}>
          <Check size={30} />
        </button>
      </div>
    </div>
  );
}

export const bindingFeature: FaceFeature = {
  name: 'binding',
  menuItem: { label: 'About', Icon: Info, Screen: ImeiCode },
  Overlay: BindingOverlay,
};
