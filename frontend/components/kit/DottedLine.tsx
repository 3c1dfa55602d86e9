import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/**
 * A row's details. Each moves to the next line whole, and is cut short at its own end: in one run
 * of text, a name in the other script would lose its start.
 */
export function DottedLine(props: { parts: (string | null | undefined | false)[] }): ReactElement {
  return (
    <View className="overflow-hidden">
      {/* The dot that starts a line falls outside. */}
      <View className="-ms-3 flex-row flex-wrap">
        {props.parts.filter(Boolean).map((part, index) => (
          <View key={index} className="max-w-full flex-row items-center">
            <Text
              aria-hidden
              variant="note"
              color="onSurfaceVariant"
              align="center"
              allowFontScaling={false}
              className="w-3"
            >
              {'\u00a0·\u00a0'}
            </Text>
            <Text variant="note" color="onSurfaceVariant" numberOfLines={1} className="shrink">
              {part}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
