import { reducePresence, type PresenceEvent } from '@/features/presence/presence-reducer';
import { INITIAL_PRESENCE_STATE, type PresenceState } from '@/store/presence-store';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/test/support/library-time';

const SIGHTING: PresenceEvent = { type: 'sighting', beaconKey: 'uuid:1:2' };
const ENTER: PresenceEvent = { type: 'enter' };
const EXIT: PresenceEvent = { type: 'exit', detectionDelayMs: 30 * SECOND_MS };
const TICK: PresenceEvent = { type: 'tick' };
const BOOKING: PresenceEvent = { type: 'assignmentChange', assignmentId: '7' };

function reduceAt(state: PresenceState, event: PresenceEvent, now = 0, canNotify = false) {
  return reducePresence(state, event, { now, isArrivalNoticeEnabled: canNotify });
}

const inside = reduceAt(INITIAL_PRESENCE_STATE, SIGHTING);
const seated = reduceAt(inside, BOOKING);

describe('inLibrary', () => {
  it('is true after a sighting, with its beacon key', () => {
    expect(inside).toMatchObject({ inLibrary: true, lastBeaconKey: 'uuid:1:2', lastSeenAt: 0 });
  });

  it.each([
    [MINUTE_MS, true],
    [MINUTE_MS + 1, false],
  ])('%d ms after the last sighting is %s', (now, expected) => {
    expect(reduceAt(inside, TICK, now).inLibrary).toBe(expected);
  });

  it('stays false after an enter event, which is not a sighting', () => {
    expect(reduceAt(INITIAL_PRESENCE_STATE, ENTER).inLibrary).toBe(false);
  });

  it.each<PresenceEvent>([
    EXIT,
    { type: 'bluetoothChange', isOn: false },
    { type: 'permissionLoss' },
  ])('is false at once after a $type event', (event) => {
    expect(reduceAt(inside, event, SECOND_MS).inLibrary).toBe(false);
  });
});

describe('reports', () => {
  it('queues none without a seat', () => {
    expect(reduceAt(inside, EXIT).pendingReport).toBeNull();
  });

  it('queues none for sightings at the desk', () => {
    expect(reduceAt(seated, SIGHTING, MINUTE_MS).pendingReport).toBeNull();
  });

  it('queues none for a quiet scan', () => {
    expect(reduceAt(seated, TICK, 3 * HOUR_MS).pendingReport).toBeNull();
  });

  it('dates an exit by the detection delay, not by the stored sighting', () => {
    expect(reduceAt(seated, EXIT, 3 * HOUR_MS).pendingReport).toEqual({
      assignmentId: '7',
      inLibrary: false,
      lastBeaconAt: 3 * HOUR_MS - 30 * SECOND_MS,
      sequenceNumber: 1,
    });
  });

  it.each<PresenceEvent>([{ type: 'bluetoothChange', isOn: false }, { type: 'permissionLoss' }])(
    'dates a $type event by the time of its detection',
    (event) => {
      expect(reduceAt(seated, event, HOUR_MS).pendingReport?.lastBeaconAt).toBe(HOUR_MS);
    },
  );

  it('ignores a repeated exit', () => {
    const outside = reduceAt(seated, EXIT, HOUR_MS);

    expect(reduceAt(outside, EXIT, 2 * HOUR_MS)).toBe(outside);
  });

  it('replaces an unsent absence with the return', () => {
    const returned = reduceAt(reduceAt(seated, EXIT, HOUR_MS), ENTER, 2 * HOUR_MS);

    expect(returned.pendingReport).toMatchObject({ inLibrary: true, sequenceNumber: 2 });
  });

  it('remembers the loss until the return is acknowledged', () => {
    const returned = reduceAt(reduceAt(seated, EXIT, MINUTE_MS), ENTER, HOUR_MS);
    const acknowledged = reduceAt(returned, { type: 'acknowledgement', sequenceNumber: 2 });

    expect(returned.unacknowledgedLossAt).toBe(30 * SECOND_MS);
    expect(acknowledged).toMatchObject({ pendingReport: null, unacknowledgedLossAt: null });
  });

  it('keeps the newest report when an older one is acknowledged', () => {
    const returned = reduceAt(reduceAt(seated, EXIT), ENTER);

    expect(reduceAt(returned, { type: 'acknowledgement', sequenceNumber: 1 })).toBe(returned);
  });

  it('reports a loss that happened while the booking was in flight', () => {
    const booked = reduceAt(reduceAt(inside, EXIT, MINUTE_MS), BOOKING, MINUTE_MS);

    expect(booked.pendingReport).toMatchObject({ inLibrary: false, lastBeaconAt: 30 * SECOND_MS });
  });

  it.each<PresenceEvent>([{ type: 'assignmentChange', assignmentId: null }, { type: 'signOut' }])(
    'drops the report but keeps the sequence number at $type',
    (event) => {
      const state = reduceAt(reduceAt(seated, EXIT), event);

      expect(state).toMatchObject({ assignmentId: null, pendingReport: null, sequenceNumber: 1 });
    },
  );

  it('never contradicts the region state, after any four events', () => {
    const events: PresenceEvent[] = [
      SIGHTING,
      ENTER,
      EXIT,
      BOOKING,
      { type: 'bluetoothChange', isOn: false },
      { type: 'bluetoothChange', isOn: true },
      { type: 'permissionLoss' },
      { type: 'assignmentChange', assignmentId: null },
      { type: 'signOut' },
    ];
    let states = [seated];

    for (let depth = 0; depth < 4; depth += 1) {
      states = states.flatMap((state) => events.map((event) => reduceAt(state, event)));
    }

    expect(states.filter((state) => state.pendingReport?.inLibrary === !state.isInRegion)).toEqual(
      [],
    );
  });
});

describe('arrival', () => {
  const leftAfterArrival = reduceAt(reduceAt(INITIAL_PRESENCE_STATE, ENTER, 0, true), EXIT);

  it.each([
    [6 * HOUR_MS - 1, 0],
    [6 * HOUR_MS, 6 * HOUR_MS],
  ])('entering again after %d ms leaves arrivedAt at %d', (now, expected) => {
    expect(reduceAt(leftAfterArrival, ENTER, now, true).arrivedAt).toBe(expected);
  });

  it('is not recorded while the notice is disabled', () => {
    expect(reduceAt(INITIAL_PRESENCE_STATE, ENTER).arrivedAt).toBeNull();
  });

  it('is not recorded for an enter event that repeats', () => {
    expect(reduceAt(inside, ENTER, 7 * HOUR_MS, true).arrivedAt).toBeNull();
  });
});
