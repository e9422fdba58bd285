import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { BORDER_WIDTH, radii, spacing } from '@/constants/layout';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useTheme } from '@/hooks/use-theme';

import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
};

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const isShortScreen = useIsShortScreen();

  return (
    <View
      style={[
        styles.container,
        isShortScreen && styles.compact,
        { borderColor: colors.dashedBorder },
      ]}
    >
      <IconTile icon={icon} tone={tone} size={isShortScreen ? 56 : 96} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondaryText" isCentered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button variant="tinted" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.lg,
    borderRadius: radii.hero,
    borderStyle: 'dashed',
    borderWidth: BORDER_WIDTH,
    paddingHorizontal: spacing.xl,
    paddingVertical: 40,
  },
  compact: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
  action: { maxWidth: '100%', paddingHorizontal: spacing.lg },
});
