import type * as v from 'valibot';

/** A named set of JSON rows in the sealed store. The schema checks rows when they are first read from disk. */
export interface Table<Row> {
  name: string;
  schema: v.GenericSchema<unknown, Row>;
}

export const declareTable = <Row>(name: string, schema: v.GenericSchema<unknown, Row>): Table<Row> => ({
  name,
  schema,
});

/** Rows to write by table name and key. Undefined removes the row. */
export type RowChanges = Map<string, Map<string, unknown>>;
