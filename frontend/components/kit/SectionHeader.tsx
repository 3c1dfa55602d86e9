import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { tones } from './tones';

interface SectionHeaderProps {
  title: string;
  icon: LucideIcon;
  count?: number;
  urgent?: boolean;
  action?: Action;
}

export function SectionHeader({
  title,
  icon,
  count,
  urgent,
  action,
}: SectionHeaderProps): ReactElement {
  const { ground, ink } = tones[urgent ? 'error' : 'primary'];
  return (
    <View className="min-h-11 flex-row items-center gap-2 bg-surface-container-high">
      <View className={clsx('me-1 w-1 self-stretch', urgent ? 'bg-error' : 'bg-primary')} />
      <Icon icon={icon} size={18} color={urgent ? 'error' : 'primary'} />
      <View role="heading" aria-level={2} className="flex-1 flex-row items-center gap-2 pe-2">
        <Text variant="section" className="shrink">
          {title}
        </Text>
        {count !== undefined && (
          <View className={clsx('min-w-6 rounded-full px-2', ground)}>
            <Text variant="noteStrong" color={ink} align="center">
              {count}
            </Text>
          </View>
        )}
      </View>
      {action && <Button kind="text" {...action} />}
    </View>
  );
}
