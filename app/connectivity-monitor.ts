import type { AppRuntime } from '@/providers/runtime-provider';
import type { Unsubscribe } from '@/services/subscription';

export const PROBE_INTERVAL_MS = 5_000;

/** Follows the system's network state, and probes an unreachable server until it answers. */
export function startConnectivityMonitor(runtime: AppRuntime): Unsubscribe {
  const { services, api, connectivityStore } = runtime;
  let cancelProbe: Unsubscribe | null = null;
  let isStopped = false;

  async function probeServer(): Promise<void> {
    // The transport records the outcome in connectivityStore, so the error carries nothing more.
    await api.GET('/health').catch(() => undefined);
    cancelProbe = null;
    scheduleProbe();
  }

  function scheduleProbe(): void {
    const { hasNetwork, isServerReachable } = connectivityStore.getState();
    const needsProbe = hasNetwork && !isServerReachable && services.lifecycle.isForeground();
    if (!needsProbe || isStopped) return;
    cancelProbe ??= services.clock.setTimeout(() => void probeServer(), PROBE_INTERVAL_MS);
  }

  const subscriptions = [
    // Failures on the previous network say nothing about the new one.
    services.connectivity.subscribe((hasNetwork) =>
      connectivityStore.setState({ hasNetwork, isServerReachable: true }),
    ),
    connectivityStore.subscribe(scheduleProbe),
    services.lifecycle.subscribe(scheduleProbe),
  ];

  return () => {
    isStopped = true;
    cancelProbe?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
