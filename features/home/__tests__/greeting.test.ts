import { getGreeting } from '@/features/home/greeting';

it.each([
  ['04:59', 'Good evening'],
  ['05:00', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['18:00', 'Good evening'],
])('at %s library time returns "%s"', (time, expected) => {
  expect(getGreeting(Date.parse(`2027-03-10T${time}:00+09:00`), 'Asia/Seoul')).toBe(expected);
});
