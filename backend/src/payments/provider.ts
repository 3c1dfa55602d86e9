import type { Wording } from '@diwan/contract/wording';
import type { Services } from '../core/context';
import { Refusal } from '../core/refusal';
import { GatewayFailure } from '../gateways/calls';
import { ottu } from '../gateways/ottu';
import type { PaymentProvider } from '../gateways/payments';

export function requireProvider({ settings }: Services): PaymentProvider {
  if (settings.ottu) return ottu(settings.ottu);
  throw new Refusal('not_configured', {
    en: 'No payment provider is connected yet. Ask your administrator.',
    ar: 'لم يُربط مزوّد دفع بعد. راجع مسؤول النظام.',
  });
}

/** Logs why a gateway failed, for the operator, and gives the person `wording` instead. */
export function explainFailure({ log }: Services, error: unknown, wording: Wording): unknown {
  if (!(error instanceof GatewayFailure)) return error;
  log.warn({ err: error }, 'A gateway call failed');
  return new Refusal('provider_failed', wording);
}
