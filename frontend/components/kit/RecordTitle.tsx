import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** Heads a record's card, under the name of what the record belongs to. */
export function RecordTitle({ title, within }: { title: string; within?: string }): ReactElement {
  return (
    <View>
      {within ? (
        <Text variant="note" color="onSurfaceVariant">
          {within}
        </Text>
      ) : null}
      <Text role="heading" aria-level={2} variant="headline" selectable>
        {title}
      </Text>
    </View>
  );
}
