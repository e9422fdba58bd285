import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { shadows } from '@/constants/colors';
import { SCREEN_GUTTER, spacing } from '@/constants/layout';
import type { ToastContent } from '@/lib/toast';

import { Button } from './button';
import { Card } from './card';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const TOAST_ICONS = {
  success: { icon: 'checkmark-circle', tone: 'success' },
  error: { icon: 'alert-circle', tone: 'danger' },
  info: { icon: 'information-circle', tone: 'info' },
} as const;

type ToastCardProps = { content: ToastContent; onDismiss: () => void };

/** A tap on the text dismisses the toast, which may cover a Back button. */
export function ToastCard({ content, onDismiss }: ToastCardProps): ReactElement {
  const { type, title, message, action } = content;
  useAnnouncement(title, message);

  return (
    <View style={styles.container}>
      <Card borderTone={TOAST_ICONS[type].tone} style={styles.card}>
        <IconTile {...TOAST_ICONS[type]} size={38} />
        <Pressable role="alert" aria-live="polite" onPress={() => onDismiss()} style={styles.texts}>
          <Text variant="label">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="secondaryText">
              {message}
            </Text>
          )}
        </Pressable>
        {action && (
          <Button
            label={action.label}
            variant="tinted"
            size="small"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', paddingHorizontal: SCREEN_GUTTER - spacing.xs },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: spacing.xxs },
});
