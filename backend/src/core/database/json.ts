import { Column, is, sql, type GetColumnData, type SQL, type Table } from 'drizzle-orm';
import { PLAN_EACH_TIME } from './driver';

// Reads are built as JSON inside the database: one statement returns a record with all that it
// names, in the API's own formats, and the same expression nests inside a larger answer.

type Field = Column | SQL | undefined;
type ValueOf<F> = F extends Column
  ? GetColumnData<F>
  : F extends SQL<infer Value>
    ? Value
    : undefined;
export type Source = Table | SQL;

function formatted(field: Column | SQL): Column | SQL {
  if (!is(field, Column)) return field;
  const type = field.getSQLType();
  if (type.startsWith('numeric')) return sql`${field}::text`;
  if (!type.startsWith('timestamp')) return field;
  return sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Part of a record, to be spread into `json`. */
export type Fields<Part> = { [Key in keyof Part]: SQL<Part[Key]> };

export const typed = <C extends Column>(column: C): SQL<GetColumnData<C>> =>
  sql`${formatted(column)}`;

/** An object of these fields. One that is `undefined` is left out. */
export function json<Shape extends Record<string, Field>>(
  shape: Shape,
): SQL<{ [Key in keyof Shape]: ValueOf<Shape[Key]> }> {
  const pairs = Object.entries(shape).flatMap(([key, field]) =>
    field === undefined ? [] : [sql`${literal(key)}, ${formatted(field)}`],
  );
  return sql`json_build_object(${commas(pairs)})`;
}

export const commas = (parts: (Column | SQL)[]): SQL => sql.join(parts, sql.raw(', '));

export function columns<T extends Table, Name extends keyof T['_']['columns'] & keyof T>(
  table: T,
  ...names: Name[]
): Pick<T, Name> {
  return Object.fromEntries(names.map((name) => [name, table[name]])) as Pick<T, Name>;
}

/** A word from the code, never from a request, written inline so that partial indexes apply. */
export const literal = <Word extends string>(word: Word): SQL<Word> => sql`${sql.raw(`'${word}'`)}`;

export const bool = (value: boolean): SQL<boolean> => (value ? sql`true` : sql`false`);

type Condition = SQL | boolean | undefined;

const joined = (conditions: Condition[], operator: string, empty: boolean): SQL<boolean> => {
  const given = conditions.filter((each) => each !== undefined && each !== empty);
  if (given.includes(!empty)) return bool(!empty);
  return given.length === 0 ? bool(empty) : sql`(${sql.join(given as SQL[], sql.raw(operator))})`;
};

/** AND and OR over SQL and over facts already known. An `undefined` condition is skipped. */
export const all = (...conditions: Condition[]): SQL<boolean> => joined(conditions, ' and ', true);
export const either = (...conditions: Condition[]): SQL<boolean> =>
  joined(conditions, ' or ', false);

/** The condition for a filter that may be absent. */
export const when = <Value>(
  value: Value | undefined | null | false | '',
  condition: (value: Value) => SQL,
): SQL | undefined => (value ? condition(value) : undefined);

export const among = (column: Column | SQL, ids: string[]): SQL<boolean> =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

export const contains = (searchKey: Column, words: string): SQL<boolean> =>
  sql`strpos(${searchKey}, (select search_key(${words}))) > 0`;

/** The same through an index: of trigrams given three letters in a row, and else of shorter runs. */
export function matches(searchKey: Column, words: string): SQL<boolean> {
  const start = sql`array_remove(array[left(search_key(${words}), 2)], '')`;
  const found = /[\p{L}\p{N}]{3}/u.test(words)
    ? sql`${searchKey} like search_pattern(${words})`
    : all(contains(searchKey, words), sql`letter_runs(${searchKey}) @> ${start}`);
  return sql`${sql.raw(PLAN_EACH_TIME)} ${found}`;
}

export const exists = (from: Source, where: SQL): SQL<boolean> =>
  sql`exists (select from ${from} where ${where})`;

export const count = (from: Source, where: SQL): SQL<number> =>
  sql`(select count(*)::int from ${from} where ${where})`;

export const one = <F extends Column | SQL>(
  select: F,
  from: Source,
  where: SQL,
): SQL<ValueOf<F> | null> => sql`(select ${formatted(select)} from ${from} where ${where})`;

/** An array of rows; `tail` is the `order by` and `limit`. */
export const many = <F extends Column | SQL>(
  select: F,
  from: Source,
  where: SQL,
  tail: SQL = sql.empty(),
): SQL<ValueOf<F>[]> =>
  sql`to_json(array(select ${formatted(select)} from ${from} where ${where} ${tail}))`;
