import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { fixedColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { encodeCode128 } from '@/features/card/code128';

const BAR_HEIGHT = 112;
const MAX_LARGE_ID_LENGTH = 12;

/** Black on white in both color schemes, because many desk scanners cannot read inverted bars. */
export function Barcode({ libraryId }: { libraryId: string }): ReactElement {
  const shape = encodeCode128(libraryId);

  return (
    <View style={styles.panel}>
      {shape && (
        <View accessible role="img" aria-label="Barcode of your library ID">
          <Svg
            width="100%"
            height={BAR_HEIGHT}
            viewBox={`0 0 ${shape.moduleCount} 1`}
            preserveAspectRatio="none"
          >
            <Path d={shape.path} fill={fixedColors.black} />
          </Svg>
        </View>
      )}
      <Text
        variant={libraryId.length > MAX_LARGE_ID_LENGTH ? 'bodyStrong' : 'heading'}
        isCentered
        hasTabularDigits
        selectable
        style={styles.libraryId}
      >
        {libraryId}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.input,
    backgroundColor: fixedColors.white,
  },
  libraryId: { paddingHorizontal: spacing.md, color: fixedColors.black, letterSpacing: 1 },
});
