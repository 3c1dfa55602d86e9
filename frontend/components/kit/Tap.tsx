import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: at least 44 high, and it shows the press. */
export function Tap({ className, ...rest }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      className={clsx('min-h-11 active:opacity-60', rest.disabled && 'opacity-40', className)}
    />
  );
}
