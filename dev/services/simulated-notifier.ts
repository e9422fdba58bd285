import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/services/clock';
import type { Notice, NoticeTarget, Notifier } from '@/services/notifier';
import type { Unsubscribe } from '@/services/subscription';

export interface DeliveredNotice extends Notice {
  deliveredAt: number;
  isDismissed: boolean;
}

interface NotifierState {
  pending: Notice[];
  /** Every delivery, oldest first. */
  delivered: DeliveredNotice[];
}

export interface SimulatedNotifier extends Notifier {
  store: StoreApi<NotifierState>;
  tap(notice: Notice): void;
}

/** Keeps notices in memory and delivers them on `clock`, in the background too. */
export function createSimulatedNotifier(clock: Clock, installationId: string): SimulatedNotifier {
  const store = createStore<NotifierState>(() => ({ pending: [], delivered: [] }));
  const timers = new Map<string, Unsubscribe>();
  const tapListeners = new Set<(target: NoticeTarget) => void>();
  let launchTarget: NoticeTarget | null = null;

  function removePending(id: string): void {
    timers.get(id)?.();
    timers.delete(id);
    store.setState(({ pending }) => ({ pending: pending.filter((notice) => notice.id !== id) }));
  }

  function deliverNotice(notice: Notice): void {
    removePending(notice.id);
    store.setState(({ delivered }) => ({
      delivered: [...delivered, { ...notice, deliveredAt: clock.now(), isDismissed: false }],
    }));
  }

  return {
    store,
    async schedule(notice) {
      const delayMs = notice.fireAt - clock.now();
      if (delayMs <= 0) return deliverNotice(notice);
      removePending(notice.id);
      timers.set(
        notice.id,
        clock.setTimeout(() => deliverNotice(notice), delayMs),
      );
      store.setState(({ pending }) => ({ pending: [...pending, notice] }));
    },
    cancel: async (id) => removePending(id),
    async dismiss(id) {
      store.setState(({ delivered }) => ({
        delivered: delivered.map((notice) =>
          notice.id === id ? { ...notice, isDismissed: true } : notice,
        ),
      }));
    },
    listPending: async () => store.getState().pending,
    registerToken: async () => installationId,
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTarget) listener(launchTarget);
      launchTarget = null;
      return () => tapListeners.delete(listener);
    },
    tap({ target }) {
      if (tapListeners.size === 0) launchTarget = target;
      tapListeners.forEach((listener) => listener(target));
    },
  };
}
