import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const TOAST_DURATION_MS = 4_000;
const ACTION_TOAST_DURATION_MS = 8_000;

export type ToastContent = {
  type: 'success' | 'error' | 'info';
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

/** Shows a toast in the topmost `ToastHost` and announces it to screen readers. */
export function showToast(content: ToastContent): void {
  Toast.show({
    type: content.type,
    props: content,
    visibilityTime: content.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.message].filter(Boolean).join('. '),
  );
}
