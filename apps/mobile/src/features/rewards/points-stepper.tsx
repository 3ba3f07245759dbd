import { MAX_REWARD_POINTS, MIN_REWARD_POINTS } from '@family-safety/contract/rewards';
import { parseTypedInteger } from '@family-safety/contract/text';
import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field } from '../../design/field';
import { playSelectionHaptic } from '../../design/haptics';
import { useTheme, type Tone } from '../../design/theme';
import { CONTROL_HEIGHT, MIN_TOUCH_TARGET, radius, spacing, typography } from '../../design/tokens';
import { Touchable } from '../../design/touchable';

interface PointsStepperProps {
  text: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** The buttons keep the number in the valid range. A typed number can be outside it. */
export function PointsStepper({ text, error, onChangeText }: PointsStepperProps): ReactNode {
  const { colors } = useTheme();
  const points = parseTypedInteger(text) || 0;

  function changePoints(difference: number): void {
    playSelectionHaptic();
    onChangeText(String(Math.min(MAX_REWARD_POINTS, Math.max(MIN_REWARD_POINTS, points + difference))));
  }

  return (
    <View style={styles.field}>
      <Field error={error}>
        <View style={styles.stepper}>
          <StepButton
            label="Fewer points"
            icon={Minus}
            tone="neutral"
            isDisabled={points <= MIN_REWARD_POINTS}
            onPress={() => changePoints(-1)}
          />
          <TextInput
            aria-label="Points to send"
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={1.4}
            cursorColor={colors.primary}
            value={text}
            onChangeText={onChangeText}
            style={[
              styles.input,
              { color: colors.text, borderColor: error === undefined ? colors.border : colors.danger },
            ]}
          />
          <StepButton
            label="More points"
            icon={Plus}
            tone="primary"
            isDisabled={points >= MAX_REWARD_POINTS}
            onPress={() => changePoints(1)}
          />
        </View>
      </Field>
    </View>
  );
}

interface StepButtonProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({ icon: Icon, tone, ...touchableProps }: StepButtonProps): ReactNode {
  const { backgroundColor, color } = useTheme().tones[tone];
  return (
    <Touchable style={[styles.button, { backgroundColor }]} {...touchableProps}>
      <Icon size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'center', maxWidth: '100%' },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.medium },
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  input: {
    width: 76,
    height: CONTROL_HEIGHT,
    padding: 0,
    borderBottomWidth: 2,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    textAlign: 'center',
  },
});
