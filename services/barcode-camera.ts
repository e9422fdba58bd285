import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface BarcodeCameraProps {
  /** Called with the digits of an EAN-13 barcode, repeatedly while it is in view. */
  onScan: (digits: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
  isTorchOn?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The rear camera's preview. Mount it only with the `camera` permission. */
export type BarcodeCamera = ComponentType<BarcodeCameraProps>;
