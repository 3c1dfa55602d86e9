import * as z from 'zod';
import { amount, money } from './amounts';
import { latinDigits } from './digits';
import { id, line } from './fields';
import { abilities, person, projectLabel } from './mentions';
import { optionalMobile } from './mobile';
import { pageOf, pageQuery } from './paging';
import { problem } from './problems';
import type { Routes } from './route';

export const linkStatuses = ['active', 'paid', 'expired', 'cancelled', 'failed'] as const;
export type LinkStatus = (typeof linkStatuses)[number];

export const paymentMethods = ['knet', 'card'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const paymentLink = z.object({
  id: z.string(),
  amount: money,
  description: z.string(),
  project_id: z.string().nullable(),
  project: projectLabel.nullable(),
  customer_name: z.string(),
  /** Absent for a client. */
  customer_mobile: z.string().nullable().optional(),
  provider_ref: z.string(),
  url: z.string(),
  status: z.enum(linkStatuses),
  expires_at: z.string(),
  paid_at: z.string().nullable(),
  method: z.enum(paymentMethods).nullable(),
  created_by: z.string(),
  creator: person,
  created_at: z.string(),
  can: abilities('share', 'cancel', 'pay'),
});
export type PaymentLink = z.infer<typeof paymentLink>;

export const usualExpiryDays = 7;

const expiryDays = z
  .union([z.number(), z.string().overwrite(latinDigits)])
  .refine(
    (days) => /^\d+$/.test(String(days)) && Number(days) >= 1 && Number(days) <= 30,
    problem({ en: 'Enter a number of days from 1 to 30.', ar: 'أدخل عدد أيام من 1 إلى 30.' }),
  )
  .transform(Number);

export const newPaymentLink = z.object({
  id: id.optional(),
  amount: amount('0.100', '5000.000'),
  description: line(),
  customer_name: line(),
  project_id: id.nullish(),
  customer_mobile: optionalMobile,
  expires_in_days: expiryDays.default(usualExpiryDays),
});
export type TypedPaymentLink = z.input<typeof newPaymentLink>;
export type NewPaymentLink = z.output<typeof newPaymentLink>;

export const smsRequest = z.object({ customer_mobile: optionalMobile });
export type SmsRequest = z.output<typeof smsRequest>;

const paymentSetup = z.object({ provider: z.boolean(), sms: z.boolean() });
export type PaymentSetup = z.infer<typeof paymentSetup>;

export const paymentLinkRoutes = {
  list: {
    method: 'GET',
    path: '/payment-links',
    summary: 'List payment links, newest first',
    query: pageQuery,
    response: pageOf(paymentLink),
  },
  read: {
    method: 'GET',
    path: '/payment-links/:id',
    summary: 'Read a payment link',
    response: paymentLink,
  },
  create: {
    method: 'POST',
    path: '/payment-links',
    summary: 'Create a payment link at the provider',
    status: 201,
    body: newPaymentLink,
    response: paymentLink,
  },
  cancel: {
    method: 'POST',
    path: '/payment-links/:id/cancel',
    summary: 'Cancel an active link of my own',
    response: paymentLink,
  },
  sendSms: {
    method: 'POST',
    path: '/payment-links/:id/sms',
    summary: 'Send an active link by SMS, and save the number',
    body: smsRequest,
    response: paymentLink,
  },
  setup: {
    method: 'GET',
    path: '/payment-setup',
    summary: 'Check whether a payment provider and an SMS gateway are configured',
    response: paymentSetup,
  },
  callback: {
    method: 'POST',
    path: '/payment-callbacks',
    summary: "Receive the payment provider's signed webhook",
    open: true,
    body: z.looseObject({}),
  },
} as const satisfies Routes;
