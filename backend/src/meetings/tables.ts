import { deliveries, meetingStatuses } from '@diwan/contract/meetings';
import { index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId, type IdColumn } from '../core/database/columns';
import { decisionColumns, undecided } from '../decisions/tables';
import { projectId } from '../projects/tables';
import { userId } from '../users/tables';

export const meetingStatusType = pgEnum('meeting_status', meetingStatuses);
export const deliveryType = pgEnum('delivery', deliveries);

export const meetings = pgTable(
  'meetings',
  {
    id: primaryId(),
    project_id: projectId(),
    title: text().notNull(),
    held_at: instant().notNull(),
    organizer_id: userId().notNull(),
    status: meetingStatusType().notNull().default('draft'),
    sent_at: instant(),
    created_at: createdAt(),
  },
  (table) => [
    index('meetings_in_order').on(table.held_at, table.id),
    index('meetings_by_project').on(table.project_id, table.held_at, table.id),
  ],
);

const meetingId = (): IdColumn => uuid().references(() => meetings.id);

/** A guest has an address and no `user_id`. */
export const meetingParticipants = pgTable(
  'meeting_participants',
  {
    id: primaryId(),
    meeting_id: meetingId().notNull(),
    user_id: userId(),
    email: text().notNull(),
    /** Both are null while the meeting is a draft. */
    mailing_id: uuid(),
    delivery: deliveryType(),
  },
  (table) => [
    unique('meeting_participants_once').on(table.meeting_id, table.email),
    index('meeting_participants_by_user').on(table.user_id, table.meeting_id),
  ],
);

export const meetingItems = pgTable(
  'meeting_items',
  {
    id: primaryId(),
    meeting_id: meetingId().notNull(),
    text: text().notNull(),
    owner_id: userId(),
    ...decisionColumns,
    created_by: userId().notNull(),
    created_at: createdAt(),
  },
  (table) => [
    index('meeting_items_by_meeting').on(table.meeting_id, table.status),
    index('meeting_items_awaiting').on(table.created_at, table.id).where(undecided),
  ],
);
