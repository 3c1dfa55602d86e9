import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/kit/Text';

export function CardHeading(props: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between ps-4">
      <Text role="heading" aria-level={2} variant="section" className="shrink py-2 pe-2">
        {props.title}
      </Text>
      {props.children}
    </View>
  );
}
