import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { QrScanner, QrScannerViewProps } from '../platform/qr-scanner';
import { createExpoPermission } from './expo-permission';

function QrScannerView({ onScan, onCameraError }: QrScannerViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onCameraError}
    />
  );
}

export const qrScanner: QrScanner = {
  permission: createExpoPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  View: QrScannerView,
};
