import { createUniformStatuses } from '@/dev/services/fake-permissions';
import { expect, test } from '@/test/support/browser/fixtures';
import { HOUR_MS, MINUTE_MS } from '@/test/support/library-time';
import { getAssignment, listFreeSeats, matchSeatName } from '@/test/support/seats';

const PERMISSION_TITLES = [
  'Let your phone find the library',
  'Beacons count as location',
  'Works from your pocket',
  'Hear before you lose your seat',
  'Get your warnings on time',
];

test('a new member studies from first launch to leaving', async ({ page, phone, library }) => {
  test.slow();
  const { libraryId, password } = library.getCredentials('new');
  const [seat] = await listFreeSeats(library);
  await phone.open({ isInLibrary: true, permissions: createUniformStatuses('undetermined') });

  await test.step('signs in and grants the permissions', async () => {
    await phone.press(/^Sign in/);
    await page.getByLabel('Library ID').fill(libraryId);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.keyboard.press('Enter');
    await phone.press('Find a seat');
    for (const title of PERMISSION_TITLES) {
      await phone.waitForText(title);
      await phone.press('Continue');
    }
    await phone.press('Done');
  });

  await test.step('books a seat', async () => {
    await phone.press(/^Main Reading Room,/);
    await phone.press(matchSeatName(seat));
    await phone.press('Confirm seat');
    await phone.waitForText(/^Your seat/);
  });

  await test.step('steps out for lunch and returns', async () => {
    await phone.advanceTime(2 * HOUR_MS);
    await phone.press('Step out');
    await phone.waitForText(/^Away/);
    await page.evaluate(() => carrelDev.setBeaconOn(false));
    await phone.advanceTime(40 * MINUTE_MS);
    await page.evaluate(() => carrelDev.setBeaconOn(true));
    await phone.advanceTime(MINUTE_MS);
    await phone.waitForText(/^Your seat/);
  });

  await test.step('extends the seat', async () => {
    await phone.advanceTime(HOUR_MS);
    await phone.press('Extend');
    await phone.waitForText('Extended until 18:00');
  });

  await test.step('is checked out after leaving', async () => {
    await page.evaluate(() => carrelDev.setBeaconOn(false));
    await phone.advanceTime(11 * MINUTE_MS);
    await phone.waitForText('You left the library');
  });

  expect(await getAssignment(library, 'new')).toBeNull();
});
