import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, radius } from '../../design/tokens';
import { Touchable } from '../../design/touchable';

interface ViewerButtonProps {
  label: string;
  icon: LucideIcon;
  /** Without it, the button is disabled. */
  onPress: (() => void) | undefined;
}

/** A round button for the photo viewer, which is dark in both themes. */
export function ViewerButton({ label, icon: Icon, onPress }: ViewerButtonProps): ReactNode {
  return (
    <Touchable label={label} isDisabled={!onPress} onPress={onPress} style={styles.button}>
      <Icon size={22} color={darkColors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: 13, borderRadius: radius.pill, backgroundColor: darkColors.surfaceMuted },
});
