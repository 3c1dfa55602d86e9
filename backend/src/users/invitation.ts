import { eq } from 'drizzle-orm';
import type { Services } from '../core/context';
import type { Job } from '../core/jobs';
import { users } from './tables';

interface Invitation {
  user_id: string;
  inviter: string;
}

export const invitationJob: Job<Invitation> = { name: 'invitation' };

/** In both languages, since the reader has not chosen one yet. */
export async function sendInvitation(
  { db, mail, settings }: Services,
  { user_id, inviter }: Invitation,
): Promise<void> {
  const [invited] = await db.orm.select().from(users).where(eq(users.id, user_id));
  if (!invited?.active) return;
  const link = `${settings.publicUrl}/app`;
  const subject = { en: 'You are invited to Diwan', ar: 'دعوة للانضمام إلى ديوان' };
  const text = {
    en: `Hello ${invited.name},\n\n${inviter} invited you to Diwan. Sign in with this email address:\n${link}`,
    ar: `مرحبًا ${invited.name}،\n\nوصلتك دعوة من ${inviter} للانضمام إلى ديوان. سجّل الدخول بهذا البريد الإلكتروني:\n${link}`,
  };
  await mail.send({
    to: invited.email,
    subject: subject[invited.locale],
    text: `${text[invited.locale]}\n\n${text[invited.locale === 'ar' ? 'en' : 'ar']}`,
  });
}
