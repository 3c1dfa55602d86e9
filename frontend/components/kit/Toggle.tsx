import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

/** A Material 3 switch whose whole line is the target. */
export function Toggle({ label, on, onChange, disabled }: ToggleProps): ReactElement {
  return (
    <Tap
      role="switch"
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      className="flex-row items-center gap-3 px-1 py-1.5"
    >
      <Text className="flex-1">{label}</Text>
      <View
        className={clsx(
          'h-8 w-[52px] justify-center rounded-full border-2',
          on
            ? 'items-end border-primary bg-primary px-0.5'
            : 'border-outline bg-surface-container-highest px-1.5',
        )}
      >
        <View className={clsx('rounded-full', on ? 'size-6 bg-on-primary' : 'size-4 bg-outline')} />
      </View>
    </Tap>
  );
}
