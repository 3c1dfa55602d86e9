import { eq, lte, sql, type SQL } from 'drizzle-orm';
import type { Services } from '../core/context';
import { all } from '../core/database/json';
import type { Job } from '../core/jobs';
import { GatewayFailure } from '../gateways/calls';
import { requireProvider } from './provider';
import { endActive, expireLapsed, recordPayment } from './states';
import { paymentLinks as links, type StoredLink } from './tables';

export const linkChecksJob: Job<object> = { name: 'payment-link-checks', cron: '* * * * *' };

/** A run leaves what it has not reached by then to the next one. */
const RUN_MS = 45_000;

export const nextCheck = {
  whileOpen: sql`now() + interval '15 minutes'`,
  // A bank can confirm a payment after the provider has closed its link.
  afterEnd: sql`case when ${links.ended_at} < now() - interval '3 days' then null
    else now() + interval '1 hour' end`,
  afterFailure: sql`case when ${links.expires_at} < now() - interval '30 days' then null
    else now() + interval '5 minutes' end`,
};

async function reconcile(services: Services, link: StoredLink): Promise<void> {
  const { id, status, provider_ref, ended_at } = link;
  const provider = requireProvider(services);
  // A link whose status changed meanwhile keeps the schedule that the change gave it.
  const note = (still: StoredLink['status'], fields: Record<string, SQL>): Promise<unknown> =>
    services.db.orm
      .update(links)
      .set(fields)
      .where(all(eq(links.id, id), eq(links.status, still)));

  if (status !== 'active' && !ended_at) await provider.cancel(provider_ref);
  const standing = await provider.status(provider_ref);
  if (standing.state === 'paid') {
    await recordPayment(services, link, standing);
  } else if (standing.state === 'open') {
    if (status === 'active') await note(status, { check_at: nextCheck.whileOpen });
  } else if (status !== 'active' || (await endActive(services, id, 'failed'))) {
    await note(status === 'active' ? 'failed' : status, {
      ended_at: sql`coalesce(${links.ended_at}, now())`,
      check_at: nextCheck.afterEnd,
    });
  }
}

/** Brings a link and its checkout into agreement. If the provider fails, a later run does. */
export async function checkLink(services: Services, link: StoredLink): Promise<void> {
  if (link.status === 'paid' || !services.settings.ottu) return;
  try {
    await reconcile(services, link);
  } catch (error) {
    if (!(error instanceof GatewayFailure)) throw error;
    services.log.warn({ err: error, link: link.id }, 'A payment link could not be checked');
  }
}

/** Books the retry before the check begins, so that a failure or a crash needs no handling. */
async function claimDueLink({ db }: Services): Promise<StoredLink | undefined> {
  const due = db.orm
    .select({ id: links.id })
    .from(links)
    .where(lte(links.check_at, sql`now()`))
    .orderBy(links.check_at)
    .limit(1)
    .for('update', { skipLocked: true });
  const [link] = await db.orm
    .update(links)
    .set({ check_at: nextCheck.afterFailure })
    .where(eq(links.id, due))
    .returning();
  return link;
}

/** Stores expiries, cancels closed links at the provider, and finds payments with a lost callback. */
export async function checkDueLinks(services: Services): Promise<void> {
  await expireLapsed(services);
  if (!services.settings.ottu) return;
  const until = Date.now() + RUN_MS;
  while (Date.now() < until) {
    const link = await claimDueLink(services);
    if (!link) return;
    await checkLink(services, link);
  }
}
