import type { ReactNode } from 'react';

export function CallLayer(): ReactNode {
  return null;
}
