import * as v from 'valibot';
import { UserError } from '../errors';
import { decode } from '../interchange/decode';
import { parseJson } from '../interchange/json';
import { checkCount, checkFileSize } from '../interchange/limits';
import { readNumber } from '../interchange/table/numbers';
import { at, readTable, textAt, whyNotData } from '../interchange/table/read';
import { isWorkbook } from '../interchange/table/sheets';
import { writeCsv } from '../interchange/table/write';
import { checked, LACKING_COLONS, lackColons, quoted, readEvent, readRaw, readSex } from './cells';
import {
  EVENTS,
  type EventName,
  eventsOf,
  formatRaw,
  isAlternate,
  merit,
  type Sex,
  TESTS,
  type TestName,
} from './events';
import { PASS_MARK } from './scoring';
import { agesIn, rowsOf, type Scale, type ScoringTable } from './table';

const COLUMNS = {
  event: { names: ['event', 'event name', 'exercise'], required: true },
  ageBand: { names: ['ageBand', 'age group', 'age range', 'age bracket', 'age', 'ages'], required: true },
  sexCategory: { names: ['sexCategory', 'sex', 'gender'], required: true },
  raw: { names: ['raw', 'raw value', 'raw score', 'result', 'performance', 'value'], required: true },
  points: { names: ['points', 'pts', 'score'], required: true },
};
type Key = keyof typeof COLUMNS;
const KEYS = Object.keys(COLUMNS) as Key[];

/** One row of any kind of file. */
interface Line {
  number: number;
  cell(key: Key): string;
}

interface Cell {
  number: number;
  event: EventName;
  ageBand: string;
  sex: Sex;
  raw: number;
  typed: string;
  points: number;
}

const POINTS = 'Points are whole numbers from 0 to 100';
const pointsSchema = v.pipe(v.number(), v.integer(POINTS), v.minValue(0, POINTS), v.maxValue(100, POINTS));

const label = v.nullish(v.union([v.pipe(v.string(), v.maxLength(1000)), v.pipe(v.number(), v.transform(String))]), '');
const jsonFile = v.object({ version: label, source: label, rows: v.custom<unknown[]>(Array.isArray) });

function readJson(text: string) {
  const json = parseJson(text);
  const parsed = v.safeParse(jsonFile, Array.isArray(json) ? { rows: json } : json);
  if (!parsed.success)
    throw new UserError('This is not a scoring table in JSON. It needs a “version” and a list of “rows”.');
  const { version, source, rows } = parsed.output;
  checkCount(rows.length, 'rows');
  const lines = rows.map(
    (row, index): Line => ({
      number: index + 1,
      cell(key) {
        const given = Object(row)[key];
        const value = v.safeParse(label, given);
        if (given === undefined || !value.success) throw new UserError(`It needs “${key}”, as text or a number.`);
        return value.output.trim();
      },
    }),
  );
  return { version, source, lines };
}

