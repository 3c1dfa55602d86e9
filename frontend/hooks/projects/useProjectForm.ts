import type { Person } from '@diwan/contract/mentions';
import type { Project } from '@diwan/contract/projects';
import { router } from 'expo-router';
import { useState } from 'react';
import { CallError, failedWith } from '@/data/call-error';
import { requireOnline } from '@/data/http';
import { loadProject, useCreateProject, useUpdateProject } from '@/data/projects';
import { rebased, showMerged } from '@/forms/rebase';
import { useCreation } from '@/forms/useCreation';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';
import { confirmMembers, confirmStatus } from './confirmations';
import { changesTo, fixedMember, projectForm, valuesOf, type ProjectValues } from './form-values';

export interface ProjectForm extends RecordForm<ProjectValues, ProjectValues> {
  /** The people that the form starts with. */
  known: Person[];
}

export function useNewProjectForm(): ProjectForm {
  const me = useAccount();
  const create = useCreateProject();
  const update = useUpdateProject();
  const { save } = useCreation<ProjectValues, Project>({
    create: ({ client_ids, member_ids, ...fields }) =>
      create.mutateAsync({ ...fields, member_ids: [...member_ids, ...client_ids] }),
    valuesOf,
    amend: (saved, changes) =>
      update.mutateAsync(changesTo(saved, { ...valuesOf(saved), ...changes })),
  });
  const blank: ProjectValues = {
    name: '',
    budget: '',
    status: 'active',
    start_date: null,
    end_date: null,
    member_ids: [me.id],
    client_ids: [],
  };
  const recordForm = useRecordForm({
    schema: projectForm(me.id),
    defaults: blank,
    save,
    onSaved: ({ id }) => router.replace(`/projects/${id}`),
    another: () => blank,
  });
  return { ...recordForm, known: [me] };
}

export function useProjectEditor(project: Project): ProjectForm {
  // Live events keep `project` current, but a save must answer for the version that was seen.
  const [opened, setOpened] = useState(project);
  const update = useUpdateProject();

  async function save(values: ProjectValues): Promise<Project | undefined> {
    requireOnline();
    const changes = changesTo(opened, values);
    const agreed =
      (await confirmMembers(opened, changes.member_ids)) &&
      (await confirmStatus(project, changes.status));
    if (!agreed) return undefined;
    try {
      return await update.mutateAsync(changes);
    } catch (error) {
      if (!failedWith(error, 'stale')) throw error;
      const latest = await loadProject(project.id);
      setOpened(latest);
      const { form } = recordForm;
      const theirs = valuesOf(latest);
      showMerged(form, theirs, rebased(valuesOf(opened), form.getValues(), theirs));
      throw new CallError('stale', t('projects.savedFirst'));
    }
  }

  const recordForm = useRecordForm({
    schema: projectForm(fixedMember(opened)),
    defaults: valuesOf(opened),
    save,
  });
  return { ...recordForm, known: opened.members };
}
