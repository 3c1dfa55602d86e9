import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '@/locales';
import { Chip } from '../Chip';
import type { Option, Selection } from '../OptionList';
import { Sheet } from '../Sheet';
import { Tap } from '../Tap';
import { ClearButton } from './ClearButton';
import { FieldFace, FieldFrame, type FieldProps } from './field';

interface PickerFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Names for the ids that the field starts with. */
  known: Option[];
  /** The sheet's body. */
  picker: (selection: Selection) => ReactElement;
}

/** Holds an array of ids, or one id or `null`. */
export function PickerField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  known,
  picker,
}: PickerFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<Option[]>([]);
  const value = field.value as string[] | string | null | undefined;
  const several = Array.isArray(value);
  const chosenIds = [value ?? []].flat();
  const chosen = chosenIds.map(
    (id) => [...known, ...picked].find((option) => option.id === id) ?? { id, name: '…' },
  );
  const single = several ? undefined : chosen[0];

  function onToggle(option: Option): void {
    setPicked((earlier) => [...earlier, option]);
    if (!several) {
      setOpen(false);
      return field.onChange(option.id);
    }
    const others = chosenIds.filter((id) => id !== option.id);
    field.onChange(others.length < chosenIds.length ? others : [...others, option.id]);
  }

  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} focusRef={field.ref}>
      <Tap aria-label={several ? label : undefined} onPress={() => setOpen(true)}>
        <FieldFace
          label={label}
          value={
            several && chosen.length > 0
              ? t('common.chosen', { number: chosen.length })
              : single?.name
          }
          icon={single ? undefined : ChevronDown}
          invalid={fieldState.invalid}
        />
      </Tap>
      {single && <ClearButton name={label} onPress={() => field.onChange(null)} />}
      {several && (
        <View className="flex-row flex-wrap gap-x-2">
          {chosen.map((option) => (
            <Chip
              key={option.id}
              tone="secondary"
              label={option.name}
              endIcon={X}
              hint={t('common.clear', { name: option.name })}
              onPress={() => onToggle(option)}
            />
          ))}
        </View>
      )}
      {open && (
        <Sheet tall title={label} onClose={() => setOpen(false)}>
          {picker({ chosenIds, several, onToggle })}
        </Sheet>
      )}
    </FieldFrame>
  );
}
