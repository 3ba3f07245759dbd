import BellRing from 'lucide-react-native/icons/bell-ring';
import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../design/banner';
import { ChipRow } from '../../design/chip';
import { WatchIllustration } from '../../design/illustrations/watch-illustration';
import { darkColors, spacing } from '../../design/tokens';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { ChildAvatar } from '../devices/child-avatar';
import { BatteryChip, PresenceChips } from '../devices/device-chips';
import type { DeviceProps } from '../devices/device-route';
import { useFormatMember } from '../family/use-format-member';
import type { RemoteCommand } from './use-remote-command';

/** In a shorter window, the picture would push the commands out of view. */
const MIN_WINDOW_HEIGHT_FOR_PICTURE = 750;

type WatchHeroProps = DeviceProps & { ringCommand: RemoteCommand };

/** A picture of the watch, above whether it can be reached. */
export function WatchHero({ device, ringCommand }: WatchHeroProps): ReactNode {
  const hasPicture = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_PICTURE;
  return (
    <>
      {hasPicture && (
        <View style={styles.picture}>
          <WatchPicture device={device} ringCommand={ringCommand} />
        </View>
      )}
      <WatchAvailability device={device} />
    </>
  );
}

function WatchPicture({ device, ringCommand }: WatchHeroProps): ReactNode {
  if (device.poweredOff) {
    return (
      <WatchIllustration tone="neutral">
        <Power size={44} color={darkColors.controlMuted} />
      </WatchIllustration>
    );
  }
  const hasRung = ringCommand.status === 'done';
  return (
    <WatchIllustration tone={hasRung ? 'success' : 'primary'} isPulsing={ringCommand.isInProgress}>
      {hasRung ? <BellRing size={48} color={darkColors.reward} /> : <ChildAvatar device={device} size={64} />}
    </WatchIllustration>
  );
}

function WatchAvailability({ device }: DeviceProps): ReactNode {
  const { formatMoment } = useDateFormatter(device.timeZone);
  const formatMember = useFormatMember();
  const now = useNow();

  if (device.poweredOff) {
    const { userId, at } = device.poweredOff;
    const message = `Powered off by ${formatMember(userId)} ${formatMoment(at, now)}. The watch must be switched on by hand, with its power button.`;
    return <Banner tone="warning" icon={Power} message={message} />;
  }
  return (
    <ChipRow isCentered>
      <PresenceChips device={device} />
      <BatteryChip device={device} />
    </ChipRow>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center', paddingVertical: spacing.tiny } });
