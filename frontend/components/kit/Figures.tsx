import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '@/theme/palette';
import { Tap } from './Tap';
import { Text } from './Text';

export interface FigureProps {
  label: string;
  value: number;
  color?: ColorRole;
  large?: boolean;
  onPress: () => void;
}

/** A labelled count that opens its list. */
export function Figure({ label, value, color, large, onPress }: FigureProps): ReactElement {
  return (
    <Tap aria-label={`${label}: ${value}`} onPress={() => onPress()} className="items-center px-1">
      <Text variant="note" color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <Text variant={large ? 'hero' : 'figure'} color={color}>
        {value}
      </Text>
    </Tap>
  );
}

export function FigureRow({ figures }: { figures: FigureProps[] }): ReactElement {
  return (
    <View className="flex-row items-end">
      {figures.map((figure, index) => (
        <Fragment key={figure.label}>
          {index > 0 && <View className="h-8 w-px self-center bg-outline-variant" />}
          <View className="flex-1">
            <Figure {...figure} />
          </View>
        </Fragment>
      ))}
    </View>
  );
}
