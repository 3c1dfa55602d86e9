import { createHmac, timingSafeEqual } from 'node:crypto';
import * as z from 'zod';

/** In the alphabetical order in which Ottu joins them. */
const signedNames = [
  'amount',
  'currency_code',
  'customer_address_city',
  'customer_address_country',
  'customer_address_line1',
  'customer_address_line2',
  'customer_address_postal_code',
  'customer_address_state',
  'customer_email',
  'customer_first_name',
  'customer_last_name',
  'customer_phone',
  'gateway_account',
  'gateway_name',
  'order_no',
  'reference_number',
  'result',
  'state',
] as const;

export type SignedFields = Partial<Record<(typeof signedNames)[number], string | null>>;

const webhook = z.object({
  ...Object.fromEntries(signedNames.map((name) => [name, z.string().nullish()])),
  signature: z.hash('sha256'),
});

export function signatureOf(fields: SignedFields, key: string): string {
  const message = signedNames.map((name) => (fields[name] ? name + fields[name] : '')).join('');
  return createHmac('sha256', key).update(message).digest('hex');
}

/** Only the fields that a valid signature covers; `session_id` is not among them. */
export function verifiedFields(body: unknown, key: string): SignedFields | undefined {
  const { data } = webhook.safeParse(body);
  if (!data) return undefined;
  const { signature, ...fields } = data;
  const expected = Buffer.from(signatureOf(fields, key), 'hex');
  return timingSafeEqual(expected, Buffer.from(signature, 'hex')) ? fields : undefined;
}
