import { RETRY_DELAY_MS } from '@/features/presence/report-sender';
import { setUpLibrary } from '@/test/support/library';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/test/support/library-time';
import type { Phone } from '@/test/support/phone';
import { getRequestPaths, interceptRequests } from '@/test/support/requests';

import { LEAVE_TITLE, startSeatedMember, WARNING_TITLE } from './seated-member';

const library = setUpLibrary({ seatsOnly: true });

const REPORT_PATH = /\/presence$/;

function countReports(phone: Phone) {
  return getRequestPaths(phone).filter((path) => REPORT_PATH.test(path)).length;
}

/** Answers every report with `status` and `body` until the returned function is called. */
function answerReports(phone: Phone, status: number, body = '') {
  return interceptRequests(phone, REPORT_PATH, () => new Response(body, { status }));
}

it('sends nothing without a seat', async () => {
  const phone = await library.startPhone({ login: 'new', isInLibrary: true, shouldRender: false });

  await phone.services.beaconScanner.setBeacon(null);
  await library.advanceTime(HOUR_MS);

  expect(countReports(phone)).toBe(0);
});

it('ignores a beacon with another UUID', async () => {
  const phone = await library.startPhone({ login: 'new', shouldRender: false });

  await phone.services.beaconScanner.setBeacon('00000000-0000-0000-0000-000000000000:1:1');

  expect(phone.runtime.presenceStore.getState().inLibrary).toBe(false);
});

it('is outside on returning to the foreground with an old sighting', async () => {
  const { services, runtime } = await library.startPhone({
    isInLibrary: true,
    shouldRender: false,
  });
  services.lifecycle.setForeground(false);
  await library.advanceTime(2 * MINUTE_MS);
  await services.beaconScanner.setBeacon(null);

  services.lifecycle.setForeground(true);

  expect(runtime.presenceStore.getState().inLibrary).toBe(false);
});

it('retries a failed report in the foreground', async () => {
  const member = await startSeatedMember(library);
  const restoreRequests = answerReports(member.phone, 503);
  await member.setBluetoothOn(false);

  restoreRequests();
  await library.advanceTime(RETRY_DELAY_MS + SECOND_MS);
  await member.advanceToMinute(10);

  expect(await member.getState()).toBe('autoReleased');
});

it('retries a failed report at the periodic wake', async () => {
  const member = await startSeatedMember(library);
  await member.lockPhone();
  const restoreRequests = answerReports(member.phone, 503);
  await member.leaveLibrary();
  await member.advanceToMinute(15);

  restoreRequests();
  await member.phone.services.periodicTask.run();
  await member.advanceToMinute(17);

  expect(await member.getState()).toBe('autoReleased');
});

it('drops a report for an assignment that the server does not know', async () => {
  const member = await startSeatedMember(library);
  answerReports(member.phone, 404, JSON.stringify({ code: 'not_found', message: 'Not found' }));

  await member.setBluetoothOn(false);
  await member.advanceToMinute(1);

  expect(countReports(member.phone)).toBe(1);
});

it.each([404, 200])(
  "keeps the seat when a proxy's page with status %i answers the report of a return",
  async (status) => {
    const member = await startSeatedMember(library);
    await member.setBluetoothOn(false);
    const restoreRequests = answerReports(member.phone, status, '<html>');
    await member.setBluetoothOn(true);

    restoreRequests();
    await member.advanceToMinute(30);

    expect(await member.getState()).toBe('active');
  },
);

it('keeps the seat of a member who returns while signed out and signs in again', async () => {
  const member = await startSeatedMember(library);
  const { session } = member.phone.runtime;
  await member.leaveLibrary();
  await member.advanceToMinute(3);
  await member.runAction(session.signOut);
  await member.enterLibrary();

  await member.runAction(() => session.signIn(library.getCredentials('new')));
  await member.advanceToMinute(30);

  expect(await member.getState()).toBe('active');
});

describe('when reading a permission fails at launch', () => {
  const error = new Error('getStatus failed');

  async function restartWithFailure() {
    const member = await startSeatedMember(library);
    await member.lockPhone();
    const { permissions } = member.phone.services;
    const getStatus = jest.spyOn(permissions, 'getStatus').mockRejectedValue(error);
    await member.phone.restart();
    getStatus.mockRestore();
    return member;
  }

  it('still reports an exit', async () => {
    const member = await restartWithFailure();

    await member.leaveLibrary();
    await member.advanceToMinute(10);

    expect(await member.getState()).toBe('autoReleased');
  });

  it('records the error', async () => {
    const member = await restartWithFailure();

    expect(member.phone.services.crashReporter.recordError).toHaveBeenCalledWith(error);
  });
});

