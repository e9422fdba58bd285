import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { Button, type ButtonProps } from './button';
import { Text } from './text';

type SectionHeaderProps = {
  title: string;
  action?: Omit<ButtonProps, 'variant' | 'size' | 'style'>;
};

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="eyebrow" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="plain" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xxs },
  title: { flex: 1 },
  // The touch target extends into the surrounding gaps instead of making the header taller.
  action: { marginVertical: -12, marginRight: -spacing.md },
});
