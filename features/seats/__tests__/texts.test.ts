import { getAssignmentStatus } from '@/features/seats/assignment-status';
import { describeUsualOccupancy } from '@/features/seats/occupancy-text';
import { describeRoomHours, getRoomAvailability } from '@/features/seats/room-text';
import { describeBookingOffer, describeMoveOffer } from '@/features/seats/seat-text';

import { buildAssignment, buildRoom } from './factories';

const NOW = Date.parse('2027-03-10T10:00:00Z');

describe('rooms', () => {
  it.each([
    [{ nextClosingAt: '2027-03-11T02:00:00Z' }, 'Open until 02:00'],
    [
      { nextClosingAt: null, nextFreeAt: '2027-03-10T10:05:00Z' },
      'Open 24 hours · next free by 10:05',
    ],
    [{ isOpen: false, nextOpeningAt: '2027-03-11T08:00:00Z' }, 'Opens tomorrow at 08:00'],
    [{ isOpen: false }, 'Closed until further notice'],
  ])('describes the hours of %j', (overrides, expected) => {
    expect(describeRoomHours(buildRoom(overrides), NOW, 'UTC')).toBe(expected);
  });

  it.each([
    [{ freeCount: 21 }, '21', 'success'],
    [{ freeCount: 20 }, '20', 'warning'],
    [{ freeCount: 0 }, 'Full', 'danger'],
    [{ isOpen: false }, 'Closed', 'neutral'],
    [{ freeCount: 0, seatCount: 0 }, '0', 'neutral'],
  ])('shows %j as %s', (overrides, headline, tone) => {
    expect(getRoomAvailability(buildRoom(overrides))).toMatchObject({ headline, tone });
  });
});

describe('offers', () => {
  it('reads 4 hours when the clocks differ by a second', () => {
    expect(describeBookingOffer('2027-03-10T14:00:01Z', NOW, 'UTC')).toBe(
      'Yours until 14:00 · 4 hours',
    );
  });

  it('warns that a move to a room that closes earlier shortens the time', () => {
    const room = buildRoom({ nextClosingAt: '2027-03-10T12:00:00Z' });

    expect(describeMoveOffer(buildAssignment(), room, 'UTC')).toMatch(
      /yours until 12:00, when this room closes/,
    );
  });
});

describe('the assignment status', () => {
  it('counts a step-out down to the end time if that comes first', () => {
    const assignment = buildAssignment({
      state: 'away',
      awaySince: '2027-03-10T13:40:00Z',
      autoReleaseAt: '2027-03-10T14:40:00Z',
    });

    const status = getAssignmentStatus(assignment, Date.parse('2027-03-10T13:50:00Z'), 'UTC');

    expect(status).toMatchObject({ headline: 'Away · back by 14:00', remainingFraction: 0.5 });
  });

  it('announces no check-out that would come after the end time', () => {
    const assignment = buildAssignment({ autoReleaseAt: '2027-03-10T14:05:00Z' });

    const status = getAssignmentStatus(assignment, Date.parse('2027-03-10T13:56:00Z'), 'UTC');

    expect(status.phase).toBe('endingSoon');
  });
});

describe('usual occupancy', () => {
  const buildHours = (...shares: number[]) =>
    shares.map((occupancy, index) => ({ hour: 8 + index, occupancy }));

  it.each([
    [7, 'Usually busy from 09:00'],
    [9, 'Usually busy now'],
    [11, 'Usually quieter from now on'],
  ])('at hour %i says "%s"', (currentHour, expected) => {
    expect(describeUsualOccupancy(buildHours(0.2, 0.8, 0.9, 0.3), currentHour)).toBe(expected);
  });

  it('does not call the peak of a quiet day busy', () => {
    expect(describeUsualOccupancy(buildHours(0.1, 0.3), 9)).toBe('Usually quiet all day');
  });
});
