import { limits } from '@diwan/contract/limits';
import type { Project } from '@diwan/contract/projects';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/kit/fields/ChoiceField';
import { DateField } from '@/components/kit/fields/DateField';
import { TextField } from '@/components/kit/fields/TextField';
import { FormScreen } from '@/components/kit/FormScreen';
import { PeopleField } from '@/components/pickers/PeoplePicker';
import {
  useNewProjectForm,
  useProjectEditor,
  type ProjectForm,
} from '@/hooks/projects/useProjectForm';
import { t } from '@/locales';
import { statusChoices } from './status';

function Form({ form, actions, known, isNew }: ProjectForm & { isNew?: boolean }): ReactElement {
  const { control } = form;
  return (
    <FormScreen title={t(isNew ? 'projects.new' : 'projects.edit')} actions={actions}>
      <TextField
        control={control}
        name="name"
        label={t('projects.name')}
        limit={limits.projectName}
        autoFocus={isNew}
      />
      <TextField control={control} name="budget" label={t('projects.budget')} kind="amount" />
      <ChoiceField
        control={control}
        name="status"
        label={t('projects.status')}
        choices={statusChoices()}
      />
      <DateField control={control} name="start_date" label={t('projects.startDate')} optional />
      <DateField control={control} name="end_date" label={t('projects.endDate')} optional />
      <PeopleField
        control={control}
        name="member_ids"
        label={t('projects.teamMembers')}
        among={{ group: 'employees' }}
        known={known}
      />
      <PeopleField
        control={control}
        name="client_ids"
        label={t('projects.clientMembers')}
        hint={t('projects.clientsHint')}
        among={{ group: 'clients' }}
        known={known}
      />
    </FormScreen>
  );
}

export function NewProjectForm(): ReactElement {
  return <Form isNew {...useNewProjectForm()} />;
}

export function ProjectEditor({ project }: { project: Project }): ReactElement {
  return <Form {...useProjectEditor(project)} />;
}
