import type { Alert } from '@family-safety/contract/alerts';
import { createDateFormatter } from '../../formatting/date-formatter';
import type { LocaleSettings } from '../../platform/locale-settings';
import type { DeviceSummary } from '../devices/device-summary';

/** `calendarDate` and `timeText` are in the time zone of `device`. */
export interface LocalizedAlert {
  alert: Alert;
  device: DeviceSummary;
  calendarDate: string;
  timeText: string;
}

export type AlertListItem =
  | { type: 'day'; key: string; calendarDate: string; timeZone: string }
  | { type: 'alert'; key: string; localizedAlert: LocalizedAlert; isFirstOfDay: boolean; isLastOfDay: boolean };

function localizeAlerts(alerts: Alert[], devices: DeviceSummary[], localeSettings: LocaleSettings): LocalizedAlert[] {
  const childrenByDeviceId = new Map(
    devices.map((device) => [
      device.id,
      { device, formatter: createDateFormatter({ ...localeSettings, timeZone: device.timeZone }) },
    ]),
  );
  return alerts.flatMap((alert) => {
    const child = childrenByDeviceId.get(alert.deviceId);
    if (!child) return [];
    const { device, formatter } = child;
    const calendarDate = formatter.getCalendarDate(alert.occurredAt);
    return { alert, device, calendarDate, timeText: formatter.formatTime(alert.occurredAt) };
  });
}

/** Puts a day item before each day's `alerts`, which are newest first. Omits alerts of a watch not in `devices`. */
export function buildAlertListItems(
  alerts: Alert[],
  devices: DeviceSummary[],
  localeSettings: LocaleSettings,
): AlertListItem[] {
  // The dates of children in different time zones can interleave. The sort is stable, so each day keeps its order.
  const localizedAlerts = localizeAlerts(alerts, devices, localeSettings).sort(
    (first, second) => Date.parse(second.calendarDate) - Date.parse(first.calendarDate),
  );
  return localizedAlerts.flatMap((localizedAlert, alertIndex): AlertListItem[] => {
    const { alert, calendarDate } = localizedAlert;
    const { timeZone } = localizedAlert.device;
    const isFirstOfDay = localizedAlerts[alertIndex - 1]?.calendarDate !== calendarDate;
    const isLastOfDay = localizedAlerts[alertIndex + 1]?.calendarDate !== calendarDate;
    const alertItem: AlertListItem = { type: 'alert', key: alert.id, localizedAlert, isFirstOfDay, isLastOfDay };
    return isFirstOfDay ? [{ type: 'day', key: calendarDate, calendarDate, timeZone }, alertItem] : [alertItem];
  });
}
