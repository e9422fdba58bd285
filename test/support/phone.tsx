import { userEvent, waitFor } from '@testing-library/react-native';

import { createAppRuntime } from '@/app/create-app-runtime';
import type { FakeServices } from '@/test/fakes/create-fake-services';

import { mountInSharedRoot, type MountedElement } from './shared-root';

const CONTROL_ROLE = /^(button|checkbox|link|radio|switch|tab)$/;

/** One phone: its fake services, the app's runtime on them, and the real component tree. */
export function createPhone(services: FakeServices, waitForRequests: () => Promise<void>) {
  let runtime = createAppRuntime(services);
  let rendered: MountedElement | null = null;
  const user = userEvent.setup();

  function getScreen() {
    if (!rendered) throw new Error('The app is not rendered; call phone.render() first');
    return rendered.queries;
  }

  async function renderApp() {
    // Loaded on demand, so that a test of background behavior does not compile the screens.
    const { App } = jest.requireActual<typeof import('@/app/app')>('@/app/app');
    rendered = await mountInSharedRoot(<App runtime={runtime} />);
    await runtime.ready;
    await waitForRequests();
  }

  /** Ends the process. Storage, scheduled notices and beacon monitoring stay. */
  async function stop() {
    await rendered?.unmount();
    rendered = null;
    runtime.dispose();
    await waitForRequests();
  }

  return {
    services,
    user,
    get runtime() {
      return runtime;
    },
    /** Queries on this phone alone; the global `screen` covers every phone. */
    get screen() {
      return getScreen();
    },
    render: renderApp,
    stop,

    /** Waits for one enabled control with this accessible name, and presses it. */
    async press(name: string | RegExp, role: string | RegExp = CONTROL_ROLE) {
      await user.press(await waitFor(() => getScreen().getByRole(role, { name, disabled: false })));
    },

    /** Starts a new process on the same storage. */
    async restart({ shouldRender = rendered !== null } = {}) {
      await stop();
      runtime = createAppRuntime(services);
      await runtime.ready;
      await (shouldRender ? renderApp() : waitForRequests());
    },
  };
}

export type Phone = ReturnType<typeof createPhone>;
