import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';
import type { Db } from './tables';

type Argument = string | number | null | readonly Argument[];

/** A query with more values than this is a bulk one, which seldom recurs in the same shape. */
const RECURRING_VALUES = 20;

/** Ends the SQL of a query that is worth keeping a plan for. */
export const RECURRING = ' /* recurring */';

const PLACEHOLDER = '\0';

const marked = <Row>(query: CompiledQuery<Row>) => ({ ...query, sql: query.sql + RECURRING });

function withPlaceholders(args: readonly Argument[]): Argument[] {
  let position = 0;
  const replace = (arg: Argument): Argument => (Array.isArray(arg) ? arg.map(replace) : PLACEHOLDER + position++);
  return args.map(replace);
}

/**
 * For the queries of every sync request, which take Kysely longer to build than SQLite to run. `build` is called once
 * for each number of values, with placeholders, so it may only pass them on. At most one argument is a list.
 */
export function prepared<Args extends Argument[], Row>(build: (db: Db, ...args: Args) => Compilable<Row>) {
  const compiled = new WeakMap<DialectAdapter, CompiledQuery<Row>[]>();

  function compile(db: Db, args: Args): CompiledQuery<Row> {
    const values = (args as unknown[]).flat(2);
    if (values.length > RECURRING_VALUES) return build(db, ...args).compile();
    const { adapter } = db.getExecutor();
    const shapes = compiled.get(adapter) ?? [];
    compiled.set(adapter, shapes);
    const shape = shapes[values.length] ?? marked(build(db, ...(withPlaceholders(args) as Args)).compile());
    shapes[values.length] = shape;
    const fill = (each: unknown) =>
      String(each).startsWith(PLACEHOLDER) ? values[Number(String(each).slice(1))] : each;
    return { ...shape, parameters: shape.parameters.map(fill) };
  }

  return async (db: Db, ...args: Args): Promise<Row[]> => (await db.executeQuery(compile(db, args))).rows;
}
