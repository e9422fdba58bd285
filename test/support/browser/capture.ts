import AxeBuilder from '@axe-core/playwright';
import { expect, type CDPSession, type Page } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;

export const REGULAR_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

// Contrast and labels. axe's other rules concern web documents: landmarks, titles, tab order.
const AXE_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'aria-required-attr',
  'button-name',
  'image-alt',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
  'svg-img-alt',
];

export async function emulatePhone(page: Page, session: CDPSession, phone: typeof REGULAR_PHONE) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  await page.setViewportSize({ width: phone.width, height: phone.height });
}

/** Init script. During a capture it postpones long timers, so a toast or a spinner stays put. */
export function installTimerHold() {
  const setRealTimeout = window.setTimeout;
  window.setTimeout = ((callback: (...values: unknown[]) => void, delayMs = 0, ...values) => {
    const runUnlessHeld = () => {
      if (delayMs >= 1000 && Reflect.get(window, 'isCapturing')) setRealTimeout(runUnlessHeld, 200);
      else callback(...values);
    };
    return setRealTimeout(runUnlessHeld, delayMs);
  }) as typeof window.setTimeout;
}

function setCapturing(page: Page, isCapturing: boolean) {
  return page.evaluate((value) => Reflect.set(window, 'isCapturing', value), isCapturing);
}

/** Resolves after 8 frames without a DOM change, or after 90 frames of continuous animation. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    for (let frameCount = 0; frameCount < 90 && stableFrameCount++ < 8; frameCount++) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
}

async function findAccessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withRules(AXE_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/** Writes `screenshots/<name>-<scheme>-<width>.png` four times and runs axe in both schemes. */
export async function captureScreen(page: Page, session: CDPSession, name: string) {
  await setCapturing(page, true);
  for (const phone of [REGULAR_PHONE, SMALL_PHONE]) {
    await emulatePhone(page, session, phone);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}-${phone.width}.png`),
      });
      if (phone !== REGULAR_PHONE) continue;
      expect.soft(await findAccessibilityFaults(page), `${name}, ${colorScheme}`).toEqual([]);
    }
  }
  await emulatePhone(page, session, REGULAR_PHONE);
  await page.emulateMedia({ colorScheme: 'light' });
  await setCapturing(page, false);
}
