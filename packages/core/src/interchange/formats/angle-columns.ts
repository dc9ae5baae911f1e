import type { ColumnKey } from '../columns';
import { spaced } from '../table/header';
import type { Table } from '../table/table';

/** Each may also have no heading, under a merged one. */
const MINUTES_OR_SECONDS = /(^|\b(min(ute)?s?|sec(ond)?s?|(?<!\bn )[ms]))$/;
const HEMISPHERE = /(^|\b(dir(ection)?|hem\w*|ref|n ?s|e ?w))$/;

const AXES = {
  lat: { named: /\b(lat|n ?s$)/, letter: /^(n|s|north|south|sud|sur)$/i, headed: /(?<!\b(n|m|north) )\b(s|south)$/ },
  lon: {
    named: /\b(lon|lng|e ?w$)/,
    letter: /^(e|w|east|west|o|ouest|oeste)$/i,
    headed: /(?<!\b(e|east) )\b(w|west)$/,
  },
};

/**
 * An angle may spread over columns for degrees, minutes, seconds and hemisphere, or have its hemisphere in its heading.
 * Gives a row's latitude and longitude as one text each, with the further columns that went into it.
 */
export function angleReader({ headings, columns }: Table<ColumnKey>) {
  const said = headings.map(spaced);
  const mapped = Object.values(columns);
  const isFree = (at: number, pattern: RegExp) => !mapped.includes(at) && pattern.test(said[at] ?? '?');
  // Both angles have them or neither, so that an altitude after the longitude is not taken for its minutes.
  const follows = (step: number) =>
    [columns.lat, columns.lon].every((at) => at !== undefined && isFree(at + step, MINUTES_OR_SECONDS));
  const steps = follows(1) ? [1, 2].filter(follows) : [];

  const readers = (['lat', 'lon'] as const).map((axis) => {
    const first = columns[axis] ?? -1;
    const { named, letter, headed } = AXES[axis];
    const isBeside = (at: number) => at >= first - 1 && at <= first + steps.length + 1;
    const sides = said.flatMap((text, at) => (isFree(at, HEMISPHERE) && (isBeside(at) || named.test(text)) ? at : []));
    const usualSide = headed.exec(said[first] ?? '')?.[0] ?? '';

    return (cells: readonly string[]) => {
      const degrees = cells[first] ?? '';
      if (!/\d/.test(degrees) || /[nsew]/i.test(degrees)) return { text: degrees, used: [] };
      const finer = /^[-−]?\d+°?$/.test(degrees) ? steps.map((step) => first + step) : [];
      const side = sides.find((at) => letter.test(cells[at] ?? ''));
      const figures = finer.map((at) => cells[at] || '0');
      const text = [degrees, ...figures, (cells[side ?? -1] ?? usualSide).charAt(0)].join(' ').trim();
      return { text, used: side === undefined ? finer : [...finer, side] };
    };
  });
  return (cells: readonly string[]) => readers.map((read) => read(cells));
}
