import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { ChildAvatar } from '../devices/child-avatar';
import type { DeviceProps } from '../devices/device-route';
import { useLocationDescription } from '../devices/use-location-description';

export const LocationSummary = memo(function LocationSummary({ device }: DeviceProps): ReactNode {
  const { headline, detail } = useLocationDescription(device);
  return (
    <View style={styles.summary}>
      <ChildAvatar device={device} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {headline}
        </Text>
        <Text variant="label" color="textMuted">
          {detail}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
});
