import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { LiveText } from '@/components/ui/live-text';
import { Text } from '@/components/ui/text';
import { fixedColors } from '@/constants/colors';
import { radii, SCREEN_GUTTER, spacing } from '@/constants/layout';
import { isIsbnBarcode } from '@/features/catalog/search-criteria';
import { useRuntime } from '@/providers/runtime-provider';

type ScannerViewProps = {
  /** Called once, with the first ISBN in view. */
  onIsbnScan: (isbn: string) => void;
  onCameraError: () => void;
  onTypePress: () => void;
  onClose: () => void;
};

export function ScannerView({
  onIsbnScan,
  onCameraError,
  onTypePress,
  onClose,
}: ScannerViewProps): ReactElement {
  const { BarcodeCamera, haptics } = useRuntime().services;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasScannedRef = useRef(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasSeenOtherBarcode, setHasSeenOtherBarcode] = useState(false);

  function handleScan(digits: string): void {
    if (hasScannedRef.current) return;
    if (!isIsbnBarcode(digits)) {
      setHasSeenOtherBarcode(true);
      return;
    }
    hasScannedRef.current = true;
    haptics.play('success');
    onIsbnScan(digits);
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <BarcodeCamera
        isTorchOn={isTorchOn}
        onScan={handleScan}
        onError={onCameraError}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.bar, styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton icon="close" label="Close" variant="translucent" onPress={onClose} />
        <Text role="heading" variant="cardTitle" isCentered style={[styles.text, styles.title]}>
          Scan an ISBN
        </Text>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={isTorchOn ? 'Turn off the light' : 'Turn on the light'}
          variant="translucent"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <View style={styles.viewfinder}>
        <View style={styles.frame}>
          <View style={styles.guideLine} />
        </View>
      </View>
      <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        <LiveText isCentered style={styles.text}>
          {hasSeenOtherBarcode
            ? "That barcode isn't an ISBN. Look for the one that starts with 978 or 979."
            : 'Point the camera at the barcode on the back of the book.'}
        </LiveText>
        <Button label="Type it instead" icon="keypad" variant="inverse" onPress={onTypePress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.black },
  bar: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.md,
    backgroundColor: fixedColors.cameraScrim,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  text: { color: fixedColors.white },
  viewfinder: { flex: 1, justifyContent: 'center', paddingHorizontal: 2 * SCREEN_GUTTER },
  frame: {
    aspectRatio: 1.6,
    justifyContent: 'center',
    borderColor: fixedColors.white,
    borderRadius: radii.card,
    borderWidth: 3,
    paddingHorizontal: spacing.lg,
  },
  guideLine: { height: 2, borderRadius: radii.pill, backgroundColor: fixedColors.mint },
});
