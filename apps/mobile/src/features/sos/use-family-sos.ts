import { shallowEqual } from 'react-redux';
import { useAutomaticRetry } from '../../errors/use-automatic-retry';
import { useAppSelector } from '../../store/hooks';
import { selectDevice } from '../devices/devices.selectors';
import { useDeviceSummaries } from '../devices/use-device-summaries';
import { buildSos, type Sos } from './describe-sos';
import { useListUnresolvedSosQuery } from './sos.api';

/** The family's unresolved SOS, oldest first. The card offers no Retry, so failed requests are repeated. */
export function useFamilySos(): Sos[] {
  const alertsQuery = useListUnresolvedSosQuery();
  const alerts = alertsQuery.data ?? [];
  const { query: devicesQuery } = useDeviceSummaries({ skip: alerts.length === 0 });
  const sosDevices = useAppSelector(
    (state) => alerts.flatMap(({ deviceId }) => selectDevice(state, deviceId) ?? []),
    shallowEqual,
  );
  useAutomaticRetry(alertsQuery);
  useAutomaticRetry(devicesQuery);
  return alerts.map((alert) => buildSos(alert, sosDevices));
}
