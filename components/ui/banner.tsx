import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** A longer action label wraps, which leaves the width to the message. */
const MAX_ACTION_WIDTH = 72;

type BannerProps = {
  title: string;
  icon: IconName;
  tone?: Tone;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function Banner({ title, icon, tone = 'info', message, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(title, message);

  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.content}
      >
        <Icon name={icon} color={colors[tone]} />
        <View style={styles.texts}>
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={tone}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <ScalePressable
          onPress={() => action.onPress()}
          style={[styles.action, { maxWidth: MAX_ACTION_WIDTH * fontScale }]}
        >
          <Text variant="label" color={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    borderRadius: radii.input,
    paddingHorizontal: spacing.md,
  },
  content: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: spacing.xxs },
  action: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center' },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
