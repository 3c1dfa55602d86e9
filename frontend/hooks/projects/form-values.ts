import { ids } from '@diwan/contract/fields';
import { limits } from '@diwan/contract/limits';
import { newProject, type Project, type ProjectChanges } from '@diwan/contract/projects';
import type * as z from 'zod';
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

export const projectForm = (creatorId: string): z.ZodType<ProjectValues, ProjectValues> =>
  fields.refine((values) => membersIn(values).includes(creatorId), {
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

const without = (list: string[], others: string[]): string[] =>
  list.filter((id) => !others.includes(id));

function changedFields(before: ProjectValues, after: ProjectValues): Partial<ProjectValues> {
  const names = ['name', 'budget', 'status', 'start_date', 'end_date'] as const;
  return Object.fromEntries(
    names.filter((name) => before[name] !== after[name]).map((name) => [name, after[name]]),
  );
}

export function changesTo(project: Project, values: ProjectValues): ProjectChanges {
  const before = valuesOf(project);
  const [had, has] = [membersIn(before), membersIn(values)];
  const sameMembers = had.length === has.length && without(has, had).length === 0;
  return {
    ...changedFields(before, values),
    member_ids: sameMembers ? undefined : has,
    version: project.version,
  };
}

/** What was changed since `opened`, laid over what someone else has saved in the meantime. */
export function carriedOver(
  opened: Project,
  values: ProjectValues,
  latest: Project,
): ProjectValues {
  const [before, theirs] = [valuesOf(opened), valuesOf(latest)];
  const removed = without(membersIn(before), membersIn(values));
  const members = (group: 'member_ids' | 'client_ids'): string[] => [
    ...without(theirs[group], removed),
    ...without(values[group], [...membersIn(before), ...membersIn(theirs)]),
  ];
  return {
    ...theirs,
    ...changedFields(before, values),
    member_ids: members('member_ids'),
    client_ids: members('client_ids'),
  };
}
