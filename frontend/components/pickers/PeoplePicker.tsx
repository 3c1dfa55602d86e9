import type { Person } from '@diwan/contract/mentions';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { displayName } from '@/components/kit/Avatars';
import type { FieldProps } from '@/components/kit/fields/field';
import { PickerField } from '@/components/kit/fields/PickerField';
import { OptionList, type Selection } from '@/components/kit/OptionList';
import { usePeopleOptions, type PeopleFilters } from '@/hooks/pickers/useOptions';

export function PeoplePicker({
  among,
  ...selection
}: Selection & { among: PeopleFilters }): ReactElement {
  return <OptionList {...selection} {...usePeopleOptions(among)} />;
}

interface PeopleFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  among?: PeopleFilters;
  /** The people that the form starts with. */
  known?: Person[];
}

/** Picks active people: several if the field holds an array, and otherwise one. */
export function PeopleField<Values extends FieldValues>({
  among,
  known = [],
  ...field
}: PeopleFieldProps<Values>): ReactElement {
  return (
    <PickerField
      {...field}
      known={known.map((person) => ({ id: person.id, name: displayName(person) }))}
      picker={(selection) => <PeoplePicker {...selection} among={{ ...among, active: true }} />}
    />
  );
}
