import { eq, sql, type SQL } from 'drizzle-orm';
import { assetVisible } from '../assets/policy';
import { all, bool, exists } from '../core/database/json';
import { isEmployee, type Subject } from '../core/viewer';
import { expenseVisible } from '../expenses/policy';
import { expenses } from '../expenses/tables';
import { meetingVisible } from '../meetings/policy';
import { meetings } from '../meetings/tables';
import { projectVisible } from '../projects/policy';
import { projects } from '../projects/tables';
import { taskVisible } from '../tasks/policy';
import { taskResponses, tasks } from '../tasks/tables';
import { files } from './tables';

/** An attachment that no record has claimed. */
export const unclaimed = sql<boolean>`(${files.owner_id} is null and ${files.owner_type} <> 'none')`;

export function fileVisible(subject: Subject): SQL<boolean> {
  const replies = sql`${taskResponses} join ${tasks} on ${tasks.id} = ${taskResponses.task_id}`;
  return sql`case when ${unclaimed} then ${eq(files.uploaded_by, subject.id)} else case ${files.owner_type}
    when 'none' then ${bool(isEmployee(subject))}
    when 'asset' then ${assetVisible(subject)}
    when 'project' then ${exists(projects, all(eq(projects.id, files.owner_id), projectVisible(subject)))}
    when 'expense' then ${exists(expenses, all(eq(expenses.id, files.owner_id), expenseVisible(subject)))}
    when 'meeting' then ${exists(meetings, all(eq(meetings.id, files.owner_id), meetingVisible(subject)))}
    when 'task_response' then ${exists(replies, all(eq(taskResponses.id, files.owner_id), taskVisible(subject)))}
  end end`;
}

/** Clients upload only onto their own replies. */
export const mayUploadFiles = isEmployee;
