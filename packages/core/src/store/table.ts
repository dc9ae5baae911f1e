import * as v from 'valibot';

/** A named set of JSON rows in the sealed store. The schema checks rows when they are first read from disk. */
export interface Table<Row> {
  name: string;
  schema: v.GenericSchema<unknown, Row>;
}

const CARRIED = 'carried/';

/** A backup holds every `carried` table. A `device` one, such as the tokens, means nothing or too much elsewhere. */
export const declareTable = <Row>(
  name: string,
  schema: v.GenericSchema<unknown, Row>,
  scope: 'carried' | 'device',
): Table<Row> => ({ name: scope === 'carried' ? CARRIED + name : name, schema });

/** The stored name says it, so a backup needs no list of tables, and keeps those of a newer app too. */
export const isCarried = (name: string) => name.startsWith(CARRIED);

export const ANY_ROW = v.unknown();

/** For code that goes through tables by their stored names. */
export const tableNamed = (name: string): Table<unknown> => ({ name, schema: ANY_ROW });

/** Rows to write by table name and key. Undefined removes the row. */
export type RowChanges = Map<string, Map<string, unknown>>;
