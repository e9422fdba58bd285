import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollScreen } from '@/components/layout/scroll-screen';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  return (
    <ScrollScreen footer={<Button label="Back to Home" icon="refresh" onPress={onRestart} />}>
      <View style={styles.content}>
        <IconTile icon="construct" tone="warning" size={112} />
        <Text role="heading" variant="title" isCentered>
          Something went wrong
        </Text>
        <Text color="secondaryText" isCentered>
          {"Carrel couldn't show this screen. Your seat, loans and holds are not affected."}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
