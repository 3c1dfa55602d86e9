import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Choice } from './Chip';
import { Tap } from './Tap';
import { Text } from './Text';
import { useRoom } from './useRoom';

interface TabStripProps<Value> {
  tabs: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs that share the width, and take a second line at large text sizes. */
export function TabStrip<Value>({ tabs, value, onChange }: TabStripProps<Value>): ReactElement {
  const { narrow, tight } = useRoom();
  return (
    <View className="bg-secondary-container">
      <ScrollView
        horizontal={!tight}
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName={tight ? 'flex-row flex-wrap' : 'grow'}
      >
        {tabs.map((tab) => {
          const chosen = tab.value === value;
          return (
            <Tap
              key={tab.label}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChange(tab.value)}
              className={clsx(
                'grow items-center justify-center border-b-[3px]',
                narrow ? 'px-1' : 'px-2',
                chosen ? 'border-primary' : 'border-transparent',
              )}
            >
              <Text
                variant={chosen ? 'label' : 'body'}
                color={chosen ? 'primary' : 'onSurfaceVariant'}
              >
                {tab.label}
              </Text>
            </Tap>
          );
        })}
      </ScrollView>
    </View>
  );
}
