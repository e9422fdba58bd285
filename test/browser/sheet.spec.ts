import type { Page } from '@playwright/test';

import { expect, test } from '@/test/support/browser/fixtures';

const TITLE = 'Cancel this hold?';

async function getTitleTop(page: Page) {
  return (await page.getByText(TITLE).boundingBox())!.y;
}

async function dragTitleDown(page: Page, distance: number) {
  const { x, y } = (await page.getByText(TITLE).boundingBox())!;
  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + 10 + distance, { steps: distance / 2 });
  await page.mouse.up();
}

test.beforeEach(async ({ page, phone }) => {
  await phone.open({ login: 'active' });
  await phone.press(/^Holds/);
  await phone.press('Cancel hold on Human Acts');
  // Hovering waits until the sheet has stopped moving.
  await page.getByText(TITLE).hover();
});

test('a long downward drag dismisses a sheet', async ({ page }) => {
  await dragTitleDown(page, 160);

  await expect(page.getByText(TITLE)).toBeHidden();
});

test('a sheet returns to its position after a short drag', async ({ page }) => {
  const expectedTop = await getTitleTop(page);

  await dragTitleDown(page, 40);

  await expect.poll(() => getTitleTop(page)).toBe(expectedTop);
});

test('a sheet that was dragged away opens again at its full height', async ({ page, phone }) => {
  const expectedTop = await getTitleTop(page);
  await dragTitleDown(page, 160);
  await page.getByText(TITLE).waitFor({ state: 'hidden' });

  await phone.press('Cancel hold on Human Acts');

  await expect.poll(() => getTitleTop(page)).toBe(expectedTop);
});
