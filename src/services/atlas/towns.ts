import type { City } from '@/domain/models';
import { searchKey, unpackFigures, type TownFile } from './town-format';
import data from './towns.json';

export interface Town extends City {
  /** Its rank by population. */
  id: number;
  region: string;
  country: string;
}

export const townFile: TownFile = data;

export const townNames = decodeURIComponent(townFile.names).split('\n');

export const keyOf = (text: string) => searchKey(text, townFile.plainLetters);

export function townById(id: number): Town {
  const { lat, lng, region } = unpackFigures(townFile.figures, id);
  const place = townFile.regions[region] ?? '';
  const countryCode = place.slice(0, 2);
  const country = townFile.countries[countryCode] ?? countryCode;
  return {
    id,
    name: townNames[id] ?? '',
    lat,
    lng,
    countryCode,
    country,
    region: place.slice(2),
  };
}
