import { isNull, sql, type Column, type SQL } from 'drizzle-orm';
import { all, bool, either, exists } from '../core/database/json';
import { isEmployee, isManager, type Subject } from '../core/viewer';
import { memberOf } from '../projects/policy';
import { meetingItems, meetingParticipants, meetings } from './tables';

export const takesPart = ({ id }: Subject, meetingId: Column): SQL<boolean> =>
  sql`${meetingId} = any(array(select seat.meeting_id from ${meetingParticipants} seat where seat.user_id = ${id}))`;

export function meetingVisible(subject: Subject): SQL<boolean> {
  if (isManager(subject)) return bool(true);
  const participant = takesPart(subject, meetings.id);
  const inOwnProject = memberOf(subject, meetings.project_id);
  return isEmployee(subject)
    ? either(participant, inOwnProject)
    : all(participant, either(isNull(meetings.project_id), inOwnProject));
}

export const mayOrganizeMeetings = isEmployee;

export const mayDecideItem = (subject: Subject): SQL<boolean> =>
  either(
    isManager(subject),
    all(
      takesPart(subject, meetingItems.meeting_id),
      isEmployee(subject) ||
        exists(
          meetings,
          all(sql`${meetings.id} = ${meetingItems.meeting_id}`, meetingVisible(subject)),
        ),
    ),
  );
