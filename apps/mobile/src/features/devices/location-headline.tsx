import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import type { LocationDescription } from './describe-location';

interface LocationHeadlineProps extends LocationDescription {
  leading: ReactNode;
  trailing?: ReactNode;
}

export function LocationHeadline({ headline, detail, leading, trailing }: LocationHeadlineProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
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
