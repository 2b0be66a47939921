import type { Envelope } from './models';
import { hasArrived, progressAt, timeAtProgress } from './travel';

/** Where a snail is, in terms a person would use. */
export type Place =
  | { kind: 'leaving' | 'near' | 'nearing'; name: string }
  | { kind: 'sea' | 'wilds'; name?: undefined };

export interface Waypoint {
  place: Place;
  progress: number;
}

export interface Whereabouts {
  place: Place;
  waypoints: Waypoint[];
  isNight: boolean;
}

interface LogEntry {
  text: string;
  time: number;
  tense: 'past' | 'present' | 'future';
}

export const isSamePlace = (one: Place, other: Place) =>
  one.kind === other.kind && one.name === other.name;

/** A place as a headline, inside a sentence, and once it lies behind. */
export function wordsFor({ kind, name }: Place) {
  switch (kind) {
    case 'leaving':
      return {
        headline: `Leaving ${name}`,
        brief: 'setting off',
        behind: `Left ${name}`,
      };
    case 'near':
      return {
        headline: `Passing near ${name}`,
        brief: `near ${name}`,
        behind: `Passed ${name}`,
      };
    case 'nearing':
      return {
        headline: `Coming into ${name}`,
        brief: 'almost there',
        behind: `Reached ${name}`,
      };
    case 'sea':
      return {
        headline: 'At sea in a paper boat',
        brief: 'at sea',
        behind: 'Sailed open water',
      };
    case 'wilds':
      return {
        headline: 'Far from any town',
        brief: 'far from any town',
        behind: 'Crossed open country',
      };
  }
}

/** The journey so far. Towns still ahead are left out, to be discovered. */
export function logbook(
  envelope: Envelope,
  { place, waypoints }: Whereabouts,
  now: number,
): LogEntry[] {
  const { origin, destination, sentAt, arrivesAt } = envelope;
  const isThere = hasArrived(envelope, now);
  const passed = waypoints.filter(
    ({ progress }) => progress <= progressAt(envelope, now),
  );
  const latest = passed.at(-1);
  if (!isThere && latest && isSamePlace(latest.place, place)) passed.pop();

  const behind: LogEntry[] = [
    { text: `Left ${origin.name}`, time: sentAt, tense: 'past' },
    ...passed.map((waypoint) => ({
      text: wordsFor(waypoint.place).behind,
      time: timeAtProgress(envelope, waypoint.progress),
      tense: 'past' as const,
    })),
  ];
  if (isThere)
    return [
      ...behind,
      { text: `Reached ${destination.name}`, time: arrivesAt, tense: 'past' },
    ];
  return [
    ...behind,
    { text: wordsFor(place).headline, time: now, tense: 'present' },
    { text: destination.name, time: arrivesAt, tense: 'future' },
  ];
}
