import { paymentLinkRoutes } from '@diwan/contract/payment-links';
import { readPage } from '../core/database/paging';
import type { Feature } from '../core/http/api';
import { permit } from '../core/refusal';
import { receiveCallback } from './callbacks';
import { cancelLink } from './cancel';
import { checkDueLinks, linkChecksJob } from './checks';
import { createLink, spareCheckoutJob } from './create';
import { seesPaymentLinks } from './policy';
import { requireProvider } from './provider';
import { returnPage } from './return-page';
import { sendLinkBySms } from './sms';
import { linkListing, readLink } from './views';

export const paymentsFeature: Feature = (api) => {
  const { route, services } = api;
  route(paymentLinkRoutes.list, ({ db, viewer }, { query }) =>
    readPage(db, linkListing(viewer), query),
  );
  route(paymentLinkRoutes.read, (context, { id }) => readLink(context, id));
  route(paymentLinkRoutes.create, (context, { body }) => createLink(context, body));
  route(paymentLinkRoutes.cancel, (context, { id }) => cancelLink(context, id));
  route(paymentLinkRoutes.sendSms, (context, { id, body }) => sendLinkBySms(context, id, body));
  route(paymentLinkRoutes.setup, ({ settings, viewer }) => {
    permit(seesPaymentLinks(viewer));
    return Promise.resolve({ provider: Boolean(settings.ottu), sms: Boolean(settings.kannel) });
  });
  route(paymentLinkRoutes.callback, async (context, { body, reply }) => {
    // 200 sends the payer on to our page; 201 keeps them at the provider, to try again.
    void reply.status((await receiveCallback(context, body)) ? 200 : 201);
    return {};
  });

  services.jobs.work(linkChecksJob, () => checkDueLinks(services));
  services.jobs.work(spareCheckoutJob, ({ ref }) => requireProvider(services).cancel(ref));
  return returnPage(api);
};
