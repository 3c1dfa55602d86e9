import type * as z from 'zod';
import type { Locale, Wording } from './wording';

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

export const required: Wording = { en: 'This is required.', ar: 'هذا الحقل مطلوب.' };

const invalid: Wording = { en: 'This value is not valid.', ar: 'هذه القيمة غير صالحة.' };

const formats: Partial<Record<string, Wording>> = {
  email: { en: 'Enter a valid email address.', ar: 'أدخل بريدًا إلكترونيًا صحيحًا.' },
  date: { en: 'Enter a real date.', ar: 'أدخل تاريخًا صحيحًا.' },
  datetime: { en: 'Enter a real date and time.', ar: 'أدخل تاريخًا ووقتًا صحيحين.' },
};

/** The options that give a refinement its message in both languages. */
export const problem = (wording: Wording): { params: { wording: Wording } } => ({
  params: { wording },
});

function tooBig(origin: string, most: string): Wording {
  if (origin === 'string') {
    return { en: `Use at most ${most} characters.`, ar: `الحد الأقصى لعدد الأحرف ${most}.` };
  }
  if (origin === 'array') return { en: `Choose at most ${most}.`, ar: `اختر ${most} كحد أقصى.` };
  return { en: `Enter ${most} or less.`, ar: `أدخل ${most} أو أقل.` };
}

function tooSmall(origin: string, least: string): Wording {
  if (origin === 'string') return required;
  if (origin === 'array') return { en: 'Choose at least one.', ar: 'اختر واحدًا على الأقل.' };
  return { en: `Enter ${least} or more.`, ar: `أدخل ${least} أو أكثر.` };
}

function wordingOf(issue: Issue): Wording {
  if (issue.code === 'custom') return (issue.params?.wording as Wording | undefined) ?? invalid;
  if (issue.input === undefined || issue.input === null || issue.input === '') return required;
  switch (issue.code) {
    case 'too_big':
      return tooBig(issue.origin, String(issue.maximum));
    case 'too_small':
      return tooSmall(issue.origin, String(issue.minimum));
    case 'invalid_format':
      return formats[issue.format] ?? invalid;
    default:
      return invalid;
  }
}

/** What a form and the server both say about a refused value. */
export const describeIssue = (issue: Issue, locale: Locale): string => wordingOf(issue)[locale];
