import ArrowDown from 'lucide-react-native/icons/arrow-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { IconButton } from '../../design/icon-button';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { CONTROL_HEIGHT, spacing } from '../../design/tokens';
import type { DateFormatter } from '../../formatting/date-formatter';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import type { DeviceSummary } from '../devices/device-summary';
import { MessageRow } from './message-row';
import { OutboxRow } from './outbox-row';
import type { ThreadItem } from './thread-items';
import type { OlderMessages } from './use-thread-messages';

/** Within this distance of the newest message, the list scrolls to a new one. Further up, the visible rows stay. */
const AUTOSCROLL_THRESHOLD = 120;

interface MessageListProps {
  device: DeviceSummary;
  /** Newest first. */
  items: ThreadItem[];
  olderMessages: OlderMessages;
  /** Notes below the newest message. */
  children: ReactNode;
}

/** The list is inverted, so neither an older page nor the keyboard changes its scroll offset. */
export function MessageList({ device, items, olderMessages, children }: MessageListProps): ReactNode {
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const formatter = useDateFormatter(device.timeZone);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const newestEntryId = items.find((item) => 'entry' in item)?.id;

  useEffect(() => {
    if (newestEntryId !== undefined) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestEntryId]);

  return (
    <>
      <FlatList
        ref={listRef}
        aria-label="Conversation"
        inverted
        data={items}
        renderItem={({ item }) => <ItemRow item={item} device={device} formatter={formatter} />}
        initialNumToRender={15}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setIsScrolledUp(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)}
        onEndReached={olderMessages.hasFailed ? undefined : olderMessages.loadPage}
        ListHeaderComponent={<View style={styles.notes}>{children}</View>}
        ListFooterComponent={<OlderMessagesStatus {...olderMessages} />}
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <View style={styles.scrollButton}>
          <IconButton
            label="Go to the newest message"
            icon={ArrowDown}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </>
  );
}

interface ItemRowProps {
  item: ThreadItem;
  device: DeviceSummary;
  formatter: DateFormatter;
}

const ItemRow = memo(function ItemRow({ item, device, formatter }: ItemRowProps): ReactNode {
  return (
    <View style={[styles.row, item.isFirstOfGroup && styles.firstRowOfGroup]}>
      {item.separatorDate !== null && <DaySeparator calendarDate={item.separatorDate} formatter={formatter} />}
      {'entry' in item ? (
        <OutboxRow entry={item.entry} />
      ) : (
        <MessageRow {...item} device={device} formatter={formatter} />
      )}
    </View>
  );
});

function DaySeparator({ calendarDate, formatter }: { calendarDate: string; formatter: DateFormatter }): ReactNode {
  const now = useNow();
  return (
    <Text role="heading" variant="captionStrong" color="textMuted" isCentered>
      {formatter.formatRelativeDay(calendarDate, now)}
    </Text>
  );
}

function OlderMessagesStatus({ hasMore, hasFailed, loadPage }: OlderMessages): ReactNode {
  const { colors } = useTheme();
  if (!hasMore) return null;
  if (hasFailed) return <Button variant="plain" icon={RefreshCw} label="Load earlier messages" onPress={loadPage} />;
  return <ActivityIndicator aria-label="Loading earlier messages" color={colors.textMuted} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.large, paddingVertical: spacing.small },
  notes: { gap: spacing.small, alignSelf: 'center', maxWidth: '100%', paddingTop: spacing.small },
  row: { gap: spacing.medium, paddingTop: 3 },
  firstRowOfGroup: { paddingTop: spacing.medium },
  spinner: { height: CONTROL_HEIGHT },
  scrollButton: { position: 'absolute', right: spacing.large, bottom: spacing.medium },
});
