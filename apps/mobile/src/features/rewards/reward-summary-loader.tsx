import type { RewardSummary } from '@family-safety/contract/rewards';
import type { ReactNode } from 'react';
import { Card } from '../../design/card';
import { ScrollScreen } from '../../design/screen';
import { Skeleton, SkeletonBlock } from '../../design/skeleton';
import { CONTROL_HEIGHT, radius } from '../../design/tokens';
import { ErrorState } from '../../errors/error-state';
import { useGetRewardSummaryQuery } from './rewards.api';

interface RewardSummaryLoaderProps {
  deviceId: string;
  header: ReactNode;
  children: (summary: RewardSummary) => ReactNode;
}

/** Renders `children` with the summary. Until there is one, it renders a screen with a skeleton or the error. */
export function RewardSummaryLoader({ deviceId, header, children }: RewardSummaryLoaderProps): ReactNode {
  const query = useGetRewardSummaryQuery(deviceId);
  if (query.currentData) return children(query.currentData);
  return (
    <ScrollScreen header={header}>
      {query.error ? <ErrorState title="We couldn't load the rewards" query={query} /> : <RewardsSkeleton />}
    </ScrollScreen>
  );
}

function RewardsSkeleton(): ReactNode {
  return (
    <Skeleton label="Loading rewards">
      <SkeletonBlock height={167} borderRadius={radius.card} />
      <Card>
        <SkeletonBlock height={CONTROL_HEIGHT} />
        <SkeletonBlock height={CONTROL_HEIGHT} />
        <SkeletonBlock height={CONTROL_HEIGHT} />
        <SkeletonBlock height={19} />
      </Card>
    </Skeleton>
  );
}
