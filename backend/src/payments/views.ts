import type { LinkStatus, PaymentLink } from '@diwan/contract/payment-links';
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { all, columns, json } from '../core/database/json';
import { readRecord, type Listing } from '../core/database/paging';
import type { Viewer } from '../core/viewer';
import { projectLabel } from '../projects/labels';
import { person } from '../users/views';
import {
  mayCancelPaymentLink,
  mayPay,
  maySharePaymentLinks,
  paymentLinkVisible,
  seesCustomerMobile,
} from './policy';
import { paymentLinks as links } from './tables';

// The clock decides, so a link is expired at `expires_at` whether or not a job has stored that.
export const isActive: SQL<boolean> = sql`(${links.status} = 'active' and ${links.expires_at} > now())`;
export const hasLapsed: SQL<boolean> = sql`(${links.status} = 'active' and ${links.expires_at} <= now())`;

const linkView = (viewer: Viewer): SQL<PaymentLink> =>
  json({
    ...columns(links, 'id', 'amount', 'description', 'project_id', 'customer_name', 'url'),
    ...columns(links, 'provider_ref', 'expires_at', 'paid_at', 'method'),
    ...columns(links, 'created_by', 'created_at'),
    customer_mobile: seesCustomerMobile(viewer) ? links.customer_mobile : undefined,
    status: sql<LinkStatus>`case when ${hasLapsed} then 'expired' else ${links.status} end`,
    project: projectLabel(viewer, links.project_id),
    creator: person(viewer, links.created_by),
    can: json({
      share: all(maySharePaymentLinks(viewer), isActive),
      cancel: all(mayCancelPaymentLink(viewer), isActive),
      pay: all(mayPay(viewer), isActive),
    }),
  });

export const linkListing = (viewer: Viewer): Listing<PaymentLink> => ({
  select: linkView(viewer),
  from: links,
  where: paymentLinkVisible(viewer),
  order: { by: [links.created_at, links.id], descending: true },
});

export const readLink = ({ db, viewer }: Context, id: string): Promise<PaymentLink> =>
  readRecord(db, {
    select: linkView(viewer),
    from: links,
    visible: paymentLinkVisible(viewer),
    id,
  });
