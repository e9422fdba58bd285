import type { Page, Route } from '@playwright/test';

import type { FakePermissionStatuses } from '@/dev/services/fake-permissions';

import type { DevApi, LoginKey } from '../dev-api';
import { captureScreen, emulatePhone, installTimerHold, REGULAR_PHONE } from './capture';

export interface OpenOptions {
  /** Omit it for a guest. */
  login?: LoginKey;
  isInLibrary?: boolean;
  /** A permission that is not listed is granted. */
  permissions?: Partial<FakePermissionStatuses>;
}

/** An API path without its query string: the exact text, or a pattern. */
type ApiPath = string | RegExp;

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'] as const;

export async function createBrowserPhone(page: Page, library: DevApi) {
  const session = await page.context().newCDPSession(page);
  await emulatePhone(page, session, REGULAR_PHONE);
  await page.addInitScript(installTimerHold);
  // Metro's sockets would reload the page whenever a file is saved during the run.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});

  function interceptApi(path: ApiPath, handleRoute: (route: Route) => unknown) {
    const matchesPath = (pathname: string) =>
      typeof path === 'string' ? pathname === path : path.test(pathname);
    return page.route(
      (url) => url.origin === library.apiUrl && matchesPath(url.pathname),
      handleRoute,
    );
  }

  function getControl(name: string | RegExp) {
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true })).reduce(
      (all, locator) => all.or(locator),
    );
  }

  return {
    page,
    library,
    getControl,

    async open({ login, isInLibrary = false, permissions = {} }: OpenOptions = {}) {
      const options = {
        apiUrl: library.apiUrl,
        hidePanel: true,
        beaconOn: isInLibrary,
        permissions,
      };
      await page.addInitScript((value) => Reflect.set(window, 'carrelDevOptions', value), options);
      await page.goto('/');
      await getControl(/^Home/).waitFor({ timeout: 60_000 });
      if (!login) return;
      await page.evaluate(
        (credentials) => carrelDev.runtime.session.signIn(credentials),
        library.getCredentials(login),
      );
    },

    /** Presses the control with this accessible name. In an open sheet, that is the sheet's. */
    press: (name: string | RegExp) => getControl(name).last().click(),
    waitForText: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    capture: (name: string) => captureScreen(page, session, name),

    /** Moves the server's clock and the phone's together. */
    advanceTime: (durationMs: number) =>
      page.evaluate((value) => carrelDev.advanceClock(value), durationMs),
    setOffline: (isOffline: boolean) => page.context().setOffline(isOffline),

    /** Never answers, which shows the loading state. */
    stallRequests: (path: ApiPath) => interceptApi(path, () => {}),
    failRequests: (path: ApiPath, status = 502, json?: { code: string; message: string }) =>
      interceptApi(path, (route) => route.fulfill({ status, json })),
    /** Replaces the JSON body of each real response with the result of `editBody`. */
    editResponses: <Body>(path: ApiPath, editBody: (body: Body) => Body) =>
      interceptApi(path, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: editBody(await response.json()) });
      }),
  };
}

export type BrowserPhone = Awaited<ReturnType<typeof createBrowserPhone>>;
