import { MAX_ZONE_RADIUS_M, MIN_ZONE_RADIUS_M } from '@family-safety/contract/zones';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Field } from '../../design/field';
import { Slider } from '../../design/slider';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { MIN_TOUCH_TARGET, radius, spacing, typography } from '../../design/tokens';
import { calculatePreviewRadiusM, type ZoneControlProps } from './zone-form';

/** The width of the input at the default text size. */
const INPUT_WIDTH = 92;
const MAX_INPUT_FONT_SCALE = 1.5;

/** `end` is exclusive. */
function createRange(start: number, end: number, step: number): number[] {
  return Array.from({ length: (end - start) / step }, (_, index) => start + index * step);
}

/** Most zones are small, so small radii have finer steps and more of the track. */
const RADIUS_STEPS_M = [
  ...createRange(MIN_ZONE_RADIUS_M, 200, 10),
  ...createRange(200, 500, 25),
  ...createRange(500, MAX_ZONE_RADIUS_M, 100),
  MAX_ZONE_RADIUS_M,
];

export function ZoneRadiusField({ control }: ZoneControlProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'radiusText' });
  const { ref, value: radiusText, onChange } = field;
  const { backgroundColor, color } = useTheme().tones[fieldState.error ? 'danger' : 'primary'];
  const radiusM = calculatePreviewRadiusM(radiusText);
  const inputWidth = INPUT_WIDTH * clamp(useWindowDimensions().fontScale, 1, MAX_INPUT_FONT_SCALE);

  return (
    <Field hint="Go wider than the grounds to avoid false alerts." error={fieldState.error?.message}>
      <View style={styles.row}>
        <Text variant="bodyStrong">Radius</Text>
        <View style={{ width: inputWidth }}>
          <View style={[styles.pill, { backgroundColor }]}>
            <Text aria-hidden variant="labelStrong" maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE} style={{ color }}>
              m
            </Text>
          </View>
          <TextInput
            ref={ref}
            aria-label="Radius in metres"
            value={radiusText}
            onChangeText={onChange}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
            style={[styles.input, { color }]}
          />
        </View>
      </View>
      <View style={styles.slider}>
        <Slider
          label="Radius"
          steps={RADIUS_STEPS_M}
          value={radiusM}
          valueText={`${radiusM} metres`}
          onChange={(newRadiusM) => onChange(String(newRadiusM))}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // The pill is drawn behind the input, so that a press anywhere on it, the unit included, focuses the input.
  pill: {
    position: 'absolute',
    top: 7,
    bottom: 7,
    width: '100%',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.large,
    borderRadius: radius.pill,
  },
  input: {
    zIndex: 1,
    height: MIN_TOUCH_TARGET,
    padding: 0,
    paddingRight: 35,
    textAlign: 'right',
    fontFamily: typography.labelStrong.fontFamily,
    fontSize: typography.labelStrong.fontSize,
  },
  // The slider's touch target already has space above and below its track.
  slider: { marginVertical: -spacing.small },
});
