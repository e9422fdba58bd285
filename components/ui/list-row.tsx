import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';

const MIN_TEXT_WIDTH = 100;

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'link';
  'aria-label'?: string;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  role = 'button',
  'aria-label': accessibleName,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // With large text, a trailing badge moves under the texts instead of breaking their words.
  const canWrap = !onPress && !icon && !leading;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View
        style={[styles.texts, canWrap && { minWidth: MIN_TEXT_WIDTH * Math.min(fontScale, 2) }]}
      >
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, canWrap && styles.wrappingRow]}>
        {content}
        {trailing}
      </View>
    );
  }

  return (
    <ScalePressable
      role={role}
      aria-label={accessibleName ?? (subtitle ? `${title}, ${subtitle}` : title)}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {trailing ?? (
        <Icon
          name={role === 'link' ? 'open-outline' : 'chevron-forward'}
          size={18}
          color={colors.secondaryText}
        />
      )}
    </ScalePressable>
  );
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();

  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.sm,
  },
  wrappingRow: { flexWrap: 'wrap' },
  texts: { flex: 1, gap: 1 },
  group: { paddingVertical: 4 },
  divider: { height: 1 },
});
