import { toSouthAfricanDate } from '../../south-african-time';
import { countRemainingDays, getDeadlineDate } from '../deadline';

it.each([
  ['2027-01-08T21:59:59Z', '2027-01-08'],
  ['2027-01-08T22:00:00Z', '2027-01-09'],
])('toSouthAfricanDate maps %s to %s', (time, expectedDate) => {
  expect(toSouthAfricanDate(Date.parse(time))).toBe(expectedDate);
});

it.each([
  ['2026-11-05', '2029-11-05'],
  ['2024-02-29', '2027-02-28'],
  ['2025-02-28', '2028-02-28'],
])('getDeadlineDate maps %s to %s', (accidentDate, expectedDate) => {
  expect(getDeadlineDate(accidentDate)).toBe(expectedDate);
});

it.each([
  ['2027-01-07', 1],
  ['2027-01-08', 0],
  ['2027-01-09', -1],
])('countRemainingDays from %s to 2027-01-08 is %i', (today, expectedCount) => {
  expect(countRemainingDays('2027-01-08', today)).toBe(expectedCount);
});
