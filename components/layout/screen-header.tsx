import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';

/** The header does not scroll, so it leaves the space to the content when text is large. */
const MAX_TAB_HEADER_FONT_SCALE = 1.2;

type TabHeaderProps = { eyebrow: string; title: string; trailing?: ReactNode };

/** The large title of a tab. */
export function TabHeader({ eyebrow, title, trailing }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text
          variant="eyebrow"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_TAB_HEADER_FONT_SCALE}
        >
          {eyebrow}
        </Text>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TAB_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

type StackHeaderProps = {
  onBack: () => void;
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
  eyebrow?: string;
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
};

/** The header of a pushed or modal screen. */
export function StackHeader({
  onBack,
  isModal,
  eyebrow,
  title,
  subtitle,
  trailing,
}: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack}
      />
      <View style={styles.titles}>
        {eyebrow !== undefined && (
          <Text variant="eyebrow" color="secondaryText">
            {eyebrow}
          </Text>
        )}
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, pointerEvents: 'box-none' },
  titles: { flex: 1, gap: spacing.xxs, pointerEvents: 'none' },
});
