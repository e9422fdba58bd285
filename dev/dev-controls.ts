import type { AppRuntime } from '@/providers/runtime-provider';

import { advanceServerClock, fetchDevSetup, type DevSetup } from './dev-api';
import type { DevServices } from './services/create-dev-services';

/** What the control panel does. Browser tests call it through `globalThis.carrelDev`. */
export interface DevControls {
  services: DevServices;
  runtime: AppRuntime;
  fetchSetup(): Promise<DevSetup>;
  /** `login` is a test login's key or library ID. */
  signIn(login: string): Promise<void>;
  setBeaconOn(isOn: boolean): Promise<void>;
  /** Moves the phone's and the server's clocks forward together. */
  advanceClock(durationMs: number): Promise<void>;
}

declare global {
  var carrelDev: DevControls;
}

export function createDevControls(services: DevServices, runtime: AppRuntime): DevControls {
  const fetchSetup = (): Promise<DevSetup> => fetchDevSetup(services.apiUrl);

  return {
    services,
    runtime,
    fetchSetup,
    async signIn(login) {
      const { logins } = await fetchSetup();
      const match = logins.find(({ key, libraryId }) => login === key || login === libraryId);
      if (!match) throw new Error(`login=${login} is not a test login`);
      await runtime.session.signIn({ libraryId: match.libraryId, password: match.password });
    },
    async setBeaconOn(isOn) {
      await services.beaconScanner.setBeacon(isOn ? (await fetchSetup()).beaconKey : null);
    },
    async advanceClock(durationMs) {
      await services.clock.advance(durationMs, (stepMs) =>
        advanceServerClock(services.apiUrl, stepMs),
      );
      await runtime.queryClient.invalidateQueries();
    },
  };
}
