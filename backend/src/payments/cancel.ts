import type { PaymentLink } from '@diwan/contract/payment-links';
import { eq } from 'drizzle-orm';
import type { Context } from '../core/context';
import { all, exists } from '../core/database/json';
import { permit } from '../core/refusal';
import { checkLink } from './checks';
import { noLongerActive } from './no-longer-active';
import { mayCancelPaymentLink } from './policy';
import { endActive } from './states';
import { paymentLinks } from './tables';
import { readLink } from './views';

/** Cancelling twice changes nothing. A payment that got in first wins, also one not yet reported. */
export async function cancelLink(context: Context, id: string): Promise<PaymentLink> {
  const { db, viewer } = context;
  await readLink(context, id);
  const own = all(eq(paymentLinks.id, id), mayCancelPaymentLink(viewer));
  permit(await db.read(exists(paymentLinks, own)), {
    en: 'Only its creator cancels a payment link.',
    ar: 'إلغاء رابط الدفع لمنشئه فقط.',
  });
  const cancelled = await endActive(context, id, 'cancelled');
  if (cancelled) await checkLink(context, cancelled);
  const link = await readLink(context, id);
  if (link.status !== 'cancelled') throw noLongerActive(link.status);
  return link;
}
