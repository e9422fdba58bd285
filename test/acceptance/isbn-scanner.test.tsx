import { act } from '@testing-library/react-native';

import { setUpLibrary } from '@/test/support/library';

import { findBook, FULLY_LENT_TITLE } from './book-steps';

const library = setUpLibrary();

async function openScanner(cameraStatus = 'granted') {
  const phone = await library.startPhone({ permissions: { camera: cameraStatus } });
  await phone.press('Scan an ISBN');
  return phone;
}

it('finds the book whose barcode is scanned', async () => {
  const phone = await openScanner();
  await phone.screen.findByTestId('barcode-camera');

  await act(() => phone.services.camera.scan('9780521631242'));

  expect(await findBook(phone, FULLY_LENT_TITLE)).toBeOnTheScreen();
  expect(phone.screen.getByRole('radio', { name: 'ISBN' })).toBeChecked();
});

it('keeps scanning after a barcode that is not an ISBN', async () => {
  const phone = await openScanner();
  await phone.screen.findByTestId('barcode-camera');

  await act(() => phone.services.camera.scan('4006381333931'));

  expect(phone.screen.getByText(/^That barcode isn't an ISBN/)).toBeOnTheScreen();
  expect(phone.screen.getByTestId('barcode-camera')).toBeOnTheScreen();
});

it('starts the camera only after the permission is granted', async () => {
  const phone = await openScanner('undetermined');
  await phone.screen.findByText('Find it by its barcode');
  expect(phone.screen.queryByTestId('barcode-camera')).toBeNull();

  await phone.press('Turn on the camera');

  expect(await phone.screen.findByTestId('barcode-camera')).toBeOnTheScreen();
});

it('starts the camera on return from the system settings', async () => {
  const phone = await openScanner('blocked');
  await phone.screen.findByRole('button', { name: 'Open settings' });

  await act(() => phone.services.lifecycle.setForeground(false));
  phone.services.permissions.setStatuses({ camera: 'granted' });
  await act(() => phone.services.lifecycle.setForeground(true));

  expect(await phone.screen.findByTestId('barcode-camera')).toBeOnTheScreen();
});

it('offers to type the ISBN when the camera fails', async () => {
  const phone = await openScanner();
  await phone.screen.findByTestId('barcode-camera');
  await act(() => phone.services.camera.fail());
  await phone.screen.findByText("The camera didn't start");

  await phone.press('Type it instead');

  expect(await phone.screen.findByRole('radio', { name: 'ISBN' })).toBeChecked();
});
