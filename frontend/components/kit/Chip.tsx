import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { tones, type Tone } from './tones';
import { useRoom } from './useRoom';

interface TagProps {
  label: string;
  /** Without one it is outlined. */
  tone?: Tone;
  icon?: LucideIcon;
  endIcon?: LucideIcon;
}

/** A small label, such as a status. */
export function Tag({ label, tone, icon, endIcon }: TagProps): ReactElement {
  const { ground, ink } = tone
    ? tones[tone]
    : ({ ground: 'border border-outline-variant', ink: 'onSurface' } as const);
  return (
    <View
      className={clsx(
        'min-h-[30px] max-w-full flex-row items-center gap-1.5 rounded-control px-3',
        ground,
      )}
    >
      {icon && <Icon icon={icon} size={14} color={ink} />}
      <Text variant="note" color={ink} numberOfLines={useRoom().tight ? 2 : 1} className="shrink">
        {label}
      </Text>
      {endIcon && <Icon icon={endIcon} size={14} color={ink} />}
    </View>
  );
}

interface ChipProps extends TagProps {
  onPress: () => void;
  /** Makes it one of a set of choices. */
  chosen?: boolean;
  /** What tapping does, where the label alone does not say. */
  hint?: string;
}

export function Chip({ onPress, chosen, hint, ...tag }: ChipProps): ReactElement {
  return (
    <Tap
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      aria-label={hint}
      onPress={() => onPress()}
      className="min-w-11 max-w-72 justify-center py-0.5"
    >
      <Tag tone={chosen ? 'secondary' : undefined} {...tag} />
    </Tap>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipBar({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-2 px-3 py-0.5"
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** Chips of which one is chosen, on as many lines as they need. */
export function ChipGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {children}
    </View>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value>({
  choices,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement[] {
  return choices.map((choice) => (
    <Chip
      key={choice.label}
      label={choice.label}
      chosen={choice.value === value}
      onPress={() => onChange(choice.value)}
    />
  ));
}
