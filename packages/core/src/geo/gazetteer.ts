import type { Position } from '../records/fields';
import { ISLAND, PLACES } from '../sample/island';
import { fold } from '../text';
import table from './assets/places.json';
import { compassPoint, distance, formatDistance } from './measure';

// Over a megabyte of names: the app reaches this module only through `import()`.

export interface Place {
  name: string;
  country: string;
  position: Position;
}

const { countries, places } = table as { countries: string[]; places: [string, number, number, number][] };

const ALL: readonly Place[] = [
  ...places.map(
    ([name, country, lon, lat]): Place => ({ name, country: countries[country] ?? '', position: [lon, lat] }),
  ),
  ...Object.values(PLACES).map((place) => ({ ...place, country: ISLAND.name })),
];

const METRES_PER_DEGREE_OF_LATITUDE = 111_000;

/** "12 km NE of Baghdad, Iraq". A mistyped grid is often valid somewhere else, and this is how the user notices. */
export function describeNearest(position: Position): string {
  let nearest = ALL[0] as Place;
  let least = Infinity;
  for (const place of ALL) {
    if (Math.abs(place.position[1] - position[1]) * METRES_PER_DEGREE_OF_LATITUDE > least) continue;
    const metres = distance(place.position, position);
    if (metres < least) [nearest, least] = [place, metres];
  }
  const where = least < 150 ? 'At' : `${formatDistance(least)} ${compassPoint(nearest.position, position)} of`;
  return `${where} ${nearest.name}, ${nearest.country}`;
}

/** Returns a search for "name" or "name, country": exact names first, then larger places. */
export function placeSearch(): (query: string, limit: number) => Place[] {
  const names = ALL.map((place) => fold(place.name));
  return (query, limit) => {
    const [name = '', country = ''] = fold(query)
      .split(',')
      .map((part) => part.trim());
    if (!name) return [];
    const ranks: Place[][] = [[], [], []];
    ALL.forEach((place, index) => {
      const known = names[index] as string;
      if (!known.includes(name) || (country && !fold(place.country).startsWith(country))) return;
      ranks[known === name ? 0 : known.startsWith(name) ? 1 : 2]?.push(place);
    });
    return ranks.flat().slice(0, limit);
  };
}
