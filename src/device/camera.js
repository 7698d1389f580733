import { Camera, CameraView } from 'expo-camera';

import { getPermissionStatus } from './permissions';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

function QrScannerView({ isTorchOn, onScan, style }) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={style}
    />
  );
}

export const camera = {
  getPermission: async () => getPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  QrScannerView,
};
