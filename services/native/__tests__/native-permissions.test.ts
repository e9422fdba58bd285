import { beaconRegion, blePlx, emitBluetoothState } from './native-module-fakes';
import './shared-expo-modules';

import { requireNativeModule } from 'expo';
import { PermissionsAndroid, Platform } from 'react-native';

import { createNativePermissions } from '@/services/native/native-permissions';

const location = requireNativeModule('ExpoLocation');
const notificationPermissions = requireNativeModule('ExpoNotificationPermissionsModule');
const channelManager = requireNativeModule('ExpoNotificationChannelManager');

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const PRECISE = Platform.select({
  ios: { ios: { scope: 'whenInUse', accuracy: 'full' } },
  default: { android: { accuracy: 'fine' } } as object,
});
const APPROXIMATE = Platform.select({
  ios: { ios: { scope: 'whenInUse', accuracy: 'reduced' } },
  default: { android: { accuracy: 'coarse' } } as object,
});

beforeEach(() => {
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...PRECISE });
});

afterEach(() => jest.restoreAllMocks());

it.each([
  ['granted', GRANTED],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('reports background location as %s', async (expectedStatus, response) => {
  location.getBackgroundPermissionsAsync.mockResolvedValue(response);

  expect(await createNativePermissions().getStatus('backgroundLocation')).toBe(expectedStatus);
});

it('reports precise location as granted', async () => {
  expect(await createNativePermissions().getStatus('location')).toBe('granted');
});

it('reports approximate location as blocked', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...APPROXIMATE });

  expect(await createNativePermissions().getStatus('location')).toBe('blocked');
});

if (Platform.OS === 'ios') {
  it('reads the Bluetooth status without creating the manager that prompts', async () => {
    beaconRegion.getBluetoothAuthorization.mockReturnValue('undetermined');

    expect(await createNativePermissions().getStatus('bluetooth')).toBe('undetermined');
    expect(blePlx.state).not.toHaveBeenCalled();
  });

  it('resolves a Bluetooth request with the answer to the prompt', async () => {
    blePlx.state.mockResolvedValueOnce('Unknown');
    beaconRegion.getBluetoothAuthorization.mockReturnValue('undetermined');

    const request = createNativePermissions().request('bluetooth');
    await new Promise(setImmediate);
    beaconRegion.getBluetoothAuthorization.mockReturnValue('blocked');
    emitBluetoothState('Unauthorized');

    expect(await request).toBe('blocked');
  });
}

if (Platform.OS === 'android') {
  function setApiLevel(apiLevel: number) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  }

  it('reports Bluetooth as granted before Android 12', async () => {
    setApiLevel(30);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

    expect(await createNativePermissions().getStatus('bluetooth')).toBe('granted');
  });

  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ])('maps the Bluetooth result %s to %s', async (result, expectedStatus) => {
    setApiLevel(34);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(result === 'granted');
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.BLUETOOTH_SCAN': result,
      'android.permission.BLUETOOTH_CONNECT': result,
    } as never);

    expect(await createNativePermissions().request('bluetooth')).toBe(expectedStatus);
  });

  it('reports location as denied when the member leaves it switched off', async () => {
    location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    location.hasServicesEnabledAsync.mockResolvedValue(false);
    location.enableNetworkProviderAsync = jest.fn().mockRejectedValue(new Error('Declined'));

    expect(await createNativePermissions().request('location')).toBe('denied');
    expect(location.enableNetworkProviderAsync).toHaveBeenCalled();
  });

  it('creates the channels before requesting notifications', async () => {
    let channelCount = 0;
    notificationPermissions.requestPermissionsAsync.mockImplementation(async () => {
      channelCount = channelManager.setNotificationChannelAsync.mock.calls.length;
      return GRANTED;
    });

    await createNativePermissions().request('notifications');

    expect(channelCount).toBe(3);
  });
}
