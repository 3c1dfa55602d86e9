import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';

/** For a row. When one record leaves a list, the cache hands out equal copies of those after it. */
export const memoByValue = <Props extends object>(
  row: FunctionComponent<Props>,
): NamedExoticComponent<Props> =>
  memo(row, (before, after) => replaceEqualDeep(before, after) === before);
