import { useEffect, useState } from 'react';

import { useRuntime } from '@/providers/runtime-provider';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the server's time in epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const { serverClock, services } = useRuntime();
  const [now, setNow] = useState(serverClock.now);

  useEffect(() => {
    const updateNow = (): void => setNow(serverClock.now());
    const subscriptions = [
      services.clock.setInterval(updateNow, intervalMs),
      services.lifecycle.subscribe(updateNow),
      serverClock.subscribe(updateNow),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [intervalMs, serverClock, services]);

  return now;
}
