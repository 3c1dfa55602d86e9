import { tooManyPeople } from '@diwan/contract/guests';
import { limits } from '@diwan/contract/limits';
import { isolate, type Wording } from '@diwan/contract/wording';
import { eq, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { all, among, columns, either, json, many } from '../core/database/json';
import { invalidField } from '../core/refusal';
import { users } from '../users/tables';
import { invitable } from './policy';
import { meetingParticipants as seats } from './tables';

interface Seating {
  id: string;
  project_id: string | null;
  organizer_id: string;
  /** The meeting has just changed its project. */
  moved?: boolean;
  /** Left out, they stay as they are; so do the guests. */
  participant_ids?: string[];
  guest_emails?: string[];
}

const mustBeActive: Wording = {
  en: 'Participants must be active people.',
  ar: 'يجب أن تكون حسابات المشاركين نشطة.',
};

const mustBeMember = (name: string): Wording => ({
  en: `${isolate(name, 'en')} is a client outside this project, and cannot take part.`,
  ar: `لا يمكن إشراك ${isolate(name, 'ar')}: يجب أن يكون العميل عضوًا في مشروع الاجتماع.`,
});

async function checkedPeople(
  { db }: Context,
  ids: string[],
  fits: SQL<boolean>,
): Promise<{ user_id: string; email: string }[]> {
  const verdict = json({ ...columns(users, 'id', 'email', 'name', 'active'), fits });
  const found = await db.read(many(verdict, users, among(users.id, ids)));
  const misfit = found.find((each) => !each.fits);
  if (misfit?.active) throw invalidField('participant_ids', mustBeMember(misfit.name));
  if (misfit || found.length < ids.length) throw invalidField('participant_ids', mustBeActive);
  return found.map(({ id, email }) => ({ user_id: id, email }));
}

/** Sets who takes part in a draft meeting. The organizer always does. */
export async function seatPeople(context: Context, seating: Seating): Promise<void> {
  const { orm } = context.db;
  const { id, project_id, organizer_id, moved = false } = seating;
  const before = await orm.select().from(seats).where(eq(seats.meeting_id, id));
  const seated = before.flatMap(({ user_id }) => user_id ?? []);
  const {
    participant_ids = seated,
    guest_emails = before.flatMap(({ user_id, email }) => (user_id ? [] : email)),
  } = seating;

  // Someone who has since been deactivated or left the project never blocks an edit.
  const mayStay = all(among(users.id, seated), either(!moved, not(sql`${users.active}`)));
  const participants = await checkedPeople(
    context,
    [...new Set([organizer_id, ...participant_ids])],
    either(invitable(project_id), eq(users.id, organizer_id), mayStay),
  );
  const guests = guest_emails
    .filter((email) => participants.every((each) => each.email !== email))
    .map((email) => ({ email }));
  const everyone = [...participants, ...guests];
  if (everyone.length > limits.people) {
    throw invalidField(guests.length > 0 ? 'guest_emails' : 'participant_ids', tooManyPeople);
  }

  await orm.delete(seats).where(eq(seats.meeting_id, id));
  await orm.insert(seats).values(everyone.map((each) => ({ ...each, meeting_id: id })));
}
