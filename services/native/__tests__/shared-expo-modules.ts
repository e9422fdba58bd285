/**
 * Import this file first. jest-expo returns a new mock from each `requireNativeModule` call; this
 * returns the same one, so a test controls the native module under a library's real JavaScript.
 */
const nativeModules: Record<string, object> = {
  // jest-expo has no mocks of these Android modules.
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
};

jest.doMock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    // jest-expo simulates Expo Go, in which expo-notifications logs a warning.
    isRunningInExpoGo: () => false,
    requireNativeModule: (name: string) => (nativeModules[name] ??= expo.requireNativeModule(name)),
  };
});

export {};
