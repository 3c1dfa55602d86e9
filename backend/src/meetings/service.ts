import type { Meeting, MeetingChanges, NewMeeting } from '@diwan/contract/meetings';
import { eq } from 'drizzle-orm';
import { audienceOf } from '../access/audience';
import type { Context } from '../core/context';
import { createOnce } from '../core/create-once';
import { readRecord } from '../core/database/paging';
import { permit } from '../core/refusal';
import { announce } from '../core/signals';
import { attach, replaceAttachments } from '../files/attachments';
import { requireProject } from '../projects/labels';
import { claimMeeting, requireDraft } from './lock';
import { mayEditMeeting, mayOrganizeMeetings, meetingVisible } from './policy';
import { seatPeople } from './seats';
import { meetings } from './tables';
import { meetingView } from './views';

export const readMeeting = ({ db, viewer }: Context, id: string): Promise<Meeting> =>
  readRecord(db, {
    select: meetingView(viewer),
    from: meetings,
    visible: meetingVisible(viewer),
    id,
  });

export function createMeeting(context: Context, input: NewMeeting): Promise<Meeting> {
  const { db, viewer } = context;
  const { title, held_at, project_id = null, participant_ids, guest_emails, file_ids } = input;
  permit(mayOrganizeMeetings(viewer));
  return createOnce(context, {
    id: input.id,
    table: meetings,
    creator: meetings.organizer_id,
    async write(id) {
      const placed = { id, project_id, organizer_id: viewer.id };
      await requireProject(context, project_id);
      await db.orm.insert(meetings).values({ ...placed, title, held_at });
      await seatPeople(context, { ...placed, participant_ids, guest_emails });
      await attach(context, { owner_type: 'meeting', owner_id: id, project_id }, file_ids);
      announce(context, 'meeting', id);
    },
    read: (id) => readMeeting(context, id),
  });
}

export function updateMeeting(
  context: Context,
  id: string,
  { participant_ids, guest_emails, file_ids, ...fields }: MeetingChanges,
): Promise<Meeting> {
  const { db } = context;
  return db.transaction(async () => {
    const before = await claimMeeting(context, id, mayEditMeeting);
    requireDraft(before);
    const { project_id = before.project_id } = fields;
    const moved = project_id !== before.project_id;
    if (moved) await requireProject(context, project_id);

    const sawBefore = await audienceOf(db, 'meeting', id);
    await db.orm
      .update(meetings)
      .set({ ...fields, project_id })
      .where(eq(meetings.id, id));
    await seatPeople(context, { ...before, id, project_id, moved, participant_ids, guest_emails });
    await replaceAttachments(
      context,
      { owner_type: 'meeting', owner_id: id, project_id },
      file_ids,
    );
    announce(context, 'meeting', id, sawBefore);
    return readMeeting(context, id);
  });
}
