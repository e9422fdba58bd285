import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { fixedColors } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';

import { ListRow, type ListRowProps } from './list-row';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Unlike View, Switch does not convert aria-label for the native control.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          trackColor={{ false: colors.strongBorder, true: colors.primary }}
          thumbColor={fixedColors.white}
          hitSlop={8}
        />
      }
    />
  );
}
