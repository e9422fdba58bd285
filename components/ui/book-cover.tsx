import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fixedColors, shadows } from '@/constants/colors';
import { fontFamilies } from '@/constants/typography';
import { calculateCoverFontSize, getCoverGradient } from '@/utils/covers';
import { getTitleInitials, splitTitle } from '@/utils/titles';

import { DiagonalGradient } from './diagonal-gradient';

export const COVER_SIZES = {
  small: { width: 54, height: 78 },
  medium: { width: 96, height: 138 },
  large: { width: 136, height: 196 },
} as const;

const INITIALS_FONT_SIZE = 20;
const MAX_TITLE_LINE_COUNT = 5;

type BookCoverProps = {
  itemId: string;
  title: string;
  author?: string;
  size?: keyof typeof COVER_SIZES;
};

/** A decorative cover drawn from the title. The small size shows only initials. */
export function BookCover({ itemId, title, author, size = 'small' }: BookCoverProps): ReactElement {
  const { width, height } = COVER_SIZES[size];
  const spineWidth = Math.round(width * 0.07);
  const isSmall = size === 'small';
  const text = isSmall ? getTitleInitials(title) : splitTitle(title).mainTitle;
  const fontSize = isSmall ? INITIALS_FONT_SIZE : calculateCoverFontSize(text, width);

  return (
    <View
      aria-hidden
      style={[styles.corners, { boxShadow: size === 'large' ? shadows.floating : shadows.cover }]}
    >
      <DiagonalGradient
        colors={getCoverGradient(itemId)}
        style={[
          styles.corners,
          styles.cover,
          { width, height, paddingLeft: spineWidth, paddingVertical: height * 0.12 },
        ]}
      >
        <View style={[styles.spine, { width: spineWidth }]} />
        <View style={styles.rule} />
        <Text
          allowFontScaling={false}
          lineBreakStrategyIOS="hangul-word"
          numberOfLines={isSmall ? 1 : MAX_TITLE_LINE_COUNT}
          style={[styles.title, { fontSize, lineHeight: Math.round(fontSize * 1.3) }]}
        >
          {text}
        </Text>
        {author ? (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.author, { fontSize: Math.round(width * 0.07) }]}
          >
            {author}
          </Text>
        ) : (
          <View style={styles.rule} />
        )}
      </DiagonalGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  corners: {
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 4,
    borderTopRightRadius: 10,
    borderBottomRightRadius: 10,
  },
  cover: { alignItems: 'center', justifyContent: 'space-between', overflow: 'hidden' },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: fixedColors.coverSpine,
  },
  rule: { width: '62%', height: 1, backgroundColor: fixedColors.onGradientRule },
  author: { maxWidth: '88%', color: fixedColors.onGradient, fontFamily: fontFamilies.bold },
  title: {
    maxWidth: '92%',
    color: fixedColors.onGradient,
    fontFamily: fontFamilies.serif,
    textAlign: 'center',
  },
});
