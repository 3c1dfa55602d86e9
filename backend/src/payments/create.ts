import { randomUUID } from 'node:crypto';
import {
  paymentLinkRoutes,
  type NewPaymentLink,
  type PaymentLink,
} from '@diwan/contract/payment-links';
import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import type { Context } from '../core/context';
import { createOnce } from '../core/create-once';
import { all, exists } from '../core/database/json';
import type { Job } from '../core/jobs';
import { permit } from '../core/refusal';
import { announce } from '../core/signals';
import { requireProject } from '../projects/labels';
import { nextCheck } from './checks';
import { mayCreatePaymentLinks } from './policy';
import { explainFailure, requireProvider } from './provider';
import { returnPath } from './return-page';
import { paymentLinks } from './tables';
import { readLink } from './views';

/** Cancels a checkout that lost a race to another try of the same create. */
export const spareCheckoutJob: Job<{ ref: string }> = { name: 'spare-checkout' };

/**
 * The provider comes first and the row second, so an address reaches people only through the one
 * row that an id can have, however many checkouts its tries have made.
 */
export async function createLink(context: Context, input: NewPaymentLink): Promise<PaymentLink> {
  const { db, jobs, viewer, locale, settings } = context;
  const { id = randomUUID(), expires_in_days: days, ...fields } = input;
  permit(mayCreatePaymentLinks(viewer));
  const madeBefore = all(eq(paymentLinks.id, id), eq(paymentLinks.created_by, viewer.id));
  if (await db.read(exists(paymentLinks, madeBefore))) return readLink(context, id);
  await requireProject(context, fields.project_id);

  // Counted from before the call, so that it is never later than the provider's own expiry.
  const expires_at = dayjs()
    .add(days * 24, 'hour')
    .toISOString();
  const checkout = await requireProvider(context)
    .create({
      linkId: id,
      amount: fields.amount,
      description: fields.description,
      customerName: fields.customer_name,
      days,
      locale,
      callbackUrl: settings.publicUrl + paymentLinkRoutes.callback.path,
      returnUrl: settings.publicUrl + returnPath,
    })
    .catch((error: unknown) => {
      throw explainFailure(context, error, {
        en: 'The payment provider could not create the link. Try again in a moment.',
        ar: 'تعذّر على مزوّد الدفع إنشاء الرابط. حاول مجددًا بعد قليل.',
      });
    });

  const link = await createOnce(context, {
    id,
    table: paymentLinks,
    creator: paymentLinks.created_by,
    async write() {
      await db.orm.insert(paymentLinks).values({
        ...fields,
        id,
        expires_at,
        provider_ref: checkout.ref,
        order_no: checkout.orderNo,
        url: checkout.url,
        check_at: nextCheck.whileOpen,
        created_by: viewer.id,
      });
      announce(context, 'payment_link', id);
    },
    read: () => readLink(context, id),
  });
  if (link.provider_ref !== checkout.ref) await jobs.add(spareCheckoutJob, { ref: checkout.ref });
  return link;
}
