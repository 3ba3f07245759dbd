import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { ValueButton } from '../../design/value-button';
import type { ZoneControlProps } from './zone-form';

/** Explains the map's gestures, and offers the alternative to them. */
export function ZoneMapHint({
  control,
  onTypeCoordinates,
}: ZoneControlProps & { onTypeCoordinates: () => void }): ReactNode {
  const hasCenter = useWatch({ control, name: 'centerText' }) !== '';
  return (
    <View style={styles.row}>
      <Text variant="label" color="textMuted" style={styles.hint}>
        {hasCenter ? 'To move the zone, tap the map or hold and drag the pin.' : 'Tap the place on the map.'}
      </Text>
      <ValueButton label="Type the centre" text="Coordinates" onPress={onTypeCoordinates} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.medium,
    rowGap: spacing.small,
  },
  hint: { flexGrow: 1, flexBasis: 160 },
});
