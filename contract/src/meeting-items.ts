import * as z from 'zod';
import { decision, decisionActions, decisionInput } from './decisions';
import { id, requiredLongText } from './fields';
import { abilities, person, projectLabel } from './mentions';
import type { Routes } from './route';

export const meetingItem = decision.extend({
  id: z.string(),
  meeting_id: z.string(),
  meeting_title: z.string(),
  project: projectLabel.nullable(),
  text: z.string(),
  owner_id: z.string().nullable(),
  owner: person.nullable(),
  creator: person,
  created_at: z.string(),
  can: abilities(...decisionActions),
});
export type MeetingItem = z.infer<typeof meetingItem>;

export const newItem = z.object({
  id: id.optional(),
  text: requiredLongText,
  owner_id: id.nullish(),
});
export type NewItem = z.output<typeof newItem>;

const deciding = { method: 'POST', body: decisionInput, response: meetingItem } as const;

export const itemRoutes = {
  create: {
    method: 'POST',
    path: '/meetings/:id/items',
    summary: 'Add an item to a meeting',
    status: 201,
    body: newItem,
    response: meetingItem,
  },
  read: { method: 'GET', path: '/items/:id', summary: 'Read an item', response: meetingItem },
  approve: { ...deciding, path: '/items/:id/approve', summary: 'Approve an item' },
  reject: { ...deciding, path: '/items/:id/reject', summary: 'Reject an item' },
  reset: { ...deciding, path: '/items/:id/reset', summary: 'Make an item pending again' },
} as const satisfies Routes;
