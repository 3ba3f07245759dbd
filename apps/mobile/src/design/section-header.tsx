import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { spacing } from './tokens';

/** `detail` is a count such as "3 of 5". */
export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="labelStrong" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="label" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.medium, paddingHorizontal: spacing.tiny, paddingTop: spacing.small },
  title: { flex: 1 },
});
