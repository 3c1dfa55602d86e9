import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

interface ProgressBarProps {
  label: string;
  percent: number;
  color?: ColorRole;
  height?: number;
}

export function ProgressBar({
  label,
  percent,
  color = 'primary',
  height = 8,
}: ProgressBarProps): ReactElement {
  const filled = Math.min(Math.round(percent), 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filled}
      className="overflow-hidden rounded-full bg-outline/40"
      style={{ height }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${filled}%`, backgroundColor: usePalette()[color] }}
      />
    </View>
  );
}
