import { groupThousands } from '@diwan/contract/money';
import type { PaymentLink, SmsRequest } from '@diwan/contract/payment-links';
import type { Locale } from '@diwan/contract/wording';
import { eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { all } from '../core/database/json';
import { invalidField, permit, Refusal } from '../core/refusal';
import { announce } from '../core/signals';
import { kannel, type SmsGateway } from '../gateways/sms';
import { noLongerActive } from './no-longer-active';
import { maySharePaymentLinks } from './policy';
import { explainFailure } from './provider';
import { paymentLinks } from './tables';
import { readLink } from './views';

const SMS_PER_LINK = 5;
/** A gateway cuts what is too long from the end, where the address is. */
const DESCRIPTION_LENGTH = 60;

function smsText({ amount, description, url }: PaymentLink, locale: Locale): string {
  const figure = groupThousands(amount);
  const opening = { en: `Payment request: KWD ${figure}`, ar: `طلب دفع بمبلغ ${figure} د.ك` };
  const letters = [...description];
  const more = letters.length > DESCRIPTION_LENGTH ? '...' : '';
  return [opening[locale], letters.slice(0, DESCRIPTION_LENGTH).join('') + more, url].join('\n');
}

function requireGateway({ settings }: Context): SmsGateway {
  if (settings.kannel) return kannel(settings.kannel);
  throw new Refusal('not_configured', {
    en: 'No SMS gateway is connected yet. Copy the link or show its QR code.',
    ar: 'لم تُربط بوابة رسائل نصية بعد. انسخ الرابط أو اعرض رمز QR.',
  });
}

/** Saves the number and counts the message first, so that requests at one moment share the limit. */
function reserveSms(context: Context, id: string, customer_mobile: string): Promise<void> {
  const { db } = context;
  return db.transaction(async () => {
    const reserved = await db.orm
      .update(paymentLinks)
      .set({ customer_mobile, sms_count: sql`${paymentLinks.sms_count} + 1` })
      .where(all(eq(paymentLinks.id, id), lt(paymentLinks.sms_count, SMS_PER_LINK)))
      .returning({ id: paymentLinks.id });
    if (reserved.length === 0) {
      throw new Refusal('too_often', {
        en: `This link has been sent by SMS ${SMS_PER_LINK} times, which is the limit. Copy it instead.`,
        ar: `أُرسل هذا الرابط ${SMS_PER_LINK} مرات برسالة نصية، وهو الحد الأقصى. يمكنك نسخه.`,
      });
    }
    announce(context, 'payment_link', id);
  });
}

export async function sendLinkBySms(
  context: Context,
  id: string,
  { customer_mobile }: SmsRequest,
): Promise<PaymentLink> {
  const { db, viewer, locale } = context;
  const link = await readLink(context, id);
  permit(maySharePaymentLinks(viewer));
  if (!link.can.share) throw noLongerActive(link.status);
  const gateway = requireGateway(context);
  const to = customer_mobile ?? link.customer_mobile;
  if (!to) {
    throw invalidField('customer_mobile', {
      en: 'Enter a mobile number first.',
      ar: 'أدخل رقم الهاتف النقال أولًا.',
    });
  }

  await reserveSms(context, id, to);
  try {
    await gateway.send({ to, text: smsText(link, locale) });
  } catch (error) {
    await db.orm
      .update(paymentLinks)
      .set({ sms_count: sql`${paymentLinks.sms_count} - 1` })
      .where(eq(paymentLinks.id, id));
    throw explainFailure(context, error, {
      en: 'The SMS could not be sent. The link still works: try again, or copy it.',
      ar: 'تعذّر إرسال الرسالة. الرابط ما زال صالحًا: أعد المحاولة أو انسخه.',
    });
  }
  return readLink(context, id);
}
