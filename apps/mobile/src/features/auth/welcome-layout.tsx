import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../design/screen';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { spacing } from '../../design/tokens';
import { useTextSpace } from '../../design/use-text-space';
import { NoNetworkBanner } from './no-network-banner';
import { WelcomeIllustration } from './welcome-illustration';

// Keeps a two-line error and the button under the focused field visible above the keyboard.
const FOCUSED_FIELD_MARGIN = 140;

/** The illustration and headline of the first screen, above `children`. The illustration takes the spare height. */
export function WelcomeLayout({ message, children }: { message: string; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { isShort } = useTextSpace();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_MARGIN}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.medium }]}
      >
        {isShort ? <View style={{ height: insets.top + spacing.large }} /> : <WelcomeIllustration />}
        <View style={styles.form}>
          <View style={styles.texts}>
            <Text role="heading" variant="display">
              Close to your child, wherever they are
            </Text>
            <Text color="textMuted">{message}</Text>
          </View>
          <NoNetworkBanner />
          {children}
        </View>
      </KeyboardAwareScrollView>
      {/* The keyboard or large text lets the headline scroll under the status bar. */}
      {(isKeyboardVisible || isShort) && (
        <View style={[styles.statusBarBackground, { height: insets.top, backgroundColor: colors.background }]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: { gap: spacing.medium, paddingHorizontal: spacing.xlarge },
  texts: { gap: spacing.small, paddingBottom: spacing.small },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
});
