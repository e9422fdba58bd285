import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';

import { BORDER_WIDTH, INPUT_HEIGHT, radii, spacing } from '@/constants/layout';
import { fontFamilies } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';

export type InputBoxProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInputInstance>;
  icon?: IconName;
  /** A plain `IconButton` at the end of the box. */
  trailing?: ReactNode;
  isInvalid?: boolean;
};

/** The bordered input inside `TextField` and `SearchField`. */
export function InputBox({
  icon,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <View
      style={[
        inputStyles.box,
        styles.box,
        {
          backgroundColor: colors.surface,
          borderColor: isInvalid ? colors.danger : validBorderColor,
        },
      ]}
    >
      {icon && <Icon name={icon} color={colors.secondaryText} />}
      <TextInput
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

/** Shared with `SearchButton`, which looks like an input. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: INPUT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: BORDER_WIDTH,
    paddingRight: 4,
  },
});

const styles = StyleSheet.create({
  box: { gap: spacing.sm, paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    // The border of the box is the focus indicator.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
