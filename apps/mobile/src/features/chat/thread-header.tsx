import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { MIN_TOUCH_TARGET, spacing, type ColorName } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { formatAge } from '../../formatting/durations';
import { useNow } from '../../formatting/use-now';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { CallButtons } from '../calls/call-buttons';
import { ChildAvatar } from '../devices/child-avatar';
import type { DeviceSummary } from '../devices/device-summary';
import { selectDevice } from '../devices/devices.selectors';

/** In a narrower window, the avatar would leave too little width for the title. */
const MIN_WINDOW_WIDTH_FOR_AVATAR = 360;

/** While the phone is offline, `device.online` can be out of date. */
function usePresence(device: DeviceSummary): { text: string; color: ColorName } {
  const now = useNow();
  // Each report changes `lastSeenAt`, so it is selected only while it is shown.
  const lastSeenAt = useAppSelector((state) =>
    selectIsOffline(state) ? selectDevice(state, device.id)?.lastSeenAt : null,
  );
  if (device.poweredOff) return { text: 'Watch switched off', color: 'warning' };
  if (lastSeenAt) return { text: `Last seen ${formatAge(lastSeenAt, now)}`, color: 'textMuted' };
  return device.online ? { text: 'Watch online', color: 'success' } : { text: 'Watch offline', color: 'warning' };
}

export function ThreadHeader({ device, hasBackButton }: { device: DeviceSummary; hasBackButton: boolean }): ReactNode {
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const presence = usePresence(device);
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <Touchable label="Back" onPress={() => router.back()} style={styles.backButton}>
          <ChevronLeft size={26} color={colors.text} />
        </Touchable>
      )}
      {windowWidth >= MIN_WINDOW_WIDTH_FOR_AVATAR && <ChildAvatar device={device} size={42} />}
      <View style={styles.titles}>
        <Text role="heading" variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {device.childName} and family
        </Text>
        <Text variant="caption" color={presence.color} maxFontSizeMultiplier={1.2}>
          {presence.text}
        </Text>
      </View>
      <CallButtons device={device} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET + 2 * spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.small,
    paddingHorizontal: spacing.large,
  },
  backButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.medium,
  },
  titles: { flex: 1 },
});
