import type { SiteType } from '../sites/templates';
import { words } from '../text';

/** In the order tried, so that a "village clinic" is a clinic and a "school borehole" a water point. */
const WORDS: [SiteType, string][] = [
  ['water', 'water borehole borewell well pump handpump spring tap standpipe reservoir eau forage puits agua pozo'],
  ['clinic', 'clinic health hospital dispensary medical pharmacy maternity phc sante hopital salud clinica'],
  ['school', 'school college madrasa madrassa university kindergarten education ecole lycee escuela'],
  ['market', 'market marketplace bazaar souk souq marche mercado'],
  ['shelter', 'shelter camp idp refugee abri albergue'],
  ['route', 'road bridge route culvert ford crossing highway pont puente'],
  ['village', 'village town hamlet settlement community pueblo aldea'],
];

const KNOWN = WORDS.map(([type, known]) => ({ type, known: new Set(known.split(' ')) }));

/** The type of site that people's own words describe, such as "borehole" or "health post". */
export function siteTypeOf(described: string): SiteType {
  const said = words(described).flatMap((word) => [word, word.replace(/s$/, '')]);
  return KNOWN.find(({ known }) => said.some((word) => known.has(word)))?.type ?? 'general';
}
