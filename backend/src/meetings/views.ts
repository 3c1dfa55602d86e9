import type { Meeting, MeetingQuery, MeetingSummary, Recipient } from '@diwan/contract/meetings';
import { eq, isNull, ne, not, sql, type SQL } from 'drizzle-orm';
import {
  all,
  columns,
  count,
  either,
  exists,
  json,
  many,
  one,
  typed,
  when,
  type Fields,
} from '../core/database/json';
import type { Listing } from '../core/database/paging';
import type { Viewer } from '../core/viewer';
import { isPending } from '../decisions/views';
import { attachmentsOf } from '../files/views';
import { projectLabel } from '../projects/labels';
import { seesPersonDetails } from '../users/policy';
import { users } from '../users/tables';
import { people, person } from '../users/views';
import { itemView } from './item-views';
import { mailFailed, mayAddItem, mayEditMeeting, mayFinalize, meetingVisible } from './policy';
import { meetingItems, meetingParticipants as seats, meetings } from './tables';

const itsItems = eq(meetingItems.meeting_id, meetings.id);
const itsSeats = eq(seats.meeting_id, meetings.id);
const draft = sql<boolean>`${meetings.status} = 'draft'`;
const toBeSent = either(draft, exists(seats, all(itsSeats, mailFailed)));
const pendingItems = all(itsItems, isPending(meetingItems));
const byAddress = sql`order by ${seats.email}`;

const summaryFields = (viewer: Viewer): Fields<MeetingSummary> => ({
  id: typed(meetings.id),
  project_id: typed(meetings.project_id),
  project: projectLabel(viewer, meetings.project_id),
  title: typed(meetings.title),
  held_at: typed(meetings.held_at),
  organizer_id: typed(meetings.organizer_id),
  organizer: person(viewer, meetings.organizer_id),
  status: typed(meetings.status),
  sent_at: typed(meetings.sent_at),
  pending_count: count(meetingItems, pendingItems),
  can: json({
    edit: all(draft, mayEditMeeting(viewer)),
    add_item: all(draft, mayAddItem(viewer)),
    finalize: all(toBeSent, mayFinalize(viewer), not(exists(meetingItems, pendingItems))),
    finalize_when_decided: all(toBeSent, mayFinalize(viewer)),
  }),
});

const recipient: SQL<Recipient> = json({
  ...columns(seats, 'email'),
  name: sql<string>`coalesce(${one(users.name, users, eq(users.id, seats.user_id))}, ${seats.email})`,
  delivery: sql<Recipient['delivery']>`${seats.delivery}`,
});

export const meetingView = (viewer: Viewer): SQL<Meeting> =>
  json({
    ...summaryFields(viewer),
    participants: people(viewer, seats, itsSeats),
    ...(seesPersonDetails(viewer) && {
      guest_emails: many(seats.email, seats, all(itsSeats, isNull(seats.user_id)), byAddress),
      unsent: many(recipient, seats, all(itsSeats, ne(seats.delivery, 'sent')), byAddress),
    }),
    items: many(
      itemView(viewer),
      meetingItems,
      itsItems,
      sql`order by ${meetingItems.created_at}, ${meetingItems.id}`,
    ),
    files: attachmentsOf('meeting', meetings.id),
  });

export const meetingListing = (viewer: Viewer, query: MeetingQuery): Listing<MeetingSummary> => ({
  select: json(summaryFields(viewer)),
  from: meetings,
  where: all(
    meetingVisible(viewer),
    when(query.project_id, (id) => eq(meetings.project_id, id)),
  ),
  order: { by: [meetings.held_at, meetings.id], descending: true },
});
