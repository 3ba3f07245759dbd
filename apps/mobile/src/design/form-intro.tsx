import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { spacing } from './tokens';
import { useTextSpace } from './use-text-space';

interface FormIntroProps {
  icon: LucideIcon;
  title: string;
  /** The text under the title. */
  children: ReactNode;
}

/** Explains a short form. It is compact, so that the field below it stays visible above the keyboard. */
export function FormIntro({ icon, title, children }: FormIntroProps): ReactNode {
  const { isNarrow } = useTextSpace();
  return (
    <View style={styles.intro}>
      <View style={styles.heading}>
        {!isNarrow && <IconTile icon={icon} tone="primary" />}
        <Text role="heading" variant="headline" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.medium, paddingVertical: spacing.medium },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  title: { flex: 1 },
});
