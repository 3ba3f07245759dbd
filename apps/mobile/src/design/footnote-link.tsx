import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text';
import { MIN_TOUCH_TARGET } from './tokens';
import { Touchable } from './touchable';

interface FootnoteLinkProps {
  text: string;
  actionLabel: string;
  onPress: () => void;
}

/** A secondary fact and the action that changes it, such as "Server: family.example.org · Change". */
export function FootnoteLink({ text, actionLabel, onPress }: FootnoteLinkProps): ReactNode {
  return (
    <Touchable label={`${text}, ${actionLabel}`} onPress={onPress} style={styles.link}>
      <Text variant="label" color="textMuted" isCentered>
        {text} ·{' '}
        <Text variant="labelStrong" color="primary">
          {actionLabel}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' } });
