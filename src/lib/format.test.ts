import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { formatCountdown, formatMoment, formatRoughly } from './format';

const SATURDAY_NIGHT_IN_PARIS = Date.parse('2027-03-27T22:00:00+01:00');

test.each([
  [10.8 * HOUR, 'Tomorrow 09:48'],
  [0, 'Today 22:00'],
  [-DAY, 'Yesterday 22:00'],
  [2 * DAY, '29 Mar, 23:00'],
  [-100 * DAY, '17 Dec 2026, 22:00'],
])('%i ms from the evening before the clocks change is %s', (ahead, text) => {
  expect(
    formatMoment(SATURDAY_NIGHT_IN_PARIS + ahead, SATURDAY_NIGHT_IN_PARIS),
  ).toBe(text);
});

test.each([
  [1, '1 min'],
  [HOUR - 1, '1 h 00 min'],
  [4 * HOUR + 7 * MINUTE, '4 h 07 min'],
  [6.5 * DAY, '6 d 12 h'],
])('%i ms to go shows as %s', (remaining, text) => {
  expect(formatCountdown(remaining)).toBe(text);
});

test('a travel time is rounded to the hour', () => {
  expect([10.83 * HOUR, 23.6 * HOUR, 35 * HOUR].map(formatRoughly)).toEqual([
    '11 h',
    '1 d',
    '1 d 11 h',
  ]);
});
