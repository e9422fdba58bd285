import { expect, test } from '@/test/support/browser/fixtures';
import { listFreeSeats, matchSeatName } from '@/test/support/seats';

test('the dev panel signs in and shows a check-out without waiting', async ({
  page,
  phone,
  library,
}) => {
  const [seat] = await listFreeSeats(library);
  const options = { apiUrl: library.apiUrl };
  await page.addInitScript((value) => Reflect.set(window, 'carrelDevOptions', value), options);
  await page.goto('/');

  await phone.press('Open the dev panel');
  await phone.press(/^Mina Park/);
  await phone.waitForText('In library');
  await phone.press(/^Seats/);
  await phone.press(/^Main Reading Room,/);
  await phone.press(matchSeatName(seat));
  await phone.press('Confirm seat');
  await phone.getControl(/^Your seat /).waitFor();
  await phone.press('Open the dev panel');
  await phone.press('Permissions');
  await phone.press('Phone');
  await phone.press('Beacon in range');
  await phone.press('App in background');
  await phone.press('+10m');
  await phone.press(/^You left the library — seat checked out,/);

  await expect(page.getByRole('status').getByText(`Seat ${seat.label} ended`)).toBeVisible();
});