it('records a failure to start the scanner', async () => {
  const phone = await library.startPhone({ shouldRender: false });
  const error = new Error('start failed');
  jest.spyOn(phone.services.beaconScanner, 'start').mockRejectedValue(error);

  await phone.restart();

  expect(phone.services.crashReporter.recordError).toHaveBeenCalledWith(error);
});

it('treats a revoked location permission as a signal loss, with the beacon in range', async () => {
  const member = await startSeatedMember(library);

  await member.runAction(() =>
    member.phone.services.permissions.setStatuses({ backgroundLocation: 'blocked' }),
  );
  await member.advanceToMinute(10);

  expect(await member.getState()).toBe('autoReleased');
  expect(member.getNotices()).toEqual([
    [0, 'Allow Bluetooth and location to keep your seat'],
    [10, LEAVE_TITLE],
  ]);
});

it('warns and releases with the leave notice switched off', async () => {
  const member = await startSeatedMember(library);
  member.phone.runtime.settingsStore.getState().updateSettings({ notifyLeave: false });
  await member.lockPhone();

  await member.leaveLibrary();
  await member.advanceToMinute(10);

  expect(await member.getState()).toBe('autoReleased');
  expect(member.getNotices()).toEqual([[5, WARNING_TITLE]]);
});

it('keeps the whole break for a member who passes the entrance beacon on the way out', async () => {
  const member = await startSeatedMember(library);
  await member.stepOut();
  await member.lockPhone();
  await member.leaveLibrary();
  await member.advanceToMinute(3);

  await member.enterLibrary();
  await member.leaveLibrary();
  await member.advanceToMinute(59);

  expect(await member.getState()).not.toBe('autoReleased');
  expect(member.getNotices()).toEqual([[50, 'Your break ends at 11:00']]);
});

it('announces the end of the seat 30 min ahead', async () => {
  const member = await startSeatedMember(library);
  await member.lockPhone();

  await member.advanceToMinute(240);

  expect(member.getNotices()).toEqual([[210, `Seat ${member.assignment.seatLabel} ends at 14:00`]]);
});

it('gives no arrival notice to a member who returns to a held seat', async () => {
  const member = await startSeatedMember(library, { shouldRestart: true });
  member.phone.runtime.presenceStore.setState({ arrivedAt: null });
  const { notifier } = member.phone.services;
  notifier.schedule.mockClear();

  await member.leaveLibrary();
  await member.advanceToMinute(4);
  await member.enterLibrary();

  expect(notifier.schedule).not.toHaveBeenCalledWith(expect.objectContaining({ id: 'arrival' }));
});

it('drops the pending report and the seat notices at sign-out', async () => {
  const member = await startSeatedMember(library);
  await member.setOnline(false);
  await member.setBluetoothOn(false);

  await member.runAction(member.phone.runtime.session.signOut);

  expect(member.phone.runtime.presenceStore.getState().pendingReport).toBeNull();
  expect(member.phone.services.notifier.getPending()).toEqual([]);
});

it('reports at the next launch an exit that happened while the phone was off', async () => {
  const member = await startSeatedMember(library);
  await member.lockPhone();
  await member.phone.stop();
  await member.leaveLibrary();
  await member.advanceToMinute(60);

  await member.phone.restart();
  await member.advanceToMinute(70);

  expect(await member.getState()).toBe('autoReleased');
});

it('reports a return that happens while the absence report is in flight', async () => {
  const member = await startSeatedMember(library);
  const restoreRequests = interceptRequests(member.phone, REPORT_PATH, (_, sendRequest) => {
    restoreRequests();
    void member.phone.services.beaconScanner.setBluetoothOn(true);
    return sendRequest();
  });

  await member.setBluetoothOn(false);
  await member.advanceToMinute(30);

  expect(countReports(member.phone)).toBe(2);
  expect(await member.getState()).toBe('active');
});

it('keeps the seat notices when the offline cache is lost and the seat cannot be read', async () => {
  const member = await startSeatedMember(library);
  await member.lockPhone();
  await member.leaveLibrary();
  await member.advanceToMinute(3);
  member.phone.services.cacheStorage.entries.clear();
  interceptRequests(member.phone, '/me/assignment', () => new Response('', { status: 503 }));

  await member.phone.restart();
  await member.advanceToMinute(10);

  expect(member.getNotices()).toEqual([
    [5, WARNING_TITLE],
    [10, LEAVE_TITLE],
  ]);
});
