import { randomUUID } from 'node:crypto';
import type { Meeting } from '@diwan/contract/meetings';
import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { now } from '../../core/database/columns';
import { all, exists } from '../../core/database/json';
import { Refusal } from '../../core/refusal';
import { announce } from '../../core/signals';
import { isPending } from '../../decisions/views';
import { alert } from '../../notifications/alert';
import { claimMeeting } from '../lock';
import { mailFailed, mayFinalize, participantOf } from '../policy';
import { readMeeting } from '../service';
import { meetingItems, meetingParticipants as seats, meetings } from '../tables';
import { minutesJob } from './mailing';

async function requireDecided({ db }: Context, id: string): Promise<void> {
  const pending = all(eq(meetingItems.meeting_id, id), isPending(meetingItems));
  if (!(await db.read(exists(meetingItems, pending)))) return;
  throw new Refusal('wrong_state', {
    en: 'Approve or reject every item before sending the minutes.',
    ar: 'يجب اعتماد كل بند أو رفضه قبل إرسال المحضر.',
  });
}

async function queueMail({ db, jobs, locale }: Context, id: string, only?: SQL): Promise<void> {
  const mailing_id = randomUUID();
  const recipients = await db.orm
    .update(seats)
    .set({ mailing_id, delivery: 'waiting' })
    .where(all(eq(seats.meeting_id, id), only))
    .returning({ seat_id: seats.id });
  for (const { seat_id } of recipients) await jobs.add(minutesJob, { seat_id, mailing_id, locale });
}

/** A sent meeting goes again only to those whose mail failed, so nobody gets it twice. */
export function finalize(context: Context, id: string): Promise<Meeting> {
  const { db, viewer } = context;
  return db.transaction(async () => {
    const { status, title } = await claimMeeting(context, id, mayFinalize, {
      en: 'Only the organizer sends the minutes.',
      ar: 'إرسال المحضر لمنظّم الاجتماع فقط.',
    });
    if (status === 'draft') {
      await requireDecided(context, id);
      await db.orm
        .update(meetings)
        .set({ status: 'sent', sent_at: now })
        .where(eq(meetings.id, id));
      await queueMail(context, id);
      // Without the sender's id, they are alerted too.
      await alert(
        { ...context, viewer: { name: viewer.name } },
        { type: 'minutes', record_id: id, subject: title, to: participantOf(id) },
      );
    } else await queueMail(context, id, mailFailed);
    announce(context, 'meeting', id);
    return readMeeting(context, id);
  });
}

/** Call it with the meeting locked. Mail that is still waiting no longer goes out. */
export async function returnToDraft({ db }: Context, id: string): Promise<void> {
  await db.orm.update(meetings).set({ status: 'draft', sent_at: null }).where(eq(meetings.id, id));
  await db.orm
    .update(seats)
    .set({ mailing_id: null, delivery: null })
    .where(eq(seats.meeting_id, id));
}
