import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ToastHost } from '@/components/ui/toast-host';
import { useMemberSync } from '@/features/auth/hooks/use-member-sync';
import { useTheme } from '@/hooks/use-theme';
import { RuntimeProvider, type AppRuntime } from '@/providers/runtime-provider';
import { ThemeProvider } from '@/providers/theme-provider';

import { ErrorBoundary } from './error-boundary';
import { RootNavigator } from './navigation/root-navigator';
import { useErrorToasts } from './use-error-toasts';
import { useStartup } from './use-startup';

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}

function AppContent(): ReactElement {
  useErrorToasts();
  useMemberSync();

  return (
    <>
      <RootNavigator />
      <ToastHost />
    </>
  );
}

export function App({ runtime }: { runtime: AppRuntime }): ReactElement | null {
  const appearance = useStore(runtime.settingsStore, (settings) => settings.appearance);
  const isReady = useStartup(runtime);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider appearance={appearance}>
          <ThemedStatusBar />
          <RuntimeProvider runtime={runtime}>
            <ErrorBoundary runtime={runtime}>
              <AppContent />
            </ErrorBoundary>
          </RuntimeProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
