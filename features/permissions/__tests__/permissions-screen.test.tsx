import { act } from '@testing-library/react-native';

import {
  createUniformStatuses,
  type FakePermissionStatuses,
} from '@/dev/services/fake-permissions';
import { setUpLibrary } from '@/test/support/library';

const library = setUpLibrary();

async function openSeats(permissions: Partial<FakePermissionStatuses>) {
  const phone = await library.startPhone({ login: 'new', isInLibrary: true, permissions });
  await phone.press(/^Seats/);
  return phone;
}

it('explains each permission before the system asks for it', async () => {
  const phone = await openSeats(createUniformStatuses('undetermined'));
  const pages = [
    ['Step 1 of 3', 'Let your phone find the library'],
    ['Step 2 of 3', 'Beacons count as location'],
    ['Step 2 of 3', 'Works from your pocket'],
    ['Step 3 of 3', 'Hear before you lose your seat'],
    ['Step 3 of 3', 'Get your warnings on time'],
  ] as const;
  const getRequestedNames = () => phone.services.permissions.store.getState().requestedNames;

  for (const [index, [step, title]] of pages.entries()) {
    await phone.screen.findByRole('heading', { name: title });
    expect(phone.screen.getByText(step)).toBeOnTheScreen();
    expect(getRequestedNames()).toHaveLength(index);
    await phone.press('Continue');
  }

  expect(await phone.screen.findByText("You're all set")).toBeOnTheScreen();
  expect(getRequestedNames()).toEqual([
    'bluetooth',
    'location',
    'backgroundLocation',
    'notifications',
    'exactAlarms',
  ]);
});

it('detects the library once the last detection permission is granted', async () => {
  const phone = await openSeats({ backgroundLocation: 'undetermined' });

  await phone.press('Continue');
  await phone.press('Done');

  expect(await phone.screen.findByText('In library')).toBeOnTheScreen();
});

it('does not open for a guest', async () => {
  const phone = await library.startPhone({ permissions: createUniformStatuses('undetermined') });

  await phone.press(/^Seats/);

  expect(phone.screen.queryByText('Step 1 of 3')).toBeNull();
});

it('opens by itself only once, also across a restart', async () => {
  const phone = await openSeats({ bluetooth: 'undetermined' });
  await phone.screen.findByText('Step 1 of 3');

  await phone.restart();
  await phone.press(/^Seats/);

  expect(phone.screen.queryByText('Step 1 of 3')).toBeNull();
});

it('skips both location pages at "Not now"', async () => {
  const phone = await openSeats({ location: 'undetermined', backgroundLocation: 'undetermined' });

  await phone.press('Not now');

  expect(await phone.screen.findByText('Booking is off for now')).toBeOnTheScreen();
});

it('asks again after a refusal that the system lets it repeat', async () => {
  const phone = await openSeats({ notifications: 'undetermined' });
  phone.services.permissions.setPromptAnswer('denied');
  await phone.press('Continue');
  await phone.screen.findByText("Notifications aren't allowed");

  phone.services.permissions.setPromptAnswer('granted');
  await phone.press('Ask again');

  expect(await phone.screen.findByText("You're all set")).toBeOnTheScreen();
});

it('links a blocked permission to the system settings', async () => {
  const phone = await openSeats({ bluetooth: 'blocked' });
  await phone.screen.findByText("Bluetooth isn't allowed");

  await phone.press('Open settings');

  expect(phone.services.permissions.store.getState().settingsOpenCount).toBe(1);
});

it('says so when the system settings do not open', async () => {
  const phone = await openSeats({ bluetooth: 'blocked' });
  jest.spyOn(phone.services.permissions, 'openSettings').mockRejectedValue(new Error('failed'));

  await phone.press('Open settings');

  expect(phone.screen.getByText("Couldn't open settings")).toBeOnTheScreen();
});

it('moves on when the member returns from the system settings', async () => {
  const phone = await openSeats({ bluetooth: 'blocked' });
  await phone.screen.findByText("Bluetooth isn't allowed");

  await act(() => phone.services.permissions.setStatuses({ bluetooth: 'granted' }));

  expect(await phone.screen.findByText("You're all set")).toBeOnTheScreen();
});
