import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app/app';
import { createAppRuntime } from '@/app/create-app-runtime';

import { createDevControls } from './dev-controls';
import { ControlPanel } from './panel/control-panel';
import { createDevServices } from './services/create-dev-services';

const options = globalThis.carrelDevOptions ?? {};
const services = createDevServices(options);
const runtime = createAppRuntime(services);
const controls = createDevControls(services, runtime);
globalThis.carrelDev = controls;

// If the dev server is down, the beacon stays off and the control panel shows the cause.
controls.setBeaconOn(options.beaconOn ?? true).catch(() => undefined);

function DevApp(): ReactElement {
  return (
    <>
      <App runtime={runtime} />
      {!options.hidePanel && <ControlPanel controls={controls} />}
    </>
  );
}

registerRootComponent(DevApp);
