import { randomUUID } from 'node:crypto';
import { roles } from '@diwan/contract/users';
import { Caller } from './caller';

/** Signs the four demo accounts in at a running demo. */
export async function signInAccounts(url) {
  const guest = new Caller(url);
  const accounts = Object.fromEntries(
    await Promise.all(roles.map(async (role) => [role, await guest.signIn(`${role}@example.com`)])),
  );
  return {
    ...accounts,
    guest,
    url,
    /** Invites a new person and signs them in. */
    async hire(role, name = `New ${role}`) {
      const email = `${randomUUID()}@example.com`;
      await accounts.admin.create('/users', { email, name, role });
      return guest.signIn(email);
    },
    /** A new project of the manager's, with these people as members. */
    project: (members = [], fields = {}) =>
      accounts.manager.create('/projects', {
        name: 'Campaign',
        budget: '1000.000',
        member_ids: members.map(({ id }) => id),
        ...fields,
      }),
  };
}
