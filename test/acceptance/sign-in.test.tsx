import { act, waitFor } from '@testing-library/react-native';

import { setUpLibrary } from '@/test/support/library';
import { HOUR_MS } from '@/test/support/library-time';
import { getRequestPaths, interceptRequests } from '@/test/support/requests';

const SERVICE_DOWN_MESSAGE = 'Sign-in is down right now. Try again in a few minutes';

const library = setUpLibrary();

async function openSignIn() {
  const phone = await library.startPhone();
  await phone.press('Sign in');
  return phone;
}

async function submitCredentials(phone, { libraryId, password }) {
  await phone.user.paste(phone.screen.getByLabelText('Library ID'), libraryId);
  await phone.user.paste(phone.screen.getByLabelText('Password'), password);
  await phone.press('Sign in', 'button');
}

it('check 2: a new member signs in and sees counts of 0 and the empty states', async () => {
  const phone = await openSignIn();

  await submitCredentials(phone, library.getCredentials('new'));

  expect(await phone.screen.findByRole('button', { name: 'Loans: 0' })).toBeOnTheScreen();
  expect(phone.screen.getByRole('button', { name: 'Holds: 0' })).toBeOnTheScreen();
  expect(phone.screen.getByRole('button', { name: 'Overdue: 0' })).toBeOnTheScreen();
  expect(await phone.screen.findByText('No seat assigned')).toBeOnTheScreen();
  await phone.press('Loans: 0');
  expect(await phone.screen.findByText('No loans yet')).toBeOnTheScreen();
  await phone.press('Holds', 'tab');
  expect(await phone.screen.findByText('No holds')).toBeOnTheScreen();
  await phone.press('History', 'tab');
  expect(await phone.screen.findByText('No history')).toBeOnTheScreen();
});

it('returns to the previous screen', async () => {
  const phone = await library.startPhone();
  await phone.press(/^Settings/);
  await phone.press(/^Sign in/);

  await submitCredentials(phone, library.getCredentials('active'));

  expect(await phone.screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

it('trims the library ID and keeps its leading zeros', async () => {
  const phone = await openSignIn();
  let body;
  interceptRequests(phone, '/auth/login', async (request, sendRequest) => {
    body = await request.clone().json();
    return sendRequest();
  });

  await submitCredentials(phone, { libraryId: ' 00123 ', password: ' secret ' });

  await waitFor(() => expect(body).toEqual({ libraryId: '00123', password: ' secret ' }));
});

it('names each empty field and sends nothing', async () => {
  const phone = await openSignIn();

  await phone.press('Sign in', 'button');

  expect(await phone.screen.findByText('Enter your library ID')).toBeOnTheScreen();
  expect(phone.screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(getRequestPaths(phone)).not.toContain('/auth/login');
});

it('reports a wrong password and keeps the typed ID', async () => {
  const phone = await openSignIn();
  const { libraryId } = library.getCredentials('active');

  await submitCredentials(phone, { libraryId, password: 'wrong' });

  expect(await phone.screen.findByText('Wrong library ID or password')).toBeOnTheScreen();
  expect(phone.screen.getByLabelText('Library ID')).toHaveDisplayValue(libraryId);
});

it('reports a suspended account', async () => {
  const phone = await openSignIn();

  await submitCredentials(phone, library.getCredentials('suspended'));

  expect(await phone.screen.findByText(/^Your account is suspended/)).toBeOnTheScreen();
});

it('reports an outage of the library system as service down', async () => {
  const phone = await openSignIn();
  await library.postDev('/dev/library-system', { isDown: true });

  await submitCredentials(phone, library.getCredentials('active'));

  expect(await phone.screen.findByText(SERVICE_DOWN_MESSAGE)).toBeOnTheScreen();
});

it('reports an unreachable server as service down', async () => {
  const phone = await openSignIn();
  interceptRequests(phone, /./, () => Promise.reject(new TypeError('Network request failed')));

  await submitCredentials(phone, library.getCredentials('active'));

  expect(await phone.screen.findByText(SERVICE_DOWN_MESSAGE)).toBeOnTheScreen();
});

it('disables the button when offline', async () => {
  const phone = await openSignIn();

  await act(() => phone.services.connectivity.setOnline(false));

  expect(phone.screen.getByRole('button', { name: 'Sign in, Needs connection' })).toBeDisabled();
});

it('hides an earlier error when offline', async () => {
  const phone = await openSignIn();
  interceptRequests(phone, '/auth/login', () => new Response('', { status: 503 }));
  await submitCredentials(phone, library.getCredentials('active'));
  await phone.screen.findByText(SERVICE_DOWN_MESSAGE);

  await act(() => phone.services.connectivity.setOnline(false));

  expect(phone.screen.queryByText(SERVICE_DOWN_MESSAGE)).toBeNull();
});

it('reveals the password on request', async () => {
  const phone = await openSignIn();
  expect(phone.screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await phone.press('Show password');

  expect(phone.screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('opens Sign-in when the session has expired', async () => {
  const phone = await library.startPhone({ login: 'active' });
  await library.postDev('/dev/clock', { advanceMs: 365 * 24 * HOUR_MS });

  await phone.restart();

  expect(await phone.screen.findByText('Your session has ended')).toBeOnTheScreen();
});
