import { isValid } from 'date-fns/isValid';
import * as v from 'valibot';
import { toDate } from '../dates';
import { grouped } from '../text';

export const LINE_LIMIT = 300;
export const PROSE_LIMIT = 100_000;
export const LIST_LIMIT = 500;

function text(limit: number) {
  return v.pipe(
    v.string(),
    // PostgreSQL refuses a NUL and SQLite cuts the text off there.
    v.transform((typed) => typed.replaceAll('\0', '').trim()),
    v.maxLength(limit, `Use at most ${grouped(limit)} characters`),
  );
}

// Optional fields have defaults, so a body written before a field existed still reads.
export const line = (limit = LINE_LIMIT) => v.optional(text(limit), '');
export const prose = () => line(PROSE_LIMIT);
export const required = (whenEmpty: string, limit = LINE_LIMIT) => v.pipe(text(limit), v.nonEmpty(whenEmpty));

/** Absence is `null`, never `undefined`, which JSON would drop from a change. */
export const maybe = <S extends v.GenericSchema>(schema: S) => v.optional(v.nullable(schema), null);

export const listOf = <S extends v.GenericSchema>(item: S, limit = LIST_LIMIT) =>
  v.optional(v.pipe(v.array(item), v.maxLength(limit, `Use at most ${grouped(limit)}`)), () => []);

/** One of the keys of a table of labels. */
export const oneOf = <Key extends string>(labels: Record<Key, unknown>, message?: string) =>
  v.picklist(Object.keys(labels) as Key[], message);

export const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

export const instant = v.pipe(v.string('Choose a date and time'), v.isoTimestamp('Choose a date and time'));

export const day = v.pipe(
  v.string('Choose a date'),
  v.isoDate('Choose a date'),
  v.check((date) => isValid(toDate(date)), 'That day does not exist'),
);

const degrees = (limit: number) => v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));

/** `[lon, lat]`, WGS 84. */
export const position = v.tuple([degrees(180), degrees(90)], 'Correct the position or clear it');
export type Position = v.InferOutput<typeof position>;

export const ref = v.object({ kind: id, id });
export type Ref = v.InferOutput<typeof ref>;

export function refsTo(kind: string, ...ids: (string | null)[]): Ref[] {
  return ids.flatMap((target) => (target ? [{ kind, id: target }] : []));
}
