import { setUpLibrary } from '@/test/support/library';
import { interceptRequests } from '@/test/support/requests';

import { findBook, goOffline, openMyLibrary } from './book-steps';

const WAITING_TITLE = 'Human Acts';
const CANCEL_BUTTON_NAME = `Cancel hold on ${WAITING_TITLE}`;

const library = setUpLibrary();

async function openHolds() {
  const phone = await library.startPhone({ login: 'active' });
  await openMyLibrary(phone, 'Holds');
  return phone;
}

async function getStoredStatus(phone, title) {
  const { libraryId } = library.getCredentials('active');
  const response = await fetch(`${phone.services.apiUrl}/dev/members/${libraryId}/holds`);
  const holds = await response.json();
  return holds.find(({ itemTitle }) => itemTitle === title).status;
}

it('shows a ready hold first with its pickup date, and a waiting one with its position', async () => {
  const phone = await openHolds();

  const [first, second] = await phone.screen.findAllByRole('button', { name: /, (Ready|5th)/ });

  expect(first).toHaveAccessibleName('Clean Architecture, Ready, Pick up by Sat 13 Mar');
  expect(second).toHaveAccessibleName('Human Acts, 5th in line, Placed 25 Feb');
});

it('check 6: a confirmed Cancel removes the hold, and its status becomes cancelled', async () => {
  const phone = await openHolds();

  await phone.press(CANCEL_BUTTON_NAME);
  await phone.press('Cancel hold');

  await phone.screen.findByText('1 of 5 holds used');
  expect(phone.screen.queryByRole('button', { name: CANCEL_BUTTON_NAME })).toBeNull();
  expect(await getStoredStatus(phone, WAITING_TITLE)).toBe('cancelled');
});

it('keeps the success toast on screen after the sheet closes, with one haptic', async () => {
  const phone = await openHolds();

  await phone.press(CANCEL_BUTTON_NAME);
  await phone.press('Cancel hold');
  await library.waitForRequests();

  expect(await phone.screen.findByText('Hold cancelled')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Cancel this hold?')).toBeNull();
  expect(phone.services.haptics.play.mock.calls).toEqual([['success']]);
});

it('keeps the hold when the confirmation is declined', async () => {
  const phone = await openHolds();

  await phone.press(CANCEL_BUTTON_NAME);
  await phone.press('Keep hold');

  expect(await findBook(phone, WAITING_TITLE)).toBeOnTheScreen();
  expect(await getStoredStatus(phone, WAITING_TITLE)).toBe('waiting');
});

it('keeps the hold and gives the reason when cancelling fails', async () => {
  const phone = await openHolds();
  interceptRequests(phone, /^\/holds\//, () => new Response('', { status: 502 }));

  await phone.press(CANCEL_BUTTON_NAME);
  await phone.press('Cancel hold');

  expect(await phone.screen.findByText(/service is down/)).toBeOnTheScreen();
  expect(await findBook(phone, WAITING_TITLE)).toBeOnTheScreen();
});

it('explains and drops a hold that was fulfilled in the meantime', async () => {
  const phone = await openHolds();
  const { libraryId } = library.getCredentials('active');
  await phone.press('Cancel hold on Clean Architecture');
  await library.postDev('/dev/check-out', { title: 'Clean Architecture', libraryId });

  await phone.press('Cancel hold');

  expect(await phone.screen.findByText(/^This hold has already ended/)).toBeOnTheScreen();
  expect(await phone.screen.findByText('1 of 5 holds used')).toBeOnTheScreen();
});

it('disables Cancel offline and says why', async () => {
  const phone = await openHolds();

  await goOffline(phone);

  expect(await findBook(phone, WAITING_TITLE)).toHaveTextContent(/Needs connection/);
  expect(phone.screen.getByRole('button', { name: CANCEL_BUTTON_NAME })).toBeDisabled();
});
