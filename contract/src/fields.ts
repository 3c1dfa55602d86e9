import * as z from 'zod';
import { withoutInvisibles } from './digits';
import { limits } from './limits';
import { problem, required } from './problems';

export const id = z.uuid().toLowerCase();

/** Ids with repeats dropped. */
export const ids = (most: number): z.ZodArray<z.ZodUUID> =>
  z
    .array(id)
    .max(most)
    .overwrite((list) => [...new Set(list)]);

export const version = z.int32().min(1);

export const text = (most: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(most)
    .refine(
      (value) => !/[\0\p{Surrogate}]/u.test(value),
      problem({ en: 'This has a character that cannot be saved.', ar: 'يوجد رمز لا يمكن حفظه.' }),
    );

export const longText = text(limits.longText);

export const hasInk = (value: string): boolean => withoutInvisibles(value) !== '';

export const requiredLongText = longText.refine(hasInk, problem(required));

/** One line; a pasted line break becomes a space. */
export const optionalLine = (most: number = limits.title): z.ZodString =>
  text(most).overwrite((value) => value.replace(/\s+/g, ' '));

export const line = (most: number = limits.title): z.ZodString =>
  optionalLine(most).refine(hasInk, problem(required));

/** A space inside is refused: dropping it would turn "Huda huda@…" into someone else's address. */
export const email = z
  .string()
  .overwrite((typed) => typed.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

const inOurEra = (value: string): boolean => value >= '1900' && value < '2200';
const era = problem({ en: 'Enter a year from 1900 to 2199.', ar: 'أدخل سنة بين 1900 و2199.' });

export const day = z.iso.date().refine(inOurEra, era);
export const instant = z.iso.datetime({ offset: true }).refine(inOurEra, era);

/** A yes or no in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export const search = optionalLine();
