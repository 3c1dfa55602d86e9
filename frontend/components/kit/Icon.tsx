import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { direction } from '@/device/direction';
import type { ColorRole } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

export interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`; the package's index weighs megabytes. */
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  /** It points along the writing, as an arrow does, and so flips in Arabic. */
  directional?: boolean;
  /** For an icon that says something which no text beside it does. */
  label?: string;
}

const styles = StyleSheet.create({
  whole: { flexShrink: 0 },
  flipped: { transform: [{ scaleX: -1 }] },
});

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'onSurfaceVariant',
  directional,
  label,
}: IconProps): ReactElement {
  const glyph = <Glyph aria-hidden size={size} color={usePalette()[color]} style={styles.whole} />;
  const flipped = directional && direction === 'rtl';
  if (!label && !flipped) return glyph;
  const meaning = label ? ({ accessible: true, role: 'img', 'aria-label': label } as const) : {};
  return (
    <View {...meaning} style={flipped && styles.flipped}>
      {glyph}
    </View>
  );
}

/** The 40-wide disc that leads a row. */
export function Disc({ icon, color = 'primary' }: Pick<IconProps, 'icon' | 'color'>): ReactElement {
  return (
    <View className="size-10 items-center justify-center rounded-full bg-surface-container-highest">
      <Icon icon={icon} color={color} />
    </View>
  );
}
