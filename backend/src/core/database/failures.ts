import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's wrapper quotes the statement's values, which must not reach a log. */
export const withoutValues = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

function detail(error: unknown, name: 'code' | 'constraint' | 'message' | 'syscall'): string {
  const cause = withoutValues(error);
  return cause instanceof Error ? String(Reflect.get(cause, name) ?? '') : '';
}

export const violates = (error: unknown, constraint: string): boolean =>
  detail(error, 'constraint') === constraint;

export const isDeadlock = (error: unknown): boolean => detail(error, 'code') === '40P01';

export const isUnreadableValue = (error: unknown): boolean =>
  detail(error, 'code').startsWith('22');

export const lacksPrivilege = (error: unknown): boolean => detail(error, 'code') === '42501';

export const isUnreachable = (error: unknown): boolean =>
  ['connect', 'getaddrinfo'].includes(detail(error, 'syscall')) ||
  /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT)/.test(detail(error, 'code')) ||
  /Connection terminated|not queryable|trying to connect/.test(detail(error, 'message'));
