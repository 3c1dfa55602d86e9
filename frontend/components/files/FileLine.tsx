import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, type Action } from '@/components/kit/Button';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';

interface FileLineProps extends PropsWithChildren {
  icon: LucideIcon;
  name: string;
  /** A control before the remove button. */
  extra?: ReactNode;
  remove: Action;
}

/** A file that is being attached: its name over its state. */
export function FileLine({ icon, name, extra, remove, children }: FileLineProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-control bg-surface-container-highest ps-3">
      <Icon icon={icon} />
      <View className="flex-1 gap-0.5 py-1 ps-2">
        <Text variant="note" numberOfLines={1}>
          {name}
        </Text>
        {children}
      </View>
      {extra}
      <IconButton icon={X} size={18} color="onSurfaceVariant" {...remove} />
    </View>
  );
}
