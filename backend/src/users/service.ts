import type { Page } from '@diwan/contract/paging';
import type { NewUser, User, UserChanges, UserQuery } from '@diwan/contract/users';
import { eq, ne, sql, type SQL } from 'drizzle-orm';
import { audienceOf } from '../access/audience';
import { endSessionsOf } from '../account/sessions';
import type { Context } from '../core/context';
import { createOnce } from '../core/create-once';
import { all, contains, either, exists, when } from '../core/database/json';
import { readPage, readRecord } from '../core/database/paging';
import { invalidField, permit, Refusal } from '../core/refusal';
import { announce } from '../core/signals';
import type { Viewer } from '../core/viewer';
import { projectVisible } from '../projects/policy';
import { projectMembers, projects } from '../projects/tables';
import { invitationJob } from './invitation';
import { mayManageUsers, seesPersonDetails, userVisible } from './policy';
import { users } from './tables';
import { userView } from './views';

const inProject = (viewer: Viewer, projectId: string): SQL =>
  all(
    exists(projects, all(eq(projects.id, projectId), projectVisible(viewer))),
    exists(
      projectMembers,
      all(eq(projectMembers.project_id, projectId), eq(projectMembers.user_id, users.id)),
    ),
  );

/** A filter on a field would reveal it, so these apply only for those who may read it. */
const byDetails = ({ group, active }: UserQuery): SQL =>
  all(
    when(group, () => (group === 'clients' ? eq : ne)(users.role, 'client')),
    active === undefined ? undefined : eq(users.active, active),
  );

export function listUsers({ db, viewer }: Context, query: UserQuery): Promise<Page<User>> {
  const detailed = seesPersonDetails(viewer);
  const where = all(
    userVisible(viewer),
    when(query.q, (typed) =>
      either(contains(users.search, typed), detailed && contains(users.email, typed)),
    ),
    when(query.project_id, (id) => inProject(viewer, id)),
    when(detailed, () => byDetails(query)),
  );
  const order = { by: [users.search, users.id] };
  return readPage(db, { select: userView(viewer), from: users, where, order }, query);
}

export const readUser = ({ db, viewer }: Context, id: string): Promise<User> =>
  readRecord(db, { select: userView(viewer), from: users, visible: userVisible(viewer), id });

export function inviteUser(context: Context, input: NewUser): Promise<User> {
  const { db, jobs, viewer, locale } = context;
  permit(mayManageUsers(viewer));
  return createOnce(context, {
    id: input.id,
    table: users,
    creator: users.invited_by,
    async write(id) {
      const added = await db.orm
        .insert(users)
        .values({ ...input, id, locale, invited_by: viewer.id })
        .onConflictDoNothing()
        .returning({ id: users.id });
      if (added.length === 0) {
        throw invalidField('email', {
          en: 'This address has already been invited.',
          ar: 'سبقت دعوة هذا البريد الإلكتروني.',
        });
      }
      await jobs.add(invitationJob, { user_id: id, inviter: viewer.name });
      announce(context, 'user', id);
    },
    read: (id) => readUser(context, id),
  });
}

export function updateUser(context: Context, id: string, changes: UserChanges): Promise<User> {
  const { db, viewer } = context;
  return db.transaction(async () => {
    const before = await readUser(context, id);
    permit(mayManageUsers(viewer));
    // One change at a time, or two admins could demote each other.
    await db.read(sql`pg_advisory_xact_lock(hashtext('diwan admins'))`);
    const sawBefore = await audienceOf(db, 'user', id);
    await db.orm
      .update(users)
      .set({ name: before.name, ...changes })
      .where(eq(users.id, id));
    if (!(await db.read(exists(users, all(eq(users.role, 'admin'), eq(users.active, true)))))) {
      throw new Refusal('wrong_state', {
        en: 'The last active admin cannot be demoted or deactivated.',
        ar: 'لا يمكن تغيير دور آخر مسؤول نشط أو إيقاف حسابه.',
      });
    }
    if (changes.active === false) await endSessionsOf(context, id);
    announce(context, 'user', id, sawBefore);
    return readUser(context, id);
  });
}
