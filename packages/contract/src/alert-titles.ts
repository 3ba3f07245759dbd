import type { Alert } from './alerts';

/** The sentence that names an alert wherever it is shown, such as "Mai entered School". */
export function formatAlertTitle(alert: Alert, childName: string): string {
  switch (alert.type) {
    case 'sos':
      return `SOS from ${childName}`;
    case 'zone_enter':
      return `${childName} entered ${alert.payload.zoneName}`;
    case 'zone_exit':
      return `${childName} left ${alert.payload.zoneName}`;
  }
}
