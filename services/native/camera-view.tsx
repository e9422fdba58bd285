import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';

import type { BarcodeCameraProps } from '@/services/barcode-camera';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13'] };

export function ExpoBarcodeCamera({
  onScan,
  onError,
  isTorchOn = false,
  style,
}: BarcodeCameraProps): ReactElement {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}
