import { router } from 'expo-router';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { useDialWarning } from '../calls/use-dial-warning';
import type { DeviceProps } from '../devices/device-route';

interface SosDialWarningProps extends DeviceProps {
  pressedAt: string;
  onCloseCard: () => void;
}

/** Warns that the watch may reject a phone call. It offers the chat, which does not depend on the user's number. */
export function SosDialWarning({ device, pressedAt, onCloseCard }: SosDialWarningProps): ReactNode {
  const warning = useDialWarning(device, pressedAt);
  if (warning === null) return null;

  function openChat(): void {
    onCloseCard();
    router.navigate(`/chat/${device.id}`);
  }

  return (
    <Banner tone="warning" icon={PhoneOff} message={warning} action={{ label: 'Send a message', onPress: openChat }} />
  );
}
