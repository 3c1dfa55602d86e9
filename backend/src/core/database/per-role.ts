import { randomUUID } from 'node:crypto';
import type { Role } from '@diwan/contract/users';
import { sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Viewer } from '../viewer';

const dialect = new PgDialect();
const anyone = randomUUID();

interface Template {
  variant: string;
  /** The text around the parameters. */
  pieces: SQL[];
  params: unknown[];
}

/**
 * Builds a large expression once for each role, since that can take longer than running it. The
 * expression may depend only on the viewer's id and role, and on a variant such as today's date.
 * Only text is kept; every read still goes to the database.
 */
export function perRole<Value>(
  build: (viewer: Viewer, variant: string) => SQL<Value>,
): (viewer: Viewer, variant?: string) => SQL<Value> {
  const templates = new Map<Role, Template>();

  function compile(viewer: Viewer, variant: string): Template {
    const { sql: text, params } = dialect.sqlToQuery(build({ ...viewer, id: anyone }, variant));
    const template = {
      variant,
      params,
      pieces: text.split(/\$\d+/).map((piece) => sql.raw(piece)),
    };
    templates.set(viewer.role, template);
    return template;
  }

  return (viewer, variant = '') => {
    const known = templates.get(viewer.role);
    const { pieces, params } = known?.variant === variant ? known : compile(viewer, variant);
    const values = params.map((value) => sql.param(value === anyone ? viewer.id : value));
    return sql`${sql.join(pieces.flatMap((piece, index) => [piece, values[index]]))}`;
  };
}
