import {
  countDaysUntil,
  formatDateWithWeekday,
  formatRelativeDateTime,
  formatTime,
  getCalendarDate,
} from '@/utils/dates';

it.each([
  ['2027-03-10T14:59:00Z', 'Asia/Seoul', '2027-03-10', '23:59'],
  ['2027-03-10T15:00:00Z', 'Asia/Seoul', '2027-03-11', '00:00'],
  ['2027-03-10T03:00:00Z', 'America/Los_Angeles', '2027-03-09', '19:00'],
  ['2027-03-28T01:00:00Z', 'Europe/Berlin', '2027-03-28', '03:00'],
])('reads %s in %s as %s %s', (instant, timeZone, expectedDate, expectedTime) => {
  expect(getCalendarDate(instant, timeZone)).toBe(expectedDate);
  expect(formatTime(instant, timeZone)).toBe(expectedTime);
});

it('formats a calendar date as the day it names', () => {
  expect(formatDateWithWeekday('2027-03-10')).toBe('Wed 10 Mar');
});

it('counts calendar days across a month boundary', () => {
  expect(countDaysUntil('2027-04-02', '2027-03-27')).toBe(6);
});

it.each([
  ['2027-03-09T23:12:00Z', 'today at 08:12'],
  ['2027-03-09T14:00:00Z', 'yesterday at 23:00'],
  ['2027-03-01T01:00:00Z', '1 Mar at 10:00'],
])('describes %s as "%s" on 10 March in Seoul', (instant, expected) => {
  expect(formatRelativeDateTime(instant, '2027-03-10T01:00:00Z', 'Asia/Seoul')).toBe(expected);
});
