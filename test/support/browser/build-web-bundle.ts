import type { FullConfig } from '@playwright/test';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';

// Unlike fetch, node:http has no response timeout, which a build with an empty cache could exceed.
function downloadText(url: URL): Promise<string> {
  return new Promise((resolve, reject) => {
    get(url, async (response) => {
      const body = await text(response);
      if (response.statusCode === 200) resolve(body);
      else reject(new Error(`GET ${url} returned ${response.statusCode}: ${body.slice(0, 2000)}`));
    }).on('error', reject);
  });
}

/** Has Metro build the dev entry before the first test, whose timeout is too short for that. */
export default async function buildWebBundle(config: FullConfig): Promise<void> {
  const pageUrl = new URL(config.projects[0]!.use.baseURL!);
  const bundlePath = /<script src="([^"]+)"/.exec(await downloadText(pageUrl))?.[1];
  if (!bundlePath) throw new Error(`${pageUrl} does not serve the dev entry's web build`);
  await downloadText(new URL(bundlePath, pageUrl));
}
