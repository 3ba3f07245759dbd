import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from './haptics';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TOUCH_TARGET, radius, shadows, spacing } from './tokens';
import { Touchable } from './touchable';

/** Like the platform's own control, it stays compact. On iOS, a long press shows a label at full size. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

/** Scrolls sideways when the options do not fit. */
export function SegmentedControl<Value extends string | number>({
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, isDark } = useTheme();
  const selectedStyle = { backgroundColor: isDark ? colors.controlMuted : colors.surface, boxShadow: shadows.card };

  function selectValue(value: Value): void {
    playSelectionHaptic();
    onChange(value);
  }

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
      >
        {options.map(({ value, label }) => (
          <Touchable
            key={value}
            role="tab"
            label={label}
            aria-selected={value === selectedValue}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectValue(value)}
            style={styles.target}
          >
            <View style={[styles.segment, value === selectedValue && selectedStyle]}>
              <Text
                variant="labelStrong"
                color={value === selectedValue ? 'text' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
  options: { flexGrow: 1 },
  target: { flexGrow: 1, minWidth: 88, minHeight: MIN_TOUCH_TARGET, padding: spacing.tiny },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.medium,
    borderRadius: radius.pill,
  },
});
