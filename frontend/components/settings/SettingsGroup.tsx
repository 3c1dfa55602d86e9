import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/kit/Card';
import { ChipGroup } from '@/components/kit/Chip';
import { Text } from '@/components/kit/Text';

interface SettingsGroupProps extends PropsWithChildren {
  title: string;
  hint?: string;
  /** Its children are chips of which one is chosen. */
  choice?: boolean;
}

export function SettingsGroup({ title, hint, choice, children }: SettingsGroupProps): ReactElement {
  return (
    <Card className="px-4 py-3">
      <Text role="heading" aria-level={2} variant="section" color="primary">
        {title}
      </Text>
      {choice ? (
        <ChipGroup label={title}>{children}</ChipGroup>
      ) : (
        <View role="group" aria-label={title} className="-mx-1">
          {children}
        </View>
      )}
      {hint ? (
        <Text variant="note" color="onSurfaceVariant">
          {hint}
        </Text>
      ) : null}
    </Card>
  );
}
