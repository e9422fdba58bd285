import { act, waitFor } from '@testing-library/react-native';

import { setUpLibrary } from '@/test/support/library';
import { getRequestPaths, interceptRequests } from '@/test/support/requests';

import {
  findBook,
  FULLY_LENT_TITLE,
  goOffline,
  OFFLINE_BANNER_TEXT,
  openItem,
  scrollToBook,
  scrollToEnd,
  searchCatalog,
} from './book-steps';

const library = setUpLibrary();

function getSearchParams(phone) {
  return phone.services.fetch.mock.calls
    .map(([request]) => new URL(request.url))
    .filter(({ pathname }) => pathname === '/catalog')
    .map(({ searchParams }) => Object.fromEntries(searchParams));
}

it('check 1: a guest gets paged results with availability, and Place hold opens Sign-in', async () => {
  const phone = await library.startPhone();

  await searchCatalog(phone, 'data structures');
  await phone.press('Title', 'radio');
  expect(await phone.screen.findByText('24 results')).toBeOnTheScreen();
  expect(phone.screen.getAllByText(/^\d of \d available$/).length).toBeGreaterThan(0);

  await scrollToEnd(phone, 'search-results');
  await waitFor(() =>
    expect(getSearchParams(phone).at(-1)).toMatchObject({ field: 'title', page: '2' }),
  );

  await library.waitForRequests();
  await phone.user.press(await scrollToBook(phone, 'search-results', FULLY_LENT_TITLE));
  await phone.press('Place hold');
  expect(await phone.screen.findByLabelText('Library ID')).toBeOnTheScreen();
});

describe('a query', () => {
  it('finds the C++ title and not the C or C# titles', async () => {
    const phone = await library.startPhone();

    await searchCatalog(phone, 'C++');

    expect(await findBook(phone, 'The C++ Programming Language')).toBeOnTheScreen();
    expect(phone.screen.queryByText('The C Programming Language')).toBeNull();
    expect(phone.screen.queryByText('C# in Depth')).toBeNull();
  });

  it('runs after a pause in typing, without the return key', async () => {
    const phone = await library.startPhone();
    await phone.press('Search the catalog');

    await phone.user.paste(await phone.screen.findByRole('searchbox'), '자료구조');

    expect(await findBook(phone, '쉽게 배우는 자료구조 with 파이썬')).toBeOnTheScreen();
  });

  it('of one character asks for more and sends nothing', async () => {
    const phone = await library.startPhone();

    await searchCatalog(phone, ' a ');

    expect(await phone.screen.findByText('Type at least 2 characters')).toBeOnTheScreen();
    expect(getRequestPaths(phone)).not.toContain('/catalog');
  });

  it('with a typo offers a correction that replaces it', async () => {
    const phone = await library.startPhone();
    await searchCatalog(phone, 'algoritms');
    await phone.screen.findByText('No items found');

    await phone.press('Did you mean algorithms?');

    expect(await phone.screen.findByText(/^\d+ results$/)).toBeOnTheScreen();
    expect(phone.screen.getByRole('searchbox')).toHaveDisplayValue('algorithms');
  });

  it('runs again on Retry after a server error', async () => {
    const phone = await library.startPhone();
    const restore = interceptRequests(phone, '/catalog', () => new Response('', { status: 502 }));
    await searchCatalog(phone, 'okasaki');
    await phone.screen.findByText("Couldn't search the catalog");

    restore();
    await phone.press('Retry');

    expect(await findBook(phone, FULLY_LENT_TITLE)).toBeOnTheScreen();
  });

  it('hides a fully lent title under Available now', async () => {
    const phone = await library.startPhone();
    await searchCatalog(phone, 'okasaki');

    await phone.press('Available now');

    expect(await phone.screen.findByText(/^Nothing on the shelf right now/)).toBeOnTheScreen();
  });
});

describe('before anything is typed', () => {
  it('offers subjects that start a search', async () => {
    const phone = await library.startPhone();
    await phone.press('Search the catalog');

    await phone.press('Algorithms');

    expect(await phone.screen.findByText(/^\d+ results$/)).toBeOnTheScreen();
    expect(phone.screen.getByRole('radio', { name: 'Subject' })).toBeChecked();
  });

  it('repeats a recent search after a restart', async () => {
    const phone = await library.startPhone({ login: 'active' });
    await searchCatalog(phone, 'okasaki');
    await phone.restart();
    await phone.press('Search the catalog');

    await phone.press('okasaki');

    expect(await findBook(phone, FULLY_LENT_TITLE)).toBeOnTheScreen();
  });

  it('lists a title saved on Item Detail', async () => {
    const phone = await library.startPhone({ login: 'active' });
    await openItem(phone, FULLY_LENT_TITLE);

    await phone.press('Save this title');
    await phone.press('Back');
    await phone.press('Clear search');

    expect(await phone.screen.findByText('Saved titles')).toBeOnTheScreen();
    expect(await findBook(phone, FULLY_LENT_TITLE)).toBeOnTheScreen();
  });

  it("shows the next member nothing of the previous member's search", async () => {
    const phone = await library.startPhone({ login: 'active' });
    await searchCatalog(phone, 'okasaki');
    await findBook(phone, FULLY_LENT_TITLE);

    await act(() => phone.runtime.session.signOut());
    await act(() => phone.runtime.session.signIn(library.getCredentials('new')));
    await phone.press(/^Search(, tab.*)?$/);

    expect(await phone.screen.findByText('Browse by subject')).toBeOnTheScreen();
    expect(phone.screen.queryByText('okasaki')).toBeNull();
  });
});

describe('offline', () => {
  async function startOfflineAfterSearch() {
    const phone = await library.startPhone();
    await searchCatalog(phone, 'okasaki');
    await findBook(phone, FULLY_LENT_TITLE);
    await goOffline(phone);
    await phone.restart();
    return phone;
  }

  it('opens with the last results and their time after a cold start', async () => {
    const phone = await startOfflineAfterSearch();

    await phone.press('Search the catalog');

    expect(await phone.screen.findByText('Last results for “okasaki”')).toBeOnTheScreen();
    expect(phone.screen.getByText(OFFLINE_BANNER_TEXT)).toBeOnTheScreen();
    expect(await findBook(phone, FULLY_LENT_TITLE)).toBeOnTheScreen();
  });

  it('labels cached results with their own query when another one is typed', async () => {
    const phone = await startOfflineAfterSearch();

    await searchCatalog(phone, 'knuth');

    expect(await phone.screen.findByText('Showing your last search, “okasaki”')).toBeOnTheScreen();
    expect(await findBook(phone, FULLY_LENT_TITLE)).toBeOnTheScreen();
  });

  it('says that a first search needs a connection', async () => {
    const phone = await library.startPhone();
    await goOffline(phone);

    await searchCatalog(phone, 'knuth');

    expect(await phone.screen.findByText("Couldn't search the catalog")).toBeOnTheScreen();
    expect(phone.screen.getByText('Needs connection')).toBeOnTheScreen();
  });
});
