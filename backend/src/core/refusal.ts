import type { ErrorCode } from '@diwan/contract/errors';
import type { Wording } from '@diwan/contract/wording';

/** A request that the server declines on purpose, with its reason in every language. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly wording: Wording,
    readonly field?: string,
  ) {
    super(wording.en);
  }
}

/** For a hidden record too. `field` names the input that pointed at it. */
export const notFound = (field?: string): Refusal =>
  new Refusal(
    'not_found',
    {
      en: 'This does not exist, or you no longer have access to it.',
      ar: 'هذا العنصر غير موجود، أو لم تعد لديك صلاحية الوصول إليه.',
    },
    field,
  );

export const invalidField = (field: string, wording: Wording): Refusal =>
  new Refusal('invalid', wording, field);

export const stale = (): Refusal =>
  new Refusal('stale', {
    en: 'Someone else changed this first. Check it and try again.',
    ar: 'عدّل شخص آخر هذا العنصر قبلك. راجعه ثم حاول مجددًا.',
  });

const notAllowed: Wording = {
  en: 'You are not allowed to do this.',
  ar: 'لا تملك صلاحية هذا الإجراء.',
};

export function permit(allowed: boolean, reason: Wording = notAllowed): void {
  if (!allowed) throw new Refusal('forbidden', reason);
}
