import { setUpLibrary } from '@/test/support/library';
import { SECOND_MS } from '@/test/support/library-time';

const library = setUpLibrary();

it('shows "Outside" once the last sighting is over 60 s old', async () => {
  const phone = await library.startPhone({ login: 'new', isInLibrary: true, platform: 'android' });
  await phone.services.beaconScanner.setBeacon(null);

  await library.advanceTime(60 * SECOND_MS);
  expect(await phone.screen.findByText('In library')).toBeOnTheScreen();
  await library.advanceTime(SECOND_MS);

  expect(await phone.screen.findByText('Outside')).toBeOnTheScreen();
});

it('shows "Outside" and a prompt while Bluetooth is off', async () => {
  const phone = await library.startPhone({ login: 'new', isInLibrary: true });

  await phone.services.beaconScanner.setBluetoothOn(false);

  expect(await phone.screen.findByText('Turn Bluetooth on to book a seat')).toBeOnTheScreen();
  expect(phone.screen.getByText('Outside')).toBeOnTheScreen();
});

it('makes the grid read-only 10 s after an exit event, although a sighting is recent', async () => {
  // Only the iOS exit event comes soon enough to leave a sighting under 60 s old.
  const phone = await library.startPhone({ login: 'new', isInLibrary: true, platform: 'ios' });
  await phone.press(/^Seats/);
  await phone.press(/^Main Reading Room,/);

  await phone.services.beaconScanner.setBeacon(null);
  await library.advanceTime(40 * SECOND_MS);

  expect(await phone.screen.findByText('Come to the library to book a seat')).toBeOnTheScreen();
});
