import type { AlertFilter } from '@family-safety/contract/alerts';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CardSegment } from '../../design/card-segment';
import { SectionHeader } from '../../design/section-header';
import { spacing } from '../../design/tokens';
import { useRefreshControl } from '../../design/use-refresh-control';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useLocaleSettings } from '../../formatting/use-locale-settings';
import { useNow } from '../../formatting/use-now';
import { NextPageFooter } from '../../paging/next-page-footer';
import { usePagedItems } from '../../paging/use-paged-items';
import type { DeviceSummary } from '../devices/device-summary';
import { buildAlertListItems, type AlertListItem } from './alert-list-items';
import { AlertRow } from './alert-row';
import { AlertsEmptyState } from './alerts-empty-state';
import { AlertsFallback } from './alerts-fallback';
import { useCountUnreadAlertsQuery, useListAlertsInfiniteQuery } from './alerts.api';
import { RETENTION_NOTE } from './retention-note';

/** Within this distance of the top, the list scrolls to a new alert. Further down, the visible rows do not move. */
const AUTOSCROLL_THRESHOLD = 100;

interface AlertListProps {
  filter: AlertFilter;
  /** The watches that `filter` includes. */
  devices: DeviceSummary[];
}

export function AlertList({ filter, devices }: AlertListProps): ReactNode {
  const localeSettings = useLocaleSettings();
  const query = useListAlertsInfiniteQuery(filter);
  const unreadCountQuery = useCountUnreadAlertsQuery(filter);
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), unreadCountQuery.refetch()]));
  const { items: alerts, preloadNextPage } = usePagedItems(query);
  const items = useMemo(() => buildAlertListItems(alerts, devices, localeSettings), [alerts, devices, localeSettings]);

  if (!query.currentData) {
    return (
      <ScrollView contentContainerStyle={styles.state}>
        <AlertsFallback query={query} />
      </ScrollView>
    );
  }
  if (items.length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.state}>
        <StaleDataBanner query={query} />
        <AlertsEmptyState devices={devices} />
      </ScrollView>
    );
  }
  return (
    <>
      <View style={styles.banner}>
        <StaleDataBanner query={query.isFetchNextPageError ? undefined : query} />
      </View>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD }}
        refreshControl={refreshControl}
        onEndReached={preloadNextPage}
        ListHeaderComponent={
          <View style={styles.notes}>
            {devices.map((device) => (
              <TimeZoneNote key={device.id} device={device} />
            ))}
          </View>
        }
        ListFooterComponent={
          <NextPageFooter
            query={query}
            buttonLabel="Show earlier alerts"
            endNote={RETENTION_NOTE}
            style={styles.footer}
          />
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

function renderItem({ item }: ListRenderItemInfo<AlertListItem>): ReactElement {
  if (item.type === 'day') return <DayHeader calendarDate={item.calendarDate} timeZone={item.timeZone} />;
  return (
    <CardSegment isFirst={item.isFirstOfDay} isLast={item.isLastOfDay}>
      <AlertRow {...item.localizedAlert} />
    </CardSegment>
  );
}

function DayHeader({ calendarDate, timeZone }: { calendarDate: string; timeZone: string }): ReactNode {
  const { formatRelativeDay } = useDateFormatter(timeZone);
  const now = useNow();
  return <SectionHeader title={formatRelativeDay(calendarDate, now)} />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: spacing.large, paddingTop: spacing.tiny },
  notes: { gap: spacing.small, paddingHorizontal: spacing.tiny, paddingVertical: 3 },
  banner: { paddingHorizontal: spacing.large, paddingVertical: spacing.tiny },
  list: { paddingHorizontal: spacing.large },
  footer: { paddingTop: spacing.tiny, paddingBottom: spacing.xxlarge },
});
