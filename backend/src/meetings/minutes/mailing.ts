import { minutesFilename, type Delivery, type Meeting } from '@diwan/contract/meetings';
import type { Locale } from '@diwan/contract/wording';
import { eq, type SQL } from 'drizzle-orm';
import { audienceOf } from '../../access/audience';
import type { Services } from '../../core/context';
import { all, one } from '../../core/database/json';
import type { Job } from '../../core/jobs';
import { announce } from '../../core/signals';
import type { Viewer } from '../../core/viewer';
import { isRefusedAddress } from '../../gateways/mail';
import { users } from '../../users/tables';
import { meetingParticipants as seats, meetings } from '../tables';
import { meetingView } from '../views';
import { minutesPdf } from './pdf';
import { coverNote } from './wording';

interface Envelope {
  seat_id: string;
  /** Which sending of the minutes this belongs to; a meeting can be sent again. */
  mailing_id: string;
  /** The sender's language, for a guest who has no account. */
  locale: Locale;
}

export const minutesJob: Job<Envelope> = { name: 'minutes' };

type Seat = typeof seats.$inferSelect;
type Account = typeof users.$inferSelect;

const stillDue = ({ seat_id, mailing_id }: Envelope): SQL =>
  all(eq(seats.id, seat_id), eq(seats.mailing_id, mailing_id), eq(seats.delivery, 'waiting'));

async function mayReceive({ db }: Services, seat: Seat, account?: Account): Promise<boolean> {
  if (seat.user_id === null) return account?.active ?? true;
  return (await audienceOf(db, 'meeting', seat.meeting_id, [seat.user_id])).length > 0;
}

/** Null if the meeting has returned to draft since the job began. */
function meetingAsSent(
  { db }: Services,
  reader: Viewer,
  envelope: Envelope,
): Promise<Meeting | null> {
  const meetingId = one(seats.meeting_id, seats, stillDue(envelope));
  return db.read(one(meetingView(reader), meetings, eq(meetings.id, meetingId)));
}

async function deliver(services: Services, envelope: Envelope, seat: Seat): Promise<Delivery> {
  const [account] = await services.db.orm.select().from(users).where(eq(users.email, seat.email));
  if (!(await mayReceive(services, seat, account))) return 'withheld';

  const locale = account?.locale ?? envelope.locale;
  // A guest was chosen to get the whole minutes, the project's name included.
  const guest: Viewer = { id: seat.id, name: seat.email, role: 'manager', locale };
  const reader = seat.user_id && account ? account : guest;
  const meeting = await meetingAsSent(services, reader, envelope);
  if (!meeting) return 'withheld';

  const pdf = { filename: minutesFilename(meeting), content: await minutesPdf(meeting, locale) };
  try {
    await services.mail.send({ to: seat.email, ...coverNote(meeting)[locale], attachments: [pdf] });
    return 'sent';
  } catch (error) {
    if (isRefusedAddress(error)) return 'refused';
    throw error;
  }
}

/** Mails one recipient. A failure leaves them waiting, and the queue tries again. */
export async function mailMinutes(
  services: Services,
  envelope: Envelope,
  lastTry: boolean,
): Promise<void> {
  const { db } = services;
  const [seat] = await db.orm.select().from(seats).where(stillDue(envelope));
  if (!seat) return;
  const delivery = await deliver(services, envelope, seat).catch((error: unknown) => {
    if (lastTry) return 'failed' as const;
    throw error;
  });
  await db.transaction(async () => {
    await db.orm.update(seats).set({ delivery }).where(stillDue(envelope));
    announce(services, 'meeting', seat.meeting_id);
  });
}
