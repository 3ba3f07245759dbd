import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../design/tokens';
import { PillButton } from './pill-button';

const QUICK_REPLIES = ['On my way', 'Call me', 'Time to come home', 'Are you OK?', 'Love you'];

export function QuickReplies({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.replies}
    >
      {QUICK_REPLIES.map((text) => (
        <PillButton key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ replies: { gap: 6, paddingHorizontal: spacing.large } });
