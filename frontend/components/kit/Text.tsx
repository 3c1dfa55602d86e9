import { directionOf } from '@diwan/contract/wording';
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextStyle,
  type TextProps as NativeTextProps,
} from 'react-native';
import { direction, type Direction } from '@/device/direction';
import type { ColorRole } from '@/theme/palette';
import { typeScale, type TypeVariant } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorRole;
  align?: keyof typeof alignments;
}

const variants = StyleSheet.create(typeScale);

// React Native swaps left and right in a right-to-left layout.
const alignments = StyleSheet.create({
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { textAlign: 'right' },
});

export function Text({
  variant = 'body',
  color = 'onSurface',
  align = 'start',
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      {...rest}
      style={[variants[variant], alignments[align], { color: usePalette()[color] }, style]}
    />
  );
}

/** The alignment that lets a person's paragraph follow its own script. */
export const alignmentOf = (paragraph: string): 'start' | 'end' =>
  (directionOf(paragraph) ?? direction) === direction ? 'start' : 'end';

/** Lays a text input out in a script's own direction. A phone swaps no sides inside an input. */
export function inputScript(script: Direction): TextStyle {
  const leftSide = Platform.OS === 'web' ? direction : 'ltr';
  return { writingDirection: script, textAlign: script === leftSide ? 'left' : 'right' };
}

/** What a person wrote. */
export function Paragraph({ children, ...rest }: TextProps & { children: string }): ReactElement {
  // Android ignores a line limit on selectable text.
  return (
    <Text selectable={rest.numberOfLines === undefined} align={alignmentOf(children)} {...rest}>
      {children}
    </Text>
  );
}
