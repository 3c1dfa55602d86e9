import type { Project, ProjectStatus } from '@diwan/contract/projects';
import { countOpenTasksOf } from '@/data/projects';
import { t } from '@/locales';
import { listed } from '@/locales/format';
import { ask } from '@/stores/questions';

/** Asks only when a project with open tasks is being completed or cancelled. */
export async function confirmStatus(project: Project, status?: ProjectStatus): Promise<boolean> {
  const count = project.task_counts.open;
  if (count === 0 || (status !== 'completed' && status !== 'cancelled')) return true;
  return ask({
    title: t(`projects.ending.${status}.title`),
    message: t('projects.tasksStayOpen', { count }),
    confirmLabel: t(`projects.ending.${status}.confirm`),
    cancelLabel: t('projects.notNow'),
    destructive: status === 'cancelled',
  });
}

/** Asks only when the new `memberIds` leave someone out. */
export async function confirmMembers(project: Project, memberIds?: string[]): Promise<boolean> {
  const leaving = project.members.filter(({ id }) => memberIds && !memberIds.includes(id));
  if (leaving.length === 0) return true;
  const count = await countOpenTasksOf(
    project.id,
    leaving.map(({ id }) => id),
  );
  const consequences = [
    listed(leaving.map(({ name }) => name)),
    count > 0 ? t('projects.leavesTasks', { count }) : t('projects.leavesNoTasks'),
    leaving.some(({ role }) => role === 'client') && t('projects.clientLeavesMeetings'),
  ];
  return ask({
    title: t('projects.removeTitle', { count: leaving.length }),
    message: consequences.filter(Boolean).join('\n'),
    confirmLabel: t('projects.remove'),
    destructive: true,
  });
}
