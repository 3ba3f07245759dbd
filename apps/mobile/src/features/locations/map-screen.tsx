import type { ReactNode } from 'react';
import { LargeHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { StaleDataBanner } from '../../errors/stale-data-banner';

export function MapScreen(): ReactNode {
  return (
    <ScrollScreen header={<LargeHeader title="Map" />}>
      <StaleDataBanner />
    </ScrollScreen>
  );
}
