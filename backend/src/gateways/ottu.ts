import { randomUUID } from 'node:crypto';
import { amount } from '@diwan/contract/amounts';
import * as z from 'zod';
import type { OttuSettings } from '../core/settings';
import { callGateway, deadline, refusedBy, type Answer } from './calls';
import { verifiedFields } from './ottu-signature';
import { CURRENCY, type CheckoutRequest, type Payment, type PaymentProvider } from './payments';

export const ottuPaths = {
  transactions: '/b/checkout/v1/pymt-txn/',
  operations: '/b/pbl/v2/operation/',
};

const created = z.object({ session_id: z.string().min(1), checkout_url: z.url() });
const transaction = z.object({
  state: z.string(),
  amount: z.string(),
  currency_code: z.string(),
  settled_pg_code: z.string().nullish(),
});

// A refunded transaction was paid first. An authorized one has only reserved the money.
const paidStates = ['paid', 'refunded'];
const endedStates = ['failed', 'canceled', 'expired', 'invalided'];

const exactAmount = amount('0.001');

/** Ottu counts code points. */
const clipped = (text: string, most: number): string => [...text].slice(0, most).join('');

function parsed<Body>(answer: Answer, schema: z.ZodType<Body>): Body {
  try {
    if (answer.status < 300) return schema.parse(JSON.parse(answer.text));
  } catch {
    // Reported below, with what Ottu sent instead.
  }
  throw refusedBy('Ottu', answer);
}

export function ottu({ url, apiKey, hmacKey, knetCode, cardCode }: OttuSettings): PaymentProvider {
  const call = (path: string, body?: object, signal = deadline()): Promise<Answer> =>
    callGateway('Ottu', url + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Api-Key ${apiKey}`, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
      signal,
    });

  // No `customer_phone`: Ottu shows it on its page, which every client of the project can open.
  const newTransaction = (request: CheckoutRequest, order_no: string): object => ({
    type: 'payment_request',
    order_no,
    amount: request.amount,
    currency_code: CURRENCY,
    pg_codes: [knetCode, cardCode],
    product_type: clipped(request.description, 128),
    customer_first_name: clipped(request.customerName, 64),
    expiration_time: `${request.days} 00:00:00`,
    language: request.locale,
    webhook_url: request.callbackUrl,
    redirect_url: request.returnUrl,
  });

  const payment = (figure: unknown, currency: string, gateway: unknown): Payment => ({
    state: 'paid',
    amount: exactAmount.safeParse(figure).data,
    currency,
    method: gateway === knetCode ? 'knet' : 'card',
  });

  return {
    async create(request) {
      const signal = deadline();
      let orderNo = request.linkId;
      let answer = await call(ottuPaths.transactions, newTransaction(request, orderNo), signal);
      // An earlier try whose answer was lost holds this number. Nobody ever saw that try's address.
      if (answer.status === 400 && answer.text.includes('order_no')) {
        orderNo = randomUUID();
        answer = await call(ottuPaths.transactions, newTransaction(request, orderNo), signal);
      }
      const { session_id, checkout_url } = parsed(answer, created);
      return { ref: session_id, orderNo, url: checkout_url };
    },

    async cancel(ref) {
      const answer = await call(ottuPaths.operations, { operation: 'cancel', session_id: ref });
      if (answer.status >= 300 && answer.status !== 400) throw refusedBy('Ottu', answer);
    },

    async status(ref) {
      const answer = await call(`${ottuPaths.transactions}${encodeURIComponent(ref)}/`);
      const found = parsed(answer, transaction);
      if (paidStates.includes(found.state)) {
        return payment(found.amount, found.currency_code, found.settled_pg_code);
      }
      return { state: endedStates.includes(found.state) ? 'ended' : 'open' };
    },

    readCallback(body) {
      const fields = verifiedFields(body, hmacKey);
      if (!fields) return undefined;
      const orderNo = fields.order_no ?? '';
      if (fields.state !== 'paid' || fields.result !== 'success') return { orderNo };
      const currency = fields.currency_code ?? '';
      return { orderNo, payment: payment(fields.amount, currency, fields.gateway_account) };
    },
  };
}
