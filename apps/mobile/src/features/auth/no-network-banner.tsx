import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { selectHasNetwork } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';

/** Replaces `StaleDataBanner` before sign-in, when there is no cached data and no socket that probes the server. */
export function NoNetworkBanner(): ReactNode {
  const hasNetwork = useAppSelector(selectHasNetwork);
  if (hasNetwork) return null;
  return <Banner tone="warning" icon={WifiOff} message="Offline · connect to sign in" />;
}
