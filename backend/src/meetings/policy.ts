import { eq, isNull, ne, not, sql, type Column, type SQL } from 'drizzle-orm';
import { all, bool, either, exists } from '../core/database/json';
import { isEmployee, isManager, type Subject } from '../core/viewer';
import { memberOf } from '../projects/policy';
import { projectMembers } from '../projects/tables';
import { users } from '../users/tables';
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

const organizes = (subject: Subject): SQL<boolean> =>
  all(isEmployee(subject), eq(meetings.organizer_id, subject.id));

export const mayEditMeeting = (subject: Subject): SQL<boolean> =>
  either(isManager(subject), organizes(subject));

const organizerOnStaff = exists(
  users,
  all(eq(users.id, meetings.organizer_id), sql`${users.active}`, ne(users.role, 'client')),
);

/** A manager stands in only for an organizer who has left the agency. */
export const mayFinalize = (subject: Subject): SQL<boolean> =>
  either(organizes(subject), all(isManager(subject), not(organizerOnStaff)));

/** Every try to mail this participant has failed, so the minutes may be sent again. */
export const mailFailed = sql<boolean>`${meetingParticipants.delivery} = 'failed'`;

export const mayAddItem = (subject: Subject): SQL<boolean> => takesPart(subject, meetings.id);

/** Whether the current row of `users` takes part in a meeting. */
export const participantOf = (meetingId: string): SQL<boolean> =>
  exists(
    meetingParticipants,
    all(eq(meetingParticipants.meeting_id, meetingId), eq(meetingParticipants.user_id, users.id)),
  );

/** Whether the current row of `users` may be added to a meeting of this project. */
export const invitable = (projectId: string | null): SQL<boolean> =>
  all(
    sql`${users.active}`,
    either(
      ne(users.role, 'client'),
      projectId === null ||
        exists(
          projectMembers,
          all(eq(projectMembers.project_id, projectId), eq(projectMembers.user_id, users.id)),
        ),
    ),
  );

export const itemVisible = (subject: Subject): SQL<boolean> =>
  exists(meetings, all(eq(meetings.id, meetingItems.meeting_id), meetingVisible(subject)));

export const mayDecideItem = (subject: Subject): SQL<boolean> =>
  either(
    isManager(subject),
    all(takesPart(subject, meetingItems.meeting_id), isEmployee(subject) || itemVisible(subject)),
  );
