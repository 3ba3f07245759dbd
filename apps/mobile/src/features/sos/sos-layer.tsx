import type { ReactNode } from 'react';

export function SosLayer(): ReactNode {
  return null;
}
