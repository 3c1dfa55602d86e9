import { agencyToday } from '@diwan/contract/dates';
import type { Page } from '@diwan/contract/paging';
import {
  datesInOrder,
  endsBeforeStart,
  type NewProject,
  type Project,
  type ProjectChanges,
  type ProjectQuery,
} from '@diwan/contract/projects';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { createOnce } from '../core/create-once';
import { all, contains, when } from '../core/database/json';
import { readPage, readRecord, type Order } from '../core/database/paging';
import { invalidField, permit, stale } from '../core/refusal';
import { announce } from '../core/signals';
import { addMembers, removeMembers } from './members';
import { mayManageProjects, projectVisible } from './policy';
import { projects } from './tables';
import { projectView } from './views';

export function listProjects({ db, viewer }: Context, query: ProjectQuery): Promise<Page<Project>> {
  const where = all(
    projectVisible(viewer),
    when(query.status, (status) => eq(projects.status, status)),
    when(query.q, (typed) => contains(projects.search, typed)),
  );
  const by = [...(query.status ? [] : [projects.status]), projects.created_at, projects.id];
  const order: Order = { by, descending: true };
  const select = projectView(viewer, query.today ?? agencyToday());
  return readPage(db, { select, from: projects, where, order }, query);
}

export function readProject(
  { db, viewer }: Context,
  id: string,
  today: string = agencyToday(),
): Promise<Project> {
  const select = projectView(viewer, today);
  return readRecord(db, { select, from: projects, visible: projectVisible(viewer), id });
}

export async function editableProject(context: Context, id: string): Promise<Project> {
  const project = await readProject(context, id);
  permit(project.can.edit);
  return project;
}

export function createProject(
  context: Context,
  input: NewProject,
  today?: string,
): Promise<Project> {
  const { db, viewer } = context;
  const { member_ids = [], ...fields } = input;
  permit(mayManageProjects(viewer));
  return createOnce(context, {
    id: input.id,
    table: projects,
    creator: projects.created_by,
    async write(id) {
      await db.orm.insert(projects).values({ ...fields, id, created_by: viewer.id });
      await addMembers(context, id, [...new Set([viewer.id, ...member_ids])]);
      announce(context, 'project', id);
    },
    read: (id) => readProject(context, id, today),
  });
}

export function updateProject(
  context: Context,
  id: string,
  { version, member_ids, ...fields }: ProjectChanges,
  today?: string,
): Promise<Project> {
  return context.db.transaction(async () => {
    const before = await editableProject(context, id);
    const saved = await context.db.orm
      .update(projects)
      .set({ ...fields, version: before.version + 1 })
      .where(all(eq(projects.id, id), eq(projects.version, version), version === before.version))
      .returning({ id: projects.id });
    if (saved.length === 0) throw stale();
    if (!datesInOrder({ ...before, ...fields })) throw invalidField('end_date', endsBeforeStart);

    const current = before.members.map((member) => member.id);
    const wanted = member_ids ?? current;
    const creator = before.members.find((member) => member.id === before.created_by);
    // The creator stays a member for as long as they manage projects.
    const keeper =
      creator?.role &&
      !creator.deactivated &&
      mayManageProjects({ id: creator.id, role: creator.role }) &&
      creator.id;
    const removed = current.filter((each) => !wanted.includes(each) && each !== keeper);
    await removeMembers(context, id, removed);
    await addMembers(
      context,
      id,
      wanted.filter((each) => !current.includes(each)),
    );
    announce(context, 'project', id, removed);
    return readProject(context, id, today);
  });
}

export function addProjectMember(
  context: Context,
  id: string,
  userId: string,
  today?: string,
): Promise<Project> {
  return context.db.transaction(async () => {
    await editableProject(context, id);
    await context.db.orm
      .update(projects)
      .set({ version: sql`${projects.version} + 1` })
      .where(eq(projects.id, id));
    await addMembers(context, id, [userId]);
    announce(context, 'project', id);
    return readProject(context, id, today);
  });
}
