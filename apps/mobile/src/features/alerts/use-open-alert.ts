import type { Alert } from '@family-safety/contract/alerts';
import { router } from 'expo-router';
import { useAppDispatch } from '../../store/hooks';
import { alertsApi } from './alerts.api';

/** Returns a function that caches an alert and opens its screen, which therefore shows at once, also offline. */
export function useOpenAlert(): (alert: Alert) => void {
  const dispatch = useAppDispatch();
  return (alert) => {
    dispatch(alertsApi.util.upsertQueryEntries([{ endpointName: 'getAlert', arg: alert.id, value: alert }]));
    router.push(alert.type === 'sos' ? `/sos/${alert.id}` : `/alerts/${alert.id}`);
  };
}
