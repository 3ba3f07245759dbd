import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useTheme } from '../../design/theme';
import { MIN_TOUCH_TARGET, radius, shadows, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { ChildAvatar } from '../devices/child-avatar';
import type { DeviceSummary } from '../devices/device-summary';

export interface ChildSelection {
  devices: DeviceSummary[];
  selectedDevice: DeviceSummary;
  onSelect: (deviceId: string) => void;
}

/** A row with one avatar per child. It scrolls sideways, and starts with the selected, ringed one in view. */
export function ChildSelector({ devices, selectedDevice, onSelect }: ChildSelection): ReactNode {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToAvatar({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - MIN_TOUCH_TARGET), animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.selector}
      contentContainerStyle={styles.avatars}
    >
      {devices.map((device) => {
        const isSelected = device.id === selectedDevice.id;
        return (
          <Touchable
            key={device.id}
            role="tab"
            label={device.childName}
            aria-selected={isSelected}
            onPress={() => onSelect(device.id)}
            onLayout={isSelected ? scrollToAvatar : undefined}
            style={[
              styles.target,
              { backgroundColor: colors.surface, borderColor: isSelected ? colors.text : colors.surface },
            ]}
          >
            <ChildAvatar device={device} size={38} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  selector: { flexGrow: 0 },
  avatars: { gap: spacing.small, padding: spacing.large, paddingTop: spacing.small, paddingLeft: spacing.tiny },
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
