import { groupThousands } from '@diwan/contract/money';
import type { Locale, Wording } from '@diwan/contract/wording';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import type { Services } from '../core/context';
import { all, one } from '../core/database/json';
import type { Feature } from '../core/http/api';
import { localeOf } from '../core/http/locale';
import { directions, html, sendPayerPage, type Markup } from './payer-page';
import { paymentLinks } from './tables';

export const returnPath = '/payment-return';

const reference = z.string().regex(/^[-\w]{1,128}$/);
const returned = z.object({ order_no: reference, session_id: reference });

async function amountPaid({ db }: Services, query: unknown): Promise<string | null> {
  const { data } = returned.safeParse(query);
  if (!data) return null;
  const paid = all(
    eq(paymentLinks.order_no, data.order_no),
    eq(paymentLinks.provider_ref, data.session_id),
    eq(paymentLinks.status, 'paid'),
  );
  return db.read(one(paymentLinks.amount, paymentLinks, paid));
}

interface Outcome {
  title: Wording;
  text: Wording;
}

const received = (figure: string): Outcome => ({
  title: { en: 'Payment received', ar: 'تم استلام الدفعة' },
  text: {
    en: `Thank you. We received KWD\u00a0${figure}. You can close this page.`,
    ar: `شكرًا لك. استلمنا ${figure} د.ك، ويمكنك إغلاق هذه الصفحة.`,
  },
});

const unconfirmed: Outcome = {
  title: { en: 'Payment not confirmed', ar: 'لم يتأكد الدفع' },
  text: {
    en: 'If you were charged, do not pay again: contact the sender of the link.',
    ar: 'إذا خُصم المبلغ منك فلا تدفع مرة أخرى، وتواصل مع مرسل الرابط.',
  },
};

/** Where the provider sends the payer. It tells what is stored, so its address proves nothing. */
export const returnPage: Feature = ({ app, services }) => {
  app.get(returnPath, { schema: { hide: true } }, async (request, reply) => {
    const amount = await amountPaid(services, request.query);
    const { title, text } = amount ? received(groupThousands(amount)) : unconfirmed;
    const inLanguage = (language: Locale): Markup =>
      html`<section lang="${language}" dir="${directions[language]}">
        <h1>${title[language]}</h1>
        <p>${text[language]}</p>
      </section>`;
    const locale = localeOf(request);
    const body = html`${inLanguage(locale)}${inLanguage(locale === 'ar' ? 'en' : 'ar')}`;
    return sendPayerPage(reply, { locale, title: title[locale], body });
  });
};
