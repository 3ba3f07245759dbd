import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../design/banner';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { useHasPermission } from '../family/use-has-permission';
import { describeListLimit } from './describe-list-limit';

/** Explains the card above it. */
export function SectionNote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="label" color="textMuted" style={styles.note}>
      {children}
    </Text>
  );
}

interface LimitNoteProps {
  pluralNoun: string;
  itemCount: number;
  maxCount: number;
}

/** Tells an admin why a full list takes no further item. It is a warning if some items do not fit on the watch. */
export function LimitNote({ pluralNoun, itemCount, maxCount }: LimitNoteProps): ReactNode {
  const canEdit = useHasPermission('manage_watch_settings');
  if (!canEdit || itemCount < maxCount) return null;
  const message = describeListLimit(pluralNoun, itemCount, maxCount);
  return itemCount > maxCount ? (
    <Banner tone="warning" icon={Info} message={message} />
  ) : (
    <SectionNote>{message}</SectionNote>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.tiny } });
