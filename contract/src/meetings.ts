import * as z from 'zod';
import { id, ids, instant, line } from './fields';
import { fileIds, storedFile } from './files';
import { guestEmails } from './guests';
import { limits } from './limits';
import { meetingItem } from './meeting-items';
import { abilities, person, projectLabel } from './mentions';
import { pageOf, pageQuery } from './paging';
import type { Routes } from './route';

export const meetingStatuses = ['draft', 'sent'] as const;
export type MeetingStatus = (typeof meetingStatuses)[number];

/**
 * How far one recipient's minutes have got. The mail server `failed` every try or `refused` the
 * address, or they were `withheld` from someone who is deactivated or no longer sees the meeting.
 */
export const deliveries = ['waiting', 'failed', 'refused', 'withheld', 'sent'] as const;
export type Delivery = (typeof deliveries)[number];

const recipient = z.object({
  /** A guest's is their address. */
  name: z.string(),
  email: z.string(),
  delivery: z.enum(deliveries),
});
export type Recipient = z.infer<typeof recipient>;

export const meetingSummary = z.object({
  id: z.string(),
  project_id: z.string().nullable(),
  project: projectLabel.nullable(),
  title: z.string(),
  held_at: z.string(),
  organizer_id: z.string(),
  organizer: person,
  status: z.enum(meetingStatuses),
  sent_at: z.string().nullable(),
  pending_count: z.number(),
  /** `finalize_when_decided` is `finalize` without its condition that no item is pending. */
  can: abilities('edit', 'add_item', 'finalize', 'finalize_when_decided'),
});
export type MeetingSummary = z.infer<typeof meetingSummary>;

/** A client's copy has no `guest_emails` and no `unsent`. */
export const meeting = meetingSummary.extend({
  participants: z.array(person),
  guest_emails: z.array(z.string()).optional(),
  /** Who has not been sent the minutes of a sent meeting. */
  unsent: z.array(recipient).optional(),
  items: z.array(meetingItem),
  files: z.array(storedFile),
});
export type Meeting = z.infer<typeof meeting>;

const meetingFields = z.object({
  title: line(),
  // PostgreSQL refuses some offsets that ISO 8601 allows.
  held_at: instant.transform((time) => new Date(time).toISOString()),
  project_id: id.nullish(),
  participant_ids: ids(limits.people),
  guest_emails: guestEmails.optional(),
  file_ids: fileIds.optional(),
});

export const newMeeting = meetingFields.extend({ id: id.optional() });
export type NewMeeting = z.output<typeof newMeeting>;
export type MeetingInput = z.input<typeof newMeeting>;

const meetingChanges = meetingFields.partial();
export type MeetingChanges = z.output<typeof meetingChanges>;

const meetingQuery = pageQuery.extend({ project_id: id.optional() });
export type MeetingQuery = z.output<typeof meetingQuery>;

/** In Latin letters and digits, which every mail program and file system keeps. */
export const minutesFilename = ({ held_at }: Pick<Meeting, 'held_at'>): string =>
  `minutes-${new Date(Date.parse(held_at) + 3 * 3_600_000).toISOString().slice(0, 10)}.pdf`;

export const meetingRoutes = {
  list: {
    method: 'GET',
    path: '/meetings',
    summary: 'List meetings, latest first',
    query: meetingQuery,
    response: pageOf(meetingSummary),
  },
  read: {
    method: 'GET',
    path: '/meetings/:id',
    summary: 'Read a meeting with its items',
    response: meeting,
  },
  create: {
    method: 'POST',
    path: '/meetings',
    summary: 'Organize a meeting',
    status: 201,
    body: newMeeting,
    response: meeting,
  },
  update: {
    method: 'PATCH',
    path: '/meetings/:id',
    summary: 'Edit a draft meeting',
    body: meetingChanges,
    response: meeting,
  },
  finalize: {
    method: 'POST',
    path: '/meetings/:id/finalize',
    summary: 'Mark a meeting as sent and mail its minutes',
    response: meeting,
  },
  minutes: {
    method: 'GET',
    path: '/meetings/:id/minutes',
    summary: 'Read the minutes as a PDF',
  },
} as const satisfies Routes;
