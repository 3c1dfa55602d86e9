import type { Account, AccountChanges, Session } from '@diwan/contract/account';
import { eq } from 'drizzle-orm';
import { mayKeepAssets, seesAssets } from '../assets/policy';
import type { Context, Services } from '../core/context';
import { bool, columns, json } from '../core/database/json';
import { readRecord } from '../core/database/paging';
import { announce } from '../core/signals';
import type { Subject } from '../core/viewer';
import { mayDecideExpenses, mayRecordExpenses } from '../expenses/policy';
import { mayUploadFiles } from '../files/policy';
import { mayOrganizeMeetings } from '../meetings/policy';
import { alertTypesOf } from '../notifications/policy';
import { mayCreatePaymentLinks, seesPaymentLinks } from '../payments/policy';
import { mayManageProjects } from '../projects/policy';
import { mayCreateTasks } from '../tasks/policy';
import { mayManageUsers } from '../users/policy';
import { users } from '../users/tables';
import { startSession } from './sessions';

const abilitiesOf = (subject: Subject): Account['can'] => ({
  manage_users: mayManageUsers(subject),
  create_project: mayManageProjects(subject),
  create_task: mayCreateTasks(subject),
  create_meeting: mayOrganizeMeetings(subject),
  see_expenses: mayRecordExpenses(subject),
  create_expense: mayRecordExpenses(subject),
  decide_expenses: mayDecideExpenses(subject),
  see_assets: seesAssets(subject),
  create_asset: mayKeepAssets(subject),
  see_payment_links: seesPaymentLinks(subject),
  create_payment_link: mayCreatePaymentLinks(subject),
  upload_file: mayUploadFiles(subject),
});

export async function readAccount({ db }: Services, id: string): Promise<Account> {
  const select = json(
    columns(users, 'id', 'email', 'name', 'role', 'active', 'locale', 'theme', 'muted_types'),
  );
  const account = await readRecord(db, { select, from: users, visible: bool(true), id });
  return { ...account, alert_types: alertTypesOf(account), can: abilitiesOf(account) };
}

export const signIn = async (services: Services, userId: string): Promise<Session> => ({
  token: await startSession(services, userId),
  user: await readAccount(services, userId),
});

export function updateAccount(context: Context, changes: AccountChanges): Promise<Account> {
  const { db, viewer } = context;
  return db.transaction(async () => {
    await db.orm
      .update(users)
      .set({ name: viewer.name, ...changes })
      .where(eq(users.id, viewer.id));
    if (changes.name) announce(context, 'user', viewer.id);
    return readAccount(context, viewer.id);
  });
}
