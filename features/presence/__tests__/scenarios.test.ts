// The scanner profile follows the Jest preset, so the two projects cover both profiles.
import { setUpLibrary } from '@/test/support/library';
import { MINUTE_MS, SECOND_MS } from '@/test/support/library-time';

import {
  LEAVE_TITLE,
  startSeatedMember,
  UNCONFIRMED_TITLE,
  WARNING_TITLE,
  type SeatedMemberOptions,
} from './seated-member';

const library = setUpLibrary({ seatsOnly: true });

describe.each<[string, SeatedMemberOptions]>([
  ['with a correct clock', {}],
  ['with the phone clock 20 min fast', { clockErrorMs: 20 * MINUTE_MS }],
  ['with the phone clock 20 min slow', { clockErrorMs: -20 * MINUTE_MS }],
  ['with a process restart between any two events', { shouldRestart: true }],
])('%s', (_condition, options) => {
  async function startWithLockedPhone() {
    const member = await startSeatedMember(library, options);
    await member.lockPhone();
    return member;
  }

  it.each(['locked', 'offline', 'dead'])(
    'keeps the seat for 3 h with the phone %s',
    async (mode) => {
      const member = await startWithLockedPhone();
      if (mode === 'offline') await member.setOnline(false);
      if (mode === 'dead') await member.phone.stop();

      await member.advanceToMinute(180);

      expect(await member.getState()).toBe('active');
      expect(member.getNotices()).toEqual([]);
    },
  );

  it('keeps the seat through signal gaps of up to 8 min', async () => {
    const member = await startWithLockedPhone();

    for (const [start, end] of [
      [10, 11],
      [20, 23],
      [30, 38],
      [39, 47],
    ] as const) {
      await member.advanceToMinute(start);
      await member.leaveLibrary();
      await member.advanceToMinute(end);
      await member.enterLibrary();
    }
    await member.advanceToMinute(90);

    expect(await member.getState()).toBe('active');
    expect(member.getNotices()).toEqual([
      [35, WARNING_TITLE],
      [44, WARNING_TITLE],
    ]);
  });

  it('notifies and releases 10 min after the last sighting', async () => {
    const member = await startWithLockedPhone();
    await member.advanceToMinute(90);

    await member.leaveLibrary();
    await member.advanceToMinute(99);
    expect(await member.getState()).toBe('active');
    await member.advanceToMinute(100);

    expect(await member.getState()).toBe('autoReleased');
    expect(member.getNotices()).toEqual([
      [95, WARNING_TITLE],
      [100, LEAVE_TITLE],
    ]);
  });

  it('releases 2 min after a report that arrives 40 min late', async () => {
    const member = await startWithLockedPhone();
    await member.setOnline(false);
    await member.leaveLibrary();
    await member.advanceToMinute(40);

    await member.setOnline(true);
    await member.advanceToMinute(41);
    expect(await member.getState()).toBe('active');
    await member.advanceToMinute(42);

    expect(await member.getState()).toBe('autoReleased');
    expect(member.getNotices()).toEqual([
      [5, WARNING_TITLE],
      [10, UNCONFIRMED_TITLE],
      [40, WARNING_TITLE],
      [42, LEAVE_TITLE],
    ]);
  });

  it('ends the seat at endsAt when the report never arrives', async () => {
    const member = await startWithLockedPhone();
    await member.setOnline(false);

    await member.leaveLibrary();
    await member.advanceToMinute(239);
    expect(await member.getState()).toBe('active');
    await member.advanceToMinute(240);

    expect(await member.getState()).toBe('expired');
  });

  it('still warns when the report of a return is lost, and keeps the seat once opened', async () => {
    const member = await startWithLockedPhone();
    await member.leaveLibrary();
    await member.advanceToMinute(3);
    const { fetch } = member.phone.services;
    const sendRequest = fetch.getMockImplementation()!;

    fetch.mockRejectedValue(new TypeError('Network request failed'));
    await member.enterLibrary();
    await member.advanceToMinute(6);
    fetch.mockImplementation(sendRequest);
    await member.openApp();
    await member.advanceToMinute(30);

    expect(await member.getState()).toBe('active');
    expect(member.getNotices()).toEqual([[5, WARNING_TITLE]]);
  });

  describe('Bluetooth off at minute 30, app opened at minute 60', () => {
    async function openAppWithBluetoothOff() {
      const member = await startWithLockedPhone();
      await member.advanceToMinute(30);
      await member.setBluetoothOn(false);
      await member.advanceToMinute(60);
      await member.openApp();
      return member;
    }

    it('warns at once and releases at minute 70', async () => {
      const member = await openAppWithBluetoothOff();

      await member.advanceToMinute(69);
      expect(await member.getState()).toBe('active');
      await member.advanceToMinute(70);

      expect(await member.getState()).toBe('autoReleased');
      expect(member.getNotices()).toEqual([
        [60, 'Turn Bluetooth on to keep your seat'],
        [70, LEAVE_TITLE],
      ]);
    });

    it('keeps the seat when Bluetooth is turned on in time', async () => {
      const member = await openAppWithBluetoothOff();

      await member.advanceToMinute(69);
      await member.setBluetoothOn(true);
      await member.advanceToMinute(90);

      expect(await member.getState()).toBe('active');
      expect(member.getNotices()).toEqual([[60, 'Turn Bluetooth on to keep your seat']]);
    });
  });

  it('has no presence to book with 10 s after an exit event', async () => {
    const member = await startSeatedMember(library, options);

    await member.leaveLibrary();
    await library.advanceTime(
      member.phone.services.beaconScanner.detectionDelayMs + 10 * SECOND_MS,
    );

    expect(member.phone.runtime.presenceStore.getState().inLibrary).toBe(false);
  });

  it('keeps the seat of a member who leaves offline and returns before reconnecting', async () => {
    const member = await startWithLockedPhone();
    await member.setOnline(false);
    await member.leaveLibrary();
    await member.advanceToMinute(30);

    await member.enterLibrary();
    await member.setOnline(true);
    await member.advanceToMinute(60);

    expect(await member.getState()).toBe('active');
    expect(member.getNotices()).not.toContainEqual([expect.anything(), LEAVE_TITLE]);
  });

  describe('after stepping out and leaving', () => {
    async function stepOutAndLeave() {
      const member = await startSeatedMember(library, options);
      await member.stepOut();
      await member.lockPhone();
      await member.leaveLibrary();
      return member;
    }

    it('is active again, without a notice, on returning at minute 40', async () => {
      const member = await stepOutAndLeave();

      await member.advanceToMinute(40);
      expect(await member.getState()).toBe('away');
      await member.enterLibrary();
      await member.advanceToMinute(90);

      expect(await member.getState()).toBe('active');
      expect(member.getNotices()).toEqual([]);
    });

    it('releases at minute 60 without a return', async () => {
      const member = await stepOutAndLeave();

      await member.advanceToMinute(59);
      expect(await member.getState()).toBe('away');
      await member.advanceToMinute(60);

      expect(await member.getState()).toBe('autoReleased');
      expect(member.getNotices()).toEqual([[50, 'Your break ends at 11:00']]);
    });
  });

  it("keeps the seat when the member's tablet loses the beacon", async () => {
    const member = await startWithLockedPhone();
    const tablet = await library.startPhone({
      login: 'new',
      isInLibrary: true,
      shouldRender: false,
    });

    await tablet.services.beaconScanner.setBeacon(null);
    await member.advanceToMinute(60);

    expect(await member.getState()).toBe('active');
    expect(tablet.services.notifier.getDelivered()).not.toContainEqual(
      expect.objectContaining({ channel: 'seat' }),
    );
  });
});
