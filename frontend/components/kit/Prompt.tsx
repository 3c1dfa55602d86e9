import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export interface PromptProps {
  icon: LucideIcon;
  message: string;
  /** Leave it out if the role cannot take it. */
  action?: Action | false;
}

/** An empty or failed state: an icon, one sentence and what to do next. */
export function Prompt({ icon, message, action }: PromptProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-8 py-10">
      <View className="size-16 items-center justify-center rounded-full bg-secondary-container">
        <Icon icon={icon} size={28} color="primary" />
      </View>
      <Text color="onSurfaceVariant" align="center">
        {message}
      </Text>
      {action && <Button kind="tonal" {...action} />}
    </View>
  );
}
