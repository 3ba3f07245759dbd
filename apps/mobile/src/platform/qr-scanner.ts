import type { ComponentType } from 'react';
import type { SystemPermission } from './permission';

export interface QrScannerViewProps {
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  onCameraError: () => void;
}

export interface QrScanner {
  permission: SystemPermission;
  /** The camera's picture, filling its parent. The camera runs while the view is mounted. */
  View: ComponentType<QrScannerViewProps>;
}
