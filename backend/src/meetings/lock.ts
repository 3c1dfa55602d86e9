import type { MeetingStatus } from '@diwan/contract/meetings';
import type { Wording } from '@diwan/contract/wording';
import type { SQL } from 'drizzle-orm';
import type { Context, Services } from '../core/context';
import { columns, json } from '../core/database/json';
import { lockRow } from '../core/database/locks';
import { readRecord } from '../core/database/paging';
import { permit, Refusal } from '../core/refusal';
import type { Subject } from '../core/viewer';
import { meetingVisible } from './policy';
import { meetings } from './tables';

/** Every change to a meeting or its items takes this first, so that they happen one at a time. */
export const lockMeeting = ({ db }: Services, id: string): Promise<void> =>
  lockRow(db, meetings, id);

interface Claimed {
  title: string;
  status: MeetingStatus;
  project_id: string | null;
  organizer_id: string;
}

/** Locks a meeting that the caller sees, for an action that `rule` must allow them. */
export async function claimMeeting(
  context: Context,
  id: string,
  rule: (subject: Subject) => SQL<boolean>,
  refusal?: Wording,
): Promise<Claimed> {
  const { db, viewer } = context;
  await lockMeeting(context, id);
  const select = json({
    ...columns(meetings, 'title', 'status', 'project_id', 'organizer_id'),
    allowed: rule(viewer),
  });
  const visible = meetingVisible(viewer);
  const { allowed, ...meeting } = await readRecord(db, { select, from: meetings, visible, id });
  permit(allowed, refusal);
  return meeting;
}

export function requireDraft({ status }: Claimed): void {
  if (status === 'draft') return;
  throw new Refusal('wrong_state', {
    en: 'The minutes have been sent, so this meeting can no longer be changed.',
    ar: 'أُرسل المحضر، فلم يعد تعديل هذا الاجتماع ممكنًا.',
  });
}
