import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox, inputStyles, type InputBoxProps } from './input-box';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';

const SEARCH_LABEL = 'Search the catalog';
const SEARCH_PLACEHOLDER = 'Title, author or ISBN';

function ScanButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <IconButton icon="barcode-outline" label="Scan an ISBN" variant="plain" onPress={onPress} />
  );
}

type SearchFieldProps = Omit<InputBoxProps, 'icon' | 'trailing'> & {
  value: string;
  onClear: () => void;
  onScanPress: () => void;
};

export function SearchField({
  onClear,
  onScanPress,
  ...inputProps
}: SearchFieldProps): ReactElement {
  return (
    <InputBox
      role="searchbox"
      aria-label={SEARCH_LABEL}
      placeholder={SEARCH_PLACEHOLDER}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        inputProps.value === '' ? (
          <ScanButton onPress={onScanPress} />
        ) : (
          <IconButton icon="close-circle" label="Clear search" variant="plain" onPress={onClear} />
        )
      }
      {...inputProps}
    />
  );
}

type SearchButtonProps = { onPress: () => void; onScanPress: () => void };

/** Looks like an empty `SearchField`, for screens that open Search instead of taking input. */
export function SearchButton({ onPress, onScanPress }: SearchButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[inputStyles.box, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <ScalePressable aria-label={SEARCH_LABEL} onPress={() => onPress()} style={styles.button}>
        <Icon name="search" color={colors.secondaryText} />
        <Text color="secondaryText" numberOfLines={1} style={styles.placeholder}>
          {SEARCH_PLACEHOLDER}
        </Text>
      </ScalePressable>
      <ScanButton onPress={onScanPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  placeholder: { flex: 1, fontSize: 16 },
});
