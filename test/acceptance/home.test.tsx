import { act, waitFor } from '@testing-library/react-native';

import { setUpLibrary } from '@/test/support/library';
import { interceptRequests } from '@/test/support/requests';

const library = setUpLibrary();

const findButton = (phone, name) => phone.screen.findByRole('button', { name });

describe('Home', () => {
  it('greets the member and counts loans, holds and overdue items', async () => {
    const phone = await library.startPhone({ login: 'active' });

    expect(await findButton(phone, 'Loans: 4')).toBeOnTheScreen();
    expect(await findButton(phone, 'Holds: 2')).toBeOnTheScreen();
    expect(await findButton(phone, 'Overdue: 1')).toBeOnTheScreen();
    expect(phone.screen.getByText('Good morning')).toBeOnTheScreen();
    expect(phone.screen.getByRole('heading', { name: 'Mina' })).toBeOnTheScreen();
  });

  it.each([/^Holds: /, /^Ready for pickup, Clean Architecture · by /])(
    'opens the Holds tab from %s',
    async (name) => {
      const phone = await library.startPhone({ login: 'active' });

      await phone.press(name);

      expect(await phone.screen.findByRole('tab', { name: /^Holds/ })).toBeSelected();
    },
  );

  it('opens Search from the search box', async () => {
    const phone = await library.startPhone();

    await phone.press('Search the catalog');

    expect(await phone.screen.findByRole('searchbox')).toBeOnTheScreen();
  });

  it('opens the configured e-learning URL for a guest', async () => {
    const { data: config } = await (await library.createApiClient()).GET('/config');
    const phone = await library.startPhone();

    await phone.press(/^E-learning/);

    expect(phone.services.browser.open).toHaveBeenCalledWith(config.eLearningUrl);
  });

  it('loads the counts on Retry after a failure', async () => {
    const phone = await library.startPhone();
    const restore = interceptRequests(phone, '/me/holds', () => new Response('', { status: 502 }));
    await act(() => phone.runtime.session.signIn(library.getCredentials('active')));
    await phone.screen.findByText("Couldn't load your loans and holds");
    restore();

    await phone.press('Retry');

    expect(await findButton(phone, 'Loans: 4')).toBeOnTheScreen();
  });

  it('shows a suspension that began after sign-in', async () => {
    const phone = await library.startPhone({ login: 'active' });
    const { libraryId } = library.getCredentials('active');
    await library.postDev(`/dev/members/${libraryId}/status`, { status: 'suspended' });

    await phone.restart();

    expect(await phone.screen.findByText('Your account is suspended')).toBeOnTheScreen();
  });
});

describe('library card', () => {
  async function openCard() {
    const phone = await library.startPhone({ login: 'active' });
    await phone.press('Library card');
    return phone;
  }

  it('shows the barcode after a cold start offline with a locked keychain', async () => {
    const phone = await library.startPhone({ login: 'active', shouldRender: false });
    phone.services.connectivity.setOnline(false);
    phone.services.secureStorage.setLocked(true);
    await phone.restart({ shouldRender: true });

    await phone.press('Library card');

    expect(phone.screen.getByLabelText('Barcode of your library ID')).toBeOnTheScreen();
    expect(phone.screen.getByText('20270142')).toBeOnTheScreen();
  });

  it('raises the brightness', async () => {
    const phone = await openCard();

    expect(phone.services.brightness.isMaximized()).toBe(true);
  });

  it('restores the brightness on closing', async () => {
    const phone = await openCard();

    await phone.press('Close');

    await waitFor(() => expect(phone.services.brightness.isMaximized()).toBe(false));
  });

  it('records a failure to change the brightness', async () => {
    const phone = await openCard();
    const error = new Error('restore failed');
    jest.spyOn(phone.services.brightness, 'restore').mockRejectedValueOnce(error);

    await act(() => phone.services.lifecycle.setForeground(false));

    expect(phone.services.crashReporter.recordError).toHaveBeenCalledWith(error);
  });

  it('restores the brightness when the app leaves the foreground', async () => {
    const phone = await openCard();

    await act(() => phone.services.lifecycle.setForeground(false));

    expect(phone.services.brightness.isMaximized()).toBe(false);
  });
});

describe('a tapped notice', () => {
  it('opens its tab from a pushed screen', async () => {
    const phone = await library.startPhone({ login: 'active' });
    await phone.press('Library card');

    await act(() => phone.services.notifier.tap({ target: 'holds' }));

    expect(await phone.screen.findByRole('tab', { name: /^Holds/ })).toBeSelected();
  });

  it('opens its tab at a cold start', async () => {
    const phone = await library.startPhone({ login: 'active', shouldRender: false });
    phone.services.notifier.tap({ target: 'loans' });

    await phone.render();

    expect(await phone.screen.findByRole('tab', { name: /^Loans/ })).toBeSelected();
  });
});

describe('a render error', () => {
  /** Home throws on the malformed holds. The server's next response is valid again. */
  async function crashHome() {
    const phone = await library.startPhone({ login: 'active', shouldRender: false });
    const restore = interceptRequests(phone, '/me/holds', () => new Response('[null]'));
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await phone.render();
    await phone.screen.findByText('Something went wrong');
    restore();
    return phone;
  }

  it('is sent to the crash reporter', async () => {
    const phone = await crashHome();

    expect(phone.services.crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
  });

  it('leads back to Home without the cached data that caused it', async () => {
    const phone = await crashHome();

    await phone.press('Back to Home');

    expect(await findButton(phone, 'Holds: 2')).toBeOnTheScreen();
  });
});
