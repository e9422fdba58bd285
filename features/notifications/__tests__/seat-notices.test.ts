import {
  buildSeatNotices,
  type SeatAssignment,
  type SeatNoticeInput,
} from '@/features/notifications/seat-notices';
import { LIBRARY_TIME_ZONE } from '@/test/support/library-time';
import { formatTime } from '@/utils/dates';

const toInstant = (time: string) => `2027-03-10T${time}:00+09:00`;

function buildNotices(assignment: Partial<SeatAssignment>, input: Partial<SeatNoticeInput> = {}) {
  return buildSeatNotices({
    assignment: {
      state: 'active',
      seatLabel: 'A-14',
      startedAt: toInstant('10:00'),
      endsAt: toInstant('14:00'),
      extendableFrom: toInstant('13:30'),
      autoReleaseAt: null,
      stepOutEndsAt: null,
      ...assignment,
    },
    unacknowledgedLossAt: null,
    hasPendingReport: false,
    fault: null,
    notifyLeave: true,
    timeZone: LIBRARY_TIME_ZONE,
    ...input,
  });
}

function listSchedule(...parameters: Parameters<typeof buildNotices>) {
  return buildNotices(...parameters).map(
    ({ fireAt, title }) => `${formatTime(fireAt, LIBRARY_TIME_ZONE)} ${title}`,
  );
}

it('announces the end of a seat 30 min ahead', () => {
  expect(listSchedule({})).toEqual(['13:30 Seat A-14 ends at 14:00']);
});

it('offers no extension for a seat that has none left', () => {
  expect(buildNotices({ extendableFrom: null })[0]?.body).toContain("can't be extended");
});

it('does not announce the end of a seat booked in its last 30 min', () => {
  expect(listSchedule({ startedAt: toInstant('13:40') })).toEqual([]);
});

it('warns 5 min before a check-out and plans nothing after it', () => {
  expect(listSchedule({ autoReleaseAt: toInstant('11:10') })).toEqual([
    '11:05 Still here? Open Carrel to keep your seat',
    '11:10 You left the library — seat checked out',
  ]);
});

it('plans no check-out for a seat that ends first', () => {
  expect(listSchedule({ autoReleaseAt: toInstant('14:05') })).toEqual([
    '13:30 Seat A-14 ends at 14:00',
  ]);
});

it('claims no check-out while the report is unacknowledged', () => {
  const input = { unacknowledgedLossAt: Date.parse(toInstant('11:00')), hasPendingReport: true };

  expect(listSchedule({}, input)).toEqual([
    '11:05 Still here? Open Carrel to keep your seat',
    '11:10 Open Carrel to check your seat',
  ]);
});

it('keeps the warning when the leave notice is switched off', () => {
  expect(listSchedule({ autoReleaseAt: toInstant('11:10') }, { notifyLeave: false })).toEqual([
    '11:05 Still here? Open Carrel to keep your seat',
  ]);
});

it.each([
  ['bluetoothOff', 'Turn Bluetooth on to keep your seat'],
  ['permissionMissing', 'Allow Bluetooth and location to keep your seat'],
] as const)('warns at once of the fault %s', (fault, expectedTitle) => {
  const [warning] = buildNotices({ autoReleaseAt: toInstant('11:10') }, { fault });

  expect(warning?.title).toBe(expectedTitle);
  expect(warning?.fireAt).toBeLessThanOrEqual(Date.parse(toInstant('11:00')));
});

it('replaces the warning and the leave notice with one that names "I\'m back" while away', () => {
  const stepOutEndsAt = toInstant('12:00');

  expect(
    buildNotices({ state: 'away', autoReleaseAt: stepOutEndsAt, stepOutEndsAt }),
  ).toMatchObject([
    {
      fireAt: Date.parse(toInstant('11:50')),
      body: `Return and tap "I'm back" to keep seat A-14.`,
    },
  ]);
});

it('keeps the step-out deadline for a loss after passing the entrance beacon', () => {
  const input = { unacknowledgedLossAt: Date.parse(toInstant('11:02')), hasPendingReport: true };

  expect(listSchedule({ stepOutEndsAt: toInstant('12:00') }, input)).toEqual([
    '11:50 Your break ends at 12:00',
  ]);
});
