import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { useBoundDevices } from '../devices/use-bound-devices';
import { AlertDetails } from './alert-details';
import { useGetAlertQuery } from './alerts.api';
import { MissingAlert } from './missing-alert';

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
