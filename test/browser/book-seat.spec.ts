import { expect, test } from '@/test/support/browser/fixtures';
import { getAssignment, listFreeSeats, matchSeatName } from '@/test/support/seats';

test('a guest signs in and books a seat', async ({ page, phone, library }) => {
  const { libraryId, password } = library.getCredentials('new');
  const [seat] = await listFreeSeats(library);
  await phone.open({ isInLibrary: true });

  await phone.press(/^Seats/);
  await phone.press('Sign in');
  await page.getByLabel('Library ID').fill(libraryId);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
  await phone.press(/^Main Reading Room,/);
  await phone.press(matchSeatName(seat));
  await phone.press('Confirm seat');

  await expect(phone.getControl(new RegExp(`^Your seat .*, ${seat.label},`))).toBeVisible();
  expect(await getAssignment(library, 'new')).toMatchObject({ seatId: seat.id, state: 'active' });
});
