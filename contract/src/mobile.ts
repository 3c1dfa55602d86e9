import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import * as z from 'zod';
import { latinDigits } from './digits';
import { problem } from './problems';

export const kuwaitPrefix = '+965';

/** What follows the prefilled +965, which may be a pasted number with a prefix of its own. */
function dialled(typed: string): string {
  const plain = latinDigits(typed).replace(/[().\p{Dash}]/gu, '');
  return plain.startsWith(kuwaitPrefix) ? plain.slice(kuwaitPrefix.length) : plain;
}

/** Whether a field holds more than the prefix that it starts with. */
export const hasNumber = (typed: string): boolean => !/^\+?$/.test(dialled(typed));

const notAMobile = problem({
  en: 'Enter a mobile number, such as +965 5001 2345.',
  ar: 'أدخل رقم هاتف نقال، مثل \u2066+965 5001 2345\u2069.',
});

/** A mobile number as people type or paste it, given back in E.164; null for an untouched field. */
export const optionalMobile = z
  .string()
  .max(60)
  .transform((typed, context) => {
    if (!hasNumber(typed)) return null;
    const number = parsePhoneNumberFromString(dialled(typed), {
      defaultCountry: 'KW',
      extract: false,
    });
    if (number?.isValid() && !number.ext) return String(number.number);
    context.addIssue({ code: 'custom', ...notAMobile });
    return z.NEVER;
  })
  .nullish();
