import { createUniformStatuses } from '@/dev/services/fake-permissions';
import type { BrowserPhone } from '@/test/support/browser/browser-phone';
import { defineScene } from '@/test/support/browser/scene';

const PAGES = [
  ['bluetooth', 'Let your phone find the library'],
  ['location', 'Beacons count as location'],
  ['background-location', 'Works from your pocket'],
  ['notifications', 'Hear before you lose your seat'],
  ['exact-alarms', 'Get your warnings on time'],
] as const;

async function openFromSettings(phone: BrowserPhone) {
  await phone.press(/^Settings/);
  await phone.press(/^Permissions/);
}

defineScene(
  'permissions/all-allowed',
  { login: 'new', permissions: createUniformStatuses('undetermined') },
  async (phone) => {
    await openFromSettings(phone);
    for (const [name, title] of PAGES) {
      await phone.waitForText(title);
      await phone.capture(`permissions/${name}`);
      await phone.press('Continue');
    }
    await phone.waitForText("You're all set");
  },
);

defineScene(
  'permissions/exact-alarms-blocked',
  { login: 'new', permissions: createUniformStatuses('blocked') },
  async (phone) => {
    await openFromSettings(phone);
    for (const [name, permission] of [
      ['bluetooth', 'bluetooth'],
      ['location', 'location'],
      ['background-location', 'backgroundLocation'],
      ['notifications', 'notifications'],
    ] as const) {
      await phone.waitForText(/isn't allowed|aren't allowed/);
      await phone.capture(`permissions/${name}-blocked`);
      await phone.page.evaluate(
        (key) => carrelDev.services.permissions.setStatuses({ [key]: 'granted' }),
        permission,
      );
    }
    await phone.waitForText('Warnings may come late');
  },
);

defineScene(
  'permissions/some-missing',
  { login: 'new', permissions: { location: 'undetermined', backgroundLocation: 'undetermined' } },
  async (phone) => {
    await phone.page.evaluate(() => carrelDev.services.permissions.setPromptAnswer('denied'));
    await openFromSettings(phone);
    await phone.press('Continue');
    await phone.waitForText('Ask again');
    await phone.capture('permissions/location-denied');
    await phone.press('Not now');
    await phone.waitForText('Booking is off for now');
  },
);

defineScene('permissions/bluetooth-off', { login: 'new', isInLibrary: true }, async (phone) => {
  await phone.page.evaluate(() => carrelDev.services.beaconScanner.setBluetoothOn(false));
  await phone.waitForText('Turn Bluetooth on to book a seat');
});
