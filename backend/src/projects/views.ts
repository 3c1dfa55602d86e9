import type { Project } from '@diwan/contract/projects';
import { eq, type SQL } from 'drizzle-orm';
import { all, bool, columns, count, json } from '../core/database/json';
import { perRole } from '../core/database/templates';
import { mayRecordExpenses } from '../expenses/policy';
import { mayUploadFiles } from '../files/policy';
import { mayOrganizeMeetings } from '../meetings/policy';
import { taskFilter } from '../tasks/filters';
import { mayCreateTasks, visibleInOwnProject } from '../tasks/policy';
import { tasks } from '../tasks/tables';
import { users } from '../users/tables';
import { people } from '../users/views';
import { mayManageProjects, seesMoney } from './policy';
import { asMoney, pendingSpend, remaining, spent } from './spending';
import { projectMembers, projects } from './tables';

export const projectView = perRole((viewer, today: string): SQL<Project> => {
  const countTasks = (filter: SQL): SQL<number> =>
    count(tasks, all(eq(tasks.project_id, projects.id), visibleInOwnProject(viewer), filter));

  return json({
    ...columns(projects, 'id', 'name', 'status', 'start_date', 'end_date'),
    ...columns(projects, 'created_by', 'created_at', 'version'),
    ...(seesMoney(viewer) && {
      budget: projects.budget,
      spent: asMoney(spent),
      remaining: asMoney(remaining),
      pending: asMoney(pendingSpend),
    }),
    members: people(viewer, projectMembers, eq(projectMembers.project_id, projects.id), {
      role: users.role,
    }),
    task_counts: json({
      open: countTasks(taskFilter(viewer, { status: 'open' })),
      overdue: countTasks(taskFilter(viewer, { status: 'open', due_before: today })),
      closed: countTasks(taskFilter(viewer, { status: 'closed' })),
    }),
    can: json({
      edit: bool(mayManageProjects(viewer)),
      add_task: bool(mayCreateTasks(viewer)),
      add_expense: bool(mayRecordExpenses(viewer)),
      add_meeting: bool(mayOrganizeMeetings(viewer)),
      add_file: bool(mayUploadFiles(viewer)),
    }),
  });
});
