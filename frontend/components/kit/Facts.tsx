import { clsx } from 'clsx';
import { isValidElement, type ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '@/locales';
import { listed } from '@/locales/format';
import { Card } from './Card';
import { Text } from './Text';
import { useRoom } from './useRoom';

type Value = string | string[] | ReactElement;
export type Fact = [label: string, value: Value | null | undefined | false];

const isGiven = (fact: Fact): fact is [string, Value] =>
  Array.isArray(fact[1]) ? fact[1].length > 0 : Boolean(fact[1]);

/** Lines break between the items, since a split name in the other script reads out of order. */
function Words({ items, tight }: { items: string[]; tight: boolean }): ReactElement {
  return (
    <View className={clsx('flex-row flex-wrap gap-x-1', tight ? 'w-full' : 'flex-1 justify-end')}>
      {items.map((item, index) => (
        <Text key={index} selectable align={tight ? 'start' : 'end'} className="max-w-full">
          {index < items.length - 1 ? listed([item]) + t('common.comma').trim() : item}
        </Text>
      ))}
    </View>
  );
}

/** A card of labelled values. One without a value is left out. */
export function Facts({ facts }: { facts: Fact[] }): ReactElement | null {
  const { tight } = useRoom();
  const given = facts.filter(isGiven);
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
          {isValidElement(value) ? value : <Words items={[value].flat()} tight={tight} />}
        </View>
      ))}
    </Card>
  );
}
