import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListSkeleton, SkeletonBlock } from '../../design/skeleton';
import { spacing, typography } from '../../design/tokens';
import { ErrorState } from '../../errors/error-state';
import type { QueryStatus } from '../../errors/query-status';

/** Replaces the alert list while `query` has no data: its error, or the shape of one day's alerts. */
export function AlertsFallback({ query }: { query: QueryStatus }): ReactNode {
  if (query.error) return <ErrorState title="We couldn't load your alerts" query={query} />;
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock width={64} height={typography.labelStrong.lineHeight} />
      <ListSkeleton label="Loading alerts" rowCount={5} />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.medium, paddingTop: spacing.large } });
