import BellRing from 'lucide-react-native/icons/bell-ring';
import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** A picture of the watch, above whether it can be reached. */
export function WatchHero({ device, ringCommand }: DeviceProps & { ringCommand: RemoteCommand }): ReactNode {
  const { formatMoment } = useDateFormatter(device.timeZone);
  const formatMember = useFormatMember();
  const now = useNow();

  if (device.poweredOff) {
    const { userId, at } = device.poweredOff;
    const message = `Powered off by ${formatMember(userId)} ${formatMoment(at, now)}. The watch must be switched on by hand, with its power button.`;
    return (
      <>
        <View style={styles.hero}>
          <WatchIllustration tone="neutral">
            <Power size={44} color={darkColors.controlMuted} />
          </WatchIllustration>
        </View>
        <Banner tone="warning" icon={Power} message={message} />
      </>
    );
  }
  const hasRung = ringCommand.status === 'done';
  return (
    <View style={styles.hero}>
      <WatchIllustration tone={hasRung ? 'success' : 'primary'} isPulsing={hasRung || ringCommand.isInProgress}>
        {hasRung ? <BellRing size={48} color={darkColors.reward} /> : <ChildAvatar device={device} size={64} />}
      </WatchIllustration>
      <View style={styles.chips}>
        <ChipRow isCentered>
          <PresenceChips device={device} />
          <BatteryChip device={device} />
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.large, paddingVertical: spacing.tiny },
  chips: { alignSelf: 'stretch' },
});
