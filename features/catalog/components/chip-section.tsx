import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';

type ChipSectionProps = ComponentProps<typeof SectionHeader> & { children: ReactNode[] };

/** A heading above chips that wrap. Renders nothing without chips. */
export function ChipSection({ children, ...headerProps }: ChipSectionProps): ReactElement | null {
  if (children.length === 0) return null;

  return (
    <>
      <SectionHeader {...headerProps} />
      <View style={styles.chips}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
