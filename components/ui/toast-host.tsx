import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';
import { create } from 'zustand';

import { durationsMs, spacing } from '@/constants/layout';
import type { ToastContent } from '@/lib/toast';
import { useRuntime } from '@/providers/runtime-provider';

import { ToastCard } from './toast-card';

type HostState = { hostIds: string[]; visibleToast: ToastShowParams | null };

// Module state, like the library's own registry. `Toast.show` goes to whichever `Toast` rendered
// last, which can be one under a sheet, so only the topmost host mounts one.
const useHostStore = create<HostState>(() => ({ hostIds: [], visibleToast: null }));

/** Returns the function that unregisters `hostId`. */
function registerHost(hostId: string): () => void {
  useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useHostStore.setState(({ hostIds, visibleToast }) => ({
      hostIds: hostIds.filter((id) => id !== hostId),
      visibleToast: hostIds.length > 1 ? visibleToast : null,
    }));
}

function renderToast({ isVisible, hide, props }: ToastConfigParams<ToastContent>): ReactNode {
  return isVisible && <ToastCard content={props} onDismiss={hide} />;
}

const toastConfig = { success: renderToast, error: renderToast, info: renderToast };

function ActiveToastHost(): ReactElement {
  const { haptics } = useRuntime().services;
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  // Takes over the toast that the previous host was showing.
  useLayoutEffect(() => {
    const { visibleToast } = useHostStore.getState();
    if (visibleToast) Toast.show(visibleToast);
  }, []);

  function handleShow(toast: ToastShowParams): void {
    if (toast === useHostStore.getState().visibleToast) return;
    useHostStore.setState({ visibleToast: toast });
    if (toast.type === 'success') haptics.play('success');
  }

  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + spacing.xxs}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : durationsMs.transition }}
      onShow={handleShow}
      onHide={() => useHostStore.setState({ visibleToast: null })}
    />
  );
}

/**
 * Draws toasts and plays the success haptic. A native modal covers the root view, so each sheet
 * renders its own host as its last child.
 */
export function ToastHost(): ReactNode {
  const hostId = useId();
  const isTopmost = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);

  useLayoutEffect(() => registerHost(hostId), [hostId]);

  return isTopmost && <ActiveToastHost />;
}
