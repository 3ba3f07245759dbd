import type { ReactNode } from 'react';
import { SectionHeader } from '../../design/section-header';
import { ListSkeleton, SkeletonBlock } from '../../design/skeleton';
import { radius } from '../../design/tokens';
import { ErrorState } from '../../errors/error-state';
import type { QueryStatus } from '../../errors/query-status';
import { usePlatformServices } from '../../platform/platform-services';
import { OVERVIEW_MAP_HEIGHT } from './zones-overview-map';

/** Replaces the zone list while `query` has no data: its error, or the list's shape. */
export function ZonesFallback({ query }: { query: QueryStatus }): ReactNode {
  const { map } = usePlatformServices();
  if (query.error) return <ErrorState title="We couldn't load the safe zones" query={query} />;
  return (
    <>
      {map && <SkeletonBlock height={OVERVIEW_MAP_HEIGHT} borderRadius={radius.card} />}
      <SectionHeader title="Zones" />
      <ListSkeleton label="Loading safe zones" />
    </>
  );
}
