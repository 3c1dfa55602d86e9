import { limits } from '@diwan/contract/limits';
import type { Person } from '@diwan/contract/mentions';
import { priorities, type NewTask, type Task } from '@diwan/contract/tasks';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { displayName } from '@/components/kit/Avatars';
import { ChoiceField } from '@/components/kit/fields/ChoiceField';
import { DateField } from '@/components/kit/fields/DateField';
import type { FieldProps } from '@/components/kit/fields/field';
import { PickerField } from '@/components/kit/fields/PickerField';
import { SwitchField } from '@/components/kit/fields/SwitchField';
import { TextField } from '@/components/kit/fields/TextField';
import { FormScreen } from '@/components/kit/FormScreen';
import { ProjectField } from '@/components/pickers/ProjectPicker';
import type { TaskField } from '@/forms/task-values';
import { useNewTaskForm } from '@/hooks/tasks/useNewTaskForm';
import { useSharing } from '@/hooks/tasks/useSharing';
import { useTaskEditor, type FieldHints } from '@/hooks/tasks/useTaskEditor';
import { t } from '@/locales';
import { useToday } from '@/stores/today';
import { AssigneePicker } from './AssigneePicker';
import { dueShortcuts } from './due';

interface TaskFieldsProps {
  form: UseFormReturn<NewTask, unknown, NewTask>;
  /** The people that the form may start with. */
  people: Person[];
  edited?: Task;
  hints?: FieldHints;
}

function TaskFields({ form, people, edited, hints }: TaskFieldsProps): ReactElement {
  const sharing = useSharing(form, edited?.project_id);
  const today = useToday();
  const field = (name: TaskField): FieldProps<NewTask> => ({
    control: form.control,
    name,
    label: t(`tasks.fields.${name}`),
    hint: hints?.[name],
  });
  return (
    <>
      <TextField {...field('title')} limit={limits.title} autoFocus={!edited} />
      <TextField {...field('description')} kind="paragraphs" limit={limits.longText} />
      <ProjectField {...field('project_id')} />
      <SwitchField {...field('client_visible')} hint={sharing.hint} disabled={sharing.disabled} />
      <PickerField
        {...field('assignee_ids')}
        known={people.map((person) => ({ id: person.id, name: displayName(person) }))}
        picker={(selection) => <AssigneePicker {...selection} sharing={sharing} />}
      />
      <DateField {...field('due_date')} optional shortcuts={dueShortcuts(today)} />
      <ChoiceField
        {...field('priority')}
        choices={priorities.map((value) => ({ value, label: t(`tasks.priorities.${value}`) }))}
      />
    </>
  );
}

export function NewTaskForm(): ReactElement {
  const { form, actions, people } = useNewTaskForm();
  return (
    <FormScreen title={t('tasks.new')} actions={actions}>
      <TaskFields form={form} people={people} />
    </FormScreen>
  );
}

export function TaskEditor({ task }: { task: Task }): ReactElement {
  const { form, actions, base, clashes } = useTaskEditor(task);
  return (
    <FormScreen title={t('tasks.edit')} actions={actions}>
      <TaskFields form={form} people={base.assignees} edited={base} hints={clashes} />
    </FormScreen>
  );
}
