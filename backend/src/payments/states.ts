import { eq, ne, type SQL } from 'drizzle-orm';
import type { Services } from '../core/context';
import { now } from '../core/database/columns';
import { all } from '../core/database/json';
import { announce } from '../core/signals';
import { CURRENCY, type Payment } from '../gateways/payments';
import { alert } from '../notifications/alert';
import { users } from '../users/tables';
import { paymentLinks, type StoredLink } from './tables';
import { hasLapsed, isActive } from './views';

// Every change of status is one conditional update, so of two at the same moment one wins.

function close(
  services: Services,
  status: 'expired' | 'cancelled' | 'failed',
  which: SQL,
): Promise<StoredLink[]> {
  const { db } = services;
  return db.transaction(async () => {
    // The check that this makes due closes the link at the provider too.
    const closed = await db.orm
      .update(paymentLinks)
      .set({ status, check_at: now })
      .where(which)
      .returning();
    closed.forEach(({ id }) => announce(services, 'payment_link', id));
    return closed;
  });
}

export const expireLapsed = (services: Services): Promise<StoredLink[]> =>
  close(services, 'expired', hasLapsed);

/** Answers with the link, unless it was no longer active. */
export async function endActive(
  services: Services,
  id: string,
  status: 'cancelled' | 'failed',
): Promise<StoredLink | undefined> {
  const [ended] = await close(services, status, all(eq(paymentLinks.id, id), isActive));
  return ended;
}

/**
 * Marks a link paid whatever its status, since the money was taken. Answers false, and changes
 * nothing, if the payment is not for the link's own amount.
 */
export async function recordPayment(
  services: Services,
  link: StoredLink,
  { amount, currency, method }: Payment,
): Promise<boolean> {
  const { db, log } = services;
  if (amount !== link.amount || currency !== CURRENCY) {
    log.warn({ link: link.id, amount, currency }, 'A payment does not match its link');
    return false;
  }
  await db.transaction(async () => {
    const changed = await db.orm
      .update(paymentLinks)
      .set({ status: 'paid', method, paid_at: now, check_at: null })
      .where(all(eq(paymentLinks.id, link.id), ne(paymentLinks.status, 'paid')))
      .returning({ id: paymentLinks.id });
    if (changed.length === 0) return;
    await alert(
      { ...services, viewer: { name: link.customer_name } },
      {
        type: 'payment_paid',
        record_id: link.id,
        subject: link.description,
        amount,
        to: eq(users.id, link.created_by),
      },
    );
    announce(services, 'payment_link', link.id);
  });
  return true;
}
