import type { Verdict } from '@diwan/contract/decisions';
import type { MeetingItem, NewItem } from '@diwan/contract/meeting-items';
import { eq } from 'drizzle-orm';
import type { Context } from '../core/context';
import { createOnce } from '../core/create-once';
import { all, exists } from '../core/database/json';
import { readRecord } from '../core/database/paging';
import { invalidField } from '../core/refusal';
import { announce } from '../core/signals';
import { decide } from '../decisions/decide';
import { alert } from '../notifications/alert';
import { users } from '../users/tables';
import { itemView } from './item-views';
import { claimMeeting, lockMeeting, requireDraft } from './lock';
import { returnToDraft } from './minutes/sending';
import { itemVisible, mayAddItem, mayDecideItem, participantOf } from './policy';
import { meetingItems } from './tables';

export const readItem = ({ db, viewer }: Context, id: string): Promise<MeetingItem> =>
  readRecord(db, {
    select: itemView(viewer),
    from: meetingItems,
    visible: itemVisible(viewer),
    id,
  });

async function checkOwner({ db }: Context, meetingId: string, ownerId: string): Promise<void> {
  if (await db.read(exists(users, all(eq(users.id, ownerId), participantOf(meetingId))))) return;
  throw invalidField('owner_id', {
    en: 'The owner must be a participant of the meeting.',
    ar: 'يجب أن يكون المسؤول من المشاركين في الاجتماع.',
  });
}

export function addItem(context: Context, meetingId: string, item: NewItem): Promise<MeetingItem> {
  const { db, viewer } = context;
  return createOnce(context, {
    id: item.id,
    table: meetingItems,
    creator: meetingItems.created_by,
    async write(id) {
      const meeting = await claimMeeting(context, meetingId, mayAddItem, {
        en: 'Only its participants add items to a meeting.',
        ar: 'إضافة البنود للمشاركين في الاجتماع فقط.',
      });
      requireDraft(meeting);
      if (item.owner_id) await checkOwner(context, meetingId, item.owner_id);
      await db.orm
        .insert(meetingItems)
        .values({ ...item, id, meeting_id: meetingId, created_by: viewer.id });
      await alert(context, {
        type: 'item_new',
        record_id: meetingId,
        subject: meeting.title,
        to: participantOf(meetingId),
      });
      announce(context, 'meeting', meetingId);
    },
    read: (id) => readItem(context, id),
  });
}

export function decideItem(
  context: Context,
  id: string,
  verdict: Verdict,
  { reason }: { reason?: string | null },
): Promise<MeetingItem> {
  return context.db.transaction(async () => {
    const { meeting_id } = await readItem(context, id);
    await lockMeeting(context, meeting_id);
    return decide(context, {
      table: meetingItems,
      id,
      verdict,
      reason,
      mayDecide: mayDecideItem(context.viewer),
      read: () => readItem(context, id),
      async onChange() {
        if (verdict === 'reset') await returnToDraft(context, meeting_id);
        announce(context, 'meeting', meeting_id);
      },
    });
  });
}
