import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Button } from '../../design/button';
import { EmptyState } from '../../design/empty-state';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { getErrorCode, type ApiErrorCode } from '../../errors/api-error';
import { ErrorState } from '../../errors/error-state';
import type { QueryStatus } from '../../errors/query-status';
import { openTab } from '../../navigation/open-tab';
import { AlertSkeleton } from './alert-skeleton';
import { RETENTION_NOTE } from './retention-note';

/** `invalid_input` is the answer to a link whose `alertId` is not a UUID. */
const MISSING_ALERT_CODES: ApiErrorCode[] = ['not_found', 'invalid_input'];

/** The loading, error and not-found states of a screen that shows one alert. */
export function MissingAlert({ query }: { query: QueryStatus }): ReactNode {
  if (query.error && !MISSING_ALERT_CODES.includes(getErrorCode(query.error))) {
    return <ErrorState title="We couldn't load this alert" query={query} />;
  }
  if (!query.error && query.isFetching) return <AlertSkeleton />;
  return (
    <EmptyState
      illustration={<IconIllustration icon={BellOff} tone="primary" />}
      title="This alert is no longer here"
      message={RETENTION_NOTE}
    >
      <Button label="See all alerts" onPress={() => openTab('/alerts')} />
    </EmptyState>
  );
}
