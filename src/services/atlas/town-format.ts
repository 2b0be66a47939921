import { foldForSearch } from '@/domain/text';

/**
 * towns.json, largest town first. Its long strings are percent-encoded: one
 * non-ASCII letter would make Hermes store the whole string at twice the size.
 */
export interface TownFile {
  /** One line per town. */
  names: string;
  /** Other names of the largest towns, as search keys: one `|a|b|` line per town. */
  aliases: string;
  /** Latitude, longitude and region of each town, as fixed-width base-36 digits. */
  figures: string;
  /** Runs of [population, how many towns have it]. */
  populations: number[][];
  /** Each is a country code followed by a region's name. */
  regions: string[];
  countries: Record<string, string>;
  /** Plain spellings of the letters that normalisation leaves alone, such as ø. */
  plainLetters: Record<string, string>;
}

const STEPS_PER_DEGREE = 4000;
const WIDTH = 11;

const digits = (value: number, width: number) =>
  Math.round(value).toString(36).padStart(width, '0');

export const packFigures = (lat: number, lng: number, region: number) =>
  digits((lat + 90) * STEPS_PER_DEGREE, 4) +
  digits((lng + 180) * STEPS_PER_DEGREE, 4) +
  digits(region, 3);

export function unpackFigures(figures: string, town: number) {
  const read = (from: number, to: number) =>
    parseInt(figures.slice(town * WIDTH + from, town * WIDTH + to), 36);
  return {
    lat: (read(0, 4) - 90 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    lng: (read(4, 8) - 180 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    region: read(8, WIDTH),
  };
}

const ABBREVIATIONS: Record<string, string> = {
  st: 'saint',
  sankt: 'saint',
  ste: 'sainte',
  ft: 'fort',
  mt: 'mount',
};

/** What a name and every way of typing it have in common. Line breaks survive. */
export const searchKey = (
  text: string,
  plainLetters: TownFile['plainLetters'],
) =>
  foldForSearch(text)
    .replace(/[^\n -~]/g, (letter) => plainLetters[letter] ?? letter)
    .replace(/['`]/g, '')
    .replace(/[ -/:-@[-_{-~]+/g, ' ')
    .replace(
      /\b(st|sankt|ste|ft|mt)(?= )/g,
      (word) => ABBREVIATIONS[word] ?? word,
    )
    .replace(/^ | $/gm, '');
