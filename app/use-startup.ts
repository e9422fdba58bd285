import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { fontAssets } from '@/constants/typography';
import type { AppRuntime } from '@/providers/runtime-provider';

/** Hides the splash screen and returns true once the fonts and the offline cache are loaded. */
export function useStartup(runtime: AppRuntime): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isCacheRestored, setIsCacheRestored] = useState(false);
  // If a font fails to load, the system font replaces it.
  const isReady = isCacheRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void runtime.ready.then(() => setIsCacheRestored(true));
  }, [runtime]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
