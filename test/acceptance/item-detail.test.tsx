import { setUpLibrary } from '@/test/support/library';
import { getRequestPaths } from '@/test/support/requests';

import {
  FULLY_LENT_TITLE,
  goOffline,
  OFFLINE_BANNER_TEXT,
  openItem,
  openMyLibrary,
} from './book-steps';

const library = setUpLibrary();

const queryPlaceHold = (phone) => phone.screen.queryByRole('button', { name: /^Place hold/ });

it('lists each copy with its location, status and due date', async () => {
  const phone = await library.startPhone();

  await openItem(phone, FULLY_LENT_TITLE);

  expect(phone.screen.getByText('Copies · 0 of 2 available')).toBeOnTheScreen();
  expect(phone.screen.getAllByText('Science stacks, 3F')).toHaveLength(2);
  expect(phone.screen.getByText('On loan')).toBeOnTheScreen();
  expect(phone.screen.getByText('Due Thu 18 Mar')).toBeOnTheScreen();
  expect(phone.screen.getByText('On hold')).toBeOnTheScreen();
});

it.each([
  ['Chris Okasaki', 'Author'],
  ['Functional programming', 'Subject'],
])('searches for %s under %s', async (query, field) => {
  const phone = await library.startPhone();
  await openItem(phone, FULLY_LENT_TITLE);

  await phone.press(query);

  expect(await phone.screen.findByRole('searchbox')).toHaveDisplayValue(query);
  expect(phone.screen.getByRole('radio', { name: field })).toBeChecked();
});

describe('Place hold', () => {
  it('check 5: a sixth hold is refused with the limit message', async () => {
    const phone = await library.startPhone({ login: 'fiveHolds' });
    await openItem(phone, FULLY_LENT_TITLE);

    await phone.press('Place hold');

    expect(await phone.screen.findByText(/reached the limit of 5 holds/)).toBeOnTheScreen();
    const { data: holds } = await (await library.createApiClient('fiveHolds')).GET('/me/holds');
    expect(holds).toHaveLength(5);
  });

  it('gives way to the queue position once the hold is placed', async () => {
    const phone = await library.startPhone({ login: 'new' });
    await openItem(phone, FULLY_LENT_TITLE);
    await phone.screen.findByText("You'd be 2nd in line");

    await phone.press('Place hold');

    expect(await phone.screen.findByText("You're 2nd in line")).toBeOnTheScreen();
    expect(queryPlaceHold(phone)).toBeNull();
  });

  it('adds the hold to a Holds list that was already open', async () => {
    const phone = await library.startPhone({ login: 'new' });
    await openMyLibrary(phone, 'Holds');
    await openItem(phone, FULLY_LENT_TITLE);

    await phone.press('Place hold');
    await phone.press('My holds');

    expect(await phone.screen.findByText('1 of 5 holds used')).toBeOnTheScreen();
  });

  it('returns a guest to the item after sign-in and places nothing', async () => {
    const phone = await library.startPhone();
    const { libraryId, password } = library.getCredentials('new');
    await openItem(phone, FULLY_LENT_TITLE);
    await phone.press('Place hold');

    await phone.user.paste(await phone.screen.findByLabelText('Library ID'), libraryId);
    await phone.user.paste(phone.screen.getByLabelText('Password'), password);
    await phone.press('Sign in');

    expect(await phone.screen.findByRole('button', { name: 'Place hold' })).toBeEnabled();
    expect(getRequestPaths(phone)).not.toContain('/holds');
  });

  it.each([
    ['Advanced Data Structures', 'On the shelf now, no hold needed'],
    ['The Vegetarian', 'You have this on loan, due Fri 19 Mar'],
    ['Human Acts', "You're 5th in line"],
    ['Clean Architecture', 'Your hold is ready. Pick up by Sat 13 Mar'],
  ])('is replaced on %s by "%s"', async (title, statusLine) => {
    const phone = await library.startPhone({ login: 'active' });

    await openItem(phone, title);

    expect(await phone.screen.findByText(statusLine)).toBeOnTheScreen();
    expect(queryPlaceHold(phone)).toBeNull();
  });

  it('is replaced by the reason for a suspended member', async () => {
    const phone = await library.startPhone({ login: 'active' });
    const { libraryId } = library.getCredentials('active');
    await library.postDev(`/dev/members/${libraryId}/status`, { status: 'suspended' });

    await openItem(phone, FULLY_LENT_TITLE);

    expect(await phone.screen.findByText(/suspended/)).toBeOnTheScreen();
    expect(queryPlaceHold(phone)).toBeNull();
  });

  it('is disabled on the cached item after a cold start offline', async () => {
    const phone = await library.startPhone({ login: 'new' });
    await openItem(phone, FULLY_LENT_TITLE);
    await phone.screen.findByRole('button', { name: 'Place hold' });
    await goOffline(phone);
    await phone.restart();

    await openItem(phone, FULLY_LENT_TITLE);

    expect(phone.screen.getByText(OFFLINE_BANNER_TEXT)).toBeOnTheScreen();
    expect(
      phone.screen.getByRole('button', { name: 'Place hold, Needs connection' }),
    ).toBeDisabled();
  });
});
