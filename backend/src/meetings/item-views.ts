import type { MeetingItem } from '@diwan/contract/meeting-items';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import { columns, json, one } from '../core/database/json';
import { perRole } from '../core/database/templates';
import { decisionAbilities, decisionFields } from '../decisions/views';
import { projectLabel } from '../projects/labels';
import { optionalPerson, person } from '../users/views';
import { mayDecideItem } from './policy';
import { meetingItems, meetings } from './tables';

const ofMeeting = <Value>(value: Column | SQL): SQL<Value> =>
  sql`${one(value, meetings, eq(meetings.id, meetingItems.meeting_id))}`;

export const itemView = perRole((viewer): SQL<MeetingItem> =>
  json({
    ...columns(meetingItems, 'id', 'meeting_id', 'text', 'owner_id', 'created_at'),
    ...decisionFields(viewer, meetingItems),
    meeting_title: ofMeeting<string>(meetings.title),
    project: ofMeeting<MeetingItem['project']>(projectLabel(viewer, meetings.project_id)),
    owner: optionalPerson(viewer, meetingItems.owner_id),
    creator: person(viewer, meetingItems.created_by),
    can: json(decisionAbilities(viewer, meetingItems, mayDecideItem(viewer))),
  }),
);
