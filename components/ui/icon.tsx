import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap | 'chair';

type IconProps = { name: IconName; size?: number; color?: string };

/** Decorative: the control or text beside an icon carries the label. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const fillColor = color ?? colors.text;

  if (name !== 'chair') return <Ionicons aria-hidden name={name} size={size} color={fillColor} />;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill={fillColor}>
        <Rect x={6} y={2} width={12} height={10} rx={3.4} />
        <Rect x={3.5} y={13.4} width={17} height={3.6} rx={1.8} />
        <Rect x={6} y={15} width={2.6} height={7} rx={1.3} />
        <Rect x={15.4} y={15} width={2.6} height={7} rx={1.3} />
      </Svg>
    </View>
  );
}
