import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import type { Direction } from '@/device/direction';

/** Lays its children out in one direction, whatever the language. */
export function Directed({ to, style, ...rest }: ViewProps & { to: Direction }): ReactElement {
  const directed =
    Platform.OS === 'web' ? { dir: to, style } : { style: [style, { direction: to }] };
  return <View {...rest} {...directed} />;
}
