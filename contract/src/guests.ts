import * as z from 'zod';
import { withoutInvisibles } from './digits';
import { email } from './fields';
import { limits } from './limits';
import { problem } from './problems';
import { isolate, type Wording } from './wording';

export const tooManyPeople: Wording = {
  en: `A meeting has at most ${limits.people} participants and guests.`,
  ar: `الحد الأقصى للمشاركين والضيوف في الاجتماع ${limits.people}.`,
};

function notAnAddress(typed: string): Wording {
  const start = [...typed].slice(0, 60).join('');
  return {
    en: `“${isolate(start, 'en')}” is not an email address.`,
    ar: `«${isolate(start, 'ar')}» ليس عنوان بريد إلكتروني.`,
  };
}

const unwrapped = (word: string): string =>
  withoutInvisibles(word).replace(/^["'([]?(mailto:)?|["')\]]?\.?$/gi, '');

/** Only the name in `Name <address>` is dropped: any other word may be a mistyped address. */
function wordsOf(entry: string): string[] {
  const words = entry
    .split(/[\s<>]/)
    .map(unwrapped)
    .filter(Boolean);
  const named = /<[^<>@]*@/.test(entry);
  return named ? words.filter((word) => word.includes('@')) : words;
}

/** Addresses as a list or as one text, typed or pasted from a mail program, without repeats. */
export const guestEmails = z
  .union([z.array(z.string()), z.string()])
  .transform((given, context) => {
    const words = [given]
      .flat()
      .join('\n')
      .toLowerCase()
      .replace(/"[^"\n]*" ?</g, '<')
      .split(/[,;،؛\n]/)
      .flatMap(wordsOf);
    const addresses = [...new Set(words)];
    function refuse(wording: Wording): never {
      context.addIssue({ code: 'custom', ...problem(wording) });
      return z.NEVER;
    }

    if (addresses.length > limits.people) return refuse(tooManyPeople);
    const mistyped = addresses.find((address) => !email.safeParse(address).success);
    return mistyped === undefined ? addresses : refuse(notAnAddress(mistyped));
  });
