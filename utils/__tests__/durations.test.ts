import { formatDuration, formatDurationInWords } from '@/utils/durations';

it.each([
  [168 * 60_000, '2h 48m', '2 hours 48 minutes'],
  [240 * 60_000, '4h', '4 hours'],
  [3_599_000, '1h', '1 hour'],
  [1, '1m', '1 minute'],
  [-60_000, '0m', '0 minutes'],
])('formats %d ms as "%s" and "%s"', (durationMs, expectedShort, expectedWords) => {
  expect(formatDuration(durationMs)).toBe(expectedShort);
  expect(formatDurationInWords(durationMs)).toBe(expectedWords);
});
