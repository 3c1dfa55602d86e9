export const locales = ['en', 'ar'] as const;
export type Locale = (typeof locales)[number];

/** One sentence in every language; a missing translation is a type error. */
export type Wording = Record<Locale, string>;

const rightToLeft = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const foreignTo: Record<Locale, RegExp> = { en: rightToLeft, ar: /[a-z+]/i };

/** Keeps a name or address of the other direction from reordering the sentence around it. */
export const isolate = (text: string, locale: Locale): string =>
  foreignTo[locale].test(text) ? `\u2068${text}\u2069` : text;

/** The direction of a paragraph: that of its first letter, if it has one. */
export function directionOf(text: string): 'ltr' | 'rtl' | undefined {
  const letter = /\p{L}/u.exec(text)?.[0];
  if (letter === undefined) return undefined;
  return rightToLeft.test(letter) ? 'rtl' : 'ltr';
}

const directions = { en: 'ltr', ar: 'rtl' } as const;
const directionMarks = { en: '\u200e', ar: '\u200f' };

/** Keeps a line in its language's direction when its first letter would turn it. */
export const anchored = (line: string, locale: Locale): string =>
  line === '' || directionOf(line) === directions[locale] ? line : directionMarks[locale] + line;
