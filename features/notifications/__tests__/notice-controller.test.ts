import { unwrapResponse } from '@/lib/api-client';
import { queryKeys } from '@/lib/queries';
import { setUpLibrary } from '@/test/support/library';
import { DAY_MS, HOUR_MS } from '@/test/support/library-time';
import type { Phone } from '@/test/support/phone';
import { interceptRequests } from '@/test/support/requests';

/** In the demo data, it is due on 12 March and can be extended. */
const DUE_SOON_TITLE = 'Linear Algebra Done Right';

const library = setUpLibrary();
const startBorrower = () => library.startPhone({ login: 'active', shouldRender: false });

function listReminderIds({ services }: Phone) {
  const pending = services.notifier.getPending();
  return pending.filter(({ body }) => body.includes(DUE_SOON_TITLE)).map(({ id }) => id);
}

describe('due reminders', () => {
  it('arrive at 09:00 on the due date with the app closed', async () => {
    const phone = await startBorrower();
    await phone.stop();

    await library.advanceTime(3 * DAY_MS);

    expect(phone.services.notifier.getDelivered()).toMatchObject([
      {
        title: '1 loan due today',
        body: `Today: ${DUE_SOON_TITLE}`,
        deliveredAt: Date.parse('2027-03-12T09:00+09:00'),
        target: 'loans',
      },
    ]);
  });

  it('move with an extension', async () => {
    const phone = await startBorrower();
    const { api, queryClient } = phone.runtime;
    const loans = await unwrapResponse(api.GET('/me/loans'));
    const loan = loans.find(({ itemTitle }) => itemTitle === DUE_SOON_TITLE)!;

    await api.POST('/loans/{loan_id}/extend', { params: { path: { loan_id: loan.id } } });
    await queryClient.invalidateQueries({ queryKey: queryKeys.loans });
    await library.waitForRequests();

    expect(listReminderIds(phone)).toEqual(['due-2027-03-21', 'due-2027-03-24']);
  });

  it('are cancelled at the first background wake after a return at the desk', async () => {
    const phone = await startBorrower();
    phone.services.lifecycle.setForeground(false);
    expect(listReminderIds(phone)).toEqual(['due-2027-03-12']);
    const { libraryId } = library.getCredentials('active');

    await library.postDev('/dev/check-in', { title: DUE_SOON_TITLE, libraryId });
    await phone.services.periodicTask.run();

    expect(listReminderIds(phone)).toEqual([]);
  });

  it('follow their toggle', async () => {
    const phone = await startBorrower();
    const { updateSettings } = phone.runtime.settingsStore.getState();

    updateSettings({ notifyDue: false });
    await library.waitForRequests();
    expect(phone.services.notifier.getPending()).toEqual([]);
    updateSettings({ notifyDue: true });
    await library.waitForRequests();

    expect(listReminderIds(phone)).toEqual(['due-2027-03-12']);
  });

  it('survive a restart without a connection', async () => {
    const phone = await startBorrower();

    phone.services.connectivity.setOnline(false);
    await phone.restart();

    expect(listReminderIds(phone)).toEqual(['due-2027-03-12']);
    expect(phone.services.notifier.cancel).not.toHaveBeenCalled();
  });

  it('survive the loss of the offline cache while the loans cannot be read', async () => {
    const phone = await startBorrower();
    phone.services.cacheStorage.entries.clear();
    interceptRequests(phone, '/me/loans', () => new Response('', { status: 503 }));

    await phone.restart();

    expect(listReminderIds(phone)).toEqual(['due-2027-03-12']);
  });

  it('are cleared at sign-out, delivered ones too', async () => {
    const phone = await startBorrower();
    await library.advanceTime(2 * DAY_MS);

    await phone.runtime.session.signOut();
    await library.waitForRequests();

    expect(phone.services.notifier.getPending()).toEqual([]);
    expect(phone.services.notifier.getDelivered()).toMatchObject([{ isDismissed: true }]);
  });
});

describe('the arrival notice', () => {
  it('is not given to a guest', async () => {
    const phone = await library.startPhone({ isInLibrary: true, shouldRender: false });

    expect(phone.services.notifier.getDelivered()).toEqual([]);
  });

  it('follows its toggle', async () => {
    const phone = await library.startPhone({ login: 'new', shouldRender: false });
    phone.runtime.settingsStore.getState().updateSettings({ notifyArrival: false });

    await phone.services.beaconScanner.setBeacon(library.beaconKey);

    expect(phone.services.notifier.getDelivered()).toEqual([]);
  });

  it('is not repeated by a restart', async () => {
    const phone = await library.startPhone({
      login: 'new',
      isInLibrary: true,
      shouldRender: false,
    });

    await phone.restart();

    expect(phone.services.notifier.getDelivered()).toHaveLength(1);
  });

  it('is given again after 6 h', async () => {
    const phone = await library.startPhone({
      login: 'new',
      isInLibrary: true,
      shouldRender: false,
    });
    await phone.services.beaconScanner.setBeacon(null);
    await library.advanceTime(6 * HOUR_MS);

    await phone.services.beaconScanner.setBeacon(library.beaconKey);

    expect(phone.services.notifier.getDelivered()).toHaveLength(2);
  });
});

it('records a failure of the notifier', async () => {
  const phone = await startBorrower();
  const error = new Error('cancel failed');
  phone.services.notifier.cancel.mockRejectedValueOnce(error);

  phone.runtime.settingsStore.getState().updateSettings({ notifyDue: false });
  await library.waitForRequests();

  expect(phone.services.crashReporter.recordError).toHaveBeenCalledWith(error);
});
