import {
  userRoutes,
  type NewUser,
  type User,
  type UserChanges,
  type UserQuery,
} from '@diwan/contract/users';
import { useQueryClient } from '@tanstack/react-query';
import type { Loadable, PagedList } from '@/components/kit/loadable';
import { call } from './http';
import { findInPages, usePages, useRead } from './queries';
import { useWrite, type Writer } from './writes';

export type PeopleFilters = Omit<UserQuery, 'cursor' | 'limit'>;

const peopleKeys = {
  lists: ['user', 'list'],
  list: (filters: PeopleFilters) => [...peopleKeys.lists, filters] as const,
  detail: (id: string | undefined) => ['user', 'detail', id] as const,
} as const;

export const usePeople = (filters: PeopleFilters): PagedList<User> =>
  usePages(
    peopleKeys.list(filters),
    (cursor, signal) => call(userRoutes.list, { query: { ...filters, cursor } }, { signal }),
    { searching: Boolean(filters.q) },
  );

/** Without an id it loads nothing. */
export function usePerson(id: string | undefined): Loadable<User> {
  const client = useQueryClient();
  return useRead(
    peopleKeys.detail(id),
    (signal) => call(userRoutes.read, { id: id ?? '' }, { signal }),
    {
      enabled: Boolean(id),
      placeholderData: () => findInPages<User>(client, peopleKeys.lists, id ?? ''),
    },
  );
}

export const useInvite = (): Writer<NewUser, User> =>
  useWrite({
    kind: 'user',
    quiet: true,
    send: (body: NewUser) => call(userRoutes.invite, { body }),
  });

export const useUpdatePerson = (): Writer<UserChanges & { id: string }, User> =>
  useWrite({
    kind: 'user',
    quiet: true,
    send: ({ id, ...body }: UserChanges & { id: string }) => call(userRoutes.update, { id, body }),
    keep: (client, user) => client.setQueryData(peopleKeys.detail(user.id), user),
  });
