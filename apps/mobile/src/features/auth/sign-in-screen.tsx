import type { ReactNode } from 'react';
import { LargeHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { StaleDataBanner } from '../../errors/stale-data-banner';

export function SignInScreen(): ReactNode {
  return (
    <ScrollScreen header={<LargeHeader title="Sign in" />}>
      <StaleDataBanner />
    </ScrollScreen>
  );
}
