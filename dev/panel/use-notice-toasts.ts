import { useEffect } from 'react';

import type { SimulatedNotifier } from '@/dev/services/simulated-notifier';
import { showToast } from '@/lib/toast';

/** Shows each delivered notice as a toast, in place of the system's banner. */
export function useNoticeToasts(notifier: SimulatedNotifier): void {
  useEffect(
    () =>
      notifier.store.subscribe(({ delivered }, previous) => {
        for (const notice of delivered.slice(previous.delivered.length)) {
          showToast({
            type: 'info',
            title: notice.title,
            message: notice.body,
            action: { label: 'Open', onPress: () => notifier.tap(notice) },
          });
        }
      }),
    [notifier],
  );
}
