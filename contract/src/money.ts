import * as z from 'zod';
import { latinDigits } from './digits';
import { problem } from './problems';
import type { Wording } from './wording';

/** Kuwaiti dinars with exactly three decimals, such as "150.000". */
export const money = z.string().regex(/^-?\d+\.\d{3}$/);

export const toFils = (amount: string): bigint => BigInt(amount.replace('.', ''));

export function fromFils(fils: bigint): string {
  const digits = (fils < 0n ? -fils : fils).toString().padStart(4, '0');
  return `${fils < 0n ? '-' : ''}${digits.slice(0, -3)}.${digits.slice(-3)}`;
}

/** "1250.500" as "1,250.500". */
export const groupThousands = (amount: string): string => amount.replace(/\B(?=(\d{3})+\.)/g, ',');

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

function readFils(typed: string): bigint | Wording {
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

export interface BudgetUse {
  /** Null for a zero budget. */
  percent: number | null;
  level: 'fine' | 'near' | 'over';
}

export function budgetUse(budget: string, spent: string): BudgetUse {
  const [whole, used] = [toFils(budget), toFils(spent)];
  const near = whole > 0n && used * 5n >= whole * 4n;
  return {
    percent: whole === 0n ? null : Number((used * 200n + whole) / (whole * 2n)),
    level: used > whole ? 'over' : near ? 'near' : 'fine',
  };
}
