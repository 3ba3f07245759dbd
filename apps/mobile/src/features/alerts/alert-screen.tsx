import { Redirect, useLocalSearchParams } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Button } from '../../design/button';
import { EmptyState } from '../../design/empty-state';
import { StackHeader } from '../../design/headers';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { ScrollScreen } from '../../design/screen';
import { Skeleton, SkeletonBlock } from '../../design/skeleton';
import { radius } from '../../design/tokens';
import { getErrorCode, type ApiErrorCode } from '../../errors/api-error';
import { ErrorState } from '../../errors/error-state';
import type { QueryStatus } from '../../errors/query-status';
import { openTab } from '../../navigation/open-tab';
import { useBoundDevices } from '../devices/use-bound-devices';
import { AlertDetails } from './alert-details';
import { RETENTION_NOTE } from './alert-list-footer';
import { useGetAlertQuery } from './alerts.api';

/** `invalid_input` is the answer to a link whose `alertId` is not a UUID. */
const MISSING_ALERT_CODES: ApiErrorCode[] = ['not_found', 'invalid_input'];

export function AlertScreen(): ReactNode {
  const { alertId } = useLocalSearchParams<{ alertId: string }>();
  const alertQuery = useGetAlertQuery(alertId);
  const { devices, query: devicesQuery } = useBoundDevices();
  const alert = alertQuery.currentData;
  const device = devices?.find(({ id }) => id === alert?.deviceId);

  if (alert?.type === 'sos') return <Redirect href={`/sos/${alert.id}`} />;
  if (alert && device) return <AlertDetails alert={alert} device={device} />;
  return (
    <ScrollScreen header={<StackHeader title="Alert" />}>
      <MissingAlert query={alert ? devicesQuery : alertQuery} />
    </ScrollScreen>
  );
}

function MissingAlert({ query }: { query: QueryStatus }): ReactNode {
  if (query.error && !MISSING_ALERT_CODES.includes(getErrorCode(query.error))) {
    return <ErrorState title="We couldn't load this alert" query={query} />;
  }
  if (!query.error && query.isFetching) {
    return (
      <Skeleton label="Loading the alert">
        <SkeletonBlock height={120} borderRadius={radius.card} />
        <SkeletonBlock height={440} borderRadius={radius.card} />
      </Skeleton>
    );
  }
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
