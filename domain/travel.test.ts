import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LISBON, LYON, OSLO, PARIS } from '@/scripts/stack/cities';
import { antipodeOf, anyPoint } from '@/tests/support/globe';
import { DAY, HOUR } from './time';
import {
  kmBetween,
  nextArrival,
  percentAt,
  planTrip,
  progressAt,
} from './travel';

test.each([
  [LYON, PARIS, 393.2, 10.83],
  [OSLO, LISBON, 2738.4, 69.46],
  [{ lat: 0, lng: 179 }, { lat: 0, lng: -179 }, 222.4, 6.56],
  [OSLO, OSLO, 0, 1],
])('%j to %j is %d km and %d hours', (from, to, km, hours) => {
  const trip = planTrip(from, to);
  expect(trip.distanceKm).toBeCloseTo(km, 1);
  expect(trip.duration / HOUR).toBeCloseTo(hours, 2);
});

test('any point is 20,015.1 km and seven days from its antipode', () => {
  fc.assert(
    fc.property(anyPoint, (point) => {
      expect(planTrip(point, antipodeOf(point))).toEqual({
        distanceKm: expect.closeTo(20015.1, 1),
        duration: 7 * DAY,
      });
    }),
  );
});

test('from 6,680 km on, a letter takes seven days', () => {
  const eastBy = (km) =>
    planTrip({ lat: 0, lng: 0 }, { lat: 0, lng: km / 111.19508 }).duration;
  expect(eastBy(6679)).toBeLessThan(7 * DAY);
  expect(eastBy(6680.01)).toBe(7 * DAY);
});

test('distance is symmetric, and a trip takes 1 to 168 hours', () => {
  fc.assert(
    fc.property(anyPoint, anyPoint, (from, to) => {
      expect(kmBetween(from, to)).toBeCloseTo(kmBetween(to, from), 6);
      expect(planTrip(from, to).duration).toBeGreaterThanOrEqual(HOUR);
      expect(planTrip(from, to).duration).toBeLessThanOrEqual(168 * HOUR);
    }),
    { numRuns: 5000 },
  );
});

test('progress never goes back, and is 100% only on arrival', () => {
  const beforeArrival = fc.integer({ min: -DAY, max: 8 * DAY });
  fc.assert(
    fc.property(
      fc.integer({ min: HOUR, max: 7 * DAY }),
      beforeArrival,
      fc.nat(DAY),
      (duration, remaining, later) => {
        const letter = { sentAt: 1.8e12, arrivesAt: 1.8e12 + duration };
        const now = letter.arrivesAt - remaining;
        expect(progressAt(letter, now)).toBeGreaterThanOrEqual(0);
        expect(progressAt(letter, now + later)).toBeGreaterThanOrEqual(
          progressAt(letter, now),
        );
        expect(percentAt(letter, now) === 100).toBe(remaining <= 0);
      },
    ),
    { numRuns: 5000 },
  );
});

test('the next arrival is the soonest one still ahead', () => {
  const letters = [30, 10, 20].map((arrivesAt) => ({ sentAt: 0, arrivesAt }));
  expect([10, 30].map((now) => nextArrival(letters, now))).toEqual([
    20,
    Infinity,
  ]);
});
