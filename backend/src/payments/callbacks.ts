import { eq } from 'drizzle-orm';
import type { Services } from '../core/context';
import { invalidField, notFound, Refusal } from '../core/refusal';
import { checkLink } from './checks';
import { requireProvider } from './provider';
import { recordPayment } from './states';
import { paymentLinks } from './tables';

/** Answers whether the callback reported a payment. */
export async function receiveCallback(
  services: Services,
  body: Record<string, unknown>,
): Promise<boolean> {
  const callback = requireProvider(services).readCallback(body);
  if (!callback) {
    throw new Refusal('forbidden', { en: 'The signature is not valid.', ar: 'التوقيع غير صالح.' });
  }
  const [link] = await services.db.orm
    .select()
    .from(paymentLinks)
    .where(eq(paymentLinks.order_no, callback.orderNo));
  if (!link) throw notFound('order_no');

  if (!callback.payment) {
    // It may be stale, or about a spare checkout, so only the provider's present word counts.
    await checkLink(services, link);
    return false;
  }
  if (await recordPayment(services, link, callback.payment)) return true;
  throw invalidField('amount', {
    en: "This is not the link's amount and currency.",
    ar: 'المبلغ أو العملة لا يطابقان الرابط.',
  });
}
