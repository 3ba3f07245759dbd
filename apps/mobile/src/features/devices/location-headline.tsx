import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { useTextSpace } from '../../design/use-text-space';
import type { LocationDescription } from './describe-location';

interface LocationHeadlineProps extends LocationDescription {
  leading: ReactNode;
  trailing?: ReactNode;
}

export function LocationHeadline({ headline, detail, leading, trailing }: LocationHeadlineProps): ReactNode {
  const { isNarrow } = useTextSpace();
  return (
    <View style={styles.row}>
      {!isNarrow && leading}
      <View style={styles.texts}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {headline}
        </Text>
        <Text variant="label" color="textMuted">
          {detail}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
});
