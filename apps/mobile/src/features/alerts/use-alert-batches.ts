import type { Alert } from '@family-safety/contract/alerts';
import { SECOND_MS } from '@family-safety/contract/time';
import { useEffect, useEffectEvent } from 'react';
import { useAppSocket } from '../../realtime/app-socket-context';

export const ALERT_BATCH_WINDOW_MS = SECOND_MS;

/**
 * Calls `onBatch` with the alerts that arrive within `ALERT_BATCH_WINDOW_MS` of the first one. A watch that uploads a
 * backlog raises many alerts at once.
 */
export function useAlertBatches(onBatch: (alerts: Alert[]) => void): void {
  const appSocket = useAppSocket();
  const handleBatch = useEffectEvent(onBatch);

  useEffect(() => {
    const pendingAlerts: Alert[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = appSocket.subscribe((event) => {
      if (event.type !== 'alert_created') return;
      pendingAlerts.push(event.alert);
      if (pendingAlerts.length === 1) {
        timer = setTimeout(() => handleBatch(pendingAlerts.splice(0)), ALERT_BATCH_WINDOW_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [appSocket]);
}
