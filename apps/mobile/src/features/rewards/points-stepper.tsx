import { MAX_REWARD_POINTS, MIN_REWARD_POINTS } from '@family-safety/contract/rewards';
import { parseTypedInteger } from '@family-safety/contract/text';
import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field } from '../../design/field';
import { playSelectionHaptic } from '../../design/haptics';
import { useTheme } from '../../design/theme';
import { CONTROL_HEIGHT, radius, spacing, typography } from '../../design/tokens';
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
    <Field error={error}>
      <View style={styles.stepper}>
        <StepButton
          label="Fewer points"
          icon={Minus}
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
          isDisabled={points >= MAX_REWARD_POINTS}
          onPress={() => changePoints(1)}
        />
      </View>
    </Field>
  );
}

interface StepButtonProps {
  label: string;
  icon: LucideIcon;
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({ icon: Icon, ...touchableProps }: StepButtonProps): ReactNode {
  const { backgroundColor, color } = useTheme().tones.primary;
  return (
    <Touchable style={[styles.button, { backgroundColor }]} {...touchableProps}>
      <Icon size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: spacing.small },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  input: {
    width: 104,
    height: CONTROL_HEIGHT,
    padding: 0,
    borderWidth: 1.5,
    borderRadius: radius.control,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    textAlign: 'center',
  },
});
