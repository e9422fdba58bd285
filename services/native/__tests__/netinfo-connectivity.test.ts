import NetInfo from '@react-native-community/netinfo';

import { createNetInfoConnectivity } from '@/services/native/netinfo-connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitState(isConnected: boolean | null, isInternetReachable: boolean | null = null) {
  const [listener] = (NetInfo.addEventListener as jest.Mock).mock.lastCall;
  listener({ isConnected, isInternetReachable });
}

it('is online while the state is unknown', () => {
  const connectivity = createNetInfoConnectivity();

  emitState(null);

  expect(connectivity.isOnline()).toBe(true);
});

it('is online on a network without internet access', () => {
  const connectivity = createNetInfoConnectivity();

  emitState(true, false);

  expect(connectivity.isOnline()).toBe(true);
});

it('notifies only of changes', () => {
  const listener = jest.fn();
  createNetInfoConnectivity().subscribe(listener);

  [true, false, false, true].forEach((isConnected) => emitState(isConnected));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
