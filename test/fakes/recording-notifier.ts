import type { SimulatedNotifier } from '@/dev/services/simulated-notifier';

/** Records each call that changes a notice as a Jest mock, and passes it on. */
export function createRecordingNotifier(notifier: SimulatedNotifier) {
  return {
    ...notifier,
    schedule: jest.fn(notifier.schedule),
    cancel: jest.fn(notifier.cancel),
    dismiss: jest.fn(notifier.dismiss),
    registerToken: jest.fn(notifier.registerToken),
    getPending: () => notifier.store.getState().pending,
    getDelivered: () => notifier.store.getState().delivered,
  };
}
