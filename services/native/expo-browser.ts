import * as WebBrowser from 'expo-web-browser';

import type { InAppBrowser } from '@/services/in-app-browser';

export const expoBrowser: InAppBrowser = {
  async open(url) {
    await WebBrowser.openBrowserAsync(url, { dismissButtonStyle: 'close' });
  },
};
