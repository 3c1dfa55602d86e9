import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Tap } from './Tap';

const kinds = {
  hero: 'rounded-hero bg-surface-container-high shadow-sm',
  accent: 'rounded-hero bg-primary-container',
  plain: 'rounded-card bg-surface-container-high',
  row: 'rounded-row bg-surface-container',
};

interface CardProps extends PropsWithChildren {
  kind?: keyof typeof kinds;
  /** Padding and inner layout. */
  className?: string;
  onPress?: () => void;
}

export function Card({
  kind = 'plain',
  className = 'gap-2 p-4',
  onPress,
  children,
}: CardProps): ReactElement {
  const look = clsx('mx-3 my-1', kinds[kind], className);
  return onPress ? (
    <Tap className={look} onPress={() => onPress()}>
      {children}
    </Tap>
  ) : (
    <View className={look}>{children}</View>
  );
}
