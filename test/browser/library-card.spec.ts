import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { expect, test } from '@/test/support/browser/fixtures';

// By default zxing-wasm downloads its binary from a CDN.
const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary } });

test('the barcode in a screenshot decodes to the library ID', async ({ phone, page, library }) => {
  const expected = { format: 'Code128', text: library.getCredentials('active').libraryId };
  await phone.open({ login: 'active' });
  await phone.press('Library card');
  await page.getByLabel('Barcode of your library ID').waitFor();

  for (const colorScheme of ['light', 'dark'] as const) {
    for (const width of [390, 320]) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height: 844 });

      const barcodes = await readBarcodes(await page.screenshot());

      expect(barcodes, `${colorScheme}, ${width} pt`).toMatchObject([expected]);
    }
  }
});
