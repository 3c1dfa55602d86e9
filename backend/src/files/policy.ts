import type { OwnerType } from '@diwan/contract/files';
import { eq, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import { assetVisible, mayKeepAssets } from '../assets/policy';
import { all, bool, either, one, type Source } from '../core/database/json';
import { isEmployee, isManager, type Subject } from '../core/viewer';
import { expenseVisible, mayRecordExpenses } from '../expenses/policy';
import { expenses } from '../expenses/tables';
import { meetingVisible, takesPart } from '../meetings/policy';
import { meetings } from '../meetings/tables';
import { memberOf, projectVisible } from '../projects/policy';
import { projects } from '../projects/tables';
import { taskVisible } from '../tasks/policy';
import { taskResponses, tasks } from '../tasks/tables';
import { files } from './tables';

/** An attachment that no record has claimed. */
export const unclaimed = sql<boolean>`(${files.owner_id} is null and ${files.owner_type} <> 'none')`;

export const repliesWithTasks = sql`${taskResponses} join ${tasks} on ${tasks.id} = ${taskResponses.task_id}`;

/** As a value it is one lookup for each file, where `exists` lets PostgreSQL hash every owner. */
const ofOwner = (from: Source, id: Column, visible: SQL): SQL<boolean> =>
  sql`${one(visible, from, eq(id, files.owner_id))} is true`;

export function fileVisible(subject: Subject): SQL<boolean> {
  return sql`case when ${unclaimed} then ${eq(files.uploaded_by, subject.id)} else case ${files.owner_type}
    when 'none' then ${bool(isEmployee(subject))}
    when 'asset' then ${assetVisible(subject)}
    when 'project' then ${ofOwner(projects, projects.id, projectVisible(subject))}
    when 'expense' then ${ofOwner(expenses, expenses.id, expenseVisible(subject))}
    when 'meeting' then ${ofOwner(meetings, meetings.id, meetingVisible(subject))}
    when 'task_response' then ${ofOwner(repliesWithTasks, taskResponses.id, taskVisible(subject))}
  end end`;
}

/** True of every claimed file that a person sees. Indexes can serve it, so a list tests few rows. */
export function withinReach(subject: Subject): SQL<boolean> {
  const ownExpenses = sql`array(select ${expenses.id} from ${expenses} where ${eq(expenses.created_by, subject.id)})`;
  return either(
    isManager(subject),
    memberOf(subject, files.project_id),
    takesPart(subject, files.owner_id),
    all(isEmployee(subject), isNull(files.project_id)),
    all(isEmployee(subject), sql`${files.owner_id} = any(${ownExpenses})`),
  );
}

/** To a project or the company library. */
export const mayUploadFiles = isEmployee;

const uploaders: Record<OwnerType, (subject: Subject) => boolean> = {
  none: mayUploadFiles,
  project: mayUploadFiles,
  meeting: mayUploadFiles,
  expense: mayRecordExpenses,
  asset: mayKeepAssets,
  task_response: () => true,
};

/** Clients upload only onto their own replies. */
export const mayUploadOnto = (subject: Subject, owner: OwnerType): boolean =>
  uploaders[owner](subject);
