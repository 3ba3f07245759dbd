import type { ReactNode } from 'react';

export function NotificationsSection(): ReactNode {
  return null;
}
