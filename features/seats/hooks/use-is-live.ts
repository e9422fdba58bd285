import { useIsFocused } from '@react-navigation/native';

import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useIsOnline } from '@/hooks/use-is-online';

/** Whether the calling screen is in front of the member and can reach the server. */
export function useIsLive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  return isFocused && isAppActive && isOnline;
}
