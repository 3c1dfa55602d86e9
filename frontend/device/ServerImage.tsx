import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ServerImageProps } from './server-image';

/** Fills its parent. */
export function ServerImage({ address, fit, label, ...events }: ServerImageProps): ReactElement {
  return (
    <Image
      {...events}
      source={address}
      contentFit={fit}
      accessible={label !== undefined}
      accessibilityLabel={label}
      allowDownscaling={fit === 'cover'}
      style={StyleSheet.absoluteFill}
    />
  );
}
