import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import type { BarcodeCamera, BarcodeCameraProps } from '@/services/barcode-camera';

export interface FakeCamera {
  BarcodeCamera: BarcodeCamera;
  /** Shows a barcode to the mounted camera, if there is one. */
  scan(digits: string): void;
  /** Makes the mounted camera report that it cannot start. */
  fail(): void;
}

export function createFakeCamera(): FakeCamera {
  let mountedProps: BarcodeCameraProps | null = null;

  function FakeBarcodeCamera(props: BarcodeCameraProps): ReactElement {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    });
    return <View testID="barcode-camera" style={props.style} />;
  }

  return {
    BarcodeCamera: FakeBarcodeCamera,
    scan: (digits) => mountedProps?.onScan(digits),
    fail: () => mountedProps?.onError(),
  };
}
