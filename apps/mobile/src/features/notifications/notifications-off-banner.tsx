import type { ReactNode } from 'react';

export function NotificationsOffBanner(): ReactNode {
  return null;
}
