import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './theme';
import { spacing } from './tokens';
import { Touchable } from './touchable';

interface StatTileProps {
  icon: LucideIcon;
  tone: Tone;
  /** The screen that the tile opens, such as "Health". */
  title: string;
  value: string;
  /** What `value` counts, such as "steps today". */
  unit: string;
  onPress: () => void;
}

/** A card with one figure. Two share a wrapping row, and each takes a whole row when its text needs it. */
export function StatTile({ icon, tone, title, value, unit, onPress }: StatTileProps): ReactNode {
  return (
    <Touchable label={`${title}, ${value} ${unit}`} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <IconTile icon={icon} tone={tone} />
        <View>
          <Text variant="title">{value}</Text>
          <Text variant="label" color="textMuted" style={styles.caption}>
            {title} · {unit}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '47.5%', maxWidth: '100%' },
  card: { flexGrow: 1, gap: spacing.small },
  caption: { fontSize: 13 },
});
