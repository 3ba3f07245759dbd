import type { Alert } from './alerts';

/** The sentence that names an alert wherever it is shown, such as "Mai entered School". */
export function formatAlertTitle(alert: Alert, childName: string): string {
  switch (alert.type) {
    case 'sos':
      return `SOS from ${childName}`;
    case 'zone_enter':
      return `${childName} ${alert.payload.arrival === 'late' ? 'has now reached' : 'entered'} ${alert.payload.zoneName}`;
    case 'zone_exit':
      return `${childName} left ${alert.payload.zoneName}`;
    case 'arrival_missed':
      return alert.payload.isReporting
        ? `${childName} hasn't reached ${alert.payload.zoneName}`
        : `${childName} may not be at ${alert.payload.zoneName}`;
    case 'low_battery':
      return `${childName}'s battery is low`;
    case 'offline':
      return `${childName}'s watch went offline`;
    case 'watch_removed':
      return `${childName}'s watch was taken off`;
  }
}
