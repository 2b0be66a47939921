import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { logbook } from '@/domain/journey';
import { city } from '@/domain/models';
import { kmBetween } from '@/domain/travel';
import { LYON, OSLO, PARIS, TOKYO } from '@/scripts/stack/cities';
import { antipodeOf, anyPoint } from '@/tests/support/globe';
import { isNightAt, placeAt, searchTowns, townAt, waypointsOf } from './atlas';
import { pointAt } from './route';
import { townById, townNames } from './towns';

const town = (name) => searchTowns(name)[0];
const route = (origin, destination) => ({
  origin,
  destination,
  sentAt: 0,
  arrivesAt: 1000,
});
const logAt = (way, progress) =>
  logbook(
    way,
    { place: placeAt(way, progress), waypoints: waypointsOf(way) },
    progress * 1000,
  ).map(({ text }) => text);

describe('search', () => {
  test.each([
    ['tromso', 'Tromsø', 'NO'],
    ['lodz', 'Łódź', 'PL'],
    ['ŁÓDŹ', 'Łódź', 'PL'],
    ['SAO PAULO', 'São Paulo', 'BR'],
    ['st petersburg', 'Saint Petersburg', 'RU'],
    ['St. Étienne', 'Saint-Étienne', 'FR'],
    ['\u202a paris\n', 'Paris', 'FR'],
    ['paris, texas', 'Paris', 'US'],
    ['new york', 'New York City', 'US'],
    ['brooklyn new york', 'New York City', 'US'],
    ['München', 'Munich', 'DE'],
    ['İSTANBUL', 'Istanbul', 'TR'],
    ['Москва', 'Moscow', 'RU'],
    ['東京', 'Tokyo', 'JP'],
  ])('%j finds %s first', (typed, name, countryCode) => {
    expect(town(typed)).toMatchObject({ name, countryCode });
  });

  test('namesakes come largest first, told apart by region and country', () => {
    expect(searchTowns('springfield').slice(0, 3)).toMatchObject(
      ['Missouri', 'Massachusetts', 'Illinois'].map((region) => ({
        name: 'Springfield',
        region,
        country: 'United States',
      })),
    );
  });

  test.each(['', '  ', '.*', 'qqqqzz', 'qx '.repeat(100_000)])(
    'text that names no town finds none (%#)',
    (typed) => {
      expect(searchTowns(typed)).toEqual([]);
    },
  );

  test('the server accepts every listed town', () => {
    expect(townNames.length).toBeGreaterThan(45_000);
    expect(
      townNames.filter((_, id) => !city.safeParse(townById(id)).success),
    ).toEqual([]);
  });
});

describe('where the device is', () => {
  test.each([
    [48.8584, 2.2945, undefined, 'Paris'],
    [40.758, -73.9855, undefined, 'New York City'],
    [40.7829, -73.9654, 'Manhattan', 'New York City'],
    [43.3, 5.365, undefined, 'Marseille'],
    [48.8049, 2.1204, undefined, 'Versailles'],
    [48.87, 2.28, 'NEUILLY SUR SEINE', 'Neuilly-sur-Seine'],
    [48.8584, 2.2945, 'Oslo', 'Paris'],
    [30, -40, undefined, undefined],
  ])('%d, %d geocoded as %s is %s', (lat, lng, geocoded, name) => {
    expect(townAt({ lat, lng }, geocoded)?.name).toBe(name);
  });
});

describe('a journey', () => {
  test('from Lyon to Paris passes Auxerre', () => {
    expect(logAt(route(LYON, PARIS), 0.6)).toEqual([
      'Left Lyon',
      'Passed Mâcon',
      'Passed Le Creusot',
      'Passed Nevers',
      'Passing near Auxerre',
      'Paris',
    ]);
  });

  test('is at sea in mid-Pacific, and names no town in the Sahara', () => {
    expect(placeAt(route(TOKYO, town('san francisco')), 0.5)).toEqual({
      kind: 'sea',
    });
    expect(placeAt(route(town('algiers'), town('bamako')), 0.55)).toEqual({
      kind: 'wilds',
    });
  });

  test('starts on land from each of the thousand largest towns', () => {
    const starts = Array.from(
      { length: 1000 },
      (_, id) => placeAt(route(townById(id), { ...OSLO, lat: 80 }), 0).kind,
    );
    expect(new Set(starts)).toEqual(new Set(['leaving']));
  });

  test('within one city goes across town', () => {
    expect(logAt(route(OSLO, town('oslo')), 0.55)).toEqual([
      'Left Oslo',
      'Passed the post office',
      'Passing near the market',
      'Oslo',
    ]);
  });

  test('has the sky of the place that the snail has reached', () => {
    const noonInParis = Date.parse('2027-01-06T12:00:00Z');
    expect(
      [0, 1].map((progress) =>
        isNightAt(route(PARIS, TOKYO), progress, noonInParis),
      ),
    ).toEqual([false, true]);
    expect(
      isNightAt(
        route(town('tromso'), OSLO),
        0,
        Date.parse('2027-06-21T23:00:00Z'),
      ),
    ).toBe(false);
  });

  const anyPlace = fc.oneof(
    anyPoint,
    fc.nat(townNames.length - 1).map(townById),
  );
  const anyRoute = fc.oneof(
    { weight: 5, arbitrary: fc.tuple(anyPlace, anyPlace) },
    {
      weight: 1,
      arbitrary: anyPlace.map((place) => [place, antipodeOf(place)]),
    },
  );

  test('follows the great circle, across the date line and the poles too', () => {
    fc.assert(
      fc.property(anyRoute, fc.nat(100), ([origin, destination], percent) => {
        const point = pointAt(route(origin, destination), percent / 100);
        const length = kmBetween(origin, destination);
        expect(
          Math.abs(kmBetween(origin, point) - (length * percent) / 100),
        ).toBeLessThan(15);
        expect(
          Math.abs(
            kmBetween(point, destination) - (length * (100 - percent)) / 100,
          ),
        ).toBeLessThan(15);
      }),
      { numRuns: 3000 },
    );
  });

  test('has a handful of waypoints, in order, near the route and the same on each visit', () => {
    fc.assert(
      fc.property(anyRoute, ([origin, destination]) => {
        const way = route(origin, destination);
        const waypoints = waypointsOf(way);
        expect(waypoints.length).toBeLessThanOrEqual(5);
        expect(waypointsOf(structuredClone(way))).toEqual(waypoints);
        waypoints.forEach(({ progress, place }, index) => {
          expect(
            progress - (waypoints[index - 1]?.progress ?? 0),
          ).toBeGreaterThan(0.05);
          if (place.kind !== 'near' || kmBetween(origin, destination) < 10)
            return;
          const namesakes = townNames.flatMap((name, id) =>
            name === place.name ? [townById(id)] : [],
          );
          expect(
            Math.min(
              ...namesakes.map((found) =>
                kmBetween(found, pointAt(way, progress)),
              ),
            ),
          ).toBeLessThan(51);
        });
      }),
      { numRuns: 150 },
    );
  });
});
