import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import type { ColorName } from '@/constants/colors';
import { BORDER_WIDTH } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import type { SeatState } from '@/lib/api-types.generated';

/** `unmatched` is a free seat that the filters exclude; `selected` is also the member's own. */
export type SeatAppearance = SeatState | 'unmatched' | 'selected';

interface MarkStyle {
  background: ColorName;
  foreground: ColorName;
  border?: ColorName;
  icon?: IconName;
}

export const MARK_STYLES: Record<SeatAppearance, MarkStyle> = {
  free: { background: 'primaryTint', foreground: 'primary', border: 'primary' },
  selected: { background: 'primary', foreground: 'onPrimary' },
  unmatched: { background: 'surface', foreground: 'secondaryText', border: 'border' },
  assigned: { background: 'raisedSurface', foreground: 'strongBorder', icon: 'person' },
  away: { background: 'warningTint', foreground: 'warning', icon: 'time' },
  closed: {
    background: 'surface',
    foreground: 'strongBorder',
    border: 'strongBorder',
    icon: 'close',
  },
};

type SeatMarkProps = {
  appearance: SeatAppearance;
  width: number;
  height: number;
  children?: ReactNode;
};

/** The drawing of a seat, in the grid and in the legend. Each state also reads in grayscale. */
export function SeatMark({ appearance, width, height, children }: SeatMarkProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground, border = background, icon } = MARK_STYLES[appearance];

  return (
    <View
      style={[
        styles.mark,
        { width, height, borderRadius: height * 0.3 },
        { backgroundColor: colors[background], borderColor: colors[border] },
        appearance === 'closed' && styles.dashed,
      ]}
    >
      {icon && <Icon name={icon} size={Math.max(12, height * 0.4)} color={colors[foreground]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderWidth: BORDER_WIDTH },
  dashed: { borderStyle: 'dashed' },
});
