import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createAppRuntime } from '@/app/create-app-runtime';
import { createNativeServices } from '@/services/native/create-native-services';

void SplashScreen.preventAutoHideAsync();

// Module scope, because a background wake runs this file without mounting the root component.
const runtime = createAppRuntime(createNativeServices());

registerRootComponent(() => createElement(App, { runtime }));
