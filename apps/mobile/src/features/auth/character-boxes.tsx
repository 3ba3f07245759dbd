import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFieldBoxStyle } from '../../design/field';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';

interface CharacterBoxesProps {
  text: string;
  boxCount: number;
  /** Highlights the box that receives the next character. */
  isFocused: boolean;
  hasError: boolean;
}

/** Draws one box per character. Screen readers skip it, and read the input that it represents. */
export function CharacterBoxes({ text, boxCount, isFocused, hasError }: CharacterBoxesProps): ReactNode {
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: boxCount }, (_, boxIndex) => (
        <CharacterBox
          key={boxIndex}
          character={text.charAt(boxIndex)}
          isFocused={isFocused && boxIndex === text.length}
          hasError={hasError}
        />
      ))}
    </View>
  );
}

interface CharacterBoxProps {
  character: string;
  isFocused: boolean;
  hasError: boolean;
}

function CharacterBox({ character, isFocused, hasError }: CharacterBoxProps): ReactNode {
  const { colors } = useTheme();
  const boxStyle = useFieldBoxStyle({ isFocused, hasError });
  return (
    <View style={[boxStyle, styles.box]}>
      {isFocused ? (
        <View style={[styles.caret, { backgroundColor: colors.primary }]} />
      ) : (
        <Text variant="headline" maxFontSizeMultiplier={1.5}>
          {character}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  box: { flex: 1, minHeight: 62, justifyContent: 'center', paddingHorizontal: 0 },
  caret: { width: 2, height: 26, borderRadius: radius.pill },
});
