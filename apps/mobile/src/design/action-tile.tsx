import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from './count-badge';
import { Text } from './text';
import { useTheme } from './theme';
import { CONTROL_HEIGHT, radius, spacing } from './tokens';
import { Touchable } from './touchable';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  /** The number of unread items behind the tile. */
  badgeCount?: number;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A button with its icon above its label. The tiles of an `ActionTileRow` share its width equally. */
export function ActionTile({ icon: Icon, label, badgeCount = 0, ...touchableProps }: ActionTileProps): ReactNode {
  const { backgroundColor, color } = useTheme().tones.primary;
  return (
    <Touchable
      label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      style={[styles.tile, { backgroundColor }]}
      {...touchableProps}
    >
      <Icon size={20} color={color} />
      <Text variant="labelStrong" color="primary" isCentered maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

export function ActionTileRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.small,
    borderRadius: radius.control,
  },
  badge: { position: 'absolute', top: -spacing.tiny, right: -spacing.tiny },
  row: { flexDirection: 'row', gap: spacing.small },
});
