import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { InputBox, type InputBoxProps } from './input-box';
import { LiveText } from './live-text';
import { Text } from './text';

type TextFieldProps = Omit<InputBoxProps, 'isInvalid'> & { label: string; errorMessage?: string };

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="eyebrow" color="secondaryText">
        {label}
      </Text>
      <InputBox aria-label={label} isInvalid={errorMessage !== undefined} {...inputProps} />
      {errorMessage !== undefined && (
        <LiveText role="alert" variant="caption" color="danger">
          {errorMessage}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
