import { useState, type ReactElement } from 'react';

import { StackHeader } from '@/components/layout/screen-header';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ScannerView } from '@/features/catalog/components/scanner-view';
import { useCameraPermission } from '@/features/catalog/hooks/use-camera-permission';
import { useOpenSearch } from '@/features/catalog/hooks/use-open-search';
import type { RootScreenProps } from '@/lib/navigation';
import { useRuntime } from '@/providers/runtime-provider';

export function IsbnScannerScreen({ navigation }: RootScreenProps<'IsbnScanner'>): ReactElement {
  const { clock } = useRuntime().services;
  const openSearch = useOpenSearch();
  const { status, requestPermission, openSystemSettings } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  function openIsbnInput(): void {
    navigation.popTo('Tabs', {
      screen: 'Search',
      params: { field: 'isbn', focusRequestId: clock.now() },
    });
  }

  function renderContent(): ReactElement | null {
    if (status === null) return null;
    if (hasCameraFailed) {
      return (
        <ErrorState
          title="The camera didn't start"
          message="Another app may be using it."
          onRetry={() => setHasCameraFailed(false)}
        />
      );
    }
    if (status === 'blocked') {
      return (
        <EmptyState
          icon="camera"
          tone="warning"
          title="Camera access is off"
          message="Turn on the camera for Carrel in your phone's settings to scan barcodes."
          action={{ label: 'Open settings', variant: 'primary', onPress: openSystemSettings }}
        />
      );
    }
    return (
      <EmptyState
        icon="barcode-outline"
        title="Find it by its barcode"
        message="Scan any book to see if the library has it. Carrel takes no photos."
        action={{ label: 'Turn on the camera', variant: 'primary', onPress: requestPermission }}
      />
    );
  }

  if (status === 'granted' && !hasCameraFailed) {
    return (
      <ScannerView
        onIsbnScan={(isbn) => openSearch(isbn, 'isbn')}
        onCameraError={() => setHasCameraFailed(true)}
        onTypePress={openIsbnInput}
        onClose={navigation.goBack}
      />
    );
  }

  return (
    <ScrollScreen
      header={<StackHeader isModal title="Scan an ISBN" onBack={navigation.goBack} />}
      footer={
        <Button label="Type it instead" icon="keypad" variant="outline" onPress={openIsbnInput} />
      }
    >
      {renderContent()}
    </ScrollScreen>
  );
}
