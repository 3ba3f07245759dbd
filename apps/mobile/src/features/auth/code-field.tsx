import { SIGN_IN_CODE_LENGTH } from '@family-safety/contract/auth';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field } from '../../design/field';
import { CharacterBoxes } from './character-boxes';
import { parseCodeInput } from './parse-code-input';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One invisible input covers the boxes, so that autofill, paste and screen readers work with the whole code. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field error={error}>
      <View>
        <CharacterBoxes
          text={code}
          boxCount={SIGN_IN_CODE_LENGTH}
          isFocused={isFocused}
          hasError={error !== undefined}
        />
        {/* `maxLength` would truncate a pasted "123 456", and `caretHidden` would disable Android's paste menu. */}
        <TextInput
          aria-label={`${SIGN_IN_CODE_LENGTH}-digit code`}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onChangeText={(text) => onChange(parseCodeInput(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

// iOS delivers no touches to a view whose opacity is 0.01 or less.
const styles = StyleSheet.create({ input: { opacity: 0.02, color: 'transparent' } });
