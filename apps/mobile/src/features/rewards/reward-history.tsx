import { FlashList } from '@shopify/flash-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardSegment } from '../../design/card-segment';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { SectionHeader } from '../../design/section-header';
import { ListSkeleton } from '../../design/skeleton';
import { spacing } from '../../design/tokens';
import { useRefreshControl } from '../../design/use-refresh-control';
import { ErrorState } from '../../errors/error-state';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { NextPageFooter } from '../../paging/next-page-footer';
import { usePagedItems } from '../../paging/use-paged-items';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { RewardEntryRow } from './reward-entry-row';
import { useListRewardEntriesInfiniteQuery } from './rewards.api';

/** Keeps the Send button, which follows the two fields, visible above the keyboard. */
const FOCUSED_FIELD_MARGIN = 160;

function FormScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView {...props} bottomOffset={FOCUSED_FIELD_MARGIN} />;
}

interface RewardHistoryProps extends DeviceSummaryProps {
  onRefresh: () => Promise<unknown>;
  /** The cards that scroll above the history. */
  children: ReactNode;
}

export function RewardHistory({ device, onRefresh, children }: RewardHistoryProps): ReactNode {
  const insets = useSafeAreaInsets();
  const query = useListRewardEntriesInfiniteQuery(device.id);
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh()]));
  const { items: entries, preloadNextPage } = usePagedItems(query);

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item: entry, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          <RewardEntryRow entry={entry} timeZone={device.timeZone} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeader title="History" />
          <TimeZoneNote device={device} />
          {entries.length === 0 && <HistoryFallback device={device} />}
        </View>
      }
      ListFooterComponent={<NextPageFooter query={query} buttonLabel="Show earlier rewards" />}
      onEndReached={preloadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={FormScrollView}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.large, paddingBottom: insets.bottom + spacing.large }}
    />
  );
}

function HistoryFallback({ device }: DeviceSummaryProps): ReactNode {
  const query = useListRewardEntriesInfiniteQuery(device.id);
  if (query.currentData) {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon={Sparkles} tone="warning" />}
          title="No points yet"
          subtitle={`Send ${device.childName} the first ones to say well done.`}
        />
      </ListCard>
    );
  }
  if (query.error) return <ErrorState title="We couldn't load the history" query={query} />;
  return <ListSkeleton label="Loading history" />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium, paddingTop: spacing.tiny },
});
