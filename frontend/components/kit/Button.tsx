import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorRole } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { Icon, type IconProps } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const kinds = {
  filled: { ground: 'bg-primary', ink: 'onPrimary' },
  tonal: { ground: 'bg-secondary-container', ink: 'onSecondaryContainer' },
  outlined: { ground: 'border border-outline-variant', ink: 'primary' },
  danger: { ground: 'border border-outline-variant', ink: 'error' },
  text: { ground: '', ink: 'primary' },
} satisfies Record<string, { ground: string; ink: ColorRole }>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  kind?: keyof typeof kinds;
  icon?: LucideIcon;
  color?: ColorRole;
  busy?: boolean;
  disabled?: boolean;
}

/** Its label wraps at large text sizes, where Paper's button would cut it short. */
export function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  color,
  busy,
  disabled,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const ink = color ?? kinds[kind].ink;
  return (
    <Tap
      onPress={busy ? undefined : () => onPress()}
      disabled={disabled}
      aria-busy={busy}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control px-4 py-2',
        kinds[kind].ground,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={ink} />
      )}
      <Text variant="label" color={ink} align="center" className="shrink">
        {label}
      </Text>
    </Tap>
  );
}

type IconButtonProps = Omit<IconProps, 'label'> & Omit<ButtonProps, 'icon' | 'busy'>;

export function IconButton({
  label,
  onPress,
  kind = 'text',
  color,
  disabled,
  ...icon
}: IconButtonProps): ReactElement {
  return (
    <Tap
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      className={clsx('size-11 items-center justify-center rounded-control', kinds[kind].ground)}
    >
      <Icon size={22} {...icon} color={color ?? kinds[kind].ink} />
    </Tap>
  );
}
