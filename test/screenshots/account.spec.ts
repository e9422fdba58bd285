import type { MemberResponse } from '@/lib/api-types.generated';
import type { BrowserPhone } from '@/test/support/browser/browser-phone';
import { defineScene } from '@/test/support/browser/scene';
import { HOUR_MS } from '@/test/support/library-time';
import { bookSeat, listFreeSeats } from '@/test/support/seats';

async function submitCredentials(phone: BrowserPhone, { libraryId = '', password = '' }) {
  await phone.page.getByLabel('Library ID').fill(libraryId);
  await phone.page.getByLabel('Password', { exact: true }).fill(password);
  await phone.press('Sign in');
}

async function bookFreeSeat({ library }: BrowserPhone) {
  const [seat] = await listFreeSeats(library);
  await bookSeat(library, 'active', seat!.id);
}

function editMember(changes: Partial<MemberResponse>) {
  return (phone: BrowserPhone) =>
    phone.editResponses<MemberResponse>('/me', (member) => ({ ...member, ...changes }));
}

/** Captures Home and the library card, and ends on Settings. */
async function captureMemberScreens(phone: BrowserPhone, state: string) {
  await phone.waitForText('Overdue');
  await phone.capture(`home/${state}`);
  await phone.press('Library card');
  await phone.waitForText('Works without a connection');
  await phone.capture(`library-card/${state}`);
  await phone.press('Close');
  await phone.press(/^Settings/);
}

defineScene('settings/guest', { permissions: { location: 'blocked' } }, async (phone) => {
  await phone.waitForText('New in the library');
  await phone.capture('home/guest');
  await phone.press(/^Settings/);
});

defineScene('sign-in/offline', {}, async (phone) => {
  const credentials = phone.library.getCredentials('active');
  await phone.press('Sign in');
  await phone.capture('sign-in/empty');

  await submitCredentials(phone, {});
  await phone.waitForText('Enter your password');
  await phone.capture('sign-in/missing-fields');

  await submitCredentials(phone, { ...credentials, password: 'wrong password' });
  await phone.waitForText('Wrong library ID or password');
  await phone.capture('sign-in/wrong-credentials');

  await submitCredentials(phone, phone.library.getCredentials('suspended'));
  await phone.waitForText('Your account is suspended');
  await phone.capture('sign-in/suspended');

  await phone.library.postDev('/dev/library-system', { isDown: true });
  await submitCredentials(phone, credentials);
  await phone.waitForText('Sign-in is down');
  await phone.capture('sign-in/service-down');

  await phone.setOffline(true);
  await phone.waitForText('Needs connection');
});

defineScene(
  'sign-in/pending',
  { arrange: (phone) => phone.stallRequests('/auth/login') },
  async (phone) => {
    await phone.press('Sign in');
    await submitCredentials(phone, phone.library.getCredentials('active'));
  },
);

defineScene('sign-in/session-expired', { login: 'active' }, async (phone) => {
  await phone.waitForText('Overdue');
  await phone.library.postDev('/dev/clock', { advanceMs: 365 * 24 * HOUR_MS, frozen: false });
  await phone.page.reload();
  await phone.waitForText('Your session has ended');
});

defineScene(
  'home/offline',
  { login: 'active', isInLibrary: true, arrange: bookFreeSeat },
  async (phone) => {
    await captureMemberScreens(phone, 'member');
    await phone.capture('settings/member');

    await phone.press('Sign out');
    await phone.waitForText('Signing out releases it');
    await phone.capture('settings/sign-out-with-seat');

    await phone.setOffline(true);
    await phone.waitForText('stays booked');
    await phone.capture('settings/sign-out-offline');

    await phone.press('Stay signed in');
    await phone.press(/^Home/);
    await phone.waitForText('Offline · updated');
  },
);

defineScene('settings/sign-out', { login: 'new' }, async (phone) => {
  await phone.waitForText('Overdue');
  await phone.capture('home/new-member');
  await phone.press(/^Settings/);
  await phone.press('Sign out');
  await phone.waitForText('Sign out of Carrel?');
});

defineScene(
  'settings/suspended',
  { login: 'active', arrange: editMember({ status: 'suspended' }) },
  (phone) => captureMemberScreens(phone, 'suspended'),
);

defineScene(
  'settings/long-name',
  {
    login: 'active',
    arrange: editMember({
      name: 'Venkatanarasimharaju Subramaniam-Okonkwo 박민아',
      libraryId: 'FAC-0002027-0142',
    }),
  },
  (phone) => captureMemberScreens(phone, 'long-name'),
);

defineScene(
  'home/timeout',
  { login: 'active', arrange: (phone) => phone.stallRequests(/^\/me\//) },
  async (phone) => {
    await phone.page.getByLabel('Loading your loans and holds').waitFor();
    await phone.capture('home/loading');
    await phone.waitForText("Couldn't load your account");
  },
);

defineScene(
  'home/error',
  { login: 'active', arrange: (phone) => phone.failRequests(/^\/me\//) },
  (phone) => phone.waitForText("Couldn't load your account"),
);

defineScene(
  'home/counts-error',
  { login: 'active', arrange: (phone) => phone.failRequests('/me/holds') },
  (phone) => phone.waitForText("Couldn't load your loans and holds"),
);

defineScene('crash/render-error', {}, async (phone) => {
  // React logs the error that this scene provokes.
  phone.page.removeAllListeners('console');
  await phone.editResponses('/me/holds', () => [null]);
  await phone.page.evaluate(
    (credentials) => carrelDev.runtime.session.signIn(credentials),
    phone.library.getCredentials('active'),
  );
  await phone.waitForText('Something went wrong');
});
