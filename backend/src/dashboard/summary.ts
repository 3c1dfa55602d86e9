import type { Dashboard } from '@diwan/contract/dashboard';
import { dueGroups, dueRanges, type DueGroup } from '@diwan/contract/dates';
import type { TaskFilters } from '@diwan/contract/tasks';
import { eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { all, columns, count, json, many } from '../core/database/json';
import { keyedItems, toPage } from '../core/database/paging';
import { perRole } from '../core/database/templates';
import { isManager, type Viewer } from '../core/viewer';
import { projectVisible, seesMoney } from '../projects/policy';
import { asMoney, spent } from '../projects/spending';
import { projects, underWay } from '../projects/tables';
import { taskFilter, taskSelection } from '../tasks/filters';
import { deadlines, taskAssignees, tasks, workloads } from '../tasks/tables';

import { taskPage } from '../tasks/views';
import { users } from '../users/tables';
import { approvalCount, approvalListing } from './approvals';

const firstTasks = { limit: 20 };
// The app shows two; the others step up at once as those are decided.
const firstApprovals = { limit: 5 };
const mine: TaskFilters = { mine: true, status: 'open' };

function groupCounts(viewer: Viewer, today: string): SQL<Dashboard['groups']> {
  const { candidates, ways } = taskSelection(viewer, mine);
  const myTasks = ways.map(
    (way) => sql`select ${tasks.status}, ${tasks.sort_day} from ${candidates} where ${way}`,
  );
  const ranges = dueRanges(today);
  const counts = dueGroups.map((group) => [
    group,
    sql`count(*) filter (where ${taskFilter(viewer, { status: 'open', ...ranges[group] })})`,
  ]);
  return sql`(select ${json(Object.fromEntries(counts) as Record<DueGroup, SQL>)} from (${sql.join(myTasks, sql` union all `)}) tasks)`;
}

const topBudgets = (viewer: Viewer): SQL<Dashboard['budgets']> =>
  many(
    json({
      project_id: projects.id,
      ...columns(projects, 'name', 'budget'),
      spent: asMoney(spent),
    }),
    projects,
    all(seesMoney(viewer), underWay, projectVisible(viewer)),
    sql`order by ${projects.budget} desc, ${projects.id} desc limit 5`,
  );

function team(today: string): SQL<NonNullable<Dashboard['team']>> {
  const overdue = count(
    taskAssignees,
    all(
      eq(taskAssignees.user_id, users.id),
      sql`${taskAssignees.status} = 'open'`,
      lt(taskAssignees.sort_day, today),
    ),
  );
  return json({
    overdue_tasks: sql<number>`(select coalesce(sum(${deadlines.open_tasks}), 0) from ${deadlines} where ${lt(deadlines.due_date, today)})`,
    people: many(
      json({ ...columns(users, 'id', 'name'), open: workloads.open_tasks, overdue }),
      sql`${workloads} join ${users} on ${users.id} = ${workloads.user_id}`,
      sql`${workloads.open_tasks} > 0 and ${users.role} <> 'client'`,
      sql`order by ${workloads.open_tasks} desc, ${users.search}, ${users.id} limit 5`,
    ),
  });
}

/** One statement, so that every count and list comes from the same moment. */
const everything = perRole((viewer, today: string) =>
  json({
    groups: groupCounts(viewer, today),
    activeProjects: count(
      projects,
      all(sql`${projects.status} = 'active'`, projectVisible(viewer)),
    ),
    awaiting: approvalCount(viewer),
    tasks: taskPage(viewer, { ...mine, ...firstTasks }),
    approvals: keyedItems(approvalListing(viewer, firstApprovals), firstApprovals),
    budgets: topBudgets(viewer),
    team: isManager(viewer) ? team(today) : undefined,
  }),
);

export async function readDashboard({ db, viewer }: Context, today: string): Promise<Dashboard> {
  const found = await db.read(everything(viewer, today));
  const { items, next_cursor } = toPage(found.tasks, firstTasks.limit);
  return {
    counts: {
      active_projects: found.activeProjects,
      open_tasks: Object.values(found.groups).reduce((sum, each) => sum + each),
      overdue_tasks: found.groups.overdue,
      awaiting_approval: found.awaiting,
    },
    groups: found.groups,
    tasks: items,
    tasks_cursor: next_cursor,
    approvals: toPage(found.approvals, firstApprovals.limit).items,
    budgets: found.budgets,
    team: found.team,
  };
}
