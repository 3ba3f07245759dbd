import type { Device } from '@family-safety/contract/devices';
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

/** In a narrower window, the avatar would leave too little width for the title. */
const MIN_WINDOW_WIDTH_FOR_AVATAR = 360;

/** While the phone is offline, `device.online` can be out of date. */
function describePresence(device: Device, isPhoneOffline: boolean, now: Date): { text: string; color: ColorName } {
  if (device.poweredOff) return { text: 'Watch switched off', color: 'warning' };
  if (isPhoneOffline && device.lastSeenAt !== null) {
    return { text: `Last seen ${formatAge(device.lastSeenAt, now)}`, color: 'textMuted' };
  }
  return device.online ? { text: 'Watch online', color: 'success' } : { text: 'Watch offline', color: 'warning' };
}

export function ThreadHeader({ device, hasBackButton }: { device: Device; hasBackButton: boolean }): ReactNode {
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const presence = describePresence(device, useAppSelector(selectIsOffline), useNow());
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
