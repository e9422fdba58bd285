import { getBeaconsQueryOptions, getConfigQueryOptions } from '@/lib/queries';
import type { AppRuntime } from '@/providers/runtime-provider';
import type { BeaconScanOptions } from '@/services/beacon-scanner';
import type { Unsubscribe } from '@/services/subscription';
import { hasDetectionPermissions } from '@/store/permission-store';
import { watchQuery } from '@/store/watch-query';
import { createSerialTask } from '@/utils/serial-task';

/** Runs the scanner while the permissions allow it, with the library's current UUIDs and geofence. */
export function startScanController(runtime: AppRuntime): Unsubscribe {
  const { services, api, queryClient, permissionStore } = runtime;
  const beaconsQuery = getBeaconsQueryOptions(api);
  const configQuery = getConfigQueryOptions(api);
  let appliedOptionsJson: string | null = null;

  /** Null means stop. Undefined means unknown, which leaves an earlier process's monitoring on. */
  function getScanOptions(): BeaconScanOptions | null | undefined {
    const { statuses } = permissionStore.getState();
    if (!statuses) return undefined;
    if (!hasDetectionPermissions(statuses)) return null;

    const beacons = queryClient.getQueryData(beaconsQuery.queryKey);
    const config = queryClient.getQueryData(configQuery.queryKey);
    if (!beacons || !config) return undefined;
    const uuids = [...new Set(beacons.map((beacon) => beacon.uuid))].sort();
    return uuids.length > 0 ? { uuids, geofence: config.geofence } : null;
  }

  const applyScanOptions = createSerialTask(async () => {
    const options = getScanOptions();
    const optionsJson = JSON.stringify(options);
    if (options === undefined || optionsJson === appliedOptionsJson) return;
    await (options ? services.beaconScanner.start(options) : services.beaconScanner.stop());
    appliedOptionsJson = optionsJson;
  }, services.crashReporter.recordError);
  const handleChange = (): void => void applyScanOptions();

  const subscriptions = [
    watchQuery(runtime, beaconsQuery, handleChange),
    watchQuery(runtime, configQuery, handleChange),
    permissionStore.subscribe(handleChange),
    services.lifecycle.subscribe((isForeground) => {
      if (!isForeground) return;
      // Android can end a scan without an event, and `start` revives it.
      appliedOptionsJson = null;
      handleChange();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
