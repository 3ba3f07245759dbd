import type { ReactNode } from 'react';
import { Card } from '../../design/card';
import { ChipRow } from '../../design/chip';
import { Skeleton, SkeletonBlock } from '../../design/skeleton';
import { radius } from '../../design/tokens';

export function HomeSkeleton(): ReactNode {
  return (
    <Skeleton label="Loading your family">
      <DeviceCardSkeleton />
      <DeviceCardSkeleton />
    </Skeleton>
  );
}

function DeviceCardSkeleton(): ReactNode {
  return (
    <Card>
      <SkeletonBlock height={116} borderRadius={radius.control} />
      <SkeletonBlock width="55%" height={20} />
      <SkeletonBlock width="70%" height={13} />
      <ChipRow>
        <SkeletonBlock width={136} height={29} borderRadius={radius.control} />
        <SkeletonBlock width={68} height={29} borderRadius={radius.control} />
      </ChipRow>
      <SkeletonBlock height={57} borderRadius={radius.control} />
    </Card>
  );
}
