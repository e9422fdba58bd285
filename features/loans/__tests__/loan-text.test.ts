import { getDueBadge } from '@/features/loans/loan-text';

it.each([
  ['2027-03-06', 'Due in 4 days', 'success'],
  ['2027-03-07', 'Due in 3 days', 'warning'],
  ['2027-03-09', 'Due tomorrow', 'warning'],
  ['2027-03-10', 'Due today', 'warning'],
  ['2027-03-11', '1 day overdue', 'danger'],
  ['2027-03-13', '3 days overdue', 'danger'],
])('on %s, a loan due 10 March reads "%s"', (today, label, tone) => {
  expect(getDueBadge('2027-03-10', today)).toEqual({ label, tone });
});
