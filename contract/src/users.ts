import * as z from 'zod';
import { email, flag, id, line, search } from './fields';
import { abilities } from './mentions';
import { pageOf, pageQuery } from './paging';
import type { Routes } from './route';

export const roles = ['admin', 'manager', 'staff', 'client'] as const;
export const role = z.enum(roles);
export type Role = z.infer<typeof role>;

/** A client reads only `id` and `name`. */
export const user = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().optional(),
  role: role.optional(),
  active: z.boolean().optional(),
  created_at: z.string().optional(),
  can: abilities('edit').optional(),
});
export type User = z.infer<typeof user>;

export const newUser = z.object({ id: id.optional(), email, name: line(), role });
export type NewUser = z.output<typeof newUser>;

export const userChanges = z.object({ name: line(), role, active: z.boolean() }).partial();
export type UserChanges = z.output<typeof userChanges>;

const userQuery = pageQuery.extend({
  q: search.optional(),
  project_id: id.optional(),
  group: z.enum(['employees', 'clients']).optional(),
  active: flag.optional(),
});
export type UserQuery = z.output<typeof userQuery>;

export const userRoutes = {
  list: {
    method: 'GET',
    path: '/users',
    summary: 'List people by name',
    query: userQuery,
    response: pageOf(user),
  },
  read: { method: 'GET', path: '/users/:id', summary: 'Read a person', response: user },
  invite: {
    method: 'POST',
    path: '/users',
    summary: 'Invite a person by email',
    status: 201,
    body: newUser,
    response: user,
  },
  update: {
    method: 'PATCH',
    path: '/users/:id',
    summary: 'Rename a person, set their role or deactivate them',
    body: userChanges,
    response: user,
  },
} as const satisfies Routes;
