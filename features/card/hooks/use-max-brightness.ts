import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useRuntime } from '@/providers/runtime-provider';

/** Keeps the screen at full brightness while it is focused and the app is in the foreground. */
export function useMaxBrightness(): void {
  const { brightness, crashReporter } = useRuntime().services;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    brightness.maximize().catch(crashReporter.recordError);
    return () => void brightness.restore().catch(crashReporter.recordError);
  }, [brightness, crashReporter, isFocused, isAppActive]);
}
