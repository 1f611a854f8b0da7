import { formatDate, formatElapsed } from '../format';

it.each([
  [-500, '0:00'],
  [128_900, '2:08'],
  [3_728_000, '1:02:08'],
])('formats %i elapsed milliseconds as %s', (durationMs, expected) => {
  expect(formatElapsed(durationMs)).toBe(expected);
});

it.each(['2027-01-08', '2027-01-07T22:30:00Z'])('formats %s as a local date', (time) => {
  expect(formatDate(time)).toBe('8 January 2027');
});
