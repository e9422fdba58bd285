import { test as base, expect } from '@playwright/test';

import { resetDevServer, type DevApi } from '../dev-api';
import { startDevServer } from '../dev-server';
import { createBrowserPhone, type BrowserPhone } from './browser-phone';

const EXPECTED_MESSAGES = [
  // Chromium itself logs each refused or failed request.
  /^(Failed to load resource|WebSocket connection to)/,
  // playwright.config.ts turns reduced motion on, which Reanimated points out in a dev build.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

export const test = base.extend<{ library: DevApi; phone: BrowserPhone }, { apiUrl: string }>({
  apiUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
    async ({}, provide) => provide(await startDevServer()),
    { scope: 'worker' },
  ],

  library: async ({ apiUrl }, provide) =>
    provide(await resetDevServer(apiUrl, { isClockFrozen: false })),

  phone: async ({ page, library }, provide) => {
    const consoleMessages: string[] = [];
    page.on('pageerror', (error) => consoleMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      const isExpected = EXPECTED_MESSAGES.some((pattern) => pattern.test(message.text()));
      if (isProblem && !isExpected) consoleMessages.push(message.text());
    });

    await provide(await createBrowserPhone(page, library));

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(consoleMessages, 'console warnings and errors').toEqual([]);
  },
});

export { expect };
