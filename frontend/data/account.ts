import { accountRoutes, type Account, type AccountChanges } from '@diwan/contract/account';
import { demoRoutes } from '@diwan/contract/demo';
import { systemRoutes } from '@diwan/contract/system';
import type { Role } from '@diwan/contract/users';
import { useMutation, useQuery } from '@tanstack/react-query';
import { call } from './http';
import { useRead } from './queries';
import { beginSession } from './session';
import { useWrite, type Writer } from './writes';

const accountKey = ['user', 'me'] as const;

export const useFreshAccount = (): Account | undefined =>
  useQuery({
    queryKey: accountKey,
    queryFn: ({ signal }) => call(accountRoutes.read, {}, { signal }),
    meta: { passing: true },
  }).data;

export const useUpdateAccount = ({ quiet = false } = {}): Writer<AccountChanges, Account> =>
  useWrite({
    kind: 'user',
    quiet,
    queue: 'account',
    send: (body: AccountChanges) => call(accountRoutes.update, { body }),
    instant: {
      topics: ['user'],
      apply: (client, changes) =>
        client.setQueryData<Account>(
          accountKey,
          (account) => account && { ...account, ...changes },
        ),
    },
  });

export const useIsDemo = (): boolean =>
  useRead(['server'], (signal) => call(systemRoutes.health, {}, { signal })).data?.demo ?? false;

export const requestCode = (body: { email: string }): Promise<unknown> =>
  call(accountRoutes.requestCode, { body });

export const useResendCode = (): Writer<{ email: string }, unknown> =>
  useMutation({ mutationFn: requestCode });

export const signInWithCode = async (body: { email: string; code: string }): Promise<void> =>
  beginSession(await call(accountRoutes.verifyCode, { body }));

export const useDemoSignIn = (): Writer<Role, void> =>
  useMutation({
    mutationFn: async (role: Role) =>
      beginSession(await call(demoRoutes.signIn, { body: { role } })),
  });
