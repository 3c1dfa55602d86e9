import * as z from 'zod';
import { latinDigits } from './digits';
import { fromFils, groupThousands, toFils } from './money';
import { problem } from './problems';
import type { Wording } from './wording';

/** Kuwaiti dinars with exactly three decimals, such as "150.000". */
export const money = z.string().regex(/^-?\d+\.\d{3}$/);

const notAnAmount: Wording = {
  en: 'Enter an amount, such as 12.500.',
  ar: 'أدخل مبلغًا، مثل 12.500.',
};
const tooPrecise: Wording = { en: 'Use at most 3 decimals.', ar: 'استخدم 3 خانات عشرية كحد أقصى.' };

function ambiguous(typed: string): Wording {
  const [small, large] = [typed.replace(',', '.'), typed.replace(',', '')];
  return {
    en: `${typed} could mean ${small} or ${large}. Type one of those.`,
    ar: `قد يعني ${typed} المبلغ ${small} أو ${large}. اكتب أحدهما.`,
  };
}

/** A space among digits can only group thousands: "12 50" is not 1250. */
const straySpace = /\p{Nd}\s+(?!\p{Nd}{3}(?!\p{Nd}))\p{Nd}/u;

function readFils(typed: string): bigint | Wording {
  if (straySpace.test(typed)) return notAnAmount;
  const plain = latinDigits(typed)
    .replace(/^(kwd|kd|د\.ك\.?)|(kwd|kd|د\.ك\.?)$/i, '')
    .replaceAll('٫', '.')
    .replaceAll('،', ',');
  if (/^[1-9]\d{0,2},\d{3}$/.test(plain)) return ambiguous(plain);

  const dotted = plain.replace(/^(-?\d*),(\d+)$/, '$1.$2');
  const parts = /^(-?)(\d*|\d{1,3}(?:[,٬]\d{3})+)(?:\.(\d*))?$/.exec(dotted);
  if (!parts || !/\d/.test(dotted)) return notAnAmount;

  const [, sign = '', whole = '', decimals = ''] = parts;
  if (decimals.length > 3) return tooPrecise;
  return BigInt(sign + whole.replace(/[,٬]/g, '') + decimals.padEnd(3, '0'));
}

/** An amount as people type it, read exactly and given back with three decimals. */
export const amount = (least: string, most = '999999999.999'): z.ZodType<string, string> =>
  z
    .string()
    .trim()
    .min(1)
    .max(40)
    .transform((typed, context) => {
      const fils = readFils(typed);
      if (typeof fils === 'bigint') return fromFils(fils);
      context.addIssue({ code: 'custom', ...problem(fils) });
      return z.NEVER;
    })
    .refine(
      (value) => toFils(value) >= toFils(least) && toFils(value) <= toFils(most),
      problem({
        en: `Enter an amount from ${least} to ${groupThousands(most)}.`,
        ar: `أدخل مبلغًا من ${least} إلى ${groupThousands(most)}.`,
      }),
    );
