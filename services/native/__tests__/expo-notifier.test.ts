import './shared-expo-modules';

import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createExpoNotifier } from '@/services/native/expo-notifier';
import { systemClock } from '@/services/native/system-clock';
import type { Notice } from '@/services/notifier';
import { createMemoryStorage } from '@/test/fakes/memory-storage';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

const scheduler = requireNativeModule('ExpoNotificationScheduler');
const emitter = requireNativeModule('ExpoNotificationsEmitter');

const NOW = Date.parse('2027-03-10T01:00:00Z');
const data = { fireAt: NOW + 60_000, channel: 'seat', target: 'seats' } as const;
const notice: Notice = { id: 'seat-warning', title: 'Still here?', body: 'Open Carrel', ...data };

// Android serializes `data` to a string; iOS sends the object.
const nativeData = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
const nativeRequest = {
  identifier: notice.id,
  content: { title: notice.title, body: notice.body, ...nativeData },
};
const nativeResponse = { notification: { date: NOW, request: nativeRequest } };

let lastResponse: typeof nativeResponse | null;

function createNotifier(storage = createMemoryStorage()) {
  return createExpoNotifier(storage, { ...systemClock, now: () => NOW });
}

beforeEach(() => {
  jest.clearAllMocks();
  lastResponse = null;
  emitter.getLastNotificationResponse = jest.fn(() => lastResponse);
  emitter.clearLastNotificationResponse = () => (lastResponse = null);
});

describe('schedule', () => {
  it('passes the id, content, time and channel', async () => {
    await createNotifier().schedule(notice);

    expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
      'seat-warning',
      { title: 'Still here?', body: 'Open Carrel', data, sound: true },
      { type: 'date', timestamp: NOW + 60_000, channelId: 'seat' },
    );
  });

  it.each([-60_000, 0, 1_500])('delivers at once when the delay is %d ms', async (delayMs) => {
    await createNotifier().schedule({ ...notice, fireAt: NOW + delayMs });

    const [, , trigger] = scheduler.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toEqual(Platform.OS === 'ios' ? null : { type: 'channel', channelId: 'seat' });
  });

  it('cancels the pending notice that an immediate one replaces', async () => {
    await createNotifier().schedule({ ...notice, fireAt: NOW });

    expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('seat-warning');
  });
});

describe('listPending', () => {
  it('restores the scheduled notice', async () => {
    scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([nativeRequest]);

    expect(await createNotifier().listPending()).toEqual([notice]);
  });

  it('skips a request without notice data', async () => {
    const request = { identifier: 'other', content: { title: null, body: null } };
    scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);

    expect(await createNotifier().listPending()).toEqual([]);
  });
});

describe('subscribeToTaps', () => {
  it('delivers a tap while the app runs', () => {
    const listener = jest.fn();
    const unsubscribe = createNotifier().subscribeToTaps(listener);

    emitter.emit('onDidReceiveNotificationResponse', nativeResponse);
    unsubscribe();

    expect(listener.mock.calls).toEqual([['seats']]);
  });

  it('delivers the tap that launched the app only once', () => {
    const listener = jest.fn();
    const notifier = createNotifier();
    lastResponse = nativeResponse;

    notifier.subscribeToTaps(listener)();
    notifier.subscribeToTaps(listener)();

    expect(listener.mock.calls).toEqual([['seats']]);
  });
});

describe('registerToken', () => {
  it('returns the same id after a restart', async () => {
    const storage = createMemoryStorage();

    const token = await createNotifier(storage).registerToken();

    expect(await createNotifier(storage).registerToken()).toBe(token);
  });

  it('returns another id on another phone', async () => {
    const token = await createNotifier().registerToken();

    expect(await createNotifier().registerToken()).not.toBe(token);
  });
});
