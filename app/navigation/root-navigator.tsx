import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';

import { IsbnScannerScreen } from '@/app/screens/isbn-scanner-screen';
import { ItemDetailScreen } from '@/app/screens/item-detail-screen';
import { LibraryCardScreen } from '@/app/screens/library-card-screen';
import { PermissionsScreen } from '@/app/screens/permissions-screen';
import { RoomScreen } from '@/app/screens/room-screen';
import { SignInScreen } from '@/app/screens/sign-in-screen';
import { useTheme } from '@/hooks/use-theme';
import type { RootStackParamList } from '@/lib/navigation';
import type { Theme } from '@/providers/theme-provider';

import { TabNavigator } from './tab-navigator';
import { useExternalNavigation } from './use-external-navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Not a native modal, which would cover the root view's toasts on iOS.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
};

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, background, surface, text, border } = colors;
  return { ...base, colors: { ...base.colors, primary, background, card: surface, text, border } };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useExternalNavigation(navigation, isReady);

  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Permissions" component={PermissionsScreen} />
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="Room" component={RoomScreen} />
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="LibraryCard" component={LibraryCardScreen} />
          <Stack.Screen name="IsbnScanner" component={IsbnScannerScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
