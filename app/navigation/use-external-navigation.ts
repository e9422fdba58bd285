import type { NavigationContainerRef, NavigatorScreenParams } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { RootStackParamList, TabParamList } from '@/lib/navigation';
import { useRuntime } from '@/providers/runtime-provider';
import type { NoticeTarget } from '@/services/notifier';

function getNoticeTab(target: NoticeTarget): NavigatorScreenParams<TabParamList> {
  switch (target) {
    case 'home':
      return { screen: 'Home' };
    case 'seats':
      return { screen: 'Seats' };
    case 'loans':
    case 'holds':
      return { screen: 'MyLibrary', params: { tab: target } };
  }
}

/**
 * Navigates for events from outside the screens: a tapped notice and an expired session.
 * Both are retained until `isReady`, so they also apply at a cold start.
 */
export function useExternalNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const { services, session } = useRuntime();
  const isExpired = useStore(session.store, (state) => state.isExpired);

  useEffect(() => {
    if (!isReady) return;
    return services.notifier.subscribeToTaps((target) =>
      navigation.navigate('Tabs', getNoticeTab(target), { pop: true }),
    );
  }, [isReady, navigation, services]);

  useEffect(() => {
    if (isReady && isExpired) navigation.navigate('SignIn');
  }, [isReady, isExpired, navigation]);
}
