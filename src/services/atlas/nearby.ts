import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Point } from '@/domain/models';
import { kmBetween } from '@/domain/travel';
import { unpackFigures } from './town-format';
import { keyOf, townById, townFile, townNames, type Town } from './towns';

const NEAR_KM = 50;

const populations = townFile.populations.flatMap(([population = 0, count]) =>
  Array<number>(count ?? 0).fill(population),
);

const index = new KDBush(townNames.length);
for (let id = 0; id < townNames.length; id += 1) {
  const { lng, lat } = unpackFigures(townFile.figures, id);
  index.add(lng, lat);
}
index.finish();

export const hasTownWithin = ({ lng, lat }: Point, km: number) =>
  around(index, lng, lat, 1, km).length > 0;

/** A town's radius grows with the root of its population, so a city outweighs a nearer suburb. */
const radiiAway = (point: Point, id: number) =>
  kmBetween(point, unpackFigures(townFile.figures, id)) /
  Math.sqrt(populations[id] ?? 1);

/** The town that a point belongs to, if any is near. One called `knownAs` comes first. */
export function townAt(point: Point, knownAs?: string): Town | undefined {
  const nearby = around(index, point.lng, point.lat, Infinity, NEAR_KM)
    .map((id) => ({ id, distance: radiiAway(point, id) }))
    .sort((a, b) => a.distance - b.distance);
  const key = knownAs && keyOf(knownAs);
  const named = key
    ? nearby.find(({ id }) => keyOf(townNames[id] ?? '') === key)
    : undefined;
  const best = named ?? nearby[0];
  return best && townById(best.id);
}
