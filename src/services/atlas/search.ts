import { keyOf, townById, townFile, townNames, type Town } from './towns';

const MAX_RESULTS = 12;
const MAX_QUERY = 100;

/** Searches text that has one line per town, with the engine's own substring search. */
function searchable(lines: string) {
  const text = `\n${lines}\n`;
  const lineEnds = Array.from(
    lines.matchAll(/\n|$/g),
    ({ index }) => index + 1,
  );
  return function* (sought: string) {
    let id = 0;
    for (
      let at = text.indexOf(sought);
      at >= 0;
      at = text.indexOf(sought, at + 1)
    ) {
      while (at >= (lineEnds[id] ?? Infinity)) id += 1;
      yield townById(id);
    }
  };
}

const inAliases = searchable(decodeURIComponent(townFile.aliases));
let nameSearch: ReturnType<typeof searchable> | undefined;

/** Folds every name once. Calling it early keeps that work out of the first keystroke. */
export const prepareSearch = () =>
  (nameSearch ??= searchable(keyOf(townNames.join('\n'))));

/** Best match first, and within one kind of match the largest town first. */
function* townsNamed(name: string) {
  const inNames = prepareSearch();
  yield* inNames(`\n${name}\n`);
  yield* inNames(`\n${name} `);
  yield* inAliases(`|${name}|`);
  yield* inNames(`\n${name}`);
  yield* inNames(` ${name}`);
  yield* inAliases(`|${name}`);
}

function liesIn(town: Town, words: string[]) {
  const area = ` ${keyOf(`${town.region} ${town.country} ${town.countryCode}`)}`;
  return words.every((word) => area.includes(` ${word}`));
}

/** Words after the name narrow by region or country, as in "Paris, Texas". */
export function searchTowns(query: string): Town[] {
  const words = keyOf(query.slice(0, MAX_QUERY).replace(/\s/g, ' '))
    .split(' ')
    .filter(Boolean);
  const found = new Map<number, Town>();
  for (let length = words.length; length > 0 && found.size === 0; length -= 1) {
    for (const town of townsNamed(words.slice(0, length).join(' '))) {
      if (liesIn(town, words.slice(length))) found.set(town.id, town);
      if (found.size >= MAX_RESULTS) break;
    }
  }
  return [...found.values()];
}
