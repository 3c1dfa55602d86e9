import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/kit/fields/field';
import { PickerField } from '@/components/kit/fields/PickerField';
import { OptionList, type Selection } from '@/components/kit/OptionList';
import { useProjectOption, useProjectOptions } from '@/hooks/pickers/useOptions';

export function ProjectPicker(selection: Selection): ReactElement {
  return <OptionList {...selection} {...useProjectOptions()} />;
}

/** A form's optional `project_id`. */
export function ProjectField<Values extends FieldValues>(field: FieldProps<Values>): ReactElement {
  const chosen = useProjectOption(useWatch({ control: field.control, name: field.name }));
  return (
    <PickerField
      {...field}
      known={chosen ? [chosen] : []}
      picker={(selection) => <ProjectPicker {...selection} />}
    />
  );
}
