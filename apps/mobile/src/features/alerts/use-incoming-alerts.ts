import type { Alert } from '@family-safety/contract/alerts';
import { usePathname } from 'expo-router';
import { useShowToast } from '../../design/toast';
import { formatAge } from '../../formatting/durations';
import { openTab } from '../../navigation/open-tab';
import { api } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { findChildName } from '../devices/find-child-name';
import { useDeviceSummaries } from '../devices/use-device-summaries';
import { describeAlert } from './describe-alert';
import { useAlertBatches } from './use-alert-batches';
import { useOpenAlert } from './use-open-alert';

const ALERTS_TAB_PATH = '/alerts';

/** For each batch of new alerts, refetches once and, unless the Alerts tab is open, shows one toast. */
export function useIncomingAlerts(): void {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const openAlert = useOpenAlert();
  const isAlertsTabOpen = usePathname() === ALERTS_TAB_PATH;
  const { devices } = useDeviceSummaries();

  function showAlertsToast(alerts: Alert[]): void {
    const newestAlert = alerts.reduce((newest, alert) => (alert.occurredAt >= newest.occurredAt ? alert : newest));
    const childName = findChildName(devices, newestAlert.deviceId);
    const { icon, tone, title } = describeAlert(newestAlert, childName);
    const isSingleAlert = alerts.length === 1;
    const countText = isSingleAlert ? 'New alert' : `${alerts.length} new alerts`;
    showToast({
      icon,
      tone,
      title,
      message: `${countText} · ${formatAge(newestAlert.occurredAt, new Date())}`,
      onPress: () => (isSingleAlert ? openAlert(newestAlert) : openTab(ALERTS_TAB_PATH)),
    });
  }

  useAlertBatches((alerts) => {
    dispatch(api.util.invalidateTags(['Alerts']));
    // An SOS has its own full-screen card.
    const toastAlerts = alerts.filter(({ type }) => type !== 'sos');
    if (!isAlertsTabOpen && toastAlerts.length > 0) showAlertsToast(toastAlerts);
  });
}
