import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from './theme';
import { radius, shadows, spacing } from './tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.large, gap: spacing.medium, borderRadius: radius.card, boxShadow: shadows.card },
});
