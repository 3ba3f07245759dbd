import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../design/banner';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { useHasPermission } from '../family/use-has-permission';

/** Explains the card above it. */
export function SectionNote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="label" color="textMuted" style={styles.note}>
      {children}
    </Text>
  );
}

/** Tells an admin why a full list takes no further item. */
export function LimitBanner({ message }: { message: string }): ReactNode {
  const canEdit = useHasPermission('manage_watch_settings');
  return canEdit && <Banner tone="primary" icon={Info} message={message} />;
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.tiny } });
