import { keyOf, townById, townFile, townNames, type Town } from './towns';

const MAX_RESULTS = 12;
const MAX_QUERY = 100;

const aliases = decodeURIComponent(townFile.aliases).split('\n');
let keys: string[] | undefined;

/** Folds every name once. Calling it early keeps that work out of the first keystroke. */
export const prepareSearch = () =>
  (keys ??= keyOf(townNames.join('\n')).split('\n'));

/** Best match first, and within one kind of match the largest town first. */
function* townsNamed(name: string) {
  const names = prepareSearch();
  const [alias, aliasStart, word] = [`|${name}|`, `|${name}`, ` ${name}`];
  const kindsOfMatch: [string[], (key: string) => boolean][] = [
    [names, (key) => key === name],
    [names, (key) => key.startsWith(`${name} `)],
    [aliases, (line) => line.includes(alias)],
    [names, (key) => key.startsWith(name)],
    [names, (key) => key.includes(word)],
    [aliases, (line) => line.includes(aliasStart)],
  ];
  for (const [list, matches] of kindsOfMatch) {
    for (let id = 0; id < list.length; id += 1)
      if (matches(list[id] ?? '')) yield townById(id);
  }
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
