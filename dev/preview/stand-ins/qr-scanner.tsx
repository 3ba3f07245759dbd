import type { QrScanner, QrScannerViewProps } from '@family-safety/mobile/src/platform/qr-scanner';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSimulatedPermission } from './simulated-permission';

/** The page around the preview posts `{ qrText }` repeatedly while its watch face shows a QR code. */
function QrScannerView({ onScan }: QrScannerViewProps): ReactNode {
  useEffect(() => {
    function handleMessage({ data }: MessageEvent<{ qrText?: string } | null>): void {
      if (data?.qrText !== undefined) onScan(data.qrText);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onScan]);

  return <View style={[StyleSheet.absoluteFill, { backgroundColor: '#3A4055' }]} />;
}

export const qrScanner: QrScanner = { permission: createSimulatedPermission('camera'), View: QrScannerView };
