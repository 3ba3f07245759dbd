import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { spacing, type ColorName } from '../../design/tokens';

const BUBBLE_RADIUS = 20;
const TAIL_RADIUS = 6;

/** A caption grows less than its bubble, so that large text leaves room for the messages. */
export const MAX_CAPTION_FONT_SCALE = 1.5;

/** `isOwn`: the user sent the message. */
export function Bubble({ isOwn, children }: { isOwn: boolean; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const senderStyle = isOwn
    ? { backgroundColor: colors.primary, borderBottomEndRadius: TAIL_RADIUS }
    : { backgroundColor: colors.surface, borderBottomStartRadius: TAIL_RADIUS };
  return <View style={[styles.bubble, senderStyle]}>{children}</View>;
}

export function BubbleText({ isOwn, text }: { isOwn: boolean; text: string }): ReactNode {
  return (
    <View style={styles.text}>
      <Text selectable color={isOwn ? 'onPrimary' : 'text'}>
        {text}
      </Text>
    </View>
  );
}

/** Aligns a message of the user, and the status below it. */
export function OwnMessageLayout({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.ownMessage}>{children}</View>;
}

interface BubbleStatusProps {
  text: string;
  icon: LucideIcon;
  color?: ColorName;
  iconColor?: ColorName;
}

export function BubbleStatus({
  text,
  icon: Icon,
  color = 'textMuted',
  iconColor = color,
}: BubbleStatusProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.status}>
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE} style={styles.statusText}>
        {text}
      </Text>
      <Icon size={14} color={colors[iconColor]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '100%', borderRadius: BUBBLE_RADIUS, overflow: 'hidden' },
  text: { paddingHorizontal: 14, paddingVertical: 10 },
  ownMessage: { alignItems: 'flex-end', gap: spacing.tiny, paddingStart: spacing.huge + spacing.small },
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, paddingEnd: spacing.tiny },
  statusText: { flexShrink: 1, textAlign: 'right' },
});
