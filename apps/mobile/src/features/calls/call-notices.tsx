import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { usePlatformServices } from '../../platform/platform-services';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useCallState, type PhoneCallProps } from './use-call-state';
import { useDialWatch } from './use-dial-watch';

/** The problems that do not end a call. */
export function CallNotices({ device, phoneCall }: DeviceSummaryProps & PhoneCallProps): ReactNode {
  const { externalApps } = usePlatformServices();
  const { phase, cameraProblem } = useCallState(phoneCall);
  const dialWatch = useDialWatch(device);

  return (
    <>
      {phase === 'ringing' && !device.online && (
        <Banner
          tone="warning"
          icon={WifiOff}
          message="The watch is offline. We'll keep trying."
          action={dialWatch ? { label: 'Dial SIM number', onPress: dialWatch } : undefined}
        />
      )}
      {cameraProblem === 'refused' && (
        <Banner
          tone="warning"
          icon={VideoOff}
          message={`Camera access is off, so ${device.childName} can only hear you.`}
          action={{ label: 'Open Settings', onPress: () => void externalApps.openSettings() }}
        />
      )}
      {cameraProblem === 'unavailable' && (
        <Banner tone="warning" icon={VideoOff} message="We couldn't start your camera. Another app may be using it." />
      )}
    </>
  );
}
