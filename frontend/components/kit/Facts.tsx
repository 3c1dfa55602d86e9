import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { useRoom } from './useRoom';

export type Fact = [label: string, value: string | ReactElement | null | undefined | false];

/** A card of labelled values. One without a value is left out. */
export function Facts({ facts }: { facts: Fact[] }): ReactElement | null {
  const { tight } = useRoom();
  const given = facts.filter(([, value]) => value);
  if (given.length === 0) return null;
  return (
    <Card className="px-4">
      {given.map(([label, value], index) => (
        <View
          key={label}
          className={clsx(
            'min-h-11 py-2',
            tight ? 'items-start' : 'flex-row items-center justify-between gap-4',
            index > 0 && 'border-t border-outline-variant',
          )}
        >
          <Text color="onSurfaceVariant" className={clsx(!tight && 'max-w-[50%]')}>
            {label}
          </Text>
          {typeof value === 'string' ? (
            <Text
              selectable
              align={tight ? 'start' : 'end'}
              className={tight ? 'w-full' : 'min-w-0 flex-1'}
            >
              {value}
            </Text>
          ) : (
            value
          )}
        </View>
      ))}
    </Card>
  );
}
