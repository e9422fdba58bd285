import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, MIN_TOUCH_TARGET, radii } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { ScalePressable } from './scale-pressable';
import { Text } from './text';

const TRACK_PADDING = 3;

export type SegmentOption<Value> = { value: Value; label: string; count?: number };

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches the content below; `radio` sets a value. */
  optionRole?: 'tab' | 'radio';
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  optionRole = 'tab',
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isTabList = optionRole === 'tab';

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role={optionRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'text'}
              isCentered
              maxFontSizeMultiplier={1.5}
            >
              {option.count ? `${option.label} ${option.count}` : option.label}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.input,
    borderWidth: BORDER_WIDTH,
    padding: TRACK_PADDING,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET - TRACK_PADDING,
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
