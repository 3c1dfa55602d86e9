import { tooManyFiles, type OwnerType, type UploadFields } from '@diwan/contract/files';
import { limits } from '@diwan/contract/limits';
import { required } from '@diwan/contract/problems';
import { eq, isNull, ne, sql, type Column, type SQL } from 'drizzle-orm';
import { assetVisible } from '../assets/policy';
import { assets } from '../assets/tables';
import type { Context } from '../core/context';
import { all, bool, count, either, json, one, type Source } from '../core/database/json';
import { invalidField, notFound, permit } from '../core/refusal';
import { isManager, type Viewer } from '../core/viewer';
import { expenseVisible, mayEditExpense } from '../expenses/policy';
import { expenses } from '../expenses/tables';
import { meetingVisible, takesPart } from '../meetings/policy';
import { meetings } from '../meetings/tables';
import { projectVisible } from '../projects/policy';
import { projects } from '../projects/tables';
import { taskVisible } from '../tasks/policy';
import { taskResponses, tasks } from '../tasks/tables';
import { mayUploadOnto, repliesWithTasks } from './policy';
import { files } from './tables';

export interface Placement {
  owner_type: OwnerType;
  owner_id: string | null;
  project_id: string | null;
}

interface OwnerRule {
  from: Source;
  id: Column;
  project: Column | SQL<null>;
  visible: SQL;
  /** Whether this person may add to this very record. */
  open: SQL<boolean>;
}

const ownerRules = (viewer: Viewer): Record<Exclude<OwnerType, 'none'>, OwnerRule> => ({
  project: {
    from: projects,
    id: projects.id,
    project: projects.id,
    visible: projectVisible(viewer),
    open: bool(true),
  },
  task_response: {
    from: repliesWithTasks,
    id: taskResponses.id,
    project: tasks.project_id,
    visible: taskVisible(viewer),
    open: all(eq(taskResponses.author_id, viewer.id), isNull(taskResponses.event)),
  },
  expense: {
    from: expenses,
    id: expenses.id,
    project: expenses.project_id,
    visible: expenseVisible(viewer),
    open: all(mayEditExpense(viewer), ne(expenses.status, 'approved')),
  },
  asset: {
    from: assets,
    id: assets.id,
    project: sql<null>`null`,
    visible: assetVisible(viewer),
    open: bool(true),
  },
  meeting: {
    from: meetings,
    id: meetings.id,
    project: meetings.project_id,
    visible: meetingVisible(viewer),
    open: all(
      eq(meetings.status, 'draft'),
      either(isManager(viewer), takesPart(viewer, meetings.id)),
    ),
  },
});

/**
 * Where an upload belongs, if the caller may put it there. The project is the owner record's,
 * whatever the caller says. In a transaction the record stays locked, so it cannot move or fill up.
 */
export async function placementOf(
  { db, viewer }: Context,
  { owner_type, ...given }: Pick<UploadFields, 'owner_type' | 'owner_id' | 'project_id'>,
): Promise<Placement> {
  const owner_id = given.owner_id ?? (owner_type === 'project' ? given.project_id : undefined);
  if (owner_type === 'none' || owner_id === undefined) {
    permit(mayUploadOnto(viewer, owner_type));
    if (owner_type === 'project') throw invalidField('owner_id', required);
    return { owner_type, owner_id: null, project_id: null };
  }
  const { from, id, project, visible, open } = ownerRules(viewer)[owner_type];
  const locked = sql`${all(eq(id, owner_id), visible)} for no key update`;
  const owner = await db.read(one(json({ project, open }), from, locked));
  if (!owner) throw notFound('owner_id');
  permit(mayUploadOnto(viewer, owner_type) && owner.open);
  return { owner_type, owner_id, project_id: owner.project as string | null };
}

/** A project holds any number of files, and every other record a few. */
export async function requireRoom({ db }: Context, placement: Placement): Promise<void> {
  if (placement.owner_id === null || placement.owner_type === 'project') return;
  const held = await db.read(count(files, eq(files.owner_id, placement.owner_id)));
  if (held >= limits.attachments) throw invalidField('file', tooManyFiles);
}
