import { blePlx, executeTask } from './native-module-fakes';
import './shared-expo-modules';

import { requireNativeModule } from 'expo';

import { createNativeServices } from '@/services/native/create-native-services';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://library.example.edu';
});

it('does not create the Bluetooth manager, which prompts on iOS', () => {
  createNativeServices();

  expect(blePlx.createClient).not.toHaveBeenCalled();
});

it('defines the region task before returning', async () => {
  const listener = jest.fn();
  createNativeServices().beaconScanner.subscribe(listener);

  await executeTask('beacon-region', { state: 'outside' });

  expect(listener).toHaveBeenCalledWith({ type: 'exit' });
});

it('reads a missing storage key as null', () => {
  expect(createNativeServices().storage.getItem('missing')).toBeNull();
});

it('stores tokens so that a locked phone can read them', async () => {
  const secureStore = requireNativeModule('ExpoSecureStore');

  await createNativeServices().secureStorage.setItem('tokens', 'secret');

  expect(secureStore.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'tokens', {
    keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
