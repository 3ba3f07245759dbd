import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../design/card';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { useTheme, type Tone } from '../../design/theme';
import { spacing } from '../../design/tokens';
import { CommandFeedback } from './command-feedback';
import type { RemoteCommand } from './use-remote-command';

interface CommandCardProps {
  command: RemoteCommand;
  title: string;
  subtitle: string;
  icon: LucideIcon;
  tone: Tone;
  isDisabled?: boolean;
  onPress: () => void;
  /** The command's results. */
  children?: ReactNode;
}

export function CommandCard({
  command,
  icon,
  tone,
  isDisabled = false,
  onPress,
  children,
  ...texts
}: CommandCardProps): ReactNode {
  const { colors } = useTheme();
  const hasDetails = command.status !== 'idle' || command.error !== undefined || Boolean(children);
  return (
    <Card style={styles.card}>
      <ListRow
        {...texts}
        titleColor={tone === 'danger' ? 'danger' : 'primary'}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={command.isInProgress && <ActivityIndicator aria-label="In progress" color={colors.textMuted} />}
        isDisabled={isDisabled || !command.canSend}
        onPress={command.isInProgress ? undefined : onPress}
      />
      {hasDetails && (
        <View style={styles.details}>
          <CommandFeedback command={command} />
          {children}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.tiny, gap: 0 },
  details: { gap: spacing.medium, paddingBottom: spacing.medium },
});