async function readLines(bytes: Uint8Array) {
  checkFileSize(bytes.length);
  const text = isWorkbook(bytes) ? '' : decode(bytes).trim();
  if (/^(\{\s*["}]|\[\s*[{\]])/.test(text)) return readJson(text);
  const table = await readTable(bytes, COLUMNS);
  const lines = table.rows
    .filter((row) => !whyNotData(table, row))
    .map((row): Line => ({ number: row.number, cell: (key) => textAt(table, row, key) }));
  return { version: '', source: '', lines };
}

function readAgeBand(text: string): string {
  const [, from, to] = /^(\d\d?)\s*(?:[-–—_]|to)\s*(\d{2,3})(?:\s*y\w*)?$/i.exec(text) ?? [];
  if (from && Number(from) <= Number(to)) return `${Number(from)}-${Number(to)}`;
  // The printed "Over 62" includes 62.
  const open = /^(?:over|>=?|≥)\s*(\d\d)$|^(\d\d)\s*(?:\+|(?:and|or|&) (?:over|older|up))$/i.exec(text);
  if (open) return `${Number(open[1] ?? open[2])}+`;
  throw new UserError(`${quoted(text)} is not an age band. Write it as 17-21 or 62+.`);
}

function readCell({ number, cell }: Line, test: TestName): Cell[] {
  const event = readEvent(cell('event'));
  if (!isAlternate(event) && !eventsOf(test).includes(event)) {
    throw new UserError(
      `The ${TESTS[test]} has no ${EVENTS[event].label.toLowerCase()}. Is this the other test’s table?`,
    );
  }
  const typed = cell('raw');
  // The printed tables have a dash where no result earns that score.
  if (/^[-–—]+$/.test(typed)) return [];
  const raw = readRaw(event, typed);
  if (raw === null) throw new UserError('It has no result. Enter one, or a dash if none earns these points.');
  const points = checked(pointsSchema, readNumber(cell('points')), cell('points'));
  if (isAlternate(event) && points !== PASS_MARK)
    throw new UserError(`An alternate event’s go time earns ${PASS_MARK}.`);
  return [
    { number, event, ageBand: readAgeBand(cell('ageBand')), sex: readSex(cell('sexCategory')), raw, typed, points },
  ];
}

/** One result at two scores is allowed, as the official ACFT table has six such ties. */
function toScale(cells: Cell[]): Scale {
  const { event, ageBand, sex, number } = cells[0] as Cell;
  if (EVENTS[event].unit === 's' && lackColons(cells.map(({ typed }) => typed))) {
    throw new UserError(`Row ${number}: ${LACKING_COLONS}`);
  }
  cells.sort((a, b) => b.points - a.points || merit(event, b.raw) - merit(event, a.raw));
  for (const [index, lower] of cells.entries()) {
    const higher = cells[index - 1];
    if (!higher || merit(event, higher.raw) >= merit(event, lower.raw)) continue;
    throw new UserError(
      `Row ${higher.number}: ${formatRaw(event, higher.raw)} earns ${higher.points} points, ` +
        `but the better ${formatRaw(event, lower.raw)} in row ${lower.number} earns ${lower.points}.`,
    );
  }
  return { event, ageBand, sex, raws: cells.map(({ raw }) => raw), points: cells.map(({ points }) => points) };
}

/** Each age band that the table names needs every event, and no age may fall in two. */
function checkBands(cells: readonly Cell[], scales: ReadonlyMap<string, unknown>, test: TestName): void {
  const bands = [...new Map([...cells].reverse().map((cell) => [`${cell.sex} ${cell.ageBand}`, cell])).values()];
  bands.sort((a, b) => a.sex.localeCompare(b.sex) || agesIn(a.ageBand)[0] - agesIn(b.ageBand)[0]);
  for (const [index, { number, ageBand, sex }] of bands.entries()) {
    const younger = bands[index - 1];
    if (younger?.sex === sex && agesIn(younger.ageBand)[1] >= agesIn(ageBand)[0]) {
      throw new UserError(`Row ${number}: Ages ${ageBand} overlap ${younger.ageBand} in row ${younger.number}.`);
    }
  }
  for (const { number, ageBand, sex } of bands) {
    const missing = eventsOf(test).find((event) => !scales.has(keyOf({ event, ageBand, sex })));
    if (!missing) continue;
    const cause = `Ages ${ageBand}, ${sex}, have no rows for the ${EVENTS[missing].label.toLowerCase()} (${missing})`;
    throw new UserError(`Row ${number}: ${cause}. Is the file cut short, or for the other test?`);
  }
}

const keyOf = ({ event, ageBand, sex }: Pick<Cell, 'event' | 'ageBand' | 'sex'>) => `${event} ${ageBand} ${sex}`;

/** Reads CSV, a workbook or JSON. A table with any fault is refused whole, with the row and the cause. */
export async function readScoringTable(bytes: Uint8Array, test: TestName, fileName: string): Promise<ScoringTable> {
  const { version, source, lines } = await readLines(bytes);
  const cells = lines.flatMap((line) => at(`Row ${line.number}`, () => readCell(line, test)));
  if (cells.length === 0) throw new UserError('This table has no rows.');
  const grouped = new Map<string, Cell[]>();
  for (const cell of cells) {
    if (!grouped.has(keyOf(cell))) grouped.set(keyOf(cell), []);
    grouped.get(keyOf(cell))?.push(cell);
  }
  const scales = [...grouped.values()].map(toScale);
  checkBands(cells, grouped, test);
  return {
    test,
    version: version || fileName.replace(/\.\w+$/, ''),
    source: source || `Imported from ${fileName}.`,
    scales,
  };
}

export const tableAsCsv = (table: ScoringTable) =>
  writeCsv([KEYS, ...rowsOf(table).map((row) => KEYS.map((key) => row[key]))]);

export const tableAsJson = (table: ScoringTable) =>
  new TextEncoder().encode(JSON.stringify({ version: table.version, source: table.source, rows: rowsOf(table) }));
