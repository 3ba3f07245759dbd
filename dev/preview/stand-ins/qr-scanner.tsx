import type { QrScanner, QrScannerViewProps } from '@family-safety/mobile/src/platform/qr-scanner';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSimulatedPermission } from './simulated-permission';

interface CameraMessage {
  /** The page around the preview posts this repeatedly while its watch face shows a QR code. */
  qrText?: string;
  hasCameraError?: boolean;
}

function QrScannerView({ onScan, onCameraError }: QrScannerViewProps): ReactNode {
  useEffect(() => {
    function handleMessage({ data }: MessageEvent<CameraMessage | null>): void {
      if (data?.qrText !== undefined) onScan(data.qrText);
      if (data?.hasCameraError) onCameraError();
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onScan, onCameraError]);

  return <View style={[StyleSheet.absoluteFill, { backgroundColor: '#3A4055' }]} />;
}

export const qrScanner: QrScanner = { permission: createSimulatedPermission('camera'), View: QrScannerView };
