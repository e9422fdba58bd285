import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor: colors[`${tone}Tint`],
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
