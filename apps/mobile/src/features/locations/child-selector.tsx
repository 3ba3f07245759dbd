import type { Device } from '@family-safety/contract/devices';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { MIN_TOUCH_TARGET, radius, shadows, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { ChildAvatar } from '../devices/child-avatar';

export interface ChildSelection {
  devices: Device[];
  selectedDevice: Device;
  onSelect: (deviceId: string) => void;
}

/** A row with one pill per child. It scrolls sideways, and starts with the selected child in view. */
export function ChildSelector({ devices, selectedDevice, onSelect }: ChildSelection): ReactNode {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToPill({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - MIN_TOUCH_TARGET), animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.selector}
      contentContainerStyle={styles.pills}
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
            onLayout={isSelected ? scrollToPill : undefined}
            style={[styles.pill, { backgroundColor: isSelected ? colors.text : colors.surface }]}
          >
            <ChildAvatar device={device} size={34} />
            <Text
              variant="labelStrong"
              color={isSelected ? 'surface' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {device.childName}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  selector: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  pills: { gap: spacing.small, padding: spacing.large, paddingTop: spacing.small },
  pill: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: 7,
    paddingRight: spacing.large,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
