import type { FieldValues } from 'react-hook-form';

// The lists in a form are sets of ids or addresses, so their order means nothing.
const comparable = (value: unknown): unknown =>
  Array.isArray(value) ? [...(value as string[])].sort().join() : (value ?? null);

/** What `to` holds differently. Sending only this keeps what others changed meanwhile. */
export const changedFields = <Values extends FieldValues>(
  from: Partial<NoInfer<Values>>,
  to: Values,
): Partial<Values> =>
  Object.fromEntries(
    Object.entries(to).filter(([name, value]) => comparable(from[name]) !== comparable(value)),
  ) as Partial<Values>;

export const isEmpty = (changes: object): boolean => Object.keys(changes).length === 0;
