import { unwrapResponse } from '@/lib/api-client';
import { queryKeys } from '@/lib/queries';
import type { Library, PhoneOptions } from '@/test/support/library';
import { MINUTE_MS, START_TIME } from '@/test/support/library-time';
import type { Phone } from '@/test/support/phone';
import { listFreeSeats } from '@/test/support/seats';

export const WARNING_TITLE = 'Still here? Open Carrel to keep your seat';
export const LEAVE_TITLE = 'You left the library — seat checked out';
export const UNCONFIRMED_TITLE = 'Open Carrel to check your seat';

export interface SeatedMemberOptions extends PhoneOptions {
  /** Restarts the process after each action and each passage of time. */
  shouldRestart?: boolean;
}

/** Sends the request that the confirm sheet sends, for the first free seat. */
async function bookFreeSeat(library: Library, { runtime }: Phone) {
  const { api, presenceStore, settingsStore } = runtime;
  const [seat] = await listFreeSeats(library);
  const body = {
    seatId: seat!.id,
    beaconKey: presenceStore.getState().lastBeaconKey!,
    deviceId: settingsStore.getState().pushToken,
  };
  return unwrapResponse(api.POST('/assignments', { body }));
}

/** A member without loans who books a seat at minute 0. Minutes count on the server's clock. */
export async function startSeatedMember(library: Library, options: SeatedMemberOptions = {}) {
  const phone = await library.startPhone({
    login: 'new',
    isInLibrary: true,
    shouldRender: false,
    ...options,
  });
  const { beaconScanner, lifecycle, connectivity, notifier } = phone.services;
  const assignment = await bookFreeSeat(library, phone);
  const params = { path: { assignment_id: assignment.id } };
  const toMinute = (time: number) => (time - START_TIME) / MINUTE_MS;

  async function runAction(action: () => unknown) {
    await action();
    await library.waitForRequests();
    if (options.shouldRestart) await phone.restart();
  }

  await runAction(() => phone.runtime.queryClient.setQueryData(queryKeys.assignment, assignment));

  return {
    phone,
    assignment,
    runAction,
    lockPhone: () => runAction(() => lifecycle.setForeground(false)),
    openApp: () => runAction(() => lifecycle.setForeground(true)),
    leaveLibrary: () => runAction(() => beaconScanner.setBeacon(null)),
    enterLibrary: () => runAction(() => beaconScanner.setBeacon(library.beaconKey)),
    setBluetoothOn: (isOn: boolean) => runAction(() => beaconScanner.setBluetoothOn(isOn)),
    setOnline: (isOnline: boolean) => runAction(() => connectivity.setOnline(isOnline)),
    advanceToMinute: (minute: number) =>
      runAction(() => library.advanceTime(START_TIME + minute * MINUTE_MS - library.now())),
    stepOut: () =>
      runAction(async () => {
        const { api, queryClient } = phone.runtime;
        const request = api.POST('/assignments/{assignment_id}/step-out', { params });
        queryClient.setQueryData(queryKeys.assignment, await unwrapResponse(request));
      }),
    /** Reads the assignment's state from the server, without involving the phone. */
    async getState() {
      const api = await library.createApiClient('new');
      return (await unwrapResponse(api.GET('/assignments/{assignment_id}', { params }))).state;
    },
    /** The delivered seat notices, as `[minute, title]`. */
    getNotices: () =>
      notifier
        .getDelivered()
        .filter((notice) => notice.channel === 'seat')
        .map(({ deliveredAt, title }) => [
          toMinute(deliveredAt - (options.clockErrorMs ?? 0)),
          title,
        ]),
  };
}
