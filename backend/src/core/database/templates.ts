import { randomUUID } from 'node:crypto';
import { Param, SQL, StringChunk } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { LruMap } from 'toad-cache';
import type { Viewer } from '../viewer';

// Turning a large expression into text can take longer than running it. These keep only the text;
// every read still goes to the database.

const dialect = new PgDialect();
const SHAPES_KEPT = 200;

/** Builds an expression once, around `blanks` that each use fills with values of its own. */
export function template<Value>(
  expression: SQL<Value>,
  blanks: string[],
): (values: string[]) => SQL<Value> {
  const { sql: text, params } = dialect.sqlToQuery(expression);
  const pieces = text.split(/\$\d+/).map((piece) => new StringChunk(piece));
  return (values) => {
    const filled = params.map((value) => values[blanks.indexOf(value as string)] ?? value);
    return new SQL(
      pieces.flatMap((piece, index) => (index ? [new Param(filled[index - 1]), piece] : [piece])),
    );
  };
}

/**
 * Builds an expression once for each role and input. It may depend on the viewer's id and role and
 * on that input alone. The input's `…_id` fields are blanks, so they share one text.
 */
export function perRole<Value, Input = void>(
  build: (viewer: Viewer, input: Input) => SQL<Value>,
): (viewer: Viewer, input: Input) => SQL<Value> {
  const templates = new LruMap<(values: string[]) => SQL<Value>>(SHAPES_KEPT);
  const blanks: string[] = [];

  return (viewer, input) => {
    const ids: string[] = [];
    const blankFor = (id: string): string => (blanks[ids.push(id) - 1] ??= randomUUID());
    const anyone = { ...viewer, id: blankFor(viewer.id) };
    const shape = JSON.stringify({ role: viewer.role, input }, (name, value: unknown) =>
      name.endsWith('_id') && typeof value === 'string' ? blankFor(value) : value,
    );
    let fill = templates.get(shape);
    if (!fill) {
      fill = template(build(anyone, (JSON.parse(shape) as { input: Input }).input), blanks);
      templates.set(shape, fill);
    }
    return fill(ids);
  };
}
