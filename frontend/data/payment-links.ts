import {
  paymentLinkRoutes,
  type NewPaymentLink,
  type PaymentLink,
  type PaymentSetup,
  type SmsRequest,
} from '@diwan/contract/payment-links';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { Loadable, PagedList } from '@/components/kit/loadable';
import { call } from './http';
import { findInPages, usePages, useRead } from './queries';
import { useWrite, type Writer } from './writes';

const linkKeys = {
  list: ['payment_link', 'list'],
  detail: (id: string) => ['payment_link', 'detail', id] as const,
  setup: ['payment_link', 'setup'],
} as const;

const keepLink = (client: QueryClient, link: PaymentLink): void =>
  void client.setQueryData(linkKeys.detail(link.id), link);

export const usePaymentLinks = (): PagedList<PaymentLink> =>
  usePages(linkKeys.list, (cursor, signal) =>
    call(paymentLinkRoutes.list, { query: { cursor } }, { signal }),
  );

export function usePaymentLink(id: string): Loadable<PaymentLink> {
  const client = useQueryClient();
  return useRead(
    linkKeys.detail(id),
    (signal) => call(paymentLinkRoutes.read, { id }, { signal }),
    { placeholderData: () => findInPages<PaymentLink>(client, linkKeys.list, id) },
  );
}

/** Undefined until it is known. */
export const usePaymentSetup = (): PaymentSetup | undefined =>
  useRead(linkKeys.setup, (signal) => call(paymentLinkRoutes.setup, {}, { signal })).data;

export const useCreatePaymentLink = (): Writer<NewPaymentLink, PaymentLink> =>
  useWrite({
    kind: 'payment_link',
    quiet: true,
    send: (body: NewPaymentLink) => call(paymentLinkRoutes.create, { body }),
    keep: keepLink,
  });

export const useCancelPaymentLink = ({ quiet = false } = {}): Writer<string, PaymentLink> =>
  useWrite({
    kind: 'payment_link',
    quiet,
    send: (id: string) => call(paymentLinkRoutes.cancel, { id }),
    keep: keepLink,
  });

export const useSendLinkSms = (id: string): Writer<SmsRequest, PaymentLink> =>
  useWrite({
    kind: 'payment_link',
    quiet: true,
    send: (body: SmsRequest) => call(paymentLinkRoutes.sendSms, { id, body }),
    keep: keepLink,
  });
