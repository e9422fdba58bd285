import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * The iOS counterpart of `aria-live`, which only Android implements: VoiceOver reads `texts` when
 * they appear or change. A mounted screen that is not focused announces nothing.
 */
export function useAnnouncement(...texts: (string | undefined)[]): void {
  const navigation = use(NavigationContext);
  const announcement = texts.filter(Boolean).join('. ');

  useEffect(() => {
    if (Platform.OS !== 'ios' || announcement === '' || navigation?.isFocused() === false) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
  }, [announcement, navigation]);
}
