import type { BrowserPhone, OpenOptions } from './browser-phone';
import { test } from './fixtures';

interface SceneOptions extends OpenOptions {
  /** Runs before the app opens: change the server's data or intercept routes here. */
  arrange?: (phone: BrowserPhone) => Promise<unknown>;
}

/** Declares a state of a screen. `navigate` starts on Home and ends when that state is visible. */
export function defineScene(
  name: string,
  { arrange, ...openOptions }: SceneOptions,
  navigate: (phone: BrowserPhone) => Promise<unknown>,
) {
  test(name, async ({ phone }) => {
    await arrange?.(phone);
    await phone.open(openOptions);
    await navigate(phone);
    await phone.capture(name);
  });
}
