import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { changedFields } from './changed-fields';

function mergedList(opened: string[], mine: string[], theirs: string[]): string[] {
  const added = mine.filter((id) => !opened.includes(id));
  const kept = theirs.filter((id) => mine.includes(id) || !opened.includes(id));
  return [...new Set([...kept, ...added])];
}

/** My changes to `opened`, laid over what someone else has saved since. */
export function rebased<Values extends FieldValues>(
  opened: Values,
  mine: Values,
  theirs: Values,
): Values {
  const merged: Record<string, unknown> = {};
  for (const [name, value] of Object.entries<unknown>(changedFields(opened, mine))) {
    merged[name] = Array.isArray(value)
      ? mergedList(opened[name] as string[], value as string[], theirs[name] as string[])
      : value;
  }
  return { ...theirs, ...merged };
}

/** Fills the form for a second try, in which only what differs from `theirs` counts as unsaved. */
export function showMerged<Values extends FieldValues>(
  { reset }: Pick<UseFormReturn<Values>, 'reset'>,
  theirs: Values,
  merged: Values,
): void {
  reset(theirs);
  reset(merged, { keepDefaultValues: true });
}
