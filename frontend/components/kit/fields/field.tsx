import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { useRevealed, type FocusRef } from './reveal';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label: string;
  /** Shown below while there is no error. */
  hint?: string;
}

interface FieldFrameProps extends PropsWithChildren {
  error?: string;
  hint?: string;
  counter?: string;
  /** The form's handle on a field that has no input of its own. */
  focusRef?: FocusRef;
}

/** A field with its error or hint, and its counter, below it. */
export function FieldFrame({
  error,
  hint,
  counter,
  focusRef,
  children,
}: FieldFrameProps): ReactElement {
  useAnnouncement(error);
  return (
    <View ref={useRevealed(focusRef)}>
      {children}
      {(error ?? hint ?? counter) !== undefined && (
        <View className="flex-row gap-3 px-1 pt-1">
          <Text
            variant="note"
            role={error ? 'alert' : undefined}
            aria-live="polite"
            color={error ? 'error' : 'onSurfaceVariant'}
            className="min-w-0 flex-1"
          >
            {error ?? hint}
          </Text>
          <Text variant="note" color="onSurfaceVariant">
            {counter}
          </Text>
        </View>
      )}
    </View>
  );
}

interface FieldFaceProps {
  label: string;
  value?: string;
  icon?: LucideIcon;
  invalid?: boolean;
}

/** Looks like an outlined text field, for a value that is picked. Without an icon, its end stays free. */
export function FieldFace({ label, value, icon, invalid }: FieldFaceProps): ReactElement {
  const labelColor = invalid ? 'error' : 'onSurfaceVariant';
  return (
    <View
      className={clsx(
        'mt-1.5 min-h-[50px] flex-row items-center gap-2 rounded-control bg-surface-container-high px-4 py-2',
        invalid ? 'border-2 border-error' : 'border border-outline',
      )}
    >
      {value ? (
        <View className="absolute inset-x-3 -top-4 h-8 flex-row items-center">
          <Text
            variant="caption"
            color={labelColor}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            className="shrink rounded-control bg-surface-container-high px-1"
          >
            {label}
          </Text>
        </View>
      ) : null}
      <Text color={value ? 'onSurface' : labelColor} numberOfLines={2} className="flex-1">
        {value ?? label}
      </Text>
      <View className="w-5">{icon && <Icon icon={icon} />}</View>
    </View>
  );
}
