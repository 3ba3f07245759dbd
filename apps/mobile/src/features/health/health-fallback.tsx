import type { ReactNode } from 'react';
import { Card } from '../../design/card';
import { Skeleton, SkeletonBlock } from '../../design/skeleton';
import { ErrorState } from '../../errors/error-state';
import type { QueryStatus } from '../../errors/query-status';
import type { PeriodUnit } from './use-health-period';

/** The height of what follows the heading of the steps, sleep and exercise cards. */
const CARD_BODY_HEIGHTS = { day: [96, 96, 96], week: [199, 167, 167] };

/** Replaces the cards while `query` has no data: its error, or the cards' shape. */
export function HealthFallback({ query, unit }: { query: QueryStatus; unit: PeriodUnit }): ReactNode {
  if (query.error) return <ErrorState title={`We couldn't load this ${unit}`} query={query} />;
  return (
    <Skeleton label="Loading health">
      {CARD_BODY_HEIGHTS[unit].map((bodyHeight, cardIndex) => (
        <Card key={cardIndex}>
          <SkeletonBlock width="45%" height={50} />
          <SkeletonBlock height={bodyHeight} />
        </Card>
      ))}
    </Skeleton>
  );
}
