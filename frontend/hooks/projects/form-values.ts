import { ids } from '@diwan/contract/fields';
import { limits } from '@diwan/contract/limits';
import { newProject, type Project, type ProjectChanges } from '@diwan/contract/projects';
import type * as z from 'zod';
import { changedFields } from '@/forms/changed-fields';
import { t } from '@/locales';

/** The form splits the members in two: `member_ids` holds the team, and `client_ids` the rest. */
const fields = newProject.safeExtend({
  member_ids: ids(limits.people),
  client_ids: ids(limits.people),
});

export type ProjectValues = z.output<typeof fields>;

const membersIn = ({ member_ids, client_ids }: ProjectValues): string[] => [
  ...member_ids,
  ...client_ids,
];

/** The creator stays a member for as long as they are an active admin or manager. */
export const fixedMember = ({ members, created_by }: Project): string | undefined =>
  members.find(
    ({ id, role, deactivated }) =>
      id === created_by && !deactivated && (role === 'admin' || role === 'manager'),
  )?.id;

export const projectForm = (fixedId: string | undefined): z.ZodType<ProjectValues, ProjectValues> =>
  fields.refine((values) => !fixedId || membersIn(values).includes(fixedId), {
    path: ['member_ids'],
    error: t('projects.creatorStays'),
  });

export function valuesOf(project: Project): ProjectValues {
  const { name, budget = '', status, start_date, end_date, members } = project;
  return {
    name,
    budget,
    status,
    start_date,
    end_date,
    member_ids: members.filter(({ role }) => role !== 'client').map(({ id }) => id),
    client_ids: members.filter(({ role }) => role === 'client').map(({ id }) => id),
  };
}

export function changesTo(
  project: Project,
  values: ProjectValues,
): ProjectChanges & { id: string } {
  const { member_ids, client_ids, ...changes } = changedFields(valuesOf(project), values);
  return {
    ...changes,
    member_ids: (member_ids ?? client_ids) && membersIn(values),
    id: project.id,
    version: project.version,
  };
}
