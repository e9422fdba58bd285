import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { shadows, type Tone } from '@/constants/colors';
import { BORDER_WIDTH, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { ScalePressable } from './scale-pressable';

type CardProps = {
  children: ReactNode;
  /** Makes the whole card one button; it must then contain no other control. */
  onPress?: () => void;
  borderTone?: Tone;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({ onPress, borderTone, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors[borderTone ?? 'border'] },
    style,
  ];

  if (onPress) return <ScalePressable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    padding: spacing.md,
    boxShadow: shadows.card,
  },
});
