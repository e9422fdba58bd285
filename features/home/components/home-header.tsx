import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { getGreeting } from '@/features/home/greeting';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { useMember } from '@/hooks/use-member';
import { useNow } from '@/hooks/use-now';

// At title size, a longer name does not fit beside the actions on a 320 pt screen.
const MAX_INLINE_NAME_LENGTH = 7;

export function HomeHeader({ children }: { children: ReactNode }): ReactElement {
  const member = useMember();
  const greeting = getGreeting(useNow(), useLibraryTimeZone());
  const title = member?.name.split(' ')[0] ?? 'Carrel';

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="label" color="secondaryText">
          {greeting}
        </Text>
        <Text
          role="heading"
          variant={title.length > MAX_INLINE_NAME_LENGTH ? 'heading' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.6}
        >
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, the actions move to their own line.
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  titles: { flexGrow: 1, flexBasis: 110 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
