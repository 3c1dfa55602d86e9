import * as z from 'zod';
import { latinDigits } from './digits';
import { email, line } from './fields';
import { abilities } from './mentions';
import { alertType } from './notifications';
import type { Routes } from './route';
import { role } from './users';
import { locales } from './wording';

export const themes = ['light', 'dark', 'system'] as const;
export type Theme = (typeof themes)[number];

export const account = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  role,
  active: z.boolean(),
  locale: z.enum(locales),
  theme: z.enum(themes),
  muted_types: z.array(alertType),
  /** The types that can reach this person at all. */
  alert_types: z.array(alertType),
  can: abilities(
    'manage_users',
    'create_project',
    'create_task',
    'create_meeting',
    'see_expenses',
    'create_expense',
    'decide_expenses',
    'see_assets',
    'create_asset',
    'see_payment_links',
    'create_payment_link',
    'upload_file',
  ),
});
export type Account = z.infer<typeof account>;

export const session = z.object({ token: z.string(), user: account });
export type Session = z.infer<typeof session>;

export const codeRequest = z.object({ email });

export const codeAnswer = z.object({
  email,
  // A pasted code may bring a dash, a full stop or the mail's own words along.
  code: line(40).overwrite((typed) => latinDigits(typed).replace(/\D/g, '') || typed),
});

const accountChanges = z
  .object({
    name: line(),
    locale: z.enum(locales),
    theme: z.enum(themes),
    muted_types: z.array(alertType).max(alertType.options.length),
  })
  .partial();
export type AccountChanges = z.output<typeof accountChanges>;

export const accountRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Email a sign-in code to an invited address',
    status: 204,
    open: true,
    body: codeRequest,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a code for a token',
    open: true,
    body: codeAnswer,
    response: session,
  },
  signOut: { method: 'POST', path: '/auth/sign-out', summary: 'End this session', status: 204 },
  read: { method: 'GET', path: '/me', summary: 'Read my account', response: account },
  update: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change my name, language, theme or muted alerts',
    body: accountChanges,
    response: account,
  },
  registerDevice: {
    method: 'PUT',
    path: '/devices',
    summary: "Register this device's push token",
    body: z.object({ push_token: line(500), platform: line(40) }),
    response: z.object({
      id: z.string(),
      user_id: z.string(),
      push_token: z.string(),
      platform: z.string(),
      updated_at: z.string(),
    }),
  },
} as const satisfies Routes;
