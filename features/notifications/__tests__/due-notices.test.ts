import { buildDueNotices, MAX_DUE_NOTICES } from '@/features/notifications/due-notices';
import { DAY_MS, LIBRARY_TIME_ZONE, START_TIME } from '@/test/support/library-time';

function buildNotices(dueDatesByTitle: Record<string, string>, timeZone = LIBRARY_TIME_ZONE) {
  const loans = Object.entries(dueDatesByTitle).map(([itemTitle, dueDate]) => ({
    itemTitle,
    dueDate,
  }));
  return buildDueNotices(loans, START_TIME, timeZone);
}

it('reminds at 09:00 library time, three days before and on the day', () => {
  expect(buildNotices({ Dune: '2027-03-20' })).toMatchObject([
    {
      title: '1 loan due in 3 days',
      body: 'Sat 20 Mar: Dune',
      fireAt: Date.parse('2027-03-17T09:00+09:00'),
    },
    {
      title: '1 loan due today',
      body: 'Today: Dune',
      fireAt: Date.parse('2027-03-20T09:00+09:00'),
    },
  ]);
});

it('combines all loans of a day in one notice', () => {
  const notices = buildNotices({ Dune: '2027-03-20', Emma: '2027-03-20', Kim: '2027-03-23' });

  expect(notices.filter((notice) => notice.id === 'due-2027-03-20')).toMatchObject([
    { title: '2 loans due today', body: 'Today: Dune and Emma\nTue 23 Mar: Kim' },
  ]);
});

it('names two titles and counts the rest', () => {
  const date = '2027-03-11';

  expect(buildNotices({ Dune: date, Emma: date, Kim: date, It: date })).toMatchObject([
    { body: 'Today: Dune, Emma and 2 more' },
  ]);
});

it('plans nothing for an overdue loan', () => {
  expect(buildNotices({ Dune: '2027-03-09' })).toEqual([]);
});

it.each([
  ['Europe/Berlin', '2027-03-28', '+01:00', '+02:00'],
  ['America/Los_Angeles', '2027-03-14', '-08:00', '-07:00'],
])('stays at 09:00 across the DST change in %s', (timeZone, dueDate, earlyOffset, dueOffset) => {
  const expectedEarlyTime = Date.parse(`${dueDate}T09:00${earlyOffset}`) - 3 * DAY_MS;

  expect(buildNotices({ Dune: dueDate }, timeZone).map((notice) => notice.fireAt)).toEqual([
    expectedEarlyTime,
    Date.parse(`${dueDate}T09:00${dueOffset}`),
  ]);
});

it('keeps only the nearest days when they exceed the limit', () => {
  const dueDates = Array.from({ length: 100 }, (_, index) => [
    `Book ${index}`,
    new Date(START_TIME + index * DAY_MS).toISOString().slice(0, 10),
  ]);

  const notices = buildNotices(Object.fromEntries(dueDates.reverse()));

  expect(notices).toHaveLength(MAX_DUE_NOTICES);
  expect(notices[0]?.id).toBe('due-2027-03-10');
});
