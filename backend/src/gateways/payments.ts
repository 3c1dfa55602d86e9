import type { PaymentMethod } from '@diwan/contract/payment-links';
import type { Locale } from '@diwan/contract/wording';

export const CURRENCY = 'KWD';

export interface CheckoutRequest {
  linkId: string;
  amount: string;
  description: string;
  customerName: string;
  days: number;
  locale: Locale;
  callbackUrl: string;
  returnUrl: string;
}

export interface Checkout {
  /** The provider's name for it. */
  ref: string;
  /** Our name for it, which callbacks carry. */
  orderNo: string;
  url: string;
}

export interface Payment {
  state: 'paid';
  /** With three decimals; undefined if the provider's figure is no amount. */
  amount: string | undefined;
  currency: string;
  method: PaymentMethod;
}

/** An ended checkout takes no new tries, though one under way may still turn it paid. */
export type Standing = Payment | { state: 'open' | 'ended' };

export interface Callback {
  orderNo: string;
  /** Absent unless the callback reports a successful payment. */
  payment?: Payment;
}

/** The calls throw `GatewayFailure`. */
export interface PaymentProvider {
  create(request: CheckoutRequest): Promise<Checkout>;
  /** Does nothing to a checkout that is past cancelling; `status` tells what became of it. */
  cancel(ref: string): Promise<void>;
  status(ref: string): Promise<Standing>;
  /** Undefined unless the provider signed it. */
  readCallback(body: Record<string, unknown>): Callback | undefined;
}
