import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';

import { shadows } from '@/constants/colors';
import { durationsMs, SCREEN_GUTTER, spacing } from '@/constants/layout';
import type { ToastContent } from '@/lib/toast';
import { useRuntime } from '@/providers/runtime-provider';

import { Button } from './button';
import { Card } from './card';
import { IconTile } from './icon-tile';
import { Text } from './text';

const TOAST_ICONS = {
  success: { icon: 'checkmark-circle', tone: 'success' },
  error: { icon: 'alert-circle', tone: 'danger' },
  info: { icon: 'information-circle', tone: 'info' },
} as const;

function renderToast({ isVisible, hide, props }: ToastConfigParams<ToastContent>): ReactNode {
  if (!isVisible) return null;
  const { type, title, message, action } = props;

  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <IconTile {...TOAST_ICONS[type]} size={38} />
        <View accessible role="alert" style={styles.texts}>
          <Text variant="label">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="secondaryText">
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Button
            label={action.label}
            variant="tinted"
            size="small"
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </Card>
    </View>
  );
}

const toastConfig = { success: renderToast, error: renderToast, info: renderToast };

/**
 * Draws toasts and plays the success haptic. A native modal covers the root view, so each sheet
 * renders its own host as its last child. The newest host receives `showToast`.
 */
export function ToastHost(): ReactElement {
  const { haptics } = useRuntime().services;
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const visibleToastRef = useRef<ToastShowParams | null>(null);

  // When a modal closes, its visible toast moves to the host below.
  useEffect(
    () => () => {
      const toast = visibleToastRef.current;
      if (toast) Toast.show({ ...toast, props: { ...toast.props, isTransferred: true } });
    },
    [],
  );

  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + spacing.xxs}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : durationsMs.transition }}
      onShow={(params) => {
        visibleToastRef.current = params;
        if (params.type === 'success' && !params.props.isTransferred) haptics.play('success');
      }}
      onHide={() => {
        visibleToastRef.current = null;
      }}
    />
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
  texts: { flex: 1, gap: spacing.xxs },
});
